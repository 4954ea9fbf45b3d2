import { formatDay } from '../calendar.ts'
import { agreeOn, pendingValue, singleField } from '../corrections.ts'
import {
  addsMealOfPart,
  combineDayTimes,
  combineMeals,
} from './day-combining.ts'
import { formatShift } from './figures.ts'
import { settleShift } from './shift-rules.ts'
import { dateOfStamp } from './stamp.ts'
import type { HasBase, RecordKind, Values } from '../corrections.ts'
import type { Shift } from './figures.ts'

export interface EnteredDay extends Shift, HasBase {
  date?: string | null
  note?: string | null
  shootId?: string | null
  shootName?: string | null
  sameShootAsLast?: boolean | null
}

export const DAY_RECORD: RecordKind = {
  name: 'workday',
  isRemoved: ({ deletedAt }: Values) => Boolean(deletedAt),
  groups: [
    {
      label: 'Times',
      fields: ['date', 'startAt', 'endAt', 'pauses'],
      format: (day: EnteredDay) =>
        `${formatDay(day.date ?? dateOfStamp(day.startAt))}, ${formatShift(day)}`,
      combine: combineDayTimes,
    },
    {
      label: 'Meal',
      fields: ['mealMinutes'],
      format: ({ mealMinutes }: Shift) => `${mealMinutes} min`,
      combine: combineMeals,
      isAddition: addsMealOfPart,
    },
    {
      label: 'Shoot',
      fields: ['shootId'],
      format: ({ shootName, about }: Values) =>
        String(shootName ?? about ?? ''),
    },
    singleField('note', 'Note'),
  ],
}

function shootValueOf({ shootId, shootName, base }: EnteredDay): unknown {
  if (shootId) return shootId
  if (shootName && shootName === base?.shootName) return base.shootId
  return pendingValue(shootName ?? '')
}

/** An entered day's fields, named as in reads. */
export function dayValuesOf(day: EnteredDay): Values {
  const shift = settleShift(day)
  return {
    ...shift,
    pauses: day.pauses ? shift.pauses : undefined,
    date: day.date ?? undefined,
    note: day.note ?? undefined,
    shootId: shootValueOf(day),
  }
}

export function leavesShootAlone(day: EnteredDay): boolean {
  const shoot = { shootId: shootValueOf(day) }
  return agreeOn(['shootId'], shoot, day.base ?? {})
}
