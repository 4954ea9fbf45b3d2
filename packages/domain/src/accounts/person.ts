import { z } from 'zod'

import { PERMISSIONS } from '../access.ts'
import { singleField } from '../corrections.ts'
import { NAME_LIMIT, listOfKnown, nameField, textField } from '../fields.ts'
import type { Permission } from '../access.ts'
import type { RecordKind } from '../corrections.ts'

export const PERMISSION_NAMES: Record<Permission, string> = {
  hours: 'Hours',
  warehouse: 'Warehouse',
  fleet: 'Fleet',
  tech: 'Devices',
  office: 'Office',
}

export function formatPermissions(held: readonly Permission[]): string {
  return held.map((one) => PERMISSION_NAMES[one]).join(', ') || 'None'
}

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'At most 254 characters')
  .pipe(z.email('Enter an email address, such as name@example.com'))

/** Null or a blank clears it. */
export const optionalLineField = textField
  .max(NAME_LIMIT, `At most ${NAME_LIMIT} characters`)
  .nullable()
  .overwrite((text) => text || null)

/** What is left out stays as it is. */
export const personDetailsSchema = z.object({
  name: nameField,
  email: emailField,
  // In one order, so that the same permissions are never taken for a change.
  permissions: z
    .array(z.enum(PERMISSIONS))
    .overwrite((held) => PERMISSIONS.filter((one) => held.includes(one))),
  department: optionalLineField.optional(),
  payrollNumber: optionalLineField.optional(),
  disabled: z.boolean().optional(),
})
export type PersonDetails = z.infer<typeof personDetailsSchema>

/** A person as the office sees them. */
export const accountSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  permissions: listOfKnown(z.enum(PERMISSIONS)),
  department: z.string().nullable(),
  payrollNumber: z.string().nullable(),
  disabled: z.boolean(),
  hasPassword: z.boolean(),
  /** Null when they have no link that works. */
  linkExpiresAt: z.string().nullable(),
})
export type Account = z.infer<typeof accountSchema>

export const PERSON_RECORD: RecordKind = {
  name: 'person',
  groups: [
    singleField('name', 'Name'),
    singleField('email', 'Email'),
    {
      label: 'Permissions',
      fields: ['permissions'],
      format: ({ permissions }: Account) => formatPermissions(permissions),
    },
    singleField('department', 'Department'),
    singleField('payrollNumber', 'Payroll number'),
    {
      label: 'Account',
      fields: ['disabled'],
      format: ({ disabled }: Account) => (disabled ? 'Disabled' : 'Enabled'),
    },
  ],
}

type Standing = Pick<Account, 'id' | 'permissions' | 'disabled'>

export function isOfficeAccount({ permissions, disabled }: Standing): boolean {
  return permissions.includes('office') && !disabled
}

export const LAST_OFFICE_MESSAGE =
  'This is the last office account. Give someone else the office permission first.'

/** Whether these changes would take away the company's last office account. */
export function removesLastOffice(
  people: readonly Standing[],
  changes: readonly (Partial<Standing> & { id: string })[],
): boolean {
  const changeById = new Map(changes.map((change) => [change.id, change]))
  const staysOffice = (one: Standing): boolean => {
    const { permissions = one.permissions, disabled = one.disabled } =
      changeById.get(one.id) ?? {}
    return isOfficeAccount({ id: one.id, permissions, disabled })
  }
  return people.some(isOfficeAccount) && !people.some(staysOffice)
}
