import { shiftDate } from '@film-crew/domain/calendar'
import { RECENT_CALL_DAYS } from '@film-crew/domain/calls/call-contract'
import type { ReadQuery, ReadReply } from '@film-crew/domain/reads'

import { companyDate } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { selectMissingDays, selectOwnCalls } from './missing-store.ts'

export async function readOwnCalls(
  scope: UserScope,
): Promise<ReadReply<'myCalls'>> {
  const { db, user, now } = scope
  const from = shiftDate(companyDate(scope), -RECENT_CALL_DAYS)
  return { calls: await selectOwnCalls(db, { userId: user.id, from, now }) }
}

/** Its cost follows the dates asked for, so without `from` it looks at recent ones only. */
export async function readMissingDays(
  scope: Scope,
  range: ReadQuery<'missingDays'> = {},
): Promise<ReadReply<'missingDays'>> {
  const { db, now } = scope
  const to = range.to ?? companyDate(scope)
  const from = range.from ?? shiftDate(to, -RECENT_CALL_DAYS)
  return { from, to, missing: await selectMissingDays(db, { from, to, now }) }
}
