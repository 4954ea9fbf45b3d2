import { z } from 'zod'

import { singleField } from '../corrections.ts'
import { NAME_LIMIT, nameField, textField } from '../fields.ts'
import { labelCodeField } from '../codes/label-codes.ts'
import type { RecordKind } from '../corrections.ts'

export const DEVICE_TYPES = ['hotspot', 'laptop', 'phone'] as const
export type DeviceType = (typeof DEVICE_TYPES)[number]

export const DEVICE_STATUSES = ['in_stock', 'assigned', 'lost'] as const
export type DeviceStatus = (typeof DEVICE_STATUSES)[number]

export const deviceDetailsSchema = z.object({
  type: z.enum(DEVICE_TYPES, 'Pick hotspot, laptop or phone'),
  name: nameField,
  serial: textField
    .max(NAME_LIMIT, `At most ${NAME_LIMIT} characters`)
    .default(''),
  code: labelCodeField,
})
export type DeviceDetails = z.infer<typeof deviceDetailsSchema>

export const deviceSchema = z.object({
  id: z.string(),
  type: z.enum(DEVICE_TYPES),
  name: z.string(),
  serial: z.string(),
  code: z.string(),
  status: z.enum(DEVICE_STATUSES),
  assignedUserId: z.string().nullable(),
  assignedShootId: z.string().nullable(),
  /** The name of the person or shoot that has it. */
  holderName: z.string().nullable(),
})
export type Device = z.infer<typeof deviceSchema>

type Holder = Pick<Device, 'status' | 'assignedUserId' | 'assignedShootId'>

const NOBODY = { assignedUserId: null, assignedShootId: null }
export const IN_STOCK: Holder = { ...NOBODY, status: 'in_stock' }
export const LOST: Holder = { ...NOBODY, status: 'lost' }

export function assignedTo(holder: {
  userId?: string | null
  shootId?: string | null
}): Holder {
  return {
    status: 'assigned',
    assignedUserId: holder.userId ?? null,
    assignedShootId: holder.shootId ?? null,
  }
}

/** Why a device can't be handed out, or null when it can. */
export function explainNoHandover({
  name,
  status,
  holderName,
}: Device): string | null {
  if (status === 'in_stock') return null
  return `${name} is ${status === 'lost' ? 'lost' : `with ${holderName}`}. Recover it first.`
}

export const DEVICE_RECORD: RecordKind = {
  name: 'device',
  groups: [
    {
      label: 'Holder',
      fields: ['status', 'assignedUserId', 'assignedShootId'],
      format: ({ status, holderName }: Partial<Device>) =>
        holderName ?? (status === 'lost' ? 'Lost' : 'In stock'),
    },
    singleField('type', 'Type'),
    singleField('name', 'Name'),
    singleField('serial', 'Serial number'),
    singleField('code', 'Code'),
  ],
}
