import { useMemo } from 'react'

import type { OpType } from '@film-crew/domain/ops'

import { useSignedIn } from './use-session.ts'
import { useSignal } from './use-signal.ts'
import { saveOrAnnounce } from '@/lib/queue/save-entry.ts'
import type { NewEntry, QueueEntry } from '@/lib/queue/queue-entry.ts'
import type { QueueContents } from '@/lib/queue/queue-store.ts'

export function useQueueContents(): QueueContents {
  return useSignal(useSignedIn().outbox.contents)
}

/** The user's entries of some types, in order, whatever their state. */
export function useQueued<TType extends OpType>(
  ...types: TType[]
): QueueEntry<TType>[] {
  const { entries } = useQueueContents()
  const wanted = types.join(' ')
  return useMemo(
    () =>
      entries.filter(({ type }) =>
        wanted.split(' ').includes(type),
      ) as unknown as QueueEntry<TType>[],
    [entries, wanted],
  )
}

export function useSaveEntry(): (entry: NewEntry) => Promise<void> {
  const { outbox } = useSignedIn()
  return (entry) => saveOrAnnounce(outbox, entry)
}
