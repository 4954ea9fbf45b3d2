// What the day editor opens with.
import { localDateOf } from '@film-crew/domain/calendar'
import { clockOfStamp } from '@film-crew/domain/hours/stamp'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { dateFromTimes, draftOfDay, stampsOf } from './day-draft.ts'
import { correctionOfDay } from './day-form.ts'
import { SAME_AS_LAST, dayFromEntry } from './logged-days.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'
import type { DayDraft } from './day-draft.ts'
import type { DayFormContext, DayFormState } from './day-form.ts'
import type { LoggedDay, ShootChoice } from './logged-days.ts'

export interface DayOpening extends DayFormState {
  /** Set when the form stands in for a failed or held entry. */
  isRetry?: boolean
  /** The server could not tell which shoot "same shoot" meant. */
  needsNamedShoot?: boolean
}

export interface OpeningContext extends DayFormContext {
  /** Undefined with no signal and no list in memory. */
  shoots: readonly Shoot[] | undefined
  newId: () => string
}

/** Only ever the person's own shoot, and only while it is open. */
function proposeShoot(
  last: LoggedDay | undefined,
  shoots: readonly Shoot[] | undefined,
): ShootChoice | null {
  if (!shoots) return last?.shoot ?? SAME_AS_LAST
  const isClosed = shoots.some(
    ({ id, active }) => id === last?.shoot.id && !active,
  )
  return last && !isClosed ? last.shoot : null
}

/** Like the last day before it. A split, a note and "counts for the day before" belong to their own day. */
function proposeDraft(
  date: string | null,
  { now, days, shoots }: OpeningContext,
): DayDraft {
  const earlier = days.filter((day) => day.date <= (date ?? localDateOf(now)))
  const last = earlier.at(-1) ?? days[0]
  const usual =
    earlier.filter(({ pauses }) => pauses.length === 0).at(-1) ?? last
  const clocks = usual
    ? stampsOf(usual).slice(0, 2).map(clockOfStamp)
    : ['', '']
  return {
    date,
    countsForDayBefore: false,
    times: clocks.map((text) => ({ text })),
    meal: String(usual?.mealMinutes ?? 0),
    shoot: proposeShoot(last, shoots),
    note: '',
  }
}

/** With no date, it follows the times. */
export function openNewDay(
  date: string | null,
  context: OpeningContext,
): DayOpening {
  const draft = proposeDraft(date, context)
  return { id: context.newId(), draft, isCorrection: false, proposal: draft }
}

/** "Log today": a new day, or today's if that is logged already. */
export function openToday(context: OpeningContext): DayOpening {
  const { now, days } = context
  const today = localDateOf(now)
  const fresh = openNewDay(null, context)
  const logged = days.filter(({ date }) => date === today).at(-1)
  return logged && dateFromTimes(fresh.draft.times, now) === today
    ? correctionOfDay(logged)
    : fresh
}

export function openRetry(
  entry: QueueEntry<'workday.save'>,
  { days, shoots, newId }: OpeningContext,
): DayOpening {
  const stored = days.find(({ id }) => id === entry.payload.id)
  const day = dayFromEntry(entry, shoots ?? [], stored)
  const { code, recordId } = entry.failure ?? {}
  const needsNamedShoot = code === 'no_earlier_day'
  // With no list to pick from, a mistyped name stays to be mended.
  const asksForShoot =
    needsNamedShoot || (code === 'unknown_shoot' && shoots !== undefined)
  const { base } = entry.payload
  return {
    // A deleted day stays deleted, so its times become a new one.
    ...(code === 'day_deleted'
      ? { id: newId(), isCorrection: false }
      : { id: day.id, base, isCorrection: Boolean(stored ?? base) }),
    draft: { ...draftOfDay(day), shoot: asksForShoot ? null : day.shoot },
    saved: day,
    refusedTwinId: code === 'already_logged' ? recordId : undefined,
    isRetry: true,
    needsNamedShoot,
  }
}
