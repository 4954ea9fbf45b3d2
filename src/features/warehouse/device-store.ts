import { asc, eq, getTableColumns, sql } from 'drizzle-orm'

import type {
  Device,
  DeviceDetails,
} from '@film-crew/domain/warehouse/device-schemas'

import { device } from '#/db/schema/warehouse.ts'
import type { Db } from '#/db/database.ts'
import { holderNameOf } from './holder-store.ts'

const deviceColumns = {
  ...getTableColumns(device),
  holderName: holderNameOf(device.assignedUserId, device.assignedShootId),
}

export function selectDevices(db: Db): Promise<Device[]> {
  return db
    .select(deviceColumns)
    .from(device)
    .orderBy(sql`lower(${device.name})`, asc(device.code))
}

export async function selectDevice(
  db: Db,
  id: string,
): Promise<Device | undefined> {
  const [found] = await db
    .select(deviceColumns)
    .from(device)
    .where(eq(device.id, id))
  return found
}

export async function lockDevice(db: Db, id: string): Promise<void> {
  await db
    .select({ id: device.id })
    .from(device)
    .where(eq(device.id, id))
    .for('no key update')
}

export async function upsertDevice(
  db: Db,
  id: string,
  details: DeviceDetails,
): Promise<void> {
  await db
    .insert(device)
    .values({ id, ...details })
    .onConflictDoUpdate({ target: device.id, set: details })
}

export async function updateDeviceHolder(
  db: Db,
  id: string,
  holder: Pick<Device, 'status' | 'assignedUserId' | 'assignedShootId'>,
): Promise<void> {
  await db.update(device).set(holder).where(eq(device.id, id))
}
