import { deviceDetailsSchema } from '@film-crew/domain/warehouse/device-schemas'
import { foldCode } from '@film-crew/domain/codes/label-codes'
import type {
  Device,
  DeviceDetails,
} from '@film-crew/domain/warehouse/device-schemas'

import { errorsByField } from '../field-errors.ts'

export type TypedDevice = Pick<Device, 'id' | 'name' | 'serial' | 'code'> & {
  type: Device['type'] | null
}

/** Only the server knows the codes of items and vehicles, so it has the last word. */
export function readDeviceForm(
  typed: TypedDevice,
  devices: readonly Device[],
): { details?: DeviceDetails; errors: Partial<Record<string, string>> } {
  const { data, error } = deviceDetailsSchema.safeParse(typed)
  const errors = errorsByField(error)
  const keepsCode = devices.some(
    ({ id, code }) => id === typed.id && code === typed.code.trim(),
  )
  const owner = devices.find(
    ({ id, code }) =>
      id !== typed.id && foldCode(code) === foldCode(typed.code),
  )
  return owner && !keepsCode
    ? { errors: { ...errors, code: `Already on ${owner.name}` } }
    : { details: data, errors }
}
