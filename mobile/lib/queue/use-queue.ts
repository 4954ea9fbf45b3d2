import { useMemo } from 'react'

import type { OpType } from '@film-crew/domain/ops'

import { announceProblem } from '../prompts.ts'
import { useSignedIn } from '../session/use-session.ts'
import { useSignal } from '../signal.ts'
import { saveEntry } from './save-entry.ts'
import type { NewEntry, QueueEntry } from './queue-entry.ts'
import type { QueueContents } from './queue-store.ts'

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

/** For an action that has no form of its own. */
export function useSaveEntry(): (entry: NewEntry) => Promise<unknown> {
  const { outbox } = useSignedIn()
  return (entry) => saveEntry(outbox, entry).catch(announceProblem)
}

export function isUnsent({ state }: Pick<QueueEntry, 'state'>): boolean {
  return state === 'waiting' || state === 'held'
}

export function isWaiting({ state }: Pick<QueueEntry, 'state'>): boolean {
  return state === 'waiting'
}
