import { brokenRule } from '@film-crew/domain/refusal'
import { labelsMeantBy, urlTail } from '@film-crew/domain/warehouse/label-codes'
import type { LabelledType } from '@film-crew/domain/warehouse/label-codes'

import type { Scope } from '#/lib/company.ts'
import { deleteLabels, insertLabel, selectLabelsLike } from './code-store.ts'
import type { Label, LabelTarget } from './code-store.ts'

export type { Label, LabelTarget }

const ANOTHER: Record<LabelledType, string> = {
  item: 'an item',
  device: 'a device',
  vehicle: 'a vehicle',
}

/** Makes these the record's only codes. Call it in the transaction that saves the record. */
export async function assignLabelCodes(
  { db }: Scope,
  target: LabelTarget,
  { code, legacyCode }: { code?: string | null; legacyCode?: string | null },
): Promise<void> {
  await deleteLabels(db, target)
  if (code && !(await insertLabel(db, { ...target, code, legacy: false }))) {
    const owner = (await selectLabelsLike(db, [code])).find(
      (label) => !label.legacy && label.code === code,
    )
    throw brokenRule(
      'code_taken',
      `The code “${code}” is already on ${owner ? ANOTHER[owner.targetType] : 'another record'}`,
    )
  }
  if (legacyCode)
    await insertLabel(db, { ...target, code: legacyCode, legacy: true })
}

/** One label for each record that a scan can mean, own codes before legacy ones. */
export async function findLabels(
  { db }: Scope,
  scanned: string,
  types: readonly LabelledType[],
): Promise<Label[]> {
  const near = await selectLabelsLike(db, [scanned, urlTail(scanned) ?? ''])
  const meant = labelsMeantBy(
    scanned,
    near.filter(({ targetType }) => types.includes(targetType)),
  )
  const own = meant.filter(({ legacy }) => !legacy)
  return [
    ...own,
    ...meant.filter(
      ({ legacy, targetId }) =>
        legacy && !own.some((label) => label.targetId === targetId),
    ),
  ]
}
