import { useLocalSearchParams, useNavigation, usePathname } from 'expo-router'
import { useRef, useState } from 'react'

import type { OpType } from '@film-crew/domain/ops'

import { leaveScreen, pathAbove } from '@/lib/navigate.ts'
import { useSignedIn } from './use-session.ts'
import { useLeaveGuard } from './use-leave-guard.ts'
import { countsAsState } from '@/lib/queue/entry-states.ts'
import { explainSaveError, saveEntry } from '@/lib/queue/save-entry.ts'
import type { NewEntry, QueueEntry } from '@/lib/queue/queue-entry.ts'

const SLOW_SAVE_MS = 100

/** The failed or held entry that this form was opened to edit. */
export function useRetriedEntry<TType extends OpType>(
  ...types: TType[]
): QueueEntry<TType> | undefined {
  const { retry } = useLocalSearchParams<{ retry?: string }>()
  const { outbox } = useSignedIn()
  const [entry] = useState(() =>
    outbox.contents
      .get()
      .entries.find(
        (other) =>
          other.slot === retry &&
          !countsAsState(other) &&
          (types.length === 0 || types.includes(other.type as TType)),
      ),
  )
  return entry as QueueEntry<TType> | undefined
}

export interface EntryForm {
  /** Queues the entry and leaves the form. However often it is called, the form makes one op. */
  submit: (entry: NewEntry) => Promise<boolean>
  saving: boolean
  /** Why the last save failed, or why the entry being retried did. */
  problem: string | undefined
}

export function useEntryForm({ dirty }: { dirty: boolean }): EntryForm {
  const navigation = useNavigation()
  const { outbox } = useSignedIn()
  const retried = useRetriedEntry()
  const pathname = usePathname()
  const { retry: _retry, ...params } =
    useLocalSearchParams<Record<string, string>>()
  const [saving, setSaving] = useState(false)
  const [problem, setProblem] = useState(retried?.failure?.message)
  const submitted = useRef(false)
  const saved = useRef(false)
  useLeaveGuard(dirty, saved)

  async function submit(entry: NewEntry): Promise<boolean> {
    if (submitted.current) return false
    submitted.current = true
    // Drawing the form again costs more than a usual save, so only a slow one shows.
    const slow = setTimeout(() => setSaving(true), SLOW_SAVE_MS)
    const query = Object.entries(params).map(
      ([name, value]) => `${name}=${encodeURIComponent(value)}`,
    )
    const formPath = query.length ? `${pathname}?${query.join('&')}` : pathname
    saved.current = await saveEntry(
      outbox,
      { formPath, ...entry },
      retried?.slot,
    ).catch((error: unknown) => {
      setProblem(explainSaveError(error))
      return false
    })
    clearTimeout(slow)
    if (!saved.current) {
      submitted.current = false
      setSaving(false)
      return false
    }
    if (!navigation.isFocused()) return true
    // The router's own way back waits for a render; this one leaves at once.
    if (navigation.canGoBack() && !pathAbove.get()) navigation.goBack()
    else leaveScreen()
    return true
  }

  return { submit, saving, problem }
}
