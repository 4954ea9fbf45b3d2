import { formatDay } from '@film-crew/domain/calendar'
import {
  CALL_RECORD,
  callOfEntry,
  findCallProblem,
  findDoubleCall,
  formatCall,
  isSameShootingDay,
} from '@film-crew/domain/calls/call-rules'
import { RefusalError, brokenRule, noSuch } from '@film-crew/domain/refusal'
import { counted } from '@film-crew/domain/text'
import type { Call } from '@film-crew/domain/calls/call-contract'
import type { OpPayload } from '@film-crew/domain/ops'

import {
  describeChanges,
  recordActions,
} from '#/features/accounts/action-service.ts'
import { requireShoot } from '#/features/shoots/shoot-service.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import {
  clearDeclines,
  lockCalls,
  markCancelled,
  markDeclined,
  selectCall,
  selectCallsDated,
  selectNames,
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

async function checkCrew({ db }: Scope, call: EnteredCall): Promise<void> {
  const people = await selectNames(db, call.userIds)
  if (people.length < call.userIds.length) throw noSuch('Person')
  const others = await selectCallsDated(db, { from: call.date, to: call.date })
  const double = findDoubleCall(call, others, people)
  if (double) throw brokenRule('already_called', double.message, double.id)
}

/** The crew's changes go by name, since a count would hide a swap. */
async function describeCallChanges(
  { db }: Scope,
  before: Call,
  after: Call,
): Promise<string[]> {
  const groups = CALL_RECORD.groups.filter(
    ({ fields }) => !fields.includes('userIds'),
  )
  const lines = describeChanges({ ...CALL_RECORD, groups }, before, after)
  for (const [verb, has, lacks] of [
    ['Added', after, before],
    ['Removed', before, after],
  ] as const) {
    const ids = has.userIds.filter((id) => !lacks.userIds.includes(id))
    if (ids.length === 0) continue
    const people = await selectNames(db, ids)
    lines.push(`${verb} ${people.map(({ name }) => name).join(', ')}`)
  }
  return lines
}

export async function saveCall(
  scope: UserScope,
  entry: OpPayload<'call.save'>,
  stored?: Call,
): Promise<void> {
  const { db, user, now } = scope
  const call = callOfEntry(entry, stored)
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
  if (!stored) {
    const crew = counted(call.userIds.length, 'person', 'people')
    return recordActions(
      scope,
      call.id,
      `Called ${crew} for ${formatCall(call)}`,
    )
  }
  // "I didn't work" was said of one date and shoot.
  if (!isSameShootingDay(stored, call)) await clearDeclines(db, call.id)
  const saved = await requireCall(scope, call.id)
  await recordActions(
    scope,
    call.id,
    ...(await describeCallChanges(scope, stored, saved)),
  )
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
