export { NoConnectionError, createApiClient } from './api-client.ts'
export type { ApiClient, ApiTarget } from './api-client.ts'
