import { useMemo } from 'react'

import { weekRange } from '@film-crew/domain/calendar'
import type { ReadReply } from '@film-crew/domain/reads'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { figuresOf, overlayQueue } from '@/lib/hours/logged-days.ts'
import { useQueued } from '@/hooks/use-queue.ts'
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

export function useDayEntries(): DayEntry[] {
  return useQueued('workday.save', 'workday.delete')
}

function useShootList(): Reading<ReadReply<'shoots'>> {
  return useRead('shoots', {}, { forPicker: true })
}

/** A week as screens show it: the server's days if it answers, and the queue's either way. */
export function useWeekDays(week: string): {
  reading: Reading<ReadReply<'workdays'>>
  days: WeekDay[]
} {
  const reading = useRead('workdays', { week })
  const entries = useDayEntries()
  const shoots = useShootList().remembered?.shoots
  const { data } = reading
  const days = useMemo(() => {
    const { from, to } = weekRange(week)
    const all = overlayQueue(
      [...(data?.previous ? [data.previous] : []), ...(data?.days ?? [])],
      entries,
      shoots ?? [],
    )
    return all
      .filter(({ date }) => date >= from && date <= to)
      .map((day) => ({ ...day, ...figuresOf(day, data && all) }))
  }, [data, entries, shoots, week])
  return { reading, days }
}

export interface KnownDays {
  days: LoggedDay[]
  shoots: Shoot[] | undefined
  /** Whether the days are enough to tell what came before the week. */
  complete: boolean
  loading: boolean
}

/** All that the editor can lean on: the latest days and one week, from memory if need be, and the queue. */
export function useKnownDays(
  week: string,
  entries: readonly DayEntry[],
): KnownDays {
  const recent = useRead('recentWorkdays', {}, { forPicker: true })
  const ofWeek = useRead('workdays', { week })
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
    loading: recent.state === 'loading' || shootList.state === 'loading',
  }
}
