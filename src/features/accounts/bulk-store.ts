import { bulkInsert } from '#/db/bulk-write.ts'
import { officeAction } from '#/db/schema/accounts.ts'
import type { BulkStatement } from '#/db/bulk-write.ts'

export function actionRowStatements(
  actions: (typeof officeAction.$inferInsert)[],
): BulkStatement[] {
  return bulkInsert(officeAction, actions)
}
