import { and, eq, inArray } from 'drizzle-orm'

import { codeKey } from '@film-crew/domain/warehouse/label-codes'
import type { LabelledType } from '@film-crew/domain/warehouse/label-codes'

import { isClaimed } from '#/db/long-write.ts'
import { labelCode } from '#/db/schema/codes.ts'
import type { Db } from '#/db/database.ts'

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
    .where(inArray(labelCode.key, codes.map(codeKey)))
}

export async function deleteLabels(
  db: Db,
  { targetType, targetId }: LabelTarget,
): Promise<void> {
  await db
    .delete(labelCode)
    .where(
      and(
        eq(labelCode.targetId, targetId),
        eq(labelCode.targetType, targetType),
      ),
    )
}

/** False when the code is taken, also by an import that is still being stored. A rival that has not yet committed is waited for. */
export async function insertLabel(db: Db, label: Label): Promise<boolean> {
  if (!label.legacy && (await isClaimed(db, label.code))) return false
  const { rowCount } = await db
    .insert(labelCode)
    .values({ ...label, key: codeKey(label.code) })
    .onConflictDoNothing()
  return rowCount === 1
}
