import { OpenAPIHono } from '@hono/zod-openapi'
import { cors } from 'hono/cors'
import type { Logger } from 'pino'

import { healthSchema } from '@film-crew/domain/accounts/account-contract'
import { INSTALLATION_HEADER } from '@film-crew/domain/contract'
import { LENGTH_HEADER } from '@film-crew/domain/download'
import { RefusalError, noSuch } from '@film-crew/domain/refusal'

import {
  accountOpHandlers,
  addAccountRoutes,
  authenticateRequest,
} from '#/features/accounts/account-router.ts'
import { addCallRoutes, callOpHandlers } from '#/features/calls/call-router.ts'
import {
  addClosingRoutes,
  closingOpHandlers,
} from '#/features/closing/closing-router.ts'
import { addOfficeRoutes } from '#/features/office/office-router.ts'
import { addImportRoutes } from '#/features/imports/import-router.ts'
import {
  addFaultRoutes,
  faultOpHandlers,
} from '#/features/faults/fault-router.ts'
import {
  addFleetRoutes,
  fleetOpHandlers,
} from '#/features/fleet/fleet-router.ts'
import { vehicleTarget } from '#/features/fleet/target-service.ts'
import {
  addHoursRoutes,
  hoursOpHandlers,
} from '#/features/hours/hours-router.ts'
import { addOpRoutes } from '#/features/ops/op-router.ts'
import {
  addPhotoRoutes,
  photoOpHandlers,
} from '#/features/photos/photo-router.ts'
import {
  addShootRoutes,
  shootOpHandlers,
} from '#/features/shoots/shoot-router.ts'
import {
  deviceTarget,
  itemTarget,
} from '#/features/warehouse/target-service.ts'
import {
  addWarehouseRoutes,
  warehouseOpHandlers,
} from '#/features/warehouse/warehouse-router.ts'
import { addTimesheetRoutes } from '#/features/timesheets/timesheet-router.ts'
import { createHealthCheck } from '#/features/upkeep/health-service.ts'
import { servePublic } from '#/lib/http.ts'
import { addWebBuild } from '#/lib/web-build.ts'
import type { FaultTargets } from '#/features/faults/report-service.ts'
import type { Company } from '#/lib/company.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import { version } from '../package.json'

/** The records that can have photos and faults. */
export const TARGETS: FaultTargets = {
  item: itemTarget,
  vehicle: vehicleTarget,
  device: deviceTarget,
}

export const OP_HANDLERS: OpHandlers = {
  ...accountOpHandlers,
  ...shootOpHandlers,
  ...photoOpHandlers(TARGETS),
  ...faultOpHandlers(TARGETS),
  ...hoursOpHandlers,
  ...callOpHandlers,
  ...closingOpHandlers,
  ...fleetOpHandlers,
  ...warehouseOpHandlers,
}

export function createApp(
  company: Company,
  { log, proxyCount }: { log: Logger; proxyCount: number },
): OpenAPIHono {
  const hono = new OpenAPIHono()
  const health = createHealthCheck(company)
  const api: Api = {
    hono,
    authenticate: (request) => authenticateRequest(company, request),
  }

  hono.use(async (request, next) => {
    const startedAt = performance.now()
    request.header(INSTALLATION_HEADER, company.installationId)
    request.header('Cache-Control', 'no-store')
    request.header('X-Content-Type-Options', 'nosniff')
    await next()
    const { method, path } = request.req
    const ms = Math.round(performance.now() - startedAt)
    const line = { method, path, status: request.res.status, ms }
    // The reply goes out first.
    setImmediate(() => log.info(line, 'request'))
  })
  // Sessions are bearer tokens and never cookies, so another origin has nothing to borrow.
  const allowOrigins = cors({
    exposeHeaders: [INSTALLATION_HEADER, LENGTH_HEADER],
    maxAge: 7200,
  })
  hono.use((request, next) =>
    request.req.header('Origin') ? allowOrigins(request, next) : next(),
  )

  servePublic(
    api,
    {
      method: 'get',
      path: '/health',
      summary: 'Which installation this is; 503 while it cannot save',
      reply: healthSchema,
    },
    async (request) => {
      try {
        await health.check()
      } catch (err) {
        log.error({ err }, 'cannot save')
        const message = 'The server cannot save. Its log has the cause.'
        return request.json({ code: 'cannot_save', message }, 503)
      }
      return request.json({
        status: 'ok',
        installationId: company.installationId,
      })
    },
  )
  addAccountRoutes(api, company, proxyCount)
  addShootRoutes(api)
  addHoursRoutes(api)
  addTimesheetRoutes(api)
  addPhotoRoutes(api, TARGETS)
  addFaultRoutes(api)
  addCallRoutes(api)
  addClosingRoutes(api)
  addOfficeRoutes(api)
  addImportRoutes(api)
  addFleetRoutes(api)
  addWarehouseRoutes(api)
  addOpRoutes(api, OP_HANDLERS)

  hono.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  })
  hono.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Film Crew', version },
  })
  addWebBuild(hono)

  hono.notFound((request) => request.json(noSuch('Route').body, 404))
  hono.onError((error, request) => {
    if (error instanceof RefusalError)
      return request.json(error.body, error.status)
    health.noteFailure()
    // Drizzle's own message lists the query's values, which may be private.
    log.error(
      { err: error.cause ?? error, path: request.req.path },
      'request failed',
    )
    return request.json(
      { code: 'server_error', message: 'The server had a problem' },
      500,
    )
  })
  return hono
}
