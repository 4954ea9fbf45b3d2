import { byStart } from '@film-crew/domain/hours/shift-rules'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type {
  Adjustment,
  Period,
  PeriodNames,
} from '@film-crew/domain/periods/period'

import {
  listCorrections,
  listDaysOfPeople,
} from '#/features/hours/logbook-service.ts'
import {
  asClosed,
  describePeriod,
  groupPeople,
  listAdjustments,
  nameIn,
  requireClosedPeriod,
} from '#/features/periods/period-service.ts'
import { createPacer } from '#/lib/pacer.ts'
import type { DayRevision } from '#/features/hours/logbook-service.ts'
import type { Scope } from '#/lib/company.ts'

const DAYS_AT_ONCE = 300

export type ClosedPerson = PeriodNames['people'][number] & {
  /** By start, without deleted ones. */
  days: WorkDay[]
  /** Of those days and of the deleted ones, oldest first. */
  corrections: DayRevision[]
  adjustments: Adjustment[]
}

export interface ClosedPeriod extends Period {
  company: PeriodNames['company']
  /** Those with a day, a correction or an adjustment. */
  people: ClosedPerson[]
}

/** Everything that an export shows, as it was at the closing. */
export async function readClosedPeriod(
  scope: Scope,
  id: string,
): Promise<ClosedPeriod> {
  const period = await requireClosedPeriod(scope, id)
  const { names, lastRevisionId } = period
  const range = { from: period.from ?? undefined, to: period.through }
  const nameOf = nameIn(names)
  const adjustments = await listAdjustments(scope, period)
  const pace = createPacer()
  const people: ClosedPerson[] = []
  for (const userIds of groupPeople(period, DAYS_AT_ONCE)) {
    const now = await listDaysOfPeople(scope, userIds, range)
    const days = await asClosed(scope, period, userIds, now)
    for (const person of names.people.filter((one) =>
      userIds.includes(one.id),
    )) {
      const own = days.filter(({ userId }) => userId === person.id)
      const corrections = await listCorrections(scope, own, lastRevisionId)
      people.push({
        ...person,
        days: own.filter((day) => !day.deletedAt).sort(byStart),
        corrections: corrections.map((one) => ({
          ...one,
          userName: nameOf(one.userId),
        })),
        adjustments: adjustments.filter(({ userId }) => userId === person.id),
      })
    }
    await pace()
  }
  // A reopening meanwhile would have mixed two states.
  await requireClosedPeriod(scope, id)
  return {
    ...describePeriod(period),
    company: names.company,
    people: people.filter(
      (one) =>
        one.days.length + one.corrections.length + one.adjustments.length > 0,
    ),
  }
}
