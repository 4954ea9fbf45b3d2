import type {
  CompanyDetails,
  CompanyEntry,
} from '@film-crew/domain/accounts/company'

import { onlyRow } from '#/db/database.ts'
import { installation } from '#/db/schema/installation.ts'
import type { Db } from '#/db/database.ts'

const { name, taxNumber, timeZone } = installation
const columns = { name, taxNumber, timeZone }

export async function selectCompany(db: Db): Promise<CompanyDetails> {
  return onlyRow(await db.select(columns).from(installation))
}

export async function selectCompanyLocked(db: Db): Promise<CompanyDetails> {
  return onlyRow(await db.select(columns).from(installation).for('update'))
}

export async function updateInstallation(
  db: Db,
  details: CompanyEntry,
): Promise<CompanyDetails> {
  return onlyRow(await db.update(installation).set(details).returning(columns))
}
