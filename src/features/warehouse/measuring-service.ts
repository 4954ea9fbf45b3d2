import { setImmediate as letOthersRun } from 'node:timers/promises'

import { brokenRule } from '@film-crew/domain/refusal'
import {
  stepsOfRun,
  walkPieces,
} from '@film-crew/domain/warehouse/measuring-run'
import type { OpPayload } from '@film-crew/domain/ops'
import type { ReadQuery, ReadReply } from '@film-crew/domain/reads'
import type { Piece } from '@film-crew/domain/warehouse/item-schemas'

import { requireShoot } from '#/features/shoots/shoot-service.ts'
import type { Scope } from '#/lib/company.ts'
import {
  selectKitsAround,
  selectPiecesOfShoot,
  selectPiecesToMeasure,
  selectPiecesWithin,
  updateItemRow,
} from './item-store.ts'

/** These pieces and their contents, in the order of the run. */
async function runOf({ db }: Scope, listed: Piece[]): Promise<Piece[]> {
  const byId = new Map(listed.map((piece) => [piece.id, piece]))
  for (const piece of await selectPiecesWithin(db, listed))
    byId.set(piece.id, piece)
  // A box weighed whole takes out its contents even when it is not itself on this shoot.
  const outermost = listed.filter(
    ({ parentId }) => parentId && !byId.has(parentId),
  )
  const around = (await selectKitsAround(db, outermost)).filter(
    ({ id }) => !byId.has(id),
  )
  await letOthersRun()
  const walked = walkPieces([...byId.values(), ...around])
  const aroundIds = new Set(around.map(({ id }) => id))
  return walked.filter(({ id }) => !aroundIds.has(id))
}

export async function readMeasuringRun(
  scope: Scope,
  { limit, cursor = '', ...part }: ReadQuery<'measuringRun'>,
): Promise<ReadReply<'measuringRun'>> {
  await requireShoot(scope, part.shootId)
  if (!limit) {
    const listed = await selectPiecesOfShoot(scope.db, part)
    return { pieces: await runOf(scope, listed), nextCursor: null }
  }
  // Parts with nothing left to do are passed over.
  for (let after = cursor; ;) {
    const found = await selectPiecesToMeasure(scope.db, part, after, limit + 1)
    const pieces = await runOf(scope, found.slice(0, limit))
    const nextCursor = found.length > limit ? found[limit - 1]?.code : null
    if (!nextCursor || stepsOfRun(pieces).length > 0)
      return { pieces, nextCursor: nextCursor ?? null }
    after = nextCursor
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
  { kind }: Piece,
): Promise<void> {
  if (kind === 'group')
    throw brokenRule(
      'group_not_measured',
      'A group weighs the sum of its pieces, so measure those',
    )
  if (weighedWithContents && kind !== 'box')
    throw brokenRule('not_a_box', 'Only a box is weighed with its contents')
  await updateItemRow(scope.db, itemId, {
    ...figures,
    weighedWithContents: weighedWithContents ?? false,
  })
}
