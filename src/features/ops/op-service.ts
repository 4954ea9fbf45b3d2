import { mayAccess } from '@film-crew/domain/access'
import {
  correctionOf,
  isOpType,
  opDefinition,
  opReceiptSchema,
} from '@film-crew/domain/ops'
import {
  RefusalError,
  brokenRule,
  noSuch,
  notAllowed,
  parseOrRefuse,
  refusalBodySchema,
} from '@film-crew/domain/refusal'
import type { HasBase } from '@film-crew/domain/corrections'
import type { OpEnvelope, OpPayload, OpType } from '@film-crew/domain/ops'
import type { ReadQuery, ReadReply } from '@film-crew/domain/reads'

import { postgresErrorOf } from '#/db/database.ts'
import { applyCorrection } from '#/features/changes/change-service.ts'
import { inTransaction } from '#/lib/company.ts'
import type { UserScope } from '#/lib/company.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import { findAnswer, recordAnswer } from './op-store.ts'
import type { OpAnswer } from './op-store.ts'

class RepeatedOpError extends Error {
  override name = 'RepeatedOpError'
}

/** A constraint that caught what a rule missed is still a refusal: retrying would block the phone's queue for good. */
function asRefusal(error: unknown): RefusalError | null {
  if (error instanceof RefusalError) return error
  const errorClass = postgresErrorOf(error)?.code?.slice(0, 2)
  if (errorClass === '23')
    return brokenRule('conflict', 'This conflicts with another record')
  if (errorClass === '22')
    return new RefusalError(400, 'out_of_range', 'A value is out of range')
  return null
}

/** Call it in a transaction. */
export function runHandler<TType extends OpType>(
  scope: UserScope,
  handlers: OpHandlers,
  type: TType,
  payload: OpPayload<TType>,
): Promise<unknown> {
  const handler = handlers[type]
  if (typeof handler === 'function') return handler(scope, payload as never)
  if ('inSteps' in handler) return handler.inSteps(scope, payload as never)
  return applyCorrection(scope, correctionOf(type), handler, payload as HasBase)
}

async function applyOnce(
  scope: UserScope,
  handlers: OpHandlers,
  { opId, type, payload, restoredAt }: OpEnvelope,
): Promise<OpAnswer> {
  if (!isOpType(type))
    throw new RefusalError(
      400,
      'unknown_op',
      `This server does not know the op ${JSON.stringify(type)}`,
    )
  const definition = opDefinition(type)
  if (!mayAccess(scope.user.permissions, definition.access)) throw notAllowed()
  const input = parseOrRefuse(definition.payload, payload)
  // A restore may have taken away what its author was looking at.
  const question =
    restoredAt !== undefined &&
    restoredAt !== scope.restoredAt &&
    definition.askInstead?.(input)
  if (question) throw brokenRule(question.code, question.message)

  const apply = async (within: UserScope): Promise<OpAnswer> => {
    const result =
      (await runHandler(within, handlers, type, input as never)) ?? null
    const answer = { status: 200, body: { opId, result } }
    if (!(await recordAnswer(within, opId, answer))) throw new RepeatedOpError()
    return answer
  }
  if (!('inSteps' in handlers[type])) return inTransaction(scope, apply)
  return (await findAnswer(scope, opId)) ?? apply(scope)
}

/** Applies an op and stores its answer in one commit. A repeat gets the first answer, a refusal too. */
export async function answerOp(
  scope: UserScope,
  handlers: OpHandlers,
  op: OpEnvelope,
): Promise<OpAnswer> {
  try {
    return await applyOnce(scope, handlers, op)
  } catch (error) {
    const refusal = asRefusal(error)
    if (refusal)
      await recordAnswer(scope, op.opId, {
        status: refusal.status,
        body: refusal.body,
      })
    const first = await findAnswer(scope, op.opId)
    if (!first) throw error
    return first
  }
}

export async function readAnswer(
  scope: UserScope,
  { opId }: ReadQuery<'op'>,
): Promise<ReadReply<'op'>> {
  const answer = await findAnswer(scope, opId)
  if (!answer) throw noSuch('Entry')
  return answer.status === 200
    ? { ...opReceiptSchema.parse(answer.body), refusal: null }
    : { opId, result: null, refusal: refusalBodySchema.parse(answer.body) }
}
