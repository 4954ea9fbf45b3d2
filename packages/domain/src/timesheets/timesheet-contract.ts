import { z } from 'zod'

import { dateField, idField } from '../fields.ts'

/** `totals` is a CSV with a row a person. It is a file of its own, so that the rows of `csv` can be summed. */
export const EXPORT_FORMATS = ['xlsx', 'csv', 'pdf', 'totals'] as const
export type ExportFormat = (typeof EXPORT_FORMATS)[number]

export const EXPORT_FILES = {
  xlsx: {
    extension: 'xlsx',
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  csv: { extension: 'csv', mimeType: 'text/csv' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  totals: { extension: 'csv', mimeType: 'text/csv' },
} satisfies Record<ExportFormat, { extension: string; mimeType: string }>

/** A closed period, or both dates. */
export const exportFilterSchema = z.object({
  periodId: idField.optional(),
  from: dateField.optional(),
  to: dateField.optional(),
  shootId: idField.optional(),
  userId: idField.optional(),
})
export type ExportFilter = z.infer<typeof exportFilterSchema>

export const exportQuerySchema = exportFilterSchema.extend({
  format: z.enum(EXPORT_FORMATS).default('csv'),
})

const totalFiguresSchema = z.object({
  /** Dates worked, on any shoot. */
  dayCount: z.number(),
  workedMinutes: z.number(),
  overtimeMinutes: z.number(),
  shortTurnarounds: z.number(),
  workedAdjustmentMinutes: z.number(),
  overtimeAdjustmentMinutes: z.number(),
})
export type TotalFigures = z.infer<typeof totalFiguresSchema>

export const personTotalsSchema = totalFiguresSchema.extend({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  department: z.string().nullable(),
  payrollNumber: z.string().nullable(),
})
export type PersonTotals = z.infer<typeof personTotalsSchema>
