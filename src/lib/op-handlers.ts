import type { OpPayload, OpType } from '@film-crew/domain/ops'

import type { UserScope } from './company.ts'

/**
 * A handler runs in the op's transaction and must change nothing outside it: a repeat runs it again,
 * and is then rolled back. What it returns is the op's result.
 */
export type OpHandlers = {
  [TType in OpType]: (
    scope: UserScope,
    payload: OpPayload<TType>,
  ) => Promise<unknown>
}
