import { and, eq, sql } from 'drizzle-orm'

import { codeKey, foldCode } from '@film-crew/domain/codes/label-codes'
import type { LabelledType } from '@film-crew/domain/codes/label-codes'

import { isClaimed } from '#/db/long-write.ts'
import { labelCode } from '#/db/schema/codes.ts'
import { device, item } from '#/db/schema/warehouse.ts'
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
