import { timesheetQuerySchema } from '@film-crew/domain/hours/hours-contract'
import { parseOrRefuse } from '@film-crew/domain/refusal'

import { serveGuarded } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import { makeTimesheet } from './timesheet-service.ts'

const MEDIA_TYPES = { csv: 'text/csv; charset=utf-8', pdf: 'application/pdf' }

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
      return request.body(
        new Uint8Array(await makeTimesheet(scope, [scope.user], query)),
        200,
        {
          'Content-Type': MEDIA_TYPES[query.format],
          'Content-Disposition': `attachment; filename="timesheet.${query.format}"`,
        },
      )
    },
  )
}
