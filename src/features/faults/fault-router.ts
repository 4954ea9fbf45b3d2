import { serveRead } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import { requireFault } from './fault-service.ts'
import { advanceFault, reportFault } from './report-service.ts'

export const faultOpHandlers = {
  'fault.create': reportFault,
  'fault.update': {
    lock: (scope, { id }) => requireFault(scope, id, { lock: true }),
    apply: advanceFault,
  },
} satisfies Partial<OpHandlers>

export function addFaultRoutes(api: Api): void {
  serveRead(api, 'fault', async (scope, { id }) => ({
    fault: await requireFault(scope, id),
  }))
}
