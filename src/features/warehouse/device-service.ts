import { brokenRule, noSuch } from '@film-crew/domain/refusal'
import { explainNoHandover } from '@film-crew/domain/warehouse/device-schemas'
import type { OpPayload } from '@film-crew/domain/ops'
import type { Device } from '@film-crew/domain/warehouse/device-schemas'

import { requirePerson } from '#/features/accounts/person-service.ts'
import { assignLabelCodes } from '#/features/codes/code-service.ts'
import { requireShoot } from '#/features/shoots/shoot-service.ts'
import type { Scope } from '#/lib/company.ts'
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

/** A known id corrects that device's details. */
export async function registerDevice(
  scope: Scope,
  { id, base: _base, ...details }: OpPayload<'device.register'>,
): Promise<void> {
  await upsertDevice(scope.db, id, details)
  await assignLabelCodes(scope, { targetType: 'device', targetId: id }, details)
}

export async function assignDevice(
  scope: Scope,
  { deviceId, userId, shootId }: OpPayload<'device.assign'>,
): Promise<void> {
  await lockDevice(scope.db, deviceId)
  const obstacle = explainNoHandover(await requireDevice(scope, deviceId))
  if (obstacle)
    throw brokenRule('already_assigned', `Already assigned: ${obstacle}`)
  if (shootId) await requireShoot(scope, shootId)
  if (userId && (await requirePerson(scope, userId)).disabled)
    throw brokenRule('person_disabled', 'That person’s account is disabled')
  await updateDeviceHolder(scope.db, deviceId, {
    status: 'assigned',
    assignedUserId: userId ?? null,
    assignedShootId: shootId ?? null,
  })
}

/** Recovering a device that is in stock changes nothing, so that two people can both note its return. */
export async function recoverDevice(
  scope: Scope,
  { deviceId }: OpPayload<'device.recover'>,
): Promise<void> {
  await requireDevice(scope, deviceId)
  await updateDeviceHolder(scope.db, deviceId, {
    status: 'in_stock',
    assignedUserId: null,
    assignedShootId: null,
  })
}
