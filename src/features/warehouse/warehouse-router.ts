import { readCodeMatches } from '#/features/codes/scan-service.ts'
import { listFaults } from '#/features/faults/fault-service.ts'
import { serveRead } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import { listCategories } from './catalogue-service.ts'
import {
  assignDevice,
  listDevices,
  lockAndReadDevice,
  lockKnownDevice,
  markDeviceLost,
  recoverDevice,
  registerDevice,
  requireDevice,
} from './device-service.ts'
import {
  lockAndReadItem,
  readItem,
  readItemByCode,
  searchItems,
} from './inventory-service.ts'
import { setItemStatus } from './gear-service.ts'
import { addMeasuringRoute } from './measuring-router.ts'
import { saveMeasurement } from './measuring-service.ts'

export const warehouseOpHandlers = {
  'item.status': { lock: lockAndReadItem, apply: setItemStatus },
  'measurement.save': { lock: lockAndReadItem, apply: saveMeasurement },
  'device.register': {
    lock: (scope, { id }) => lockAndReadDevice(scope, id),
    apply: registerDevice,
  },
  'device.assign': assignDevice,
  'device.recover': { lock: lockKnownDevice, apply: recoverDevice },
  'device.lose': { lock: lockKnownDevice, apply: markDeviceLost },
} satisfies Partial<OpHandlers>

export function addWarehouseRoutes(api: Api): void {
  serveRead(api, 'codeMatches', readCodeMatches)
  serveRead(api, 'categories', async (scope) => ({
    categories: await listCategories(scope),
  }))
  serveRead(api, 'items', searchItems)
  serveRead(api, 'itemByCode', readItemByCode)
  serveRead(api, 'item', readItem)
  addMeasuringRoute(api)
  serveRead(api, 'devices', async (scope) => ({
    devices: await listDevices(scope),
  }))
  serveRead(api, 'deviceFaults', async (scope, { id }) => {
    await requireDevice(scope, id)
    return listFaults(scope, { type: 'device', id })
  })
}
