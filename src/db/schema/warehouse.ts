import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  doublePrecision,
  index,
  json,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import type { AnyPgColumn } from 'drizzle-orm/pg-core'

import type {
  DeviceStatus,
  DeviceType,
} from '@film-crew/domain/warehouse/device-schemas'
import type {
  ItemKind,
  ItemStatus,
} from '@film-crew/domain/warehouse/item-schemas'

import { person } from './accounts.ts'
import { shoot, subproject } from './shoots.ts'

// The migration defers both parentId keys to the commit, so that rows can be loaded in any order.

export const category = pgTable(
  'category',
  {
    id: uuid().primaryKey().defaultRandom(),
    parentId: uuid().references((): AnyPgColumn => category.id),
    name: text().notNull(),
    foldedName: text().notNull(),
  },
  (table) => [
    unique('category_folded_name')
      .on(table.parentId, table.foldedName)
      .nullsNotDistinct(),
  ],
)

export const item = pgTable(
  'item',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull().unique(),
    legacyCode: text(),
    serial: text(),
    name: text().notNull(),
    categoryId: uuid().references(() => category.id),
    kind: text().$type<ItemKind>().notNull().default('item'),
    status: text().$type<ItemStatus>().notNull().default('available'),
    holderUserId: uuid().references(() => person.id),
    holderShootId: uuid().references(() => shoot.id),
    lastFaultId: uuid(),
    shootId: uuid().references(() => shoot.id),
    subprojectId: uuid().references(() => subproject.id),
    parentId: uuid().references((): AnyPgColumn => item.id),
    lengthCm: doublePrecision(),
    widthCm: doublePrecision(),
    heightCm: doublePrecision(),
    /** Not read for a group, which weighs the sum of its pieces. */
    weightKg: doublePrecision(),
    weighedWithContents: boolean().notNull().default(false),
    /** json keeps the order of the sheet's columns, which jsonb would not. */
    specs: json().$type<Record<string, string>>().notNull().default({}),
  },
  (table) => [
    index('item_by_parent')
      .on(table.parentId)
      .where(sql`${table.parentId} is not null`),
    index('item_by_shoot')
      .on(table.shootId, table.code)
      .where(sql`${table.shootId} is not null`),
    index('item_by_serial')
      .on(sql`lower(${table.serial})`)
      .where(sql`${table.serial} is not null`),
    check(
      'item_known_values',
      sql`${table.kind} in ('item', 'box', 'group') and ${table.status} in ('available', 'out', 'damaged', 'in_repair', 'lost')`,
    ),
    check(
      'item_measurements',
      sql`${table.lengthCm} between 1 and 500 and ${table.widthCm} between 1 and 500 and ${table.heightCm} between 1 and 500 and ${table.weightKg} between 0.01 and 2000`,
    ),
  ],
)

/** One row, whose edition changes with what search looks at, so that each server knows when its copy is old. */
export const catalogue = pgTable('catalogue', {
  only: boolean().primaryKey().default(true),
  edition: uuid().notNull().defaultRandom(),
})

export const device = pgTable(
  'device',
  {
    id: uuid().primaryKey(),
    type: text().$type<DeviceType>().notNull(),
    name: text().notNull(),
    serial: text().notNull(),
    code: text().notNull(),
    status: text().$type<DeviceStatus>().notNull().default('in_stock'),
    assignedUserId: uuid().references(() => person.id),
    assignedShootId: uuid().references(() => shoot.id),
  },
  (table) => [
    check(
      'device_one_holder',
      sql`num_nonnulls(${table.assignedUserId}, ${table.assignedShootId}) = (${table.status} = 'assigned')::int`,
    ),
  ],
)
