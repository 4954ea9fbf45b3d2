import type { CompanyDetails } from '@film-crew/domain/accounts/account-contract'

import { onlyRow } from '#/db/database.ts'
import { installation } from '#/db/schema/installation.ts'
import type { Db } from '#/db/database.ts'

const { name, taxNumber, timeZone } = installation

export async function selectCompany(db: Db): Promise<CompanyDetails> {
  return onlyRow(
    await db.select({ name, taxNumber, timeZone }).from(installation),
  )
}
