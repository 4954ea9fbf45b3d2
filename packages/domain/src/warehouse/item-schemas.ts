import { z } from 'zod'

import { faultSchema } from '../faults/fault-contract.ts'
import type { RecordKind } from '../corrections.ts'

export const ITEM_KINDS = ['item', 'box', 'group'] as const
export type ItemKind = (typeof ITEM_KINDS)[number]

export const ITEM_STATUSES = [
  'available',
  'out',
  'damaged',
  'in_repair',
  'lost',
] as const
export type ItemStatus = (typeof ITEM_STATUSES)[number]

export const ITEM_STATUS_LABELS: Record<ItemStatus, string> = {
  available: 'Available',
  out: 'Out',
  damaged: 'Damaged',
  in_repair: 'In repair',
  lost: 'Lost',
}

const DIMENSION_RANGE = 'Must be 1 to 500 cm'
const WEIGHT_RANGE = 'Must be 0.01 to 2000 kg'

export const dimensionField = z
  .number(DIMENSION_RANGE)
  .min(1, DIMENSION_RANGE)
  .max(500, DIMENSION_RANGE)
export const weightField = z
  .number(WEIGHT_RANGE)
  .min(0.01, WEIGHT_RANGE)
  .max(2000, WEIGHT_RANGE)

export const measurementSchema = z.object({
  lengthCm: dimensionField,
  widthCm: dimensionField,
  heightCm: dimensionField,
  weightKg: weightField,
  weighedWithContents: z.boolean().nullish(),
})
export type Measurement = z.infer<typeof measurementSchema>

export const categorySchema = z.object({
  id: z.string(),
  parentId: z.string().nullable(),
  name: z.string(),
})
export type Category = z.infer<typeof categorySchema>

/** What a measuring run and a group's weight need to know of an item. */
export const pieceSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  kind: z.enum(ITEM_KINDS),
  parentId: z.string().nullable(),
  lengthCm: z.number().nullable(),
  widthCm: z.number().nullable(),
  heightCm: z.number().nullable(),
  weightKg: z.number().nullable(),
  weighedWithContents: z.boolean(),
})
export type Piece = z.infer<typeof pieceSchema>

export const itemSchema = pieceSchema.extend({
  legacyCode: z.string().nullable(),
  serial: z.string().nullable(),
  categoryId: z.string().nullable(),
  status: z.enum(ITEM_STATUSES),
  holderUserId: z.string().nullable(),
  holderShootId: z.string().nullable(),
  /** The name of the person or shoot that holds it. */
  holderName: z.string().nullable(),
  /** The box or group whose status and holder it shows, while that is away. */
  followsKitId: z.string().nullable(),
  /** The last one reported, open or not. */
  lastFaultId: z.string().nullable(),
  /** The most serious one, with the start of its text. */
  openFault: faultSchema
    .pick({ id: true, severity: true, text: true })
    .nullable(),
  shootId: z.string().nullable(),
  subprojectId: z.string().nullable(),
  specs: z.record(z.string(), z.string()),
  photoIds: z.array(z.string()),
})
export type Item = z.infer<typeof itemSchema>

export function formatMeasurement(
  measured: Measurement | Pick<Piece, keyof Measurement>,
): string {
  const { lengthCm, widthCm, heightCm, weightKg } = measured
  const size = [lengthCm, widthCm, heightCm].map((side) => side ?? '?')
  const whole = measured.weighedWithContents ? ' with contents' : ''
  return `${size.join(' × ')} cm, ${weightKg ?? '?'} kg${whole}`
}

function formatStatus(item: Pick<Item, 'status'> & Partial<Item>): string {
  const { status, holderName, followsKitId, openFault } = item
  return [
    ITEM_STATUS_LABELS[status],
    holderName && `with ${holderName}`,
    followsKitId && 'as part of its kit',
    openFault && `${openFault.severity} fault: ${openFault.text}`,
  ]
    .filter(Boolean)
    .join(', ')
}

/** A new holder or a new report is a change, even when the status is the same word. */
export const ITEM_STATUS_FIELDS = [
  'status',
  'holderUserId',
  'holderShootId',
  'lastFaultId',
] as const

export const ITEM_RECORD: RecordKind = {
  name: 'item',
  groups: [
    { label: 'Status', fields: ITEM_STATUS_FIELDS, format: formatStatus },
    {
      label: 'Measurements',
      fields: Object.keys(measurementSchema.shape),
      format: formatMeasurement,
    },
  ],
}
