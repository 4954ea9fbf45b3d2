import { formatDay } from '@film-crew/domain/calendar'
import {
  findCallProblem,
  formatCall,
  settleCall,
} from '@film-crew/domain/calls/call-rules'
import { RefusalError, brokenRule, noSuch } from '@film-crew/domain/refusal'
import { excerptOf } from '@film-crew/domain/text'
import type { Call } from '@film-crew/domain/calls/call-contract'
import type { OpPayload } from '@film-crew/domain/ops'

import { requireShoot } from '#/features/shoots/shoot-service.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import {
  clearDeclines,
  lockCalls,
  markCancelled,
  markDeclined,
  selectCall,
  selectNames,
  selectOtherCallsOfDate,
  upsertCall,
} from './call-store.ts'
import type { EnteredCall } from './call-store.ts'

export async function requireCall({ db }: Scope, id: string): Promise<Call> {
  const found = await selectCall(db, id)
  if (!found) throw noSuch('Call')
  return found
}

export async function lockCall(
  { db }: Scope,
  { id }: { id: string },
): Promise<Call | undefined> {
  await lockCalls(db)
  return selectCall(db, id)
}

/** A shoot can have several calls on a date, as for a second unit. A person has one day there, so one call. */
async function checkCrew({ db }: Scope, call: EnteredCall): Promise<void> {
  const people = await selectNames(db, call.userIds)
  if (people.length < call.userIds.length) throw noSuch('Person')
  for (const other of await selectOtherCallsOfDate(db, call)) {
    const names = people
      .filter(({ id }) => other.userIds.includes(id))
      .map(({ name }) => name)
    if (names.length > 0)
      throw brokenRule(
        'already_called',
        `Already called for ${other.shootName} on ${formatCall(other)}: ${excerptOf(names.join(', '))}`,
        other.id,
      )
  }
}

export async function saveCall(
  scope: UserScope,
  entry: OpPayload<'call.save'>,
  stored?: Call,
): Promise<void> {
  const { db, user, now } = scope
  const call = { ...entry, ...settleCall(entry) }
  const problem = findCallProblem(call)
  if (problem) throw new RefusalError(400, problem.code, problem.message)
  if (stored?.cancelledAt)
    throw brokenRule(
      'call_cancelled',
      `The call for ${formatDay(stored.date)} was cancelled`,
    )
  await requireShoot(scope, call.shootId)
  await checkCrew(scope, call)
  await upsertCall(db, call, { createdBy: user.id, createdAt: now })
  // "I didn't work" was said of one date and shoot.
  if (stored && (stored.date !== call.date || stored.shootId !== call.shootId))
    await clearDeclines(db, call.id)
}

export async function cancelCall(
  { db, user, now }: UserScope,
  { id }: OpPayload<'call.cancel'>,
  stored: Call | undefined,
): Promise<void> {
  if (!stored) throw noSuch('Call')
  await markCancelled(db, id, { cancelledBy: user.id, cancelledAt: now })
}

/** Someone else's call, or one that has since moved to another date, is as good as absent. */
export async function declineCall(
  scope: UserScope,
  { id, date }: OpPayload<'call.decline'>,
): Promise<void> {
  const { db, user, now } = scope
  const call = await lockCall(scope, { id })
  if (!call?.userIds.includes(user.id) || (date && date !== call.date))
    throw noSuch('Call')
  await markDeclined(db, { callId: id, userId: user.id, declinedAt: now })
}
