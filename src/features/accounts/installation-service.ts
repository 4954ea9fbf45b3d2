import { COMPANY_ID, COMPANY_RECORD } from '@film-crew/domain/accounts/company'
import type {
  CompanyDetails,
  CompanyEntry,
} from '@film-crew/domain/accounts/company'

import type { ActorScope, Scope } from '#/lib/company.ts'
import { describeChanges, recordActions } from './action-service.ts'
import {
  selectCompany,
  selectCompanyLocked,
  updateInstallation,
} from './installation-store.ts'

export function readCompany({ db }: Scope): Promise<CompanyDetails> {
  return selectCompany(db)
}

export function lockCompany({ db }: Scope): Promise<CompanyDetails> {
  return selectCompanyLocked(db)
}

export async function saveCompany(
  scope: ActorScope,
  { name, taxNumber, timeZone }: CompanyEntry,
  stored: CompanyDetails,
): Promise<void> {
  const details = { name, taxNumber, timeZone }
  const saved = await updateInstallation(scope.db, details)
  const changes = describeChanges(COMPANY_RECORD, stored, saved)
  await recordActions(scope, COMPANY_ID, ...changes)
}

/** For the app's picker, since a phone's JavaScript can't list them. */
export function listTimeZones(): string[] {
  return Intl.supportedValuesOf('timeZone')
}
