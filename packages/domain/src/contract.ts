import type { z } from 'zod'

import type { Access } from './access.ts'

/** Sent with every reply, so that a phone can tell its server from a proxy or a Wi-Fi login page. */
export const INSTALLATION_HEADER = 'Film-Crew-Installation'
export const OP_BYTE_LIMIT = 64 * 1024

export interface OpDefinition<TPayload extends z.ZodType = z.ZodType> {
  payload: TPayload
  access: Access
  /** A few words that name the entry in the queue. */
  describe: (payload: z.output<TPayload>) => string
  /** Keys of the records that it changes. While it has failed, later entries that need one of them wait. */
  touches: (payload: z.output<TPayload>) => string[]
  /** Keys of the records that it needs; by default, those that it touches. */
  needs?: (payload: z.output<TPayload>) => string[]
  /** Each op gives the whole record, so the last of several in a queue is the user's word. */
  restatesRecord?: true
  /** It removes a record, so one that the server never had is as good as removed. */
  doneIfMissing?: true
}

export function defineOp<TPayload extends z.ZodType>(
  definition: OpDefinition<TPayload>,
): OpDefinition<TPayload> {
  return definition
}

export interface ReadDefinition {
  /** `{name}` parts are filled from the input; the rest of the input is the query string. */
  path: string
  summary: string
  access: Access
  input: z.ZodObject
  reply: z.ZodType
}
