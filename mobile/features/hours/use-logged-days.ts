import { useCallback, useMemo } from 'react'

import { weekRange } from '@film-crew/domain/calendar'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { ReadReply } from '@film-crew/domain/reads'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import {
  dayEntriesOf,
  figuresOf,
  overlayQueue,
} from '@/lib/hours/logged-days.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { createSignal } from '@/lib/signal.ts'
import { useRead } from '@/hooks/use-read.ts'
import type {
  DayEntry,
  DayFigures,
  LoggedDay,
} from '@/lib/hours/logged-days.ts'
import type { Reading } from '@/hooks/use-read.ts'

export type WeekDay = LoggedDay & DayFigures

/** Lets the week list turn to a day that was just saved. */
export const justSavedDay = createSignal<{ date: string } | null>(null)

/** The entries about the user's own days, and not those that they made for someone else. */
export function useDayEntries(): DayEntry[] {
  const { entries } = useQueueContents()
  const { userId } = useSignedIn().stored
  return useMemo(() => dayEntriesOf(entries, userId), [entries, userId])
}

function useShootList(): Reading<ReadReply<'shoots'>> {
  return useRead('shoots', {}, { forPicker: true })
}

/** Gives anyone's days as they will be once the user's waiting entries for them have arrived, by start. */
export function useDayOverlay(): (
  personId: string,
  saved: readonly WorkDay[],
) => LoggedDay[] {
  const { entries } = useQueueContents()
  const { userId } = useSignedIn().stored
  const shoots = useShootList().remembered?.shoots
  return useCallback(
    (personId, saved) =>
      overlayQueue(
        saved,
        dayEntriesOf(entries, userId, personId),
        shoots ?? [],
      ),
    [entries, userId, shoots],
  )
}

/** A week as screens show it: the server's days if it answers, and the queue's either way. */
export function useWeekDays(
  week: string,
  enabled = true,
): {
  reading: Reading<ReadReply<'workdays'>>
  days: WeekDay[]
} {
  const reading = useRead('workdays', { week }, { enabled })
  const overlay = useDayOverlay()
  const { userId } = useSignedIn().stored
  const { data } = reading
  const days = useMemo(() => {
    const { from, to } = weekRange(week)
    const all = overlay(userId, [
      ...(data?.previous ? [data.previous] : []),
      ...(data?.days ?? []),
    ])
    return all
      .filter(({ date }) => date >= from && date <= to)
      .map((day) => ({ ...day, ...figuresOf(day, data && all) }))
  }, [data, overlay, userId, week])
  return { reading, days }
}

export interface KnownDays {
  days: LoggedDay[]
  shoots: Shoot[] | undefined
  /** Whether the days are enough to tell what came before the week. */
  complete: boolean
  closedThrough: string | null
  loading: boolean
}

/** All that the editor can lean on: the latest days and one week, from memory if need be, and the queue. */
export function useKnownDays(
  week: string,
  entries: readonly DayEntry[],
  userId?: string,
): KnownDays {
  const recent = useRead('recentWorkdays', { userId }, { forPicker: !userId })
  const ofWeek = useRead('workdays', { week, userId })
  const shootList = useShootList()
  const [latest, inWeek, shoots] = [
    recent.remembered?.days,
    ofWeek.remembered,
    shootList.remembered?.shoots,
  ]
  const weekIsFresher = ofWeek.readAt > recent.readAt
  const days = useMemo(() => {
    const { from, to } = weekRange(week)
    const weekly = [
      ...(inWeek?.previous ? [inWeek.previous] : []),
      ...(inWeek?.days ?? []),
    ]
    const oldest = latest?.at(-1)?.date ?? ''
    // Where both reads cover a date, only the fresher one speaks for it.
    const saved = weekIsFresher
      ? [
          ...(latest ?? []).filter(({ date }) => date < from || date > to),
          ...weekly,
        ]
      : [...weekly.filter(({ date }) => date <= oldest), ...(latest ?? [])]
    return overlayQueue(saved, entries, shoots ?? [])
  }, [latest, inWeek, weekIsFresher, week, entries, shoots])
  const { from } = weekRange(week)
  return {
    days,
    shoots,
    complete:
      inWeek !== undefined ||
      (latest?.some(({ date }) => date < from) ?? false),
    closedThrough:
      (weekIsFresher ? inWeek : recent.remembered)?.closedThrough ?? null,
    loading: recent.state === 'loading' || shootList.state === 'loading',
  }
}
