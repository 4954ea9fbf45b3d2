import type { z } from 'zod'

import type { Access } from './access.ts'
import type { Correction, HasBase } from './corrections.ts'
import type { RefusalBody } from './refusal.ts'

/** Sent with every reply, so that a phone can tell its server from a proxy or a Wi-Fi login page. */
export const INSTALLATION_HEADER = 'Film-Crew-Installation'
export const OP_BYTE_LIMIT = 64 * 1024

export interface OpDefinition<TPayload extends z.ZodType = z.ZodType> {
  payload: TPayload
  access: Access
  /** A few words that name the entry in the queue. */
  describe: (payload: z.output<TPayload>) => string
  /** The key of what it brings into being. While it has failed, the entries that need that wait. */
  makes?: (payload: z.output<TPayload>) => string | null
  /** Keys of what must exist before it. */
  needs?: (payload: z.output<TPayload>) => (string | null)[]
  /** Of several entries that make one key, it needs the latest that happened before it. */
  happensAt?: (payload: z.output<TPayload>) => string | null | undefined
  /** For an op that has the server work out what it needs: the question to ask once that may be gone. */
  askInstead?: (payload: z.output<TPayload>) => RefusalBody | null
  corrects?: Correction<z.output<TPayload>>
  /** It has the last word on its whole record, so it can take the place of a failed one that it was made from. */
  replacesFailed?: true
  /** It removes a record, so one that the server never had is as good as removed. */
  doneIfMissing?: true
}

export function defineOp<TPayload extends z.ZodType>(
  definition: Omit<OpDefinition<TPayload>, 'corrects'>,
): OpDefinition<TPayload> {
  return definition
}

type CorrectingOp<TPayload extends z.ZodType> = OpDefinition<TPayload> & {
  corrects: Correction<z.output<TPayload>>
}

/** For an op that corrects a record or changes its state. Its payload holds `base: baseField`. */
export function defineCorrection<TPayload extends z.ZodType<HasBase>>(
  definition: CorrectingOp<TPayload>,
): CorrectingOp<TPayload> {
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
