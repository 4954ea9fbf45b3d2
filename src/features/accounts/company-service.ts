import type { CompanyDetails } from '@film-crew/domain/accounts/account-contract'

import type { Scope } from '#/lib/company.ts'
import { selectCompany } from './company-store.ts'

export function readCompany({ db }: Scope): Promise<CompanyDetails> {
  return selectCompany(db)
}
