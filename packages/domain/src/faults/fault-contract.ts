import { z } from 'zod'

import { defineOp } from '../contract.ts'
import { idField, instantField, textField } from '../fields.ts'
import { plateField } from '../fleet/plate.ts'
import {
  ANY_OWNER_ACCESS,
  OWNER_TYPES,
  photoIdsField,
} from '../photos/photo-contract.ts'
import type { ReadDefinition } from '../contract.ts'

export const SEVERITIES = ['low', 'medium', 'urgent'] as const
export type Severity = (typeof SEVERITIES)[number]

/** In the order that a fault moves through them. */
export const FAULT_STATES = ['open', 'fixing', 'closed'] as const
export type FaultState = (typeof FAULT_STATES)[number]

export const FAULT_ITEM_STATUSES = ['damaged', 'in_repair'] as const

const faultChangeSchema = z.object({
  state: z.enum(FAULT_STATES),
  note: z.string(),
  at: z.string(),
  userId: z.string(),
  userName: z.string(),
})
export type FaultChange = z.infer<typeof faultChangeSchema>

export const faultSchema = z.object({
  id: z.string(),
  targetType: z.enum(OWNER_TYPES),
  targetId: z.string(),
  reporterId: z.string(),
  reporterName: z.string(),
  severity: z.enum(SEVERITIES),
  text: z.string(),
  photoIds: z.array(z.string()),
  createdAt: z.string(),
  state: z.enum(FAULT_STATES),
  changes: z.array(faultChangeSchema),
})
export type Fault = z.infer<typeof faultSchema>

export const faultTextField = textField.min(1, 'Say what is wrong')

const EXCERPT_LENGTH = 90

/** The start of a fault's text, for a row or a banner. */
export function excerptOf(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')]
  const start = characters.slice(0, EXCERPT_LENGTH).join('')
  return characters.length > EXCERPT_LENGTH ? `${start.trimEnd()}…` : start
}

export const faultReads = {
  fault: {
    path: '/faults/{id}',
    summary: 'One fault, with its changes of state',
    access: ANY_OWNER_ACCESS,
    input: z.object({ id: idField }),
    reply: z.object({ fault: faultSchema }),
  },
} satisfies Record<string, ReadDefinition>

export const faultOps = {
  'fault.create': defineOp({
    payload: z
      .object({
        id: idField,
        targetType: z.enum(OWNER_TYPES),
        targetId: idField.nullish(),
        /** Names a vehicle in place of targetId. */
        plate: plateField.nullish(),
        severity: z.enum(SEVERITIES),
        text: faultTextField,
        photoIds: photoIdsField.nullish(),
        itemStatus: z.enum(FAULT_ITEM_STATUSES).nullish(),
        at: instantField.nullish(),
      })
      .refine(
        ({ targetType, targetId, plate }) =>
          targetId ? !plate : Boolean(plate) && targetType === 'vehicle',
        'Give targetId, or for a vehicle its plate, but not both',
      ),
    access: ANY_OWNER_ACCESS,
    describe: ({ plate, text }) =>
      `Fault${plate ? ` on ${plate}` : ''}: ${excerptOf(text)}`,
    touches: ({ id }) => [`fault:${id}`],
    needs: ({ targetType, targetId }) =>
      targetId ? [`${targetType}:${targetId}`] : [],
  }),
  'fault.update': defineOp({
    payload: z.object({
      id: idField,
      state: z.enum(FAULT_STATES),
      note: textField.nullish(),
      at: instantField.nullish(),
    }),
    access: ANY_OWNER_ACCESS,
    describe: ({ state }) => `Mark a fault as ${state}`,
    touches: ({ id }) => [`fault:${id}`],
  }),
}
