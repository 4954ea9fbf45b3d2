// What the day editor opens with.
import { localDateOf } from '@film-crew/domain/calendar'
import { clockOfStamp } from '@film-crew/domain/hours/stamp'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import {
  calledDays,
  callForNow,
  callsToLog,
  dayOfCall,
  draftOfCall,
  hasBegun,
} from './day-calls.ts'
import { dateFromTimes, draftOfDay, stampsOf } from './day-draft.ts'
import { correctionOfDay } from './day-form.ts'
import { SAME_AS_LAST, dayFromEntry } from './logged-days.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'
import type { DayCall } from './day-calls.ts'
import type { DayDraft } from './day-draft.ts'
import type { DayFormContext, DayFormState } from './day-form.ts'
import type { LoggedDay, ShootChoice } from './logged-days.ts'

export interface DayOpening extends DayFormState {
  /** Set when the form stands in for a failed or held entry. */
  isRetry?: boolean
  /** The server can't tell which shoot "same shoot" means. */
  needsNamedShoot?: boolean
  /** The call that it was filled in from. */
  call?: DayCall
  reason?: string
}

export interface OpeningContext extends DayFormContext {
  /** Undefined with no signal and no list in memory. */
  shoots: readonly Shoot[] | undefined
  /** By start. Undefined with no signal. */
  calls?: readonly DayCall[]
  /** The person's last day may be one that they have only asked the office for. */
  needsNamedShoot?: boolean
  newId: () => string
}

/** Only ever a shoot that the person worked on or was called for, and only while it is open. */
function proposeShoot(
  last: LoggedDay | undefined,
  date: string,
  { shoots, calls = [], needsNamedShoot }: OpeningContext,
): ShootChoice | null {
  const isClosed = (shoot: ShootChoice): boolean =>
    shoots?.some(({ id, active }) => id === shoot.id && !active) ?? false
  const shoot =
    [last?.shoot, calledDays(calls, date).at(-1)?.shoot].find(
      (one) => one && !isClosed(one),
    ) ?? (shoots ? null : SAME_AS_LAST)
  return needsNamedShoot && shoot?.kind === 'last' ? null : shoot
}

/** Like the last day before it. A split, a note and "counts for the day before" belong to their own day. */
function proposeDraft(date: string | null, context: OpeningContext): DayDraft {
  const { now, days } = context
  const until = date || localDateOf(now)
  const earlier = days.filter((day) => day.date <= until)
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
    shoot: proposeShoot(last, until, context),
    note: '',
  }
}

function openFrom(
  date: string | null,
  call: DayCall | undefined,
  context: OpeningContext,
): DayOpening {
  const { now, newId, needsNamedShoot } = context
  const usual = proposeDraft(call?.date ?? date, context)
  const draft = call ? draftOfCall(call, usual, now) : usual
  const id = newId()
  return {
    id,
    draft,
    isCorrection: false,
    proposal: draft,
    call,
    needsNamedShoot,
  }
}

/** From that date's call, if it has one to log. With neither a date nor a call, the date follows the times. */
export function openNewDay(
  date: string | null,
  context: OpeningContext,
): DayOpening {
  const calls = callsToLog(context.calls ?? [], context.days)
  const call =
    date === null
      ? callForNow(calls, context.now)
      : calls.find((one) => one.date === date)
  return openFrom(date, call, context)
}

/** The call's day: as logged, or else as called. */
export function openCall(call: DayCall, context: OpeningContext): DayOpening {
  const logged = dayOfCall(call, context.days)
  return logged ? correctionOfDay(logged) : openFrom(call.date, call, context)
}

/** "Log today": a call that has begun, or else today's day if that is logged already, or else a new one. */
export function openToday(context: OpeningContext): DayOpening {
  const { now, days } = context
  const today = localDateOf(now)
  const fresh = openNewDay(null, context)
  const logged = days.filter(({ date }) => date === today).at(-1)
  const meansAnother = fresh.call
    ? hasBegun(fresh.call, now)
    : dateFromTimes(fresh.draft.times, now) !== today
  return logged && !meansAnother ? correctionOfDay(logged) : fresh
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
    reason: entry.payload.reason ?? undefined,
    isRetry: true,
    needsNamedShoot,
  }
}
