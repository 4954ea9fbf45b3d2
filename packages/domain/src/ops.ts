import { z } from 'zod'

import { accountOps } from './accounts/account-contract.ts'
import { idField } from './fields.ts'
import { fleetOps } from './fleet/fleet-contract.ts'
import { hoursOps } from './hours/hours-contract.ts'
import { warehouseOps } from './warehouse/warehouse-contract.ts'
import type { OpDefinition } from './contract.ts'

/** Every write that a phone can queue. */
export const OPS = { ...accountOps, ...hoursOps, ...fleetOps, ...warehouseOps }

export type OpType = keyof typeof OPS
export type OpInput<TType extends OpType> = z.input<
  (typeof OPS)[TType]['payload']
>
export type OpPayload<TType extends OpType> = z.output<
  (typeof OPS)[TType]['payload']
>

export function isOpType(type: string): type is OpType {
  return Object.keys(OPS).includes(type)
}

/** For code that treats all ops alike. */
export function opDefinition(type: OpType): OpDefinition {
  return OPS[type]
}

export const opEnvelopeSchema = z.object({
  opId: idField,
  type: z.string().max(100),
  payload: z.unknown(),
})
export type OpEnvelope = z.infer<typeof opEnvelopeSchema>

export const opReceiptSchema = z.object({
  opId: z.string(),
  result: z.unknown(),
})
export type OpReceipt = z.infer<typeof opReceiptSchema>
