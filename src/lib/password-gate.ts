import { randomBytes } from 'node:crypto'
import { APIError, betterAuth } from 'better-auth'
import { drizzleAdapter } from 'better-auth/adapters/drizzle'

import type { Credentials } from '@film-crew/domain/accounts/account-contract'

import {
  credential,
  person,
  session,
  verification,
} from '#/db/schema/accounts.ts'
import type { Db } from '#/db/database.ts'

/** Opens a session and gives its token, or null for a wrong email or password. */
export type PasswordGate = (credentials: Credentials) => Promise<string | null>

export function createPasswordGate(db: Db): PasswordGate {
  const auth = betterAuth({
    // Its own routes and cookies are not served, so nothing that these two shape leaves the process.
    baseURL: 'http://localhost',
    secret: randomBytes(32).toString('hex'),
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: { user: person, account: credential, session, verification },
    }),
    emailAndPassword: { enabled: true, disableSignUp: true },
    advanced: { database: { generateId: false } },
    telemetry: { enabled: false },
    logger: { disabled: true },
  })
  return async (credentials) => {
    try {
      return (await auth.api.signInEmail({ body: credentials })).token
    } catch (error) {
      if (
        error instanceof APIError &&
        error.body?.code === 'INVALID_EMAIL_OR_PASSWORD'
      )
        return null
      throw error
    }
  }
}
