// What fills the fields of a new day that the person has not entered. It is only ever what somebody gave.
import { localDateOf } from '@film-crew/domain/calendar'
import { shiftsOverlap } from '@film-crew/domain/hours/shift-rules'
import { clockOfStamp, dateOfStamp } from '@film-crew/domain/hours/stamp'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import {
  calledDays,
  callOn,
  callsToLog,
  dayOfCall,
  draftOfCall,
  hasBegun,
  shootOfCall,
} from './day-calls.ts'
import { dateFromTimes, readDraft, stampsOf } from './day-draft.ts'
import { GIVEN_FIELDS, isSameShoot } from './day-form.ts'
import { asSecondDay } from './day-joining.ts'
import { SAME_AS_LAST, lastDayOf } from './logged-days.ts'
import type { DayCall } from './day-calls.ts'
import type { DayDraft } from './day-draft.ts'
import type { DayFormContext, DayFormState, GivenField } from './day-form.ts'
import type { LoggedDay, ShootChoice } from './logged-days.ts'

export interface FillingContext extends DayFormContext {
  /** Undefined with no signal and no list in memory. */
  shoots: readonly Shoot[] | undefined
  /** By start. Undefined with no signal and none in memory. */
  calls?: readonly DayCall[]
  /** The person's last day may be one that they have only asked the office for. */
  needsNamedShoot?: boolean
  newId: () => string
}

/** A meal is copied only with the times that it belongs to. */
const NO_SHIFT = { times: [{ text: '' }, { text: '' }], meal: '0' }

/** Logging a declined call's date is how "I didn't work" is taken back, so that call comes second. */
export function callToLogOn(
  date: string,
  { calls = [], days, now }: FillingContext,
): DayCall | undefined {
  const declined = calls.filter(
    (call) => call.state === 'declined' && !dayOfCall(call, days),
  )
  return (
    callOn(date, callsToLog(calls, days), now) ?? callOn(date, declined, now)
  )
}

/** Only ever a shoot that the person worked on or was called for, and only while it is open. */
function proposeShoot(
  last: LoggedDay | undefined,
  date: string,
  { shoots, calls = [], needsNamedShoot }: FillingContext,
): ShootChoice | null {
  const isClosed = (shoot: ShootChoice): boolean =>
    shoots?.some(({ id, active }) => id === shoot.id && !active) ?? false
  const called = calledDays(calls, date).at(-1)
  const shoot =
    [called?.date === date ? called : undefined, last, called]
      .map((day) => day?.shoot)
      .find((one) => one && !isClosed(one)) ?? (shoots ? null : SAME_AS_LAST)
  return needsNamedShoot && shoot?.kind === 'last' ? null : shoot
}

/** Like the last day before it. A split day's times, a note and "counts for the day before" belong to their own day. */
function likeLastDay(date: string, context: FillingContext): DayDraft {
  const { now, days } = context
  const until = date || localDateOf(now)
  const last = lastDayOf(days.filter((day) => day.date <= until)) ?? days[0]
  const shift =
    last?.pauses.length === 0
      ? {
          times: stampsOf(last).map((stamp) => ({ text: clockOfStamp(stamp) })),
          meal: String(last.mealMinutes),
        }
      : NO_SHIFT
  return {
    date,
    countsForDayBefore: false,
    ...shift,
    addedMeals: [],
    shoot: proposeShoot(last, until, context),
    note: '',
  }
}

/** Another day's times say nothing of a date that has a call, or of hours that are logged already. */
function canCopyTimes(draft: DayDraft, context: FillingContext): boolean {
  const { shift } = readDraft({ ...draft, meal: '0' }, context.now)
  return (
    !callToLogOn(draft.date, context) &&
    !context.days.some((day) => shift && shiftsOverlap(shift, day))
  )
}

export function proposeDraft(
  date: string,
  call: DayCall | undefined,
  context: FillingContext,
): DayDraft {
  if (call) return draftOfCall(call)
  const usual = likeLastDay(date, context)
  return canCopyTimes(usual, context) ? usual : { ...usual, ...NO_SHIFT }
}

