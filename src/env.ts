import { resolve } from 'node:path'
import { createEnv } from '@t3-oss/env-core'
import envPaths from 'env-paths'
import { z } from 'zod'

import { isTimeZone } from '@film-crew/domain/accounts/company'
import { invalidInput } from '@film-crew/domain/refusal'

export interface Settings {
  dataFolder: string
  databaseUrl?: string
  timeZone?: string
  /** How many reverse proxies stand before the server, and so how far X-Forwarded-For is believed. */
  proxyCount: number
  logLevel: string
}

export function readSettings({ demo }: { demo: boolean }): Settings {
  const env = createEnv({
    server: {
      FILM_CREW_DATA: z
        .string()
        .default(envPaths('film-crew', { suffix: '' }).data),
      DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
        .optional(),
      FILM_CREW_TZ: z
        .string()
        .refine(isTimeZone, 'must be a time zone such as Europe/Madrid')
        .optional(),
      FILM_CREW_PROXIES: z.coerce.number().int().min(0).default(0),
      FILM_CREW_LOG: z
        .enum(['debug', 'info', 'warn', 'error', 'silent'])
        .default('info'),
    },
    runtimeEnv: { ...process.env },
    emptyStringAsUndefined: true,
    onValidationError: (issues) => {
      throw invalidInput(
        issues
          .map((issue) => `${String(issue.path?.[0])}: ${issue.message}`)
          .join('\n'),
      )
    },
  })
  return {
    // The sample company never shares a folder or a database with a real one.
    dataFolder: resolve(env.FILM_CREW_DATA, demo ? 'sample-company' : ''),
    databaseUrl: demo ? undefined : env.DATABASE_URL,
    timeZone: env.FILM_CREW_TZ,
    proxyCount: env.FILM_CREW_PROXIES,
    logLevel: env.FILM_CREW_LOG,
  }
}
