import { noSuch } from '@film-crew/domain/refusal'
import type { Device } from '@film-crew/domain/warehouse/device-schemas'

import type { Scope } from '#/lib/company.ts'
import { selectDevice } from './device-store.ts'

export async function requireDevice(
  { db }: Scope,
  id: string,
): Promise<Device> {
  const found = await selectDevice(db, id)
  if (!found) throw noSuch('Device')
  return found
}
