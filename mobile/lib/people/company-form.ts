import { companyEntrySchema } from '@film-crew/domain/accounts/company'
import { firstRunSchema } from '@film-crew/domain/accounts/invitation'
import type {
  CompanyDetails,
  CompanyEntry,
} from '@film-crew/domain/accounts/company'
import type { FirstRun } from '@film-crew/domain/accounts/invitation'

import { errorsByField } from '../field-errors.ts'

type Errors = Partial<Record<string, string>>

export type TypedCompany = Record<keyof CompanyDetails, string>
export type TypedAccount = Record<'name' | 'email' | 'password', string>

export function typedCompanyOf({
  name,
  taxNumber,
  timeZone,
}: Partial<CompanyDetails> & { timeZone: string }): TypedCompany {
  return { name: name ?? '', taxNumber: taxNumber ?? '', timeZone }
}

export function readCompanyForm(typed: TypedCompany): {
  details?: CompanyEntry
  errors: Errors
} {
  const { data, error } = companyEntrySchema.safeParse(typed)
  return { details: data, errors: errorsByField(error) }
}

export function formatTimeZone(zone: string): string {
  return zone.replaceAll('_', ' ')
}

/** A rented server runs on UTC, which says nothing of where the company is. */
export function suggestTimeZone(ofServer: string, ofDevice: string): string {
  return /^(Etc\/)?(UTC|GMT|Unknown)$/.test(ofServer) ? ofDevice : ofServer
}

export function readFirstRunForm(
  token: string,
  account: TypedAccount,
  company: TypedCompany,
): { firstRun?: FirstRun; errors: Errors; companyErrors: Errors } {
  const { data, error } = firstRunSchema.safeParse({
    token,
    ...account,
    company,
  })
  return {
    firstRun: data,
    errors: errorsByField(error),
    companyErrors: readCompanyForm(company).errors,
  }
}
