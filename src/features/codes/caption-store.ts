import { asc, inArray } from 'drizzle-orm'

import type { LabelledType } from '@film-crew/domain/warehouse/label-codes'
import type { CodeMatch } from '@film-crew/domain/warehouse/warehouse-contract'

import { device, item } from '#/db/schema/warehouse.ts'
import type { Db } from '#/db/database.ts'

/** The name and code of these records, or of all that are of this type. */
export async function selectCaptions(
  db: Db,
  targetType: LabelledType,
  ids?: string[],
): Promise<CodeMatch[]> {
  if (targetType === 'vehicle') return []
  const table = { item, device }[targetType]
  const rows = await db
    .select({ targetId: table.id, name: table.name, code: table.code })
    .from(table)
    .where(ids && inArray(table.id, ids))
    .orderBy(asc(table.code))
  return rows.map((row) => ({ targetType, ...row }))
}
