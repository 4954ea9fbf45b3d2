import { z } from 'zod'

import { userSchema } from '@film-crew/domain/accounts/account-contract'

import { readSessionText, writeSessionText } from './session-storage'

// All that the phone keeps beside the queue. The flags are here so that Home can open with no signal.
const storedSessionSchema = z.object({
  token: z.string().nullable(),
  userId: z.string(),
  permissions: userSchema.shape.permissions,
  serverUrl: z.string(),
  installationId: z.string(),
  biometric: z.boolean(),
  /** When the server was last restored from a backup. */
  restoredAt: z.string().nullable().default(null),
  /** Sessions that were left with no signal, and that the server has yet to end. */
  tokensToEnd: z
    .array(z.object({ serverUrl: z.string(), token: z.string() }))
    .default([]),
})
export type StoredSession = z.infer<typeof storedSessionSchema>

/** One that can't be read only costs a sign-in. */
export async function loadStoredSession(): Promise<StoredSession | null> {
  try {
    return storedSessionSchema.parse(
      JSON.parse((await readSessionText()) ?? ''),
    )
  } catch {
    return null
  }
}

export function saveStoredSession(session: StoredSession): Promise<void> {
  return writeSessionText(JSON.stringify(session))
}
