// A day with the changes that two people made to it apart.
import { combineFields } from '../corrections.ts'
import { joinParts, partsOf } from './figures.ts'
import { MEAL_LIMIT_MINUTES, fitsOneDay } from './shift-rules.ts'
import { minutesBetween } from './stamp.ts'
import type { Values, Versions } from '../corrections.ts'
import type { Shift, TimeSpan } from './figures.ts'

type DayVersions = Versions<Shift & Values>

/** The starts, or the ends, of the parts: those that both people kept, and those that either gave. */
function combineEdges(
  edge: keyof TimeSpan,
  { base, wanted, stored }: DayVersions,
): string[] {
  const edgesOf = (shift: Shift): string[] =>
    partsOf(shift).map((part) => part[edge])
  const isIn = (shift: Shift, stamp: string): boolean =>
    edgesOf(shift).some((other) => minutesBetween(other, stamp) === 0)
  return [
    ...edgesOf(wanted).filter((at) => !isIn(base, at) || isIn(stored, at)),
    ...edgesOf(stored).filter((at) => !isIn(base, at) && !isIn(wanted, at)),
  ].sort((one, other) => minutesBetween(other, one))
}

export function combineDayTimes(versions: DayVersions): Values | null {
  const starts = combineEdges('startAt', versions)
  const ends = combineEdges('endAt', versions)
  if (starts.length !== ends.length || starts.length === 0) return null
  const times = joinParts(
    starts.map((startAt, index) => ({ startAt, endAt: ends[index] ?? '' })),
  )
  const date = combineFields(['date'], versions)?.date
  const isValid =
    typeof date === 'string' && fitsOneDay(times, date, new Date(times.startAt))
  return isValid ? { ...times, date } : null
}

// The server takes a base as it is sent, so its fields may be anything.
const countPauses = ({ pauses }: Values): number =>
  Array.isArray(pauses) ? pauses.length : NaN

/** Whether the author's meal holds that of a new part, which the stored day does not have. */
export function addsMealOfPart({ base, wanted, stored }: Versions): boolean {
  return (
    typeof base.mealMinutes === 'number' &&
    Number(wanted.mealMinutes) > base.mealMinutes &&
    [base, stored].every((day) => countPauses(day) < countPauses(wanted))
  )
}

export function combineMeals(versions: DayVersions): Values | null {
  const { base, wanted, stored } = versions
  const mealMinutes = stored.mealMinutes + wanted.mealMinutes - base.mealMinutes
  return addsMealOfPart(versions) && mealMinutes <= MEAL_LIMIT_MINUTES
    ? { mealMinutes }
    : null
}
