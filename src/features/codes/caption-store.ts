import { and, asc, gt, inArray, isNotNull, isNull, sql } from 'drizzle-orm'

import type { LabelledType } from '@film-crew/domain/codes/label-codes'
import type { CodeMatch } from '@film-crew/domain/warehouse/warehouse-contract'

import { vehicle } from '#/db/schema/fleet.ts'
import { device, item } from '#/db/schema/warehouse.ts'
import type { Db } from '#/db/database.ts'

const PAGE_ROWS = 2000

const SOURCES = {
  item: { table: item, name: sql<string>`${item.name}`, inUse: undefined },
  device: {
    table: device,
    name: sql<string>`${device.name}`,
    inUse: undefined,
  },
  vehicle: {
    table: vehicle,
    name: sql<string>`${vehicle.plate} || ' · ' || ${vehicle.model}`,
    inUse: and(isNotNull(vehicle.code), isNull(vehicle.retiredAt)),
  },
}

/** The name and code of these records, or of all of this type that need a label. */
export async function selectCaptions(
  db: Db,
  targetType: LabelledType,
  ids?: string[],
): Promise<CodeMatch[]> {
  const { table, name, inUse } = SOURCES[targetType]
  const captions: CodeMatch[] = []
  // In pages, between which the phones get their turn.
  for (;;) {
    const after = captions.at(-1)?.code
    const page = await db
      .select({ targetId: table.id, name, code: sql<string>`${table.code}` })
      .from(table)
      .where(
        and(
          ids ? inArray(table.id, ids) : inUse,
          after === undefined ? undefined : gt(table.code, after),
        ),
      )
      .orderBy(asc(table.code))
      .limit(PAGE_ROWS)
    captions.push(...page.map((row) => ({ targetType, ...row })))
    if (page.length < PAGE_ROWS) return captions
  }
}
