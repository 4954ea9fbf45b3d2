import { shiftMonths } from '@film-crew/domain/calendar'
import { carriedKm } from '@film-crew/domain/fleet/odometer'
import type { ReadReply } from '@film-crew/domain/reads'

import { companyDate, companyMidnight } from '#/lib/company.ts'
import type { Scope } from '#/lib/company.ts'
import { selectOdometerAt } from './distance-store.ts'
import { selectSeries } from './reading-store.ts'

const CHARTED_MONTHS = 12

/** Distance counts in the month of the reading that shows it. */
export async function readDistanceAndCost(
  scope: Scope,
  { id: vehicleId }: { id: string },
): Promise<ReadReply<'vehicleDistance'>> {
  const thisMonth = `${companyDate(scope).slice(0, 7)}-01`
  const firstDay = shiftMonths(thisMonth, 1 - CHARTED_MONTHS)
  const firstDays = Array.from({ length: CHARTED_MONTHS + 1 }, (_, index) =>
    shiftMonths(firstDay, index),
  )
  const rows = await selectOdometerAt(scope.db, {
    vehicleId,
    instants: firstDays.map((date) => companyMidnight(scope, date)),
    costsFrom: companyMidnight(scope, firstDay),
  })
  const wasReplaced = rows[0]?.reading[1] !== rows.at(-1)?.reading[1]
  const allSeries = wasReplaced ? await selectSeries(scope.db, vehicleId) : []
  const driven = rows.map(
    ({ reading: [km, series] }) => km + carriedKm(allSeries, series),
  )
  return {
    months: firstDays.slice(0, -1).map((date, index) => ({
      month: date.slice(0, 7),
      km: (driven[index + 1] ?? 0) - (driven[index] ?? 0),
    })),
    costCents: rows[0]?.costCents ?? 0,
  }
}
