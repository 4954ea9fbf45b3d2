import { z } from 'zod'

import { singleField } from '../corrections.ts'
import { nameField } from '../fields.ts'
import { optionalLineField } from './person.ts'
import type { RecordKind } from '../corrections.ts'

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone })
    return true
  } catch {
    return false
  }
}

export const companySchema = z.object({
  name: z.string().nullable(),
  /** Only the office is told. */
  taxNumber: z.string().nullable(),
  timeZone: z.string(),
})
export type CompanyDetails = z.infer<typeof companySchema>

export const companyEntrySchema = z.object({
  name: nameField,
  taxNumber: optionalLineField.optional(),
  timeZone: z.string().refine(
    // A bare offset would not follow summer time.
    (zone) => /^[a-z]/i.test(zone) && isTimeZone(zone),
    'Must be a time zone such as Europe/Madrid',
  ),
})
export type CompanyEntry = z.infer<typeof companyEntrySchema>

/** There is one company, so its changes are kept under a fixed id. */
export const COMPANY_ID = '00000000-0000-0000-0000-000000000000'

export const COMPANY_RECORD: RecordKind = {
  name: 'company',
  groups: [
    singleField('name', 'Name'),
    singleField('taxNumber', 'Tax number'),
    singleField('timeZone', 'Time zone'),
  ],
}
