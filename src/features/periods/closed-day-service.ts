import { formatDate } from '@film-crew/domain/calendar'
import { differencesBetween } from '@film-crew/domain/hours/differences'
import { PERIOD_CLOSED, isClosed } from '@film-crew/domain/periods/period'
import { brokenRule } from '@film-crew/domain/refusal'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'

import type { ActorScope, Scope } from '#/lib/company.ts'
import { insertAdjustment } from './adjustment-store.ts'
import { insertCopy } from './period-day-store.ts'

export interface ClosedChange {
  closedThrough: string | null
  /** Null for a new day. */
  before: WorkDay | null
  /** Null for a deletion. */
  after: WorkDay | null
  reason: string
}

export function refuseClosedDates(
  days: { date: string }[],
  closedThrough: string | null,
): void {
  if (closedThrough && days.some(({ date }) => isClosed(date, closedThrough)))
    throw brokenRule(
      PERIOD_CLOSED,
      `Hours are closed through ${formatDate(closedThrough)}. Ask the office to make this change.`,
    )
}

/** Call it before anything about a closed day changes, its turnaround too. */
export function keepAsClosed({ db }: Scope, day: WorkDay): Promise<void> {
  return insertCopy(db, day, day)
}

/** Keeps closed periods as they were, and gives the difference to the open one. */
export async function adjustClosedPeriods(
  scope: ActorScope,
  { closedThrough, before, after, reason }: ClosedChange,
): Promise<void> {
  const { db, now, user } = scope
  const [was, is] = [before, after].map((day) =>
    day && isClosed(day.date, closedThrough) ? day : null,
  )
  const day = was ?? is
  if (!day) return
  if (was) await keepAsClosed(scope, was)
  if (is) await insertCopy(db, is, null)
  for (const difference of differencesBetween(was, is))
    await insertAdjustment(db, {
      ...difference,
      workdayId: day.id,
      userId: day.userId,
      reason,
      at: now,
      madeBy: user?.id,
    })
}
