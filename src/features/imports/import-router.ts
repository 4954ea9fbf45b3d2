import type { Api } from '#/lib/http.ts'

export function addImportRoutes(_api: Api): void {}
