import { serveRead } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import {
  cancelCall,
  declineCall,
  lockCall,
  requireCall,
  saveCall,
} from './call-service.ts'
import { readMissingDays, readOwnCalls } from './missing-service.ts'
import { readCalls, readPlanning, readWorkAround } from './planning-service.ts'
import { readCrewWeek } from './week-service.ts'

export const callOpHandlers = {
  'call.save': { lock: lockCall, apply: saveCall },
  'call.cancel': { lock: lockCall, apply: cancelCall },
  'call.decline': declineCall,
} satisfies Partial<OpHandlers>

export function addCallRoutes(api: Api): void {
  serveRead(api, 'myCalls', readOwnCalls)
  serveRead(api, 'calls', readCalls)
  serveRead(api, 'callPlanning', readPlanning)
  serveRead(api, 'workAround', readWorkAround)
  serveRead(api, 'call', async (scope, { id }) => ({
    call: await requireCall(scope, id),
  }))
  serveRead(api, 'missingDays', readMissingDays)
  serveRead(api, 'crewWeek', readCrewWeek)
}
