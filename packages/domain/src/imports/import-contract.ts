import { z } from 'zod'

import { LABELLED_TYPES } from '../codes/label-codes.ts'
import { refusalBodySchema } from '../refusal.ts'
import { IMPORT_KINDS, importCheckSchema } from './import-schemas.ts'
import type { ReadDefinition } from '../contract.ts'

export const importReads = {} satisfies Record<string, ReadDefinition>

export const IMPORT_PATHS = {
  check: '/office/imports/check',
  store: '/office/imports',
  labels: '/office/labels',
} as const

/** What a header can be matched to, besides one of our columns. */
export const AS_SPEC = ':spec'
export const UNREAD = ':unread'

export const matchSchema = z.object({ header: z.string(), column: z.string() })
export type Match = z.infer<typeof matchSchema>

/** How to read a file. */
export const importSettingsSchema = z.object({
  matches: z.array(matchSchema).optional(),
  encoding: z.string().optional(),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  decimalMark: z.enum(['.', ',']).optional(),
})
export type ImportSettings = z.infer<typeof importSettingsSchema>

/** The body is the file itself. */
export const importQuerySchema = z.object({
  kind: z.enum(IMPORT_KINDS),
  name: z.string().meta({ description: 'The file’s name, with its ending' }),
  settings: z.string().default('{}').meta({
    description:
      'JSON with any of matches, encoding, dateOrder and decimalMark',
  }),
})

const questionSchema = z.object({
  setting: z.enum(['encoding', 'dateOrder', 'decimalMark']),
  /** The cell that can be read in more than one way. */
  example: z.string().nullable(),
  /** Each with what the example then says. */
  answers: z.array(z.object({ value: z.string(), reads: z.string() })),
})
export type ImportQuestion = z.infer<typeof questionSchema>

/** How a file was read. */
export const filePreviewSchema = z.object({
  headers: z.array(matchSchema.extend({ examples: z.array(z.string()) })),
  /** What each header can be matched to. */
  columns: z.array(z.string()),
  /** The column that every such file needs, while no header is matched to it. */
  missingKey: z.string().nullable(),
  questions: z.array(questionSchema),
})
export type FilePreview = z.infer<typeof filePreviewSchema>

export const importReplySchema = filePreviewSchema.extend({
  /** Null until the file can be read. */
  check: importCheckSchema.nullable(),
  stored: z.boolean(),
})
export type ImportReply = z.infer<typeof importReplySchema>

export const labelRequestSchema = z
  .object({
    type: z.enum(LABELLED_TYPES).optional(),
    /** With none, every record of the type. */
    codes: z.array(z.string().trim().min(1)).default([]),
  })
  .refine(({ type, codes }) => type ?? codes.length > 0, 'Give a type or codes')
export type LabelRequest = z.infer<typeof labelRequestSchema>

export const labelReplySchema = z.object({ labels: z.int(), sheets: z.int() })

export const progressSchema = z.object({
  stage: z.string(),
  done: z.number(),
  total: z.number(),
})
export type JobProgress = z.infer<typeof progressSchema>

/** These routes answer in lines of JSON, as the work goes on. The last has `result` or `refusal`. */
export const jobLineSchema = z.object({
  progress: progressSchema.optional(),
  /** The next part of the file that is being made. */
  base64: z.string().optional(),
  result: z.unknown().optional(),
  refusal: refusalBodySchema.optional(),
})
export type JobLine = z.infer<typeof jobLineSchema>
