import { isWeighedWhole, piecesByParent } from './weights.ts'
import type { Measurement, Piece } from './item-schemas.ts'

export function lacksMeasurements(piece: Piece): boolean {
  return (
    piece.kind !== 'group' &&
    [piece.lengthCm, piece.widthCm, piece.heightCm, piece.weightKg].includes(
      null,
    )
  )
}

export function withMeasurement<TPiece extends Piece>(
  piece: TPiece,
  { lengthCm, widthCm, heightCm, weightKg, weighedWithContents }: Measurement,
): TPiece {
  return {
    ...piece,
    lengthCm,
    widthCm,
    heightCm,
    weightKg,
    weighedWithContents: weighedWithContents ?? false,
  }
}

/**
 * The order in which pieces are met. A box comes before its contents, which weighing it whole
 * takes out, and a group after its pieces, when its weight is known.
 */
export function walkPieces(pieces: Piece[]): Piece[] {
  const byParent = piecesByParent(pieces)
  const kitIds = new Set<string | null>(
    pieces.filter(({ kind }) => kind !== 'item').map(({ id }) => id),
  )
  const met: Piece[] = []
  function walk(piece: Piece): void {
    if (piece.kind !== 'group') met.push(piece)
    if (piece.kind !== 'item' && !isWeighedWhole(piece))
      byParent.get(piece.id)?.forEach(walk)
    if (piece.kind === 'group') met.push(piece)
  }
  pieces.filter(({ parentId }) => !kitIds.has(parentId)).forEach(walk)
  return met
}

/** What a run still has to show: each piece that lacks a measurement, and each group. */
export function stepsOfRun(pieces: Piece[]): Piece[] {
  return walkPieces(pieces).filter(
    (piece) => piece.kind === 'group' || lacksMeasurements(piece),
  )
}
