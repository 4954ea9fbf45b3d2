import type { Context } from 'hono'

import { timesheetQuerySchema } from '@film-crew/domain/hours/hours-contract'
import { parseOrRefuse } from '@film-crew/domain/refusal'
import {
  EXPORT_FILES,
  exportQuerySchema,
} from '@film-crew/domain/timesheets/timesheet-contract'
import type { ExportFormat } from '@film-crew/domain/timesheets/timesheet-contract'

import { sendDownload } from '#/lib/download.ts'
import { serveGuarded, serveRead } from '#/lib/http.ts'
import { createTurns } from '#/lib/turns.ts'
import type { Api } from '#/lib/http.ts'
// Loaded at the start, since loading them for the first file would hold up every request.
import './timesheet-pdf.ts'
import './timesheet-workbook.ts'
import {
  openExport,
  openOwnTimesheet,
  readExportTotals,
  writeTimesheet,
} from './timesheet-service.ts'
import type { Timesheet } from './timesheet.ts'

/** Two, so that one long timesheet holds up no other. */
const takeOwnTurn = createTurns({ atOnce: 2, mayWait: 200 })
const takeOfficeTurn = createTurns({ atOnce: 2, mayWait: 20 })

function mediaTypeOf(format: ExportFormat): string {
  const { extension, mimeType } = EXPORT_FILES[format]
  return extension === 'csv' ? `${mimeType}; charset=utf-8` : mimeType
}

function send(
  request: Context,
  sheet: Timesheet,
  format: ExportFormat,
): Promise<Response> {
  return sendDownload(request, {
    name: `timesheet.${EXPORT_FILES[format].extension}`,
    mediaType: mediaTypeOf(format),
    content: writeTimesheet(sheet, format),
  })
}

export function addTimesheetRoutes(api: Api): void {
  serveGuarded(
    api,
    {
      method: 'get',
      path: '/timesheet',
      summary: 'Your own timesheet, as CSV, Excel or PDF',
      access: ['hours'],
      request: { query: timesheetQuerySchema },
      reply: timesheetQuerySchema.shape.format
        .unwrap()
        .options.map(mediaTypeOf),
    },
    (scope, request) => {
      const query = parseOrRefuse(timesheetQuerySchema, request.req.query())
      const filter = { ...query, userId: scope.user.id }
      return takeOwnTurn(async () =>
        send(request, await openOwnTimesheet(scope, filter), query.format),
      )
    },
  )
  serveGuarded(
    api,
    {
      method: 'get',
      path: '/office/timesheet',
      summary: 'Everyone’s hours between two dates, or in a closed period',
      access: ['office'],
      request: { query: exportQuerySchema },
      reply: (['csv', 'xlsx', 'pdf'] as const).map(mediaTypeOf),
    },
    (scope, request) => {
      const query = parseOrRefuse(exportQuerySchema, request.req.query())
      return takeOfficeTurn(async () =>
        send(request, await openExport(scope, query), query.format),
      )
    },
  )
  serveRead(api, 'exportTotals', readExportTotals)
}