/** With neither a date nor a call to go by, the date follows the times. */
export function proposeUndated(context: FillingContext): DayDraft {
  const usual = likeLastDay(localDateOf(context.now), context)
  const dated = { ...usual, date: dateFromTimes(usual.times, context.now) }
  return canCopyTimes(dated, context) ? dated : { ...usual, ...NO_SHIFT }
}

/** A chosen shoot brings only its own call. A date that only follows the times brings one only if that began on it. */
function callBroughtBy(
  { draft: { date, shoot }, given }: DayFormState,
  context: FillingContext,
): DayCall | undefined {
  const calls = context.calls?.filter(
    (call) => !given.includes('shoot') || isSameShoot(shootOfCall(call), shoot),
  )
  const call = callToLogOn(date, { ...context, calls })
  const hasBegunOnIt =
    call && hasBegun(call, context.now) && dateOfStamp(call.startAt) === date
  return given.includes('date') || hasBegunOnIt ? call : undefined
}

/** The proposal, in every field that the person has not entered. */
function fillFrom(
  proposal: DayDraft,
  { draft, given }: DayFormState,
): DayDraft {
  const sourceOf = (field: GivenField): DayDraft =>
    given.includes(field) ? draft : proposal
  return {
    ...draft,
    countsForDayBefore: sourceOf('start').countsForDayBefore,
    times: [
      ...sourceOf('start').times.slice(0, 1),
      ...sourceOf('end').times.slice(1),
    ],
    meal: sourceOf('meal').meal,
    shoot: sourceOf('shoot').shoot,
  }
}

/** A new date or shoot brings its call, and takes back what the old call filled in. */
function refill(form: DayFormState, context: FillingContext): DayFormState {
  const call = callBroughtBy(form, context)
  if (!call && !form.call) return form
  const proposal = proposeDraft(form.draft.date, call, context)
  return { ...form, call, draft: fillFrom(proposal, form) }
}

const FIELD_VALUES: Record<GivenField, (draft: DayDraft) => unknown> = {
  date: ({ date }) => date,
  start: ({ times }) => times[0],
  end: ({ times }) => times.slice(1),
  meal: ({ meal }) => meal,
  shoot: ({ shoot }) => shoot,
}

function fieldsChanged(before: DayDraft, after: DayDraft): GivenField[] {
  return GIVEN_FIELDS.filter((field) => {
    const valueIn = FIELD_VALUES[field]
    return JSON.stringify(valueIn(before)) !== JSON.stringify(valueIn(after))
  })
}

/** From a day that "Log today" opened, another shoot that is logged too means more work for that one. */
function leaveForTwin(
  form: DayFormState,
  { days, newId }: FillingContext,
): DayFormState {
  const { saved, draft, meansToLog } = form
  if (!meansToLog || saved?.date !== draft.date) return form
  const hasTwin = days.some(
    ({ id, date, shoot }) =>
      id !== saved.id && date === draft.date && isSameShoot(shoot, draft.shoot),
  )
  if (!hasTwin) return form
  const typed = fillFrom({ ...draft, ...NO_SHIFT }, form)
  return asSecondDay({ ...form, draft: typed }, saved, newId())
}

/** The form once the person has made it this draft. `chosen` is a field that they set, even if to what it was. */
export function withEdit(
  form: DayFormState,
  draft: DayDraft,
  context: FillingContext,
  chosen?: GivenField,
): DayFormState {
  const changed = fieldsChanged(form.draft, draft)
  const given = GIVEN_FIELDS.filter((field) =>
    [...form.given, ...changed, chosen].includes(field),
  )
  if (form.isCorrection) return leaveForTwin({ ...form, draft, given }, context)
  const followsTimes =
    !given.includes('date') &&
    (changed.includes('start') || changed.includes('end'))
  const date = followsTimes
    ? dateFromTimes(draft.times, context.now)
    : draft.date
  const edited = { ...form, draft: { ...draft, date }, given }
  return date === form.draft.date && !changed.includes('shoot')
    ? edited
    : refill(edited, context)
}
