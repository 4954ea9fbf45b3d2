import { z } from 'zod'

import { PERMISSIONS } from '../access.ts'
import { defineOp } from '../contract.ts'
import { listOfKnown } from '../fields.ts'
import type { ReadDefinition } from '../contract.ts'

export const userSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  permissions: listOfKnown(z.enum(PERMISSIONS)),
  biometricOffered: z.boolean(),
})
export type User = z.infer<typeof userSchema>

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'At most 254 characters')
  .pipe(z.email('Enter an email address, such as name@example.com'))

const typedPassword = z
  .string()
  .min(1, 'Enter your password')
  .max(128, 'At most 128 characters')
export const newPasswordField = z
  .string()
  .min(8, 'Use at least 8 characters')
  .max(128, 'At most 128 characters')

export const credentialsSchema = z.object({
  email: emailField,
  password: typedPassword,
})
export type Credentials = z.infer<typeof credentialsSchema>

export const signedInSchema = z.object({ token: z.string(), user: userSchema })
export type SignedIn = z.infer<typeof signedInSchema>

export const passwordChangeSchema = z.object({
  currentPassword: typedPassword,
  newPassword: newPasswordField,
})
export type PasswordChange = z.infer<typeof passwordChangeSchema>

export const healthSchema = z.object({
  status: z.literal('ok'),
  installationId: z.string(),
})

export const companySchema = z.object({
  name: z.string().nullable(),
  /** Only the office is told. */
  taxNumber: z.string().nullable(),
  timeZone: z.string(),
})
export type CompanyDetails = z.infer<typeof companySchema>

export const accountReads = {
  company: {
    path: '/company',
    summary: 'The company’s name and time zone; for the office, its tax number',
    access: 'signed-in',
    input: z.object({}),
    reply: companySchema,
  },
  me: {
    path: '/me',
    summary: 'The signed-in person, with their present permissions',
    access: 'signed-in',
    input: z.object({}),
    reply: z.object({
      user: userSchema,
      /** When the server was last restored from a backup. */
      restoredAt: z.string().nullish(),
    }),
  },
  people: {
    path: '/people',
    summary: 'Ids and names of the people who can be handed a device',
    access: ['tech'],
    input: z.object({}),
    reply: z.object({
      people: z.array(z.object({ id: z.string(), name: z.string() })),
    }),
  },
} satisfies Record<string, ReadDefinition>

export const accountOps = {
  'biometric.offered': defineOp({
    payload: z.object({}),
    access: 'signed-in',
    describe: () => 'Biometric sign-in was offered',
  }),
}
