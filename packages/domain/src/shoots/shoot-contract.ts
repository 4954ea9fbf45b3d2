import { z } from 'zod'

import { defineCorrection } from '../contract.ts'
import { baseField, singleField } from '../corrections.ts'
import { idField, nameField } from '../fields.ts'
import type { ReadDefinition } from '../contract.ts'
import type { RecordKind } from '../corrections.ts'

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

export function formatHours(hours: number): string {
  return `${Number(hours.toFixed(2))} h`
}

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

export const SHOOT_RECORD: RecordKind = {
  name: 'shoot',
  groups: [
    singleField('name', 'Name'),
    {
      label: 'Standard day',
      fields: ['standardDayHours'],
      format: ({ standardDayHours }: Shoot) => formatHours(standardDayHours),
    },
    {
      label: 'Turnaround',
      fields: ['minTurnaroundHours'],
      format: ({ minTurnaroundHours }: Shoot) =>
        formatHours(minTurnaroundHours),
    },
    {
      label: 'Status',
      fields: ['active'],
      format: ({ active }: Shoot) => (active ? 'Open' : 'Closed'),
    },
  ],
}

export const SUBPROJECT_RECORD: RecordKind = {
  name: 'subproject',
  groups: [singleField('name', 'Subproject')],
}

export const shootEntrySchema = z.object({
  id: idField,
  name: nameField,
  standardDayHours: standardDayField,
  minTurnaroundHours: minTurnaroundField,
  active: z.boolean().optional(),
  base: baseField,
})
export type ShootEntry = z.infer<typeof shootEntrySchema>

export const shootOps = {
  'shoot.save': defineCorrection({
    payload: shootEntrySchema,
    access: ['office'],
    describe: ({ name }) => `Shoot ${name}`,
    makes: ({ id, base }) => (base ? null : `shoot:${id}`),
    needs: ({ id, base }) => [base ? `shoot:${id}` : null],
    corrects: { record: SHOOT_RECORD, idOf: ({ id }) => id },
  }),
  'subproject.save': defineCorrection({
    payload: z.object({
      id: idField,
      shootId: idField,
      name: nameField,
      base: baseField,
    }),
    access: ['office'],
    describe: ({ name }) => `Subproject ${name}`,
    needs: ({ shootId }) => [`shoot:${shootId}`],
    corrects: { record: SUBPROJECT_RECORD, idOf: ({ id }) => id },
  }),
}
