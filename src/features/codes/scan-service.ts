import { OWNER_PERMISSION } from '@film-crew/domain/photos/photo-contract'
import { noSuch, notAllowed } from '@film-crew/domain/refusal'
import { LABELLED_TYPES } from '@film-crew/domain/codes/label-codes'
import type { ReadQuery, ReadReply } from '@film-crew/domain/reads'
import type { LabelledType } from '@film-crew/domain/codes/label-codes'
import type { CodeMatch } from '@film-crew/domain/warehouse/warehouse-contract'

import type { Scope, UserScope } from '#/lib/company.ts'
import { selectCaptions } from './caption-store.ts'
import { findLabels } from './code-service.ts'
import type { LabelTarget } from './code-service.ts'

/** The name and code of these records, or of every record of these types. */
export async function listCaptions(
  { db }: Scope,
  types: readonly LabelledType[],
  targets?: LabelTarget[],
): Promise<CodeMatch[]> {
  const lists: CodeMatch[][] = []
  for (const type of types) {
    const ids = targets
      ?.filter(({ targetType }) => targetType === type)
      .map(({ targetId }) => targetId)
    if (ids?.length !== 0) lists.push(await selectCaptions(db, type, ids))
  }
  return lists.flat()
}

export async function readCodeMatches(
  scope: UserScope,
  { code, symbology }: ReadQuery<'codeMatches'>,
): Promise<ReadReply<'codeMatches'>> {
  // Matched before the permission check, or a hidden exact match would give way to a wrong loose one.
  const labels = await findLabels(scope, code, LABELLED_TYPES, symbology)
  if (labels.length === 0) throw noSuch('Code')
  const allowed = LABELLED_TYPES.filter((type) =>
    scope.user.permissions.includes(OWNER_PERMISSION[type]),
  )
  const matches = await listCaptions(scope, allowed, labels)
  if (matches.length === 0) throw notAllowed()
  return { matches }
}
