import { z } from 'zod'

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
const WEIGHT_RANGE = 'Must be 0.01 to 2,000 kg'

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
  shootId: z.string().nullable(),
  subprojectId: z.string().nullable(),
  specs: z.record(z.string(), z.string()),
  photoIds: z.array(z.string()),
})
export type Item = z.infer<typeof itemSchema>

export function formatMeasurement(measured: Measurement): string {
  const { lengthCm, widthCm, heightCm, weightKg } = measured
  const whole = measured.weighedWithContents ? ' with contents' : ''
  return `${lengthCm} × ${widthCm} × ${heightCm} cm, ${weightKg} kg${whole}`
}

export const ITEM_RECORD: RecordKind = {
  name: 'item',
  groups: [
    {
      label: 'Status',
      fields: ['status'],
      format: ({ status }: Item) => ITEM_STATUS_LABELS[status],
    },
    {
      label: 'Measurements',
      fields: Object.keys(measurementSchema.shape),
      format: formatMeasurement,
    },
  ],
}
