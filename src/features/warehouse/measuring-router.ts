import { setImmediate as letOthersRun } from 'node:timers/promises'
import { stream } from 'hono/streaming'

import { READS } from '@film-crew/domain/reads'
import { parseOrRefuse } from '@film-crew/domain/refusal'

import { serveGuarded } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import { readMeasuringRun } from './measuring-service.ts'

const PIECES_PER_WRITE = 2000

/** Not served like other reads: a whole shoot can be 20 MB of JSON, and writing that at once stalls every phone. */
export function addMeasuringRoute(api: Api): void {
  const read = READS.measuringRun
  serveGuarded(
    api,
    { ...read, method: 'get', request: { query: read.input } },
    async (scope, request) => {
      const given = Object.entries(request.req.query()).filter(
        ([, value]) => value,
      )
      const query = parseOrRefuse(read.input, Object.fromEntries(given))
      const { pieces, nextCursor } = await readMeasuringRun(scope, query)
      request.header('Content-Type', 'application/json')
      return stream(request, async (reply) => {
        await reply.write(
          `{"nextCursor":${JSON.stringify(nextCursor)},"pieces":[`,
        )
        for (let start = 0; start < pieces.length; start += PIECES_PER_WRITE) {
          const list = JSON.stringify(
            pieces.slice(start, start + PIECES_PER_WRITE),
          )
          await reply.write((start > 0 ? ',' : '') + list.slice(1, -1))
          await letOthersRun()
        }
        await reply.write(']}')
      })
    },
  )
}
