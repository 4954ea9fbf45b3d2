import type { Api } from '#/lib/http.ts'

export function addOfficeRoutes(_api: Api): void {}
