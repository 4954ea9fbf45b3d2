import { brokenRule, noSuch } from '@film-crew/domain/refusal'
import {
  DEVICE_RECORD,
  IN_STOCK,
  LOST,
  assignedTo,
  explainNoHandover,
} from '@film-crew/domain/warehouse/device-schemas'
import type { OpPayload } from '@film-crew/domain/ops'
import type { Device } from '@film-crew/domain/warehouse/device-schemas'

import { requirePerson } from '#/features/accounts/person-service.ts'
import { recordChanges } from '#/features/changes/change-service.ts'
import { assignLabelCodes } from '#/features/codes/code-service.ts'
import { requireShoot } from '#/features/shoots/shoot-service.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import {
  lockDevice,
  selectDevice,
  selectDevices,
  updateDeviceHolder,
  upsertDevice,
} from './device-store.ts'

export function listDevices({ db }: Scope): Promise<Device[]> {
  return selectDevices(db)
}

export async function requireDevice(
  { db }: Scope,
  id: string,
): Promise<Device> {
  const found = await selectDevice(db, id)
  if (!found) throw noSuch('Device')
  return found
}

export async function lockAndReadDevice(
  { db }: Scope,
  id: string,
): Promise<Device | undefined> {
  await lockDevice(db, id)
  return selectDevice(db, id)
}

export async function lockKnownDevice(
  scope: Scope,
  { deviceId }: { deviceId: string },
): Promise<Device> {
  await lockDevice(scope.db, deviceId)
  return requireDevice(scope, deviceId)
}

/** A known id corrects that device's details. */
export async function registerDevice(
  scope: Scope,
  { id, base: _base, ...details }: OpPayload<'device.register'>,
): Promise<void> {
  await upsertDevice(scope.db, id, details)
  await assignLabelCodes(scope, { targetType: 'device', targetId: id }, details)
}

export async function assignDevice(
  scope: UserScope,
  { deviceId, userId, shootId }: OpPayload<'device.assign'>,
): Promise<void> {
  const device = await lockKnownDevice(scope, { deviceId })
  const obstacle = explainNoHandover(device)
  if (obstacle)
    throw device.status === 'lost'
      ? brokenRule('device_lost', obstacle)
      : brokenRule('already_assigned', `Already assigned: ${obstacle}`)
  if (shootId) await requireShoot(scope, shootId)
  if (userId && (await requirePerson(scope, userId)).disabled)
    throw brokenRule('person_disabled', 'That person’s account is disabled')
  const holder = assignedTo({ userId, shootId })
  await updateDeviceHolder(scope.db, deviceId, holder)
  await recordChanges(scope, DEVICE_RECORD, deviceId, device, {
    ...device,
    ...holder,
  })
}

/** Recovering a device that is in stock changes nothing, so that two people can both note its return. */
export function recoverDevice(
  { db }: Scope,
  { deviceId }: OpPayload<'device.recover'>,
): Promise<void> {
  return updateDeviceHolder(db, deviceId, IN_STOCK)
}

export function markDeviceLost(
  { db }: Scope,
  { deviceId }: OpPayload<'device.lose'>,
): Promise<void> {
  return updateDeviceHolder(db, deviceId, LOST)
}
