import { z } from 'zod'

import { idField, nameField } from '../fields.ts'
import { newPasswordField } from './account-contract.ts'
import { companyEntrySchema, companySchema } from './company.ts'
import { emailField } from './person.ts'

export const INVITATION_DAYS = 7

/** The token is in the fragment, which browsers never send, so it reaches no server's or proxy's log. */
export function invitationLink(serverUrl: string, token: string): string {
  return `${serverUrl}/join#${token}`
}

export const inviteeSchema = z.object({ userId: idField })
export const invitationSchema = z.object({
  token: z.string(),
  expiresAt: z.string(),
})
export type Invitation = z.infer<typeof invitationSchema>

export const linkTokenSchema = z.object({ token: z.string() })

export const openedLinkSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('person'),
    id: z.string(),
    name: z.string(),
    email: z.string(),
    hasPassword: z.boolean(),
    companyName: z.string().nullable(),
  }),
  z.object({
    kind: z.literal('first-run'),
    company: companySchema,
    timeZones: z.array(z.string()),
  }),
])
export type OpenedLink = z.infer<typeof openedLinkSchema>

export const acceptanceSchema = linkTokenSchema.extend({
  password: newPasswordField,
})
export type Acceptance = z.infer<typeof acceptanceSchema>

export const firstRunSchema = acceptanceSchema.extend({
  name: nameField,
  email: emailField,
  company: companyEntrySchema,
})
export type FirstRun = z.infer<typeof firstRunSchema>
