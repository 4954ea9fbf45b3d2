import type { Piece } from './item-schemas.ts'

const MILLIGRAMS_PER_KG = 1e6

export type PiecesByParent = Map<string | null, Piece[]>

export function piecesByParent(pieces: Piece[]): PiecesByParent {
  const byParent: PiecesByParent = new Map()
  for (const piece of pieces) {
    const siblings = byParent.get(piece.parentId) ?? []
    siblings.push(piece)
    byParent.set(piece.parentId, siblings)
  }
  return byParent
}

/** A group weighs the sum of its pieces: null while it has none, or one has no weight. */
export function weightOf(
  piece: Piece,
  byParent: PiecesByParent,
  within: string[] = [],
): number | null {
  if (piece.kind !== 'group') return piece.weightKg
  const pieces = byParent.get(piece.id)
  if (!pieces || within.includes(piece.id)) return null
  // Whole milligrams add exactly; 0.1 + 0.2 kg would not.
  let milligrams = 0
  for (const one of pieces) {
    const weight = weightOf(one, byParent, [...within, piece.id])
    if (weight === null) return null
    milligrams += Math.round(weight * MILLIGRAMS_PER_KG)
  }
  return milligrams / MILLIGRAMS_PER_KG
}

export function spellWeight({
  kind,
  weightKg,
  weighedWithContents,
}: Pick<Piece, 'kind' | 'weightKg' | 'weighedWithContents'>): string {
  if (weightKg === null) return kind === 'group' ? 'Incomplete' : 'Not weighed'
  if (kind !== 'box') return `${weightKg} kg`
  return `${weightKg} kg ${weighedWithContents ? 'with contents' : 'empty'}`
}

export function spellSize({
  lengthCm,
  widthCm,
  heightCm,
}: Pick<Piece, 'lengthCm' | 'widthCm' | 'heightCm'>): string {
  const sides = [lengthCm, widthCm, heightCm]
  return sides.every((side) => side === null)
    ? 'Not measured'
    : `${sides.map((side) => side ?? '?').join(' × ')} cm`
}
