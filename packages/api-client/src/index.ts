export {
  NoConnectionError,
  UpdateNeededError,
  createApiClient,
} from './api-client.ts'
export type { ApiClient, ApiTarget } from './api-client.ts'
