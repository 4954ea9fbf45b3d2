import { Readable, addAbortSignal } from 'node:stream'
import { z } from 'zod'
import type { Context } from 'hono'

import {
  IMPORT_PATHS,
  importQuerySchema,
  importSettingsSchema,
  labelRequestSchema,
} from '@film-crew/domain/imports/import-contract'
import { refuseIfTooLarge } from '@film-crew/domain/imports/import-schemas'
import { RefusalError, parseOrRefuse } from '@film-crew/domain/refusal'

import {
  jsonContent,
  limitJsonBody,
  readJsonBody,
  serveGuarded,
} from '#/lib/http.ts'
import { bodyStreamOf } from '#/lib/request-body.ts'
import type { Api } from '#/lib/http.ts'
import { startJob } from './job-process-service.ts'

const LINES = 'application/x-ndjson'
const JOB_ROUTE = {
  method: 'post',
  access: ['office'],
  reply: [LINES],
} satisfies Partial<Parameters<typeof serveGuarded>[1]>
const FILE_BODY = {
  content: {
    'application/octet-stream': {
      schema: z.string().meta({ format: 'binary' }),
    },
  },
}
const IMPORT_SUMMARIES = {
  check:
    'How a CSV file or workbook is read, what it would change, and its problems',
  store: 'Check a file and, if it has no problem, store all of it',
}

function readSettings(json: string): unknown {
  try {
    return JSON.parse(json)
  } catch {
    throw new RefusalError(400, 'not_json', 'settings: Is not valid JSON')
  }
}

function replyInLines(request: Context, lines: Readable): Response {
  addAbortSignal(request.req.raw.signal, lines)
  return request.body(Readable.toWeb(lines) as ReadableStream, 200, {
    'Content-Type': LINES,
    // nginx would hold the progress back until the end.
    'X-Accel-Buffering': 'no',
  })
}

export function addImportRoutes(api: Api): void {
  for (const type of ['check', 'store'] as const) {
    serveGuarded(
      api,
      {
        ...JOB_ROUTE,
        path: IMPORT_PATHS[type],
        summary: IMPORT_SUMMARIES[type],
        request: { query: importQuerySchema, body: FILE_BODY },
      },
      async (scope, request) => {
        refuseIfTooLarge(Number(request.req.header('Content-Length')))
        const query = parseOrRefuse(importQuerySchema, request.req.query())
        const settings = parseOrRefuse(
          importSettingsSchema,
          readSettings(query.settings),
        )
        const job = { ...query, type, settings }
        return replyInLines(
          request,
          await startJob(scope, job, bodyStreamOf(request)),
        )
      },
    )
  }
  serveGuarded(
    api,
    {
      ...JOB_ROUTE,
      path: IMPORT_PATHS.labels,
      summary: 'A4 sheets of QR labels, as a PDF',
      request: { body: jsonContent(labelRequestSchema) },
      limit: limitJsonBody,
    },
    async (scope, request) => {
      const wanted = await readJsonBody(request, labelRequestSchema)
      return replyInLines(
        request,
        await startJob(scope, { type: 'labels', request: wanted }),
      )
    },
  )
}
