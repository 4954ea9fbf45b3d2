import { timesheetQuerySchema } from '@film-crew/domain/hours/hours-contract'
import { parseOrRefuse } from '@film-crew/domain/refusal'

import { serveGuarded } from '#/lib/http.ts'
import { createTurns } from '#/lib/turns.ts'
import type { Api } from '#/lib/http.ts'
// Loaded at the start, since loading pdfkit for the first PDF would hold up every request.
import './timesheet-pdf.ts'
import { makeTimesheet } from './timesheet-service.ts'

const MEDIA_TYPES = { csv: 'text/csv; charset=utf-8', pdf: 'application/pdf' }

/** Two, so that one long timesheet holds up no other. */
const takeTimesheetTurn = createTurns({ atOnce: 2, mayWait: 200 })

export function addTimesheetRoutes(api: Api): void {
  serveGuarded(
    api,
    {
      method: 'get',
      path: '/timesheet',
      summary: 'Your own timesheet, as CSV or PDF',
      access: ['hours'],
      request: { query: timesheetQuerySchema },
      reply: Object.values(MEDIA_TYPES),
    },
    async (scope, request) => {
      const query = parseOrRefuse(timesheetQuerySchema, request.req.query())
      const file = await takeTimesheetTurn(() =>
        makeTimesheet(scope, [scope.user], query),
      )
      return request.body(new Uint8Array(file), 200, {
        'Content-Type': MEDIA_TYPES[query.format],
        'Content-Disposition': `attachment; filename="timesheet.${query.format}"`,
      })
    },
  )
}
