import { z } from 'zod'

import { defineCorrection, defineOp } from '../contract.ts'
import { baseField } from '../corrections.ts'
import { idField, instantField, textField } from '../fields.ts'
import { plateField } from '../codes/plate.ts'
import {
  ANY_OWNER_ACCESS,
  OWNER_TYPES,
  photoIdsField,
} from '../photos/photo-contract.ts'
import { excerptOf } from '../text.ts'
import type { ReadDefinition } from '../contract.ts'
import type { RecordKind } from '../corrections.ts'

export const SEVERITIES = ['low', 'medium', 'urgent'] as const
export type Severity = (typeof SEVERITIES)[number]

/** In the order that a fault moves through them. A closed one can be opened again. */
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

export const FAULT_STATE_LABELS: Record<FaultState, string> = {
  open: 'Open',
  fixing: 'Fixing',
  closed: 'Closed',
}

export const FAULT_RECORD: RecordKind = {
  name: 'fault',
  groups: [
    {
      label: 'State',
      fields: ['state'],
      format: ({ state }: Fault) => FAULT_STATE_LABELS[state],
    },
  ],
}

export const faultTextField = textField.min(1, 'Say what is wrong')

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
        /** Of the item. The report is always filed, but leaves a status that has changed since. */
        base: baseField,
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
    makes: ({ id }) => `fault:${id}`,
    needs: ({ targetType, targetId }) =>
      targetId ? [`${targetType}:${targetId}`] : [],
  }),
  'fault.update': defineCorrection({
    payload: z.object({
      id: idField,
      state: z.enum(FAULT_STATES),
      note: textField.nullish(),
      at: instantField.nullish(),
      base: baseField,
    }),
    access: ANY_OWNER_ACCESS,
    describe: ({ state }) => `Mark a fault as ${state}`,
    needs: ({ id }) => [`fault:${id}`],
    corrects: { record: FAULT_RECORD, idOf: ({ id }) => id },
  }),
}

export type FaultReport = z.output<(typeof faultOps)['fault.create']['payload']>
