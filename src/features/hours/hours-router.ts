import { serveRead } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import {
  readRecentDays,
  readRevisions,
  readTotals,
  readWeek,
} from './logbook-service.ts'
import {
  deleteDay,
  lockDayOfEntry,
  requireOwnDay,
  saveDay,
} from './workday-service.ts'

export const hoursOpHandlers = {
  'workday.save': { lock: lockDayOfEntry, apply: saveDay },
  'workday.delete': { lock: lockDayOfEntry, apply: deleteDay },
} satisfies Partial<OpHandlers>

export function addHoursRoutes(api: Api): void {
  serveRead(api, 'workdays', readWeek)
  serveRead(api, 'recentWorkdays', readRecentDays)
  serveRead(api, 'workdayTotals', readTotals)
  serveRead(api, 'workday', async (scope, { id }) => ({
    day: await requireOwnDay(scope, id),
  }))
  serveRead(api, 'workdayRevisions', readRevisions)
}
