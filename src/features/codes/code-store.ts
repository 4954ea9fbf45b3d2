import { and, eq, inArray, sql } from 'drizzle-orm'

import { codeKey, foldCode } from '@film-crew/domain/codes/label-codes'
import type { LabelledType } from '@film-crew/domain/codes/label-codes'

import { bulkDelete, bulkInsert } from '#/db/bulk-write.ts'
import { isClaimed } from '#/db/long-write.ts'
import { labelCode } from '#/db/schema/codes.ts'
import { device, item } from '#/db/schema/warehouse.ts'
import type { BulkStatement } from '#/db/bulk-write.ts'
import type { Db } from '#/db/database.ts'

/** Sheets fill the column with such as “N/A” for thousands of items. */
const SERIAL_MATCH_LIMIT = 20

export interface LabelTarget {
  targetType: LabelledType
  targetId: string
}

export interface Label extends LabelTarget {
  code: string
  legacy: boolean
}

export function selectLabelsLike(db: Db, codes: string[]): Promise<Label[]> {
  return db
    .select()
    .from(labelCode)
    .where(sql`${labelCode.key} = any(${sql.param(codes.map(codeKey))})`)
}

export function selectOwnLabels(
  db: Db,
  types: LabelledType[],
): Promise<Label[]> {
  return db
    .select()
    .from(labelCode)
    .where(
      and(eq(labelCode.legacy, false), inArray(labelCode.targetType, types)),
    )
}

/** A serial number counts as an old label, which records may share. */
export async function selectSerialLabels(
  db: Db,
  serial: string,
): Promise<Label[]> {
  const labels: Label[] = []
  for (const [targetType, table] of [
    ['item', item],
    ['device', device],
  ] as const) {
    const rows = await db
      .select({ targetId: table.id })
      .from(table)
      .where(sql`lower(${table.serial}) = lower(${serial})`)
      .limit(SERIAL_MATCH_LIMIT)
    for (const row of rows)
      labels.push({ ...row, targetType, code: serial, legacy: true })
  }
  return labels
}

export async function deleteLabel(
  db: Db,
  { targetType, targetId }: LabelTarget,
  { legacy }: Pick<Label, 'legacy'>,
): Promise<void> {
  await db
    .delete(labelCode)
    .where(
      and(
        eq(labelCode.targetId, targetId),
        eq(labelCode.targetType, targetType),
        eq(labelCode.legacy, legacy),
      ),
    )
}

/** False when the code is taken, also by an import that is still being stored. A rival that has not yet committed is waited for. */
export async function insertLabel(db: Db, label: Label): Promise<boolean> {
  if (!label.legacy && (await isClaimed(db, foldCode(label.code)))) return false
  const { rowCount } = await db
    .insert(labelCode)
    .values({ ...label, key: codeKey(label.code) })
    .onConflictDoNothing()
  return rowCount === 1
}

interface RecordCodes {
  id: string
  code?: string | null
  legacyCode?: string | null
}

/** The labels of the codes that each record gives; null takes one away. */
export function labelStatements(
  targetType: LabelledType,
  added: RecordCodes[],
  changed: RecordCodes[],
): BulkStatement[] {
  const labelsOf = (records: RecordCodes[]) =>
    records.flatMap(({ id: targetId, code, legacyCode }) => [
      { targetId, targetType, legacy: false, code },
      { targetId, targetType, legacy: true, code: legacyCode },
    ])
  return [
    ...bulkDelete(
      labelCode,
      labelsOf(changed).flatMap(({ code, ...target }) =>
        code === undefined ? [] : target,
      ),
    ),
    ...bulkInsert(
      labelCode,
      labelsOf([...added, ...changed]).flatMap(({ code, ...target }) =>
        code ? { ...target, code, key: codeKey(code) } : [],
      ),
    ),
  ]
}
