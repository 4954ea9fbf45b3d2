import { useMemo } from 'react'

import { withMeasurement } from '@film-crew/domain/warehouse/measuring-run'
import type { Piece } from '@film-crew/domain/warehouse/item-schemas'

import { useQueued } from '@/lib/queue/use-queue.ts'
import { useRead } from '@/lib/use-read.ts'
import type { Reading } from '@/lib/use-read.ts'

/** A shoot's gear as last read, with the user's queued measurements, so that nothing is asked twice. */
export function useRunPieces(
  shootId: string | null,
  subprojectId: string | undefined,
): { reading: Reading<unknown>; pieces: Piece[] | undefined } {
  const reading = useRead(
    'measuringRun',
    { shootId: shootId ?? '', subprojectId },
    { enabled: shootId !== null },
  )
  const entries = useQueued('measurement.save')
  const stored = reading.remembered?.pieces
  const pieces = useMemo(() => {
    const queued = new Map(
      entries
        .filter(({ state }) => state !== 'failed')
        .map(({ payload }) => [payload.itemId, payload]),
    )
    return stored?.map((piece) => {
      const measurement = queued.get(piece.id)
      return measurement ? withMeasurement(piece, measurement) : piece
    })
  }, [stored, entries])
  return { reading, pieces }
}
