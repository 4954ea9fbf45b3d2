import { and, asc, eq, gt, inArray, sql } from 'drizzle-orm'

import { TOPIC_OF } from '@film-crew/domain/fleet/history'
import { codeKey } from '@film-crew/domain/codes/label-codes'
import type { Permission } from '@film-crew/domain/access'
import type { LabelledType } from '@film-crew/domain/codes/label-codes'

import { bulkDelete, bulkInsert, bulkUpdate } from '#/db/bulk-write.ts'
import { credential, person } from '#/db/schema/accounts.ts'
import { labelCode } from '#/db/schema/codes.ts'
import {
  odometerReading,
  vehicle,
  vehicleDocument,
  vehicleEvent,
} from '#/db/schema/fleet.ts'
import { shoot, subproject } from '#/db/schema/shoots.ts'
import { catalogue, category, item } from '#/db/schema/warehouse.ts'
import type { Db } from '#/db/database.ts'
import type { Slice } from '#/db/long-write.ts'

const PAGE_ROWS = 1500

export type Changes<TRow> = Partial<TRow> & { id: string }
type NewShoot = typeof shoot.$inferInsert
type NewItem = typeof item.$inferInsert & { id: string }
type Label = typeof labelCode.$inferSelect

export type StoredItem = typeof item.$inferSelect
export type NewCategory = typeof category.$inferInsert

export type StoredVehicle = typeof vehicle.$inferSelect
export type StoredDocument = typeof vehicleDocument.$inferSelect

export interface VehicleChange {
  added?: typeof vehicle.$inferInsert
  changed?: Changes<StoredVehicle>
  readings: (typeof odometerReading.$inferInsert)[]
  documents: StoredDocument[]
  events: (typeof vehicleEvent.$inferInsert)[]
}

export interface NewPerson {
  id: string
  email: string
  name: string
  permissions: Permission[]
  password: string
}

export interface ItemChange {
  added?: NewItem
  changed?: Changes<NewItem>
}

/** The passwords must be sealed. */
export function addPeople(people: NewPerson[]): Slice {
  return [
    ...bulkInsert(
      person,
      people.map(({ password: _password, ...details }) => details),
    ),
    ...bulkInsert(
      credential,
      people.map(({ id, password }) => ({
        userId: id,
        accountId: id,
        providerId: 'credential',
        password,
      })),
    ),
  ]
}

export function changePeople(
  changes: Changes<Pick<NewPerson, 'name' | 'permissions'>>[],
): Slice {
  return bulkUpdate(person, changes)
}

export function addShoots(shoots: NewShoot[]): Slice {
  return bulkInsert(shoot, shoots)
}

export function changeShoots(changes: Changes<NewShoot>[]): Slice {
  return bulkUpdate(shoot, changes)
}

export function addSubprojects(
  subprojects: (typeof subproject.$inferInsert)[],
): Slice {
  return bulkInsert(subproject, subprojects)
}

export function addCategories(categories: NewCategory[]): Slice {
  return bulkInsert(category, categories)
}

/** In pages, between which the phones get their turn. */
export async function selectAllItems(db: Db): Promise<StoredItem[]> {
  const items: StoredItem[] = []
  for (;;) {
    const page = await db
      .select()
      .from(item)
      .where(gt(item.code, items.at(-1)?.code ?? ''))
      .orderBy(asc(item.code))
      .limit(PAGE_ROWS)
    items.push(...page)
    if (page.length < PAGE_ROWS) return items
  }
}

export async function selectOwnCodes(
  db: Db,
  among: { types: readonly LabelledType[] } | { codes: string[] },
): Promise<Map<string, Label>> {
  const labels = await db
    .select()
    .from(labelCode)
    .where(
      and(
        eq(labelCode.legacy, false),
        'types' in among
          ? inArray(labelCode.targetType, among.types)
          : sql`${labelCode.key} = any(${sql.param(among.codes.map(codeKey))})`,
      ),
    )
  return new Map(labels.map((label) => [label.code, label]))
}

/** Writes the labels of the codes that each record gives; null takes one away. */
export function saveLabels(
  targetType: LabelledType,
  added: { id: string; code?: string | null; legacyCode?: string | null }[],
  changed: typeof added,
): Slice {
  const labelsOf = (records: typeof added) =>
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

export function saveItems(changes: ItemChange[]): Slice {
  const added = changes.flatMap((change) => change.added ?? [])
  const changed = changes.flatMap((change) => change.changed ?? [])
  return [
    ...bulkInsert(item, added),
    ...bulkUpdate(item, changed),
    ...saveLabels('item', added, changed),
  ]
}

/** A new edition tells each server that its copy for search is old. */
export function renewCatalogue(): Slice {
  return [
    ...bulkDelete(catalogue, [{ only: true }]),
    ...bulkInsert(catalogue, [{ only: true }]),
  ]
}

export async function selectFleet(
  db: Db,
): Promise<{ vehicles: StoredVehicle[]; documents: StoredDocument[] }> {
  return {
    vehicles: await db.select().from(vehicle),
    documents: await db.select().from(vehicleDocument),
  }
}

export function saveVehicles(changes: VehicleChange[]): Slice {
  const added = changes.flatMap((change) => change.added ?? [])
  const changed = changes.flatMap((change) => change.changed ?? [])
  return [
    ...bulkInsert(vehicle, added),
    ...bulkUpdate(vehicle, changed),
    ...saveLabels('vehicle', added, changed),
    ...bulkInsert(
      odometerReading,
      changes.flatMap(({ readings }) => readings),
    ),
    ...bulkInsert(
      vehicleDocument,
      changes.flatMap(({ documents }) => documents),
    ),
    ...bulkInsert(
      vehicleEvent,
      changes
        .flatMap(({ events }) => events)
        .map((event) => ({ ...event, topic: TOPIC_OF[event.happening.kind] })),
    ),
  ]
}
