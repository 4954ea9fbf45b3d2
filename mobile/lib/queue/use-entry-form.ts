import { useLocalSearchParams, useNavigation, usePathname } from 'expo-router'
import { useRef, useState } from 'react'

import { RefusalError } from '@film-crew/domain/refusal'
import type { OpType } from '@film-crew/domain/ops'

import { leaveScreen } from '../navigate.ts'
import { useSignedIn } from '../session/use-session.ts'
import { useLeaveGuard } from '../use-leave-guard.ts'
import { restatementsOf } from './queue-entry.ts'
import type { NewEntry, QueueEntry } from './queue-entry.ts'

const SLOW_SAVE_MS = 100

/** The failed entry that "Edit and retry" opened this form for, with any later correction of it. */
export function useRetriedEntry<TType extends OpType>(
  ...types: TType[]
): QueueEntry<TType> | undefined {
  const { retry } = useLocalSearchParams<{ retry?: string }>()
  const { outbox } = useSignedIn()
  const [entry] = useState(() => {
    const { entries } = outbox.contents.get()
    const failed = entries.find(
      ({ slot, state, type }) =>
        slot === retry &&
        state === 'failed' &&
        (types.length === 0 || types.includes(type as TType)),
    )
    const latest = failed && restatementsOf(failed, entries).at(-1)
    return latest
      ? { ...failed, payload: latest.payload, about: latest.about }
      : failed
  })
  return entry as QueueEntry<TType> | undefined
}

export function explainSaveError(error: unknown): string {
  return error instanceof RefusalError
    ? error.message
    : 'This could not be saved on the phone. Free some space and try again.'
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
    try {
      await outbox.add(
        {
          formPath: query.length ? `${pathname}?${query.join('&')}` : pathname,
          ...entry,
        },
        retried?.slot,
      )
    } catch (error) {
      submitted.current = false
      setSaving(false)
      setProblem(explainSaveError(error))
      return false
    } finally {
      clearTimeout(slow)
    }
    saved.current = true
    if (!navigation.isFocused()) return true
    // The router's own way back waits for a render; this one shares the entry's.
    if (navigation.canGoBack()) navigation.goBack()
    else leaveScreen()
    return true
  }

  return { submit, saving, problem }
}
