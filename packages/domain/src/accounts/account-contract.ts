import { z } from 'zod'

import { PERMISSIONS } from '../access.ts'
import { defineCorrection, defineOp } from '../contract.ts'
import { baseField } from '../corrections.ts'
import { idField, listOfKnown } from '../fields.ts'
import {
  COMPANY_ID,
  COMPANY_RECORD,
  companyEntrySchema,
  companySchema,
} from './company.ts'
import {
  PERSON_RECORD,
  accountSchema,
  emailField,
  personDetailsSchema,
} from './person.ts'
import type { ReadDefinition } from '../contract.ts'

export type { CompanyDetails } from './company.ts'
export { emailField }

export const userSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  permissions: listOfKnown(z.enum(PERMISSIONS)),
  biometricOffered: z.boolean(),
})
export type User = z.infer<typeof userSchema>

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

const officeActionSchema = z.object({
  id: z.number(),
  text: z.string(),
  /** Null when it was done on the server. */
  by: z.string().nullable(),
  at: z.string(),
})
export type OfficeAction = z.infer<typeof officeActionSchema>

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
  accounts: {
    path: '/office/people',
    summary: 'Everyone, disabled people too, with their details',
    access: ['office'],
    input: z.object({}),
    reply: z.object({ people: z.array(accountSchema) }),
  },
  officeActions: {
    path: '/office/actions/{id}',
    summary: 'Who did what to a person, a shoot or the company (the nil uuid)',
    access: ['office'],
    input: z.object({ id: idField }),
    reply: z.object({ actions: z.array(officeActionSchema) }),
  },
  timeZones: {
    path: '/office/time-zones',
    summary: 'The time zones that a company can choose',
    access: ['office'],
    input: z.object({}),
    reply: z.object({ timeZones: z.array(z.string()) }),
  },
} satisfies Record<string, ReadDefinition>

export const accountOps = {
  'person.save': defineCorrection({
    payload: personDetailsSchema.extend({ id: idField, base: baseField }),
    access: ['office'],
    describe: ({ name }) => `Account of ${name}`,
    corrects: { record: PERSON_RECORD, idOf: ({ id }) => id },
  }),
  'company.save': defineCorrection({
    payload: companyEntrySchema.extend({ base: baseField }),
    access: ['office'],
    describe: () => 'The company’s details',
    corrects: { record: COMPANY_RECORD, idOf: () => COMPANY_ID },
  }),
  'biometric.offered': defineOp({
    payload: z.object({}),
    access: 'signed-in',
    describe: () => 'Biometric sign-in was offered',
  }),
}
