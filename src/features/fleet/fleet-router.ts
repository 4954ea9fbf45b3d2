import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'

export const fleetOpHandlers = {} satisfies Partial<OpHandlers>

export function addFleetRoutes(_api: Api): void {}
