import { z } from 'zod'

import { accountOps } from './accounts/account-contract.ts'
import { callOps } from './calls/call-contract.ts'
import { closingOps } from './closing/closing-contract.ts'
import { faultOps } from './faults/fault-contract.ts'
import { idField } from './fields.ts'
import { fleetOps } from './fleet/fleet-contract.ts'
import { hoursOps } from './hours/hours-contract.ts'
import { photoOps } from './photos/photo-contract.ts'
import { refusalBodySchema } from './refusal.ts'
import { shootOps } from './shoots/shoot-contract.ts'
import { warehouseOps } from './warehouse/warehouse-contract.ts'
import type { OpDefinition, ReadDefinition } from './contract.ts'
import type { Correction } from './corrections.ts'

/** Every write that a phone can queue. */
export const OPS = {
  ...accountOps,
  ...shootOps,
  ...photoOps,
  ...faultOps,
  ...hoursOps,
  ...callOps,
  ...closingOps,
  ...fleetOps,
  ...warehouseOps,
}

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
  return OPS[type] as OpDefinition
}

/** For an op that is known to correct a record. */
export function correctionOf(type: OpType): Correction {
  const { corrects } = opDefinition(type)
  if (!corrects) throw new Error(`${type} corrects no record`)
  return corrects
}

export const opEnvelopeSchema = z.object({
  opId: idField,
  type: z.string().max(100),
  payload: z.unknown(),
  /** The server's `restoredAt` as its author knew it. */
  restoredAt: z.string().max(40).nullish(),
})
export type OpEnvelope = z.infer<typeof opEnvelopeSchema>

export const opReceiptSchema = z.object({
  opId: z.string(),
  result: z.unknown(),
})
export type OpReceipt = z.infer<typeof opReceiptSchema>

export const opReads = {
  op: {
    path: '/ops/{opId}',
    summary: 'The answer that one of your ops got; 404 if it never arrived',
    access: 'signed-in',
    input: z.object({ opId: idField }),
    reply: opReceiptSchema.extend({ refusal: refusalBodySchema.nullable() }),
  },
} satisfies Record<string, ReadDefinition>
