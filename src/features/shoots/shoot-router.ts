import { serveRead } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import { listShoots, listSubprojects, requireShoot } from './shoot-service.ts'

export const shootOpHandlers = {}

export function addShootRoutes(api: Api): void {
  serveRead(api, 'shoots', async (scope) => ({
    shoots: await listShoots(scope),
  }))
  serveRead(api, 'subprojects', async (scope, { id }) => ({
    subprojects: await listSubprojects(
      scope,
      (await requireShoot(scope, id)).id,
    ),
  }))
}
