import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'

export const callOpHandlers = {} satisfies Partial<OpHandlers>

export function addCallRoutes(_api: Api): void {}
