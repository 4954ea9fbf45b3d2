import { z } from 'zod'

import { idField } from '../fields.ts'
import type { ReadDefinition } from '../contract.ts'

export const shootSchema = z.object({
  id: z.string(),
  name: z.string(),
  standardDayHours: z.number(),
  minTurnaroundHours: z.number(),
  active: z.boolean(),
})
export type Shoot = z.infer<typeof shootSchema>

export const subprojectSchema = z.object({
  id: z.string(),
  shootId: z.string(),
  name: z.string(),
})
export type Subproject = z.infer<typeof subprojectSchema>

export const standardDayField = z
  .number()
  .min(1, 'Must be 1 to 24 hours')
  .max(24, 'Must be 1 to 24 hours')
export const minTurnaroundField = z
  .number()
  .min(0, 'Must be 0 to 72 hours')
  .max(72, 'Must be 0 to 72 hours')

export const shootReads = {
  shoots: {
    path: '/shoots',
    summary: 'All shoots, closed ones too',
    access: 'signed-in',
    input: z.object({}),
    reply: z.object({ shoots: z.array(shootSchema) }),
  },
  subprojects: {
    path: '/shoots/{id}/subprojects',
    summary: "A shoot's subprojects",
    access: 'signed-in',
    input: z.object({ id: idField }),
    reply: z.object({ subprojects: z.array(subprojectSchema) }),
  },
} satisfies Record<string, ReadDefinition>

export const shootOps = {}
