import { useMemo } from 'react'

import type { ReadReply } from '@film-crew/domain/reads'
import type { Piece } from '@film-crew/domain/warehouse/item-schemas'

import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { piecesWithEntries } from '@/lib/warehouse/item-entries.ts'
import type { Reading } from '@/hooks/use-read.ts'

/** About a day's work. A larger shoot is measured in parts. */
const RUN_LIMIT = 300

/** A shoot's gear as last read, with the user's waiting measurements, so that nothing is asked twice. */
export function useRunPieces(
  shootId: string | null,
  subprojectId: string | undefined,
  cursor?: string,
): {
  reading: Reading<ReadReply<'measuringRun'>>
  pieces: Piece[] | undefined
} {
  const reading = useRead(
    'measuringRun',
    { shootId: shootId ?? '', subprojectId, cursor, limit: RUN_LIMIT },
    { enabled: shootId !== null },
  )
  const entries = useQueued('measurement.save')
  const stored = reading.remembered?.pieces
  const pieces = useMemo(
    () => stored && piecesWithEntries(stored, entries),
    [stored, entries],
  )
  return { reading, pieces }
}
