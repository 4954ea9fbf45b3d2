import { isClosed } from '@film-crew/domain/periods/period'
import type { ReadReply } from '@film-crew/domain/reads'

import { findLastBackup } from '#/features/backup/last-backup-service.ts'
import { readMissingDays } from '#/features/calls/missing-service.ts'
import { countWaitingRequests } from '#/features/closing/request-service.ts'
import { findClosedThrough } from '#/features/periods/period-service.ts'
import { companyDate } from '#/lib/company.ts'
import type { Scope } from '#/lib/company.ts'
import { selectOverviewCounts } from './overview-store.ts'

export async function readOverview(
  scope: Scope,
): Promise<ReadReply<'officeOverview'>> {
  const closedThrough = await findClosedThrough(scope)
  // The office saw those of a closed period when it closed it, and went on.
  const missing = (await readMissingDays(scope)).missing.filter(
    ({ date }) => !isClosed(date, closedThrough),
  )
  const names = new Map(missing.map((day) => [day.userId, day.userName]))
  return {
    today: companyDate(scope),
    missing: {
      dayCount: missing.length,
      names: [...names.values()],
      firstDate: missing[0]?.date ?? null,
    },
    waitingRequests: await countWaitingRequests(scope),
    closedThrough,
    ...(await selectOverviewCounts(scope.db, closedThrough)),
    lastBackupAt: await findLastBackup(scope),
  }
}
