import { carriedKm } from '@film-crew/domain/fleet/odometer'
import { foldText } from '@film-crew/domain/text'

import type { Scope } from '#/lib/company.ts'
import { selectServices } from './next-service-store.ts'
import { selectSeries } from './reading-store.ts'
import { lockVehicle } from './vehicle-service.ts'
import { updateVehicle } from './vehicle-store.ts'

/** Call it when a service changes, or a reading next to a replaced odometer. The latest service of each name counts. */
export async function refreshNextServices(
  scope: Scope,
  vehicleId: string,
): Promise<void> {
  const { db } = scope
  const { odometerSeries } = await lockVehicle(scope, { vehicleId })
  const allSeries = odometerSeries > 0 ? await selectSeries(db, vehicleId) : []
  const latest = new Map(
    (await selectServices(db, vehicleId)).map((one) => [
      foldText(one.details.text),
      one,
    ]),
  )
  const nextServices = [...latest.values()].flatMap(
    ({ details, at, series }) => {
      const { text, nextDueOn, nextDueKm } = details
      if (!nextDueOn && nextDueKm === null) return []
      const itsSeries =
        series ??
        allSeries.findLast(({ firstAt }) => firstAt <= at)?.series ??
        0
      const shift =
        carriedKm(allSeries, itsSeries) - carriedKm(allSeries, odometerSeries)
      return {
        text,
        nextDueOn,
        nextDueKm: nextDueKm === null ? null : Math.max(0, nextDueKm + shift),
      }
    },
  )
  await updateVehicle(db, vehicleId, { nextServices })
}
