import { serveRead } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import { requireFault } from './fault-service.ts'
import {
  moveFault,
  removePhotoEverywhere,
  reportFault,
} from './report-service.ts'
import type { FaultTargets } from './report-service.ts'

export function faultOpHandlers(
  targets: FaultTargets,
): Pick<OpHandlers, 'fault.create' | 'fault.update' | 'photo.remove'> {
  return {
    'fault.create': (scope, entry) => reportFault(scope, targets, entry),
    'fault.update': {
      lock: (scope, { id }) => requireFault(scope, id, { lock: true }),
      apply: (scope, entry, stored) => moveFault(scope, targets, entry, stored),
    },
    'photo.remove': (scope, { id }) =>
      removePhotoEverywhere(scope, targets, id),
  }
}

export function addFaultRoutes(api: Api): void {
  serveRead(api, 'fault', async (scope, { id }) => ({
    fault: await requireFault(scope, id),
  }))
}
