import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'

export const closingOpHandlers = {} satisfies Partial<OpHandlers>

export function addClosingRoutes(_api: Api): void {}
