import { brokenRule } from '@film-crew/domain/refusal'
import { foldCode } from '@film-crew/domain/codes/label-codes'
import { labelsMeantBy, readingsOf } from '@film-crew/domain/warehouse/scans'
import type { LabelledType } from '@film-crew/domain/codes/label-codes'

import type { Scope } from '#/lib/company.ts'
import {
  deleteLabel,
  insertLabel,
  selectLabelsLike,
  selectOwnLabels,
  selectSerialLabels,
} from './code-store.ts'
import type { Label, LabelTarget } from './code-store.ts'

export { labelStatements } from './code-store.ts'
export type { Label, LabelTarget }

const ANOTHER: Record<LabelledType, string> = {
  item: 'an item',
  device: 'a device',
  vehicle: 'a vehicle',
}

/** Own codes by `foldCode`. Only twins that were stored before the rule share an entry. */
export type CodeOwners = Map<string, Label[]>

/** The owners of these codes, or of every code on these types of record. */
export async function loadCodeOwners(
  { db }: Pick<Scope, 'db'>,
  among: { codes: string[] } | { types: LabelledType[] },
): Promise<CodeOwners> {
  const labels = await ('codes' in among
    ? selectLabelsLike(db, among.codes)
    : selectOwnLabels(db, among.types))
  const owners: CodeOwners = new Map()
  for (const label of labels.filter(({ legacy }) => !legacy)) {
    const folded = foldCode(label.code)
    owners.set(folded, [...(owners.get(folded) ?? []), label])
  }
  return owners
}

function isOn(label: Label, { targetType, targetId }: LabelTarget): boolean {
  return label.targetType === targetType && label.targetId === targetId
}

function hasCode(
  owners: CodeOwners,
  target: LabelTarget,
  code: string,
): boolean {
  const alike = owners.get(foldCode(code)) ?? []
  return alike.some((label) => isOn(label, target) && label.code === code)
}

/** The label that keeps a record from having this code. A record keeps the code that it has, even beside a twin. */
export function findRival(
  owners: CodeOwners,
  target: LabelTarget,
  code: string,
): Label | undefined {
  if (hasCode(owners, target, code)) return undefined
  return owners.get(foldCode(code))?.find((label) => !isOn(label, target))
}

async function assignOwnCode(
  scope: Scope,
  target: LabelTarget,
  code: string,
): Promise<void> {
  const { db } = scope
  const owners = await loadCodeOwners(scope, { codes: [code] })
  if (hasCode(owners, target, code)) return
  const owner = findRival(owners, target, code)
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
