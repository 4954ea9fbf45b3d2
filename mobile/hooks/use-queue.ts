import { useNavigation } from 'expo-router'
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react'

import type { OpType } from '@film-crew/domain/ops'

import { useSignedIn } from './use-session.ts'
import { saveOrAnnounce } from '@/lib/queue/save-entry.ts'
import type { NewEntry, QueueEntry } from '@/lib/queue/queue-entry.ts'
import type { QueueContents } from '@/lib/queue/queue-store.ts'

/** A screen beneath another catches up when it returns, so a save draws only the one that it shows. */
export function useQueueContents(): QueueContents {
  const { contents } = useSignedIn().outbox
  const navigation = useNavigation()
  const subscribe = useCallback(
    (draw: () => void) => {
      const stops = [
        contents.subscribe(() => navigation.isFocused() && draw()),
        navigation.addListener('focus', draw),
      ]
      return () => stops.forEach((stop) => stop())
    },
    [contents, navigation],
  )
  return useSyncExternalStore(subscribe, contents.get)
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

/** The entries as they were when a form opened. Its own save then neither changes it nor draws it again. */
export function useEntriesOnOpening(): QueueEntry[] {
  const { contents } = useSignedIn().outbox
  return useState(() => contents.get().entries)[0]
}

export function useSaveEntry(): (entry: NewEntry) => Promise<void> {
  const { outbox } = useSignedIn()
  return (entry) => saveOrAnnounce(outbox, entry)
}
