import { brokenRule } from '@film-crew/domain/refusal'
import { foldCode } from '@film-crew/domain/codes/label-codes'
import { labelsMeantBy, readingsOf } from '@film-crew/domain/warehouse/scans'
import type { LabelledType } from '@film-crew/domain/codes/label-codes'

import type { Scope } from '#/lib/company.ts'
import {
  deleteLabel,
  insertLabel,
  selectLabelsLike,
  selectSerialLabels,
} from './code-store.ts'
import type { Label, LabelTarget } from './code-store.ts'

export type { Label, LabelTarget }

const ANOTHER: Record<LabelledType, string> = {
  item: 'an item',
  device: 'a device',
  vehicle: 'a vehicle',
}

/** A record keeps the code that it has, even one stored beside a twin. */
async function assignOwnCode(
  { db }: Scope,
  target: LabelTarget,
  code: string,
): Promise<void> {
  const alike = (await selectLabelsLike(db, [code])).filter(
    (label) => !label.legacy && foldCode(label.code) === foldCode(code),
  )
  const isOwn = ({ targetType, targetId }: Label): boolean =>
    targetType === target.targetType && targetId === target.targetId
  if (alike.some((label) => isOwn(label) && label.code === code)) return
  const owner = alike.find((label) => !isOwn(label))
  await deleteLabel(db, target, { legacy: false })
  if (owner || !(await insertLabel(db, { ...target, code, legacy: false })))
    throw brokenRule(
      'code_taken',
      `The code “${owner?.code ?? code}” is already on ${owner ? ANOTHER[owner.targetType] : 'another record'}`,
    )
}

/** Makes these the record's only codes. Call it in the transaction that saves the record. */
export async function assignLabelCodes(
  scope: Scope,
  target: LabelTarget,
  { code, legacyCode }: { code?: string | null; legacyCode?: string | null },
): Promise<void> {
  const { db } = scope
  if (code) await assignOwnCode(scope, target, code)
  else await deleteLabel(db, target, { legacy: false })
  await deleteLabel(db, target, { legacy: true })
  if (legacyCode)
    await insertLabel(db, { ...target, code: legacyCode, legacy: true })
}

/** One label for each record that a scan can mean, own codes before legacy ones. Serial numbers are tried last. */
export async function findLabels(
  { db }: Scope,
  scanned: string,
  types: readonly LabelledType[],
  symbology?: string,
): Promise<Label[]> {
  const isWanted = ({ targetType }: Label): boolean =>
    types.includes(targetType)
  const readings = readingsOf(scanned, symbology)
  const near = await selectLabelsLike(db, readings.flat())
  const meant = labelsMeantBy(readings, near.filter(isWanted))
  const serial = scanned.trim()
  if (meant.length === 0 && serial)
    return (await selectSerialLabels(db, serial)).filter(isWanted)
  const own = meant.filter(({ legacy }) => !legacy)
  return [
    ...own,
    ...meant.filter(
      ({ legacy, targetId }) =>
        legacy && !own.some((label) => label.targetId === targetId),
    ),
  ]
}
