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

export function isWeighedWhole(piece: Piece): boolean {
  return (
    piece.kind === 'box' && piece.weighedWithContents && piece.weightKg !== null
  )
}

/** What it weighs with all that is in it. Null while any of that has no weight, or a group is empty. */
export function packedWeightOf(
  piece: Piece,
  byParent: PiecesByParent,
  within: string[] = [],
): number | null {
  const inside = isWeighedWhole(piece) ? undefined : byParent.get(piece.id)
  const isGroup = piece.kind === 'group'
  if (!inside) return isGroup ? null : piece.weightKg
  if (within.includes(piece.id)) return null
  const weights = inside
    .map((one) => packedWeightOf(one, byParent, [...within, piece.id]))
    .concat(isGroup ? 0 : piece.weightKg)
  // Whole milligrams add exactly; 0.1 + 0.2 kg would not.
  let milligrams = 0
  for (const weight of weights) {
    if (weight === null) return null
    milligrams += Math.round(weight * MILLIGRAMS_PER_KG)
  }
  return milligrams / MILLIGRAMS_PER_KG
}

/** The weight that a record shows: what was weighed, or for a group the sum of its packed pieces. */
export function weightOf(
  piece: Piece,
  byParent: PiecesByParent,
): number | null {
  return piece.kind === 'group'
    ? packedWeightOf(piece, byParent)
    : piece.weightKg
}

export function formatWeight({
  kind,
  weightKg,
  weighedWithContents,
}: Pick<Piece, 'kind' | 'weightKg' | 'weighedWithContents'>): string {
  if (weightKg === null) return kind === 'group' ? 'Incomplete' : 'Not weighed'
  if (kind !== 'box') return `${weightKg} kg`
  return `${weightKg} kg ${weighedWithContents ? 'with contents' : 'empty'}`
}

export function formatSize({
  lengthCm,
  widthCm,
  heightCm,
}: Pick<Piece, 'lengthCm' | 'widthCm' | 'heightCm'>): string {
  const sides = [lengthCm, widthCm, heightCm]
  return sides.every((side) => side === null)
    ? 'Not measured'
    : `${sides.map((side) => side ?? '?').join(' × ')} cm`
}
