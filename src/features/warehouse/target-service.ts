import type { FaultTarget } from '#/features/faults/report-service.ts'
import { requireDevice } from './device-service.ts'
import { markItemAsReported, requireItem } from './gear-service.ts'

export const itemTarget: FaultTarget = {
  find: requireItem,
  onFaultReported: markItemAsReported,
}

export const deviceTarget: FaultTarget = { find: requireDevice }
