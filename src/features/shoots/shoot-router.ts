import { serveRead } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import {
  listShoots,
  listSubprojects,
  lockShoot,
  lockSubproject,
  requireShoot,
  storeShoot,
  storeSubproject,
} from './shoot-service.ts'

export const shootOpHandlers = {
  'shoot.save': { lock: lockShoot, apply: storeShoot },
  'subproject.save': { lock: lockSubproject, apply: storeSubproject },
} satisfies Partial<OpHandlers>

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
