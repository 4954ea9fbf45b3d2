import { dayRequestSchema } from '@film-crew/domain/closing/closing-contract'
import { leavesShootAlone } from '@film-crew/domain/hours/day-record'
import {
  RefusalError,
  alreadySaved,
  brokenRule,
  noSuch,
  notAllowed,
} from '@film-crew/domain/refusal'
import type {
  DayRequest,
  WaitingRequest,
} from '@film-crew/domain/closing/closing-contract'
import type { OpPayload } from '@film-crew/domain/ops'
import type { ReadReply } from '@film-crew/domain/reads'

import { liveFactsOf, lockDay } from '#/features/hours/day-change-service.ts'
import {
  applyDayEntry,
  factsOfEntry,
} from '#/features/hours/workday-service.ts'
import { inTransaction } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import {
  insertRequest,
  lockRequest,
  selectLatestDecided,
  selectWaiting,
  selectWaitingCount,
  updateRequest,
} from './request-store.ts'
import type { RequestRow, StoredRequest } from './request-store.ts'

type Effect = Pick<DayRequest, 'before' | 'after'>
type Asked = Effect & Pick<RequestRow, 'entry'>

const withoutEntry = (request: StoredRequest): DayRequest =>
  dayRequestSchema.parse(request)

async function askToSave(
  scope: UserScope,
  save: OpPayload<'workday.save'>,
): Promise<Asked> {
  const ownerId = scope.user.id
  if (save.userId && save.userId !== ownerId) throw notAllowed()
  const stored = await lockDay(scope, ownerId, save.id)
  const after = await factsOfEntry(scope, ownerId, save, stored)
  // By the time that it is decided, a typed name or "same shoot" might mean another.
  const shoot = leavesShootAlone(save)
    ? {}
    : { shootId: after.shootId, shootName: null, sameShootAsLast: null }
  return { entry: { ...save, ...shoot }, before: liveFactsOf(stored), after }
}

async function askToDelete(
  scope: UserScope,
  entry: OpPayload<'workday.delete'>,
): Promise<Asked> {
  const before = liveFactsOf(await lockDay(scope, scope.user.id, entry.id))
  if (!before) throw noSuch('Day')
  return { entry, before, after: null }
}

/** Only the day itself is checked now. Its `base` and its neighbours are judged when it is decided. */
export async function createRequest(
  scope: UserScope,
  { id, reason, save, deleteId, base }: OpPayload<'request.create'>,
): Promise<void> {
  const asked = save
    ? await askToSave(scope, save)
    : await askToDelete(scope, { id: deleteId ?? '', base })
  const isNew = await insertRequest(scope.db, {
    ...asked,
    id,
    reason,
    userId: scope.user.id,
    workdayId: asked.entry.id,
    createdAt: scope.now,
  })
  if (!isNew) throw alreadySaved('request')
}

/** Makes the change as the office's, with the person's reason. */
async function applyRequest(
  scope: UserScope,
  { entry, userId, workdayId, reason, after }: StoredRequest,
): Promise<Effect> {
  const stored = await lockDay(scope, userId, workdayId)
  const type = after ? 'workday.save' : 'workday.delete'
  await applyDayEntry(scope, type, { ...entry, userId, reason })
  return {
    before: liveFactsOf(stored),
    after: liveFactsOf(await lockDay(scope, userId, workdayId)),
  }
}

export async function decideRequest(
  scope: UserScope,
  { id, accept, note }: OpPayload<'request.decide'>,
): Promise<void> {
  const request = await lockRequest(scope.db, id)
  if (!request) throw noSuch('Request')
  if (request.decision)
    throw brokenRule(
      'already_decided',
      `${request.decision.byName} has already ${request.state} this request`,
    )
  const effect = accept ? await applyRequest(scope, request) : request
  // Deleting a day that was gone already has no effect to record.
  const { before, after } = (effect.before ?? effect.after) ? effect : request
  await updateRequest(scope.db, id, {
    before,
    after,
    accepted: accept,
    decidedAt: scope.now,
    decidedBy: scope.user.id,
    note: note ?? '',
  })
}

class UndoError extends Error {
  override name = 'UndoError'
  constructor(readonly preview: WaitingRequest) {
    super()
  }
}

async function tryRequest(
  scope: UserScope,
  request: StoredRequest,
): Promise<WaitingRequest> {
  const shown = withoutEntry(request)
  try {
    shown.before = liveFactsOf(
      await lockDay(scope, request.userId, request.workdayId),
    )
    return { ...shown, ...(await applyRequest(scope, request)), problem: null }
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error
    return { ...shown, problem: error.body }
  }
}

/** Accepts it and rolls that back, so that the office sees exactly what accepting would do. */
function previewRequest(
  scope: UserScope,
  request: StoredRequest,
): Promise<WaitingRequest> {
  return inTransaction(scope, async (transaction) => {
    throw new UndoError(await tryRequest(transaction, request))
  }).catch((error: unknown) => {
    if (error instanceof UndoError) return error.preview
    throw error
  })
}

export async function readRequests(
  scope: UserScope,
): Promise<ReadReply<'requests'>> {
  const requests: WaitingRequest[] = []
  for (const request of await selectWaiting(scope.db))
    requests.push(await previewRequest(scope, request))
  const decided = await selectLatestDecided(scope.db)
  return { requests, decided: decided.map(withoutEntry) }
}

export async function readOwnRequests({
  db,
  user,
}: UserScope): Promise<ReadReply<'myRequests'>> {
  const waiting = await selectWaiting(db, user.id)
  const decided = await selectLatestDecided(db, user.id)
  // One that was decided between the two reads is in both.
  const each = new Map([...waiting, ...decided].map((one) => [one.id, one]))
  return {
    requests: [...each.values()]
      .sort((one, other) => other.createdAt.localeCompare(one.createdAt))
      .map(withoutEntry),
  }
}

export function countWaitingRequests({ db }: Scope): Promise<number> {
  return selectWaitingCount(db)
}
