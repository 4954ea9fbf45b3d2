import { serveRead } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import {
  readDay,
  readRecentDays,
  readRevisions,
  readTotals,
  readWeek,
} from './logbook-service.ts'
import { recalculate } from './recalculation-service.ts'
import { dayHandlers } from './workday-service.ts'

export const hoursOpHandlers = {
  ...dayHandlers,
  'shoot.recalculate': { inSteps: recalculate },
} satisfies Partial<OpHandlers>

export function addHoursRoutes(api: Api): void {
  serveRead(api, 'workdays', readWeek)
  serveRead(api, 'recentWorkdays', readRecentDays)
  serveRead(api, 'workdayTotals', readTotals)
  serveRead(api, 'workday', readDay)
  serveRead(api, 'workdayRevisions', readRevisions)
}
