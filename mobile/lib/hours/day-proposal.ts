import { localDateOf, shiftDate } from '@film-crew/domain/calendar'
import {
  MINUTE_MS,
  deviceStamp,
  minutesIntoDayOf,
} from '@film-crew/domain/hours/stamp'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { draftOfDay } from './day-draft.ts'
import { SAME_AS_LAST } from './logged-days.ts'
import type { DayDraft } from './day-draft.ts'
import type { LoggedDay, ShootChoice } from './logged-days.ts'

/** The shooting day of the latest shift like the last one whose start has passed: at an 08:00 wrap, last night's. */
export function proposeDate(days: readonly LoggedDay[], now: Date): string {
  const last = days.at(-1)
  if (!last) return localDateOf(now)
  const hasStarted =
    minutesIntoDayOf(deviceStamp(now.getTime())) >=
    minutesIntoDayOf(last.startAt)
  return shiftDate(
    localDateOf(now),
    (hasStarted ? 0 : -1) - (draftOfDay(last).countsForDayBefore ? 1 : 0),
  )
}

function proposeShoot(
  model: LoggedDay | undefined,
  shoots: readonly Shoot[] | undefined,
): ShootChoice | null {
  if (!shoots) return model?.shoot ?? SAME_AS_LAST
  const open = shoots.filter(({ active }) => active)
  if (
    model &&
    (!model.shoot.id || open.some(({ id }) => id === model.shoot.id))
  )
    return model.shoot
  const [only] = open
  return only && open.length === 1
    ? { kind: 'listed', id: only.id, name: only.name }
    : null
}

/** A new day on a date, filled in from the last one before it. */
export function proposeDraft(
  date: string,
  days: readonly LoggedDay[],
  shoots: readonly Shoot[] | undefined,
): DayDraft {
  const model = days.filter((day) => day.date <= date).at(-1) ?? days[0]
  const like = model
    ? draftOfDay(model)
    : { start: '', end: '', meal: '0', countsForDayBefore: false }
  return {
    ...like,
    date,
    shoot: proposeShoot(model, shoots),
    note: '',
  }
}

/** The earliest next call that respects turnaround, on this device's clock. */
export function restedAt(days: readonly LoggedDay[]): string | null {
  const last = days.at(-1)
  return last?.terms
    ? deviceStamp(
        Date.parse(last.endAt) + last.terms.minTurnaroundMinutes * MINUTE_MS,
      )
    : null
}
