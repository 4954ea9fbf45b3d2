import { z } from 'zod'

import {
  exportFilterSchema,
  personTotalsSchema,
} from '../timesheets/timesheet-contract.ts'
import type { ReadDefinition } from '../contract.ts'

const access = ['office'] as const

export const officeReads = {
  officeOverview: {
    path: '/office/overview',
    summary: 'What needs the office now',
    access,
    input: z.object({}),
    reply: z.object({
      /** The date in the company's time zone. */
      today: z.string(),
      /** Recent ones that are not closed. */
      missing: z.object({
        dayCount: z.number(),
        names: z.array(z.string()),
        firstDate: z.string().nullable(),
      }),
      waitingRequests: z.number(),
      closedThrough: z.string().nullable(),
      /** The date of the earliest day that is not closed. */
      firstOpenDate: z.string().nullable(),
      openAdjustments: z.number(),
      lastBackupAt: z.string().nullable(),
      /** What a new company has set up so far. */
      has: z.object({
        name: z.boolean(),
        crew: z.boolean(),
        shoots: z.boolean(),
        calls: z.boolean(),
      }),
    }),
  },
  exportTotals: {
    path: '/office/timesheet/totals',
    summary: 'The totals per person that this export would hold',
    access,
    input: exportFilterSchema,
    reply: z.object({
      isClosed: z.boolean(),
      people: z.array(personTotalsSchema),
    }),
  },
} satisfies Record<string, ReadDefinition>
