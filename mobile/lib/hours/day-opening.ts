// What the day editor opens with.
import { localDateOf } from '@film-crew/domain/calendar'
import { deviceStamp } from '@film-crew/domain/hours/stamp'

import { dayOfCall, hasBegun } from './day-calls.ts'
import { draftOfDay } from './day-draft.ts'
import { callToLogOn, proposeDraft, proposeUndated } from './day-filling.ts'
import { GIVEN_FIELDS, correctionOfDay } from './day-form.ts'
import { dayFromEntry, lastDayOf } from './logged-days.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'
import type { DayCall } from './day-calls.ts'
import type { FillingContext } from './day-filling.ts'
import type { DayFormState } from './day-form.ts'

export interface DayOpening extends DayFormState {
  /** The server can't tell which shoot "same shoot" means. */
  needsNamedShoot?: boolean
  reason?: string
}

function openNew(
  form: Pick<DayFormState, 'draft' | 'given' | 'call'>,
  { newId, needsNamedShoot }: FillingContext,
): DayOpening {
  return { ...form, id: newId(), isCorrection: false, needsNamedShoot }
}

/** From that date's call, if it has one to log. */
export function openDate(
  date: string,
  context: FillingContext,
  call = callToLogOn(date, context),
): DayOpening {
  const draft = proposeDraft(date, call, context)
  return openNew({ draft, call, given: ['date'] }, context)
}

/** The call's day: as logged, or else as called. `wrappedAt` is when the person tapped "Wrap now". */
export function openCall(
  call: DayCall,
  context: FillingContext,
  wrappedAt?: string,
): DayOpening {
  const logged = dayOfCall(call, context.days)
  if (logged) return correctionOfDay(logged)
  // The tap is that call's wrap, so it goes when the call does.
  const endAt = wrappedAt ? deviceStamp(Date.parse(wrappedAt)) : call.endAt
  return openDate(call.date, context, { ...call, endAt })
}

/** A new day: today's call if it has begun, or else one whose date follows its times. */
export function openAnother(context: FillingContext): DayOpening {
  const call = callToLogOn(localDateOf(context.now), context)
  return call && hasBegun(call, context.now)
    ? openDate(call.date, context, call)
    : openNew({ draft: proposeUndated(context), given: [] }, context)
}

/** "Log today". If today is logged, and has no other call that has begun, it opens its last day. */
export function openToday(context: FillingContext): DayOpening {
  const today = localDateOf(context.now)
  const fresh = openAnother(context)
  const logged = lastDayOf(context.days.filter(({ date }) => date === today))
  return logged && (!fresh.call || fresh.call.state === 'declined')
    ? { ...correctionOfDay(logged), meansToLog: true }
    : fresh
}

export function openRetry(
  entry: QueueEntry<'workday.save'>,
  { days, shoots, newId }: FillingContext,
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
    given: GIVEN_FIELDS,
    refusedTwinId: code === 'already_logged' ? recordId : undefined,
    reason: entry.payload.reason ?? undefined,
    isRetry: true,
    needsNamedShoot,
  }
}
