import { serveRead } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import { readOverview } from './overview-service.ts'

export function addOfficeRoutes(api: Api): void {
  serveRead(api, 'officeOverview', readOverview)
}
