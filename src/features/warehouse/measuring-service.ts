import { brokenRule } from '@film-crew/domain/refusal'
import { walkPieces } from '@film-crew/domain/warehouse/measuring-run'
import type { OpPayload } from '@film-crew/domain/ops'
import type { ReadQuery, ReadReply } from '@film-crew/domain/reads'

import { requireShoot } from '#/features/shoots/shoot-service.ts'
import type { Scope } from '#/lib/company.ts'
import { requireItem } from './gear-service.ts'
import {
  selectPiecesAround,
  selectPiecesOfShoot,
  selectPiecesWithin,
  amendItem,
} from './item-store.ts'

export async function readMeasuringRun(
  scope: Scope,
  { shootId, subprojectId }: ReadQuery<'measuringRun'>,
): Promise<ReadReply<'measuringRun'>> {
  await requireShoot(scope, shootId)
  const listed = await selectPiecesOfShoot(scope.db, shootId, subprojectId)
  const gear = listed.concat(await selectPiecesWithin(scope.db, listed))
  // A box weighed whole takes out its contents even when it is not itself on this shoot.
  const containers = await selectPiecesAround(scope.db, listed)
  const gearIds = new Set(gear.map(({ id }) => id))
  const once = new Map(gear.concat(containers).map((one) => [one.id, one]))
  return {
    pieces: walkPieces([...once.values()]).filter(({ id }) => gearIds.has(id)),
  }
}

export async function saveMeasurement(
  scope: Scope,
  {
    itemId,
    weighedWithContents,
    base: _base,
    ...figures
  }: OpPayload<'measurement.save'>,
): Promise<void> {
  const { kind } = await requireItem(scope, itemId)
  if (kind === 'group')
    throw brokenRule(
      'group_not_measured',
      'A group weighs the sum of its pieces, so measure those',
    )
  if (weighedWithContents && kind !== 'box')
    throw brokenRule('not_a_box', 'Only a box is weighed with its contents')
  await amendItem(scope.db, itemId, {
    ...figures,
    weighedWithContents: weighedWithContents ?? false,
  })
}
