import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'

export const warehouseOpHandlers = {} satisfies Partial<OpHandlers>

export function addWarehouseRoutes(_api: Api): void {}
