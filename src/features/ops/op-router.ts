import { z } from 'zod'
import type { ContentfulStatusCode } from 'hono/utils/http-status'

import { OPS, opEnvelopeSchema, opReceiptSchema } from '@film-crew/domain/ops'

import {
  jsonContent,
  limitJsonBody,
  readJsonBody,
  serveGuarded,
  serveRead,
} from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import { answerOp, readAnswer } from './op-service.ts'

export function addOpRoutes(api: Api, handlers: OpHandlers): void {
  const anyOp = z.union(
    Object.entries(OPS).map(([type, { payload }]) =>
      opEnvelopeSchema.extend({ type: z.literal(type), payload }),
    ),
  )
  serveRead(api, 'op', readAnswer)
  serveGuarded(
    api,
    {
      method: 'post',
      path: '/ops',
      summary: 'Apply one write, once however often it is sent',
      access: 'signed-in',
      request: { body: jsonContent(anyOp) },
      reply: opReceiptSchema,
      limit: limitJsonBody,
    },
    async (scope, request) => {
      const { status, body } = await answerOp(
        scope,
        handlers,
        await readJsonBody(request, opEnvelopeSchema),
      )
      return request.json(body as object, status as ContentfulStatusCode)
    },
  )
}
