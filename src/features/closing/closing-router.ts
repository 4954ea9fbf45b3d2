import { readPeopleWithoutDays } from '#/features/hours/logbook-service.ts'
import {
  closePeriod,
  readPeriod,
  readPeriods,
  reopenPeriod,
} from '#/features/periods/period-service.ts'
import { serveRead } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import {
  createRequest,
  decideRequest,
  readOwnRequests,
  readRequests,
} from './request-service.ts'

export const closingOpHandlers = {
  'period.close': closePeriod,
  'period.reopen': reopenPeriod,
  'request.create': createRequest,
  'request.decide': decideRequest,
} satisfies Partial<OpHandlers>

export function addClosingRoutes(api: Api): void {
  serveRead(api, 'myRequests', readOwnRequests)
  serveRead(api, 'requests', readRequests)
  serveRead(api, 'peopleWithoutDays', readPeopleWithoutDays)
  serveRead(api, 'periods', readPeriods)
  serveRead(api, 'period', readPeriod)
}
