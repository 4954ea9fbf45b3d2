import type { Shoot, Subproject } from '@film-crew/domain/shoots/shoot-contract'

import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import {
  shootsWithEntries,
  subprojectsWithEntries,
} from '@/lib/shoots/shoot-entries.ts'
import type { Reading } from '@/hooks/use-read.ts'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'

/** The shoots as last read, waiting entries included. */
export function useShoots(): {
  reading: Reading<unknown>
  shoots: Shown<Shoot>[]
  entries: QueueEntry[]
} {
  const reading = useRead('shoots', {}, { forPicker: true })
  const entries = useQueued('shoot.save', 'subproject.save')
  const shoots = shootsWithEntries(reading.remembered?.shoots ?? [], entries)
  return { reading, shoots, entries }
}

export function useSubprojects(shootId: string): {
  reading: Reading<unknown>
  subprojects: Shown<Subproject>[]
} {
  const reading = useRead('subprojects', { id: shootId })
  const stored = reading.remembered?.subprojects ?? []
  const entries = useQueued('subproject.save')
  return {
    reading,
    subprojects: subprojectsWithEntries(shootId, stored, entries),
  }
}
