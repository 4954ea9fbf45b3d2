import type { OPS, OpPayload, OpType } from '@film-crew/domain/ops'

import type { UserScope } from './company.ts'

export type OpHandler<TPayload> = (
  scope: UserScope,
  payload: TPayload,
) => Promise<unknown>

export interface CorrectionHandler<TPayload> {
  /** Locks the record until the op ends, and reads it with its fields named as in reads. */
  lock: (scope: UserScope, payload: TPayload) => Promise<object | undefined>
  /** Gets the payload merged with the stored record, and what `lock` read. */
  apply: (
    scope: UserScope,
    payload: TPayload,
    stored: never,
  ) => Promise<unknown>
}

/** For work too long for one transaction. It commits by itself, so it must be safe to cut short and to repeat. */
export interface SteppedHandler<TPayload> {
  inSteps: OpHandler<TPayload>
}

/**
 * A handler runs in the op's transaction and must change nothing outside it: a repeat runs it again,
 * and is then rolled back. What it returns is the op's result.
 */
export type OpHandlers = {
  [TType in OpType]: (typeof OPS)[TType] extends { corrects: object }
    ? CorrectionHandler<OpPayload<TType>>
    : OpHandler<OpPayload<TType>> | SteppedHandler<OpPayload<TType>>
}
