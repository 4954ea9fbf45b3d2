import { z } from 'zod'

import { formatDate, formatDay } from '../calendar.ts'
import { defineOp } from '../contract.ts'
import { baseField } from '../corrections.ts'
import { dateField, idField, textField } from '../fields.ts'
import { dayFactsSchema, hoursOps } from '../hours/hours-contract.ts'
import { dateOfStamp } from '../hours/stamp.ts'
import {
  adjustmentSchema,
  periodSchema,
  personTotalSchema,
} from '../periods/period.ts'
import { refusalBodySchema } from '../refusal.ts'
import type { ReadDefinition } from '../contract.ts'

export const dayRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  workdayId: z.string(),
  date: z.string(),
  reason: z.string(),
  createdAt: z.string(),
  /** Null for a new day. */
  before: dayFactsSchema.nullable(),
  /** Null to delete the day. */
  after: dayFactsSchema.nullable(),
  state: z.enum(['waiting', 'accepted', 'declined']),
  decision: z
    .object({ at: z.string(), byName: z.string(), note: z.string() })
    .nullable(),
})
export type DayRequest = z.infer<typeof dayRequestSchema>

const waitingRequestSchema = dayRequestSchema.extend({
  /** Why accepting it now would be refused. */
  problem: refusalBodySchema.nullable(),
})
export type WaitingRequest = z.infer<typeof waitingRequestSchema>

const office = ['office'] as const

export const closingReads = {
  myRequests: {
    path: '/requests',
    summary: 'Your waiting requests and your latest decided ones, newest first',
    access: ['hours'],
    input: z.object({}),
    reply: z.object({ requests: z.array(dayRequestSchema) }),
  },
  requests: {
    path: '/office/requests',
    summary: 'The undecided requests, oldest first, and the latest decided',
    access: office,
    input: z.object({}),
    reply: z.object({
      requests: z.array(waitingRequestSchema),
      decided: z.array(dayRequestSchema),
    }),
  },
  peopleWithoutDays: {
    path: '/office/people-without-days',
    summary: 'Who may log hours, and has no day between two dates',
    access: office,
    input: z.object({ from: dateField, to: dateField }),
    reply: z.object({
      people: z.array(z.object({ userId: z.string(), userName: z.string() })),
    }),
  },
  periods: {
    path: '/office/periods',
    summary: 'Every closing, newest first, and the open period’s adjustments',
    access: office,
    input: z.object({}),
    reply: z.object({
      /** The date in the company's time zone. */
      today: z.string(),
      closedThrough: z.string().nullable(),
      periods: z.array(periodSchema),
      adjustments: z.array(adjustmentSchema),
    }),
  },
  period: {
    path: '/office/periods/{id}',
    summary: 'A closed period: the totals of its days, and its adjustments',
    access: office,
    input: z.object({ id: idField }),
    reply: periodSchema.extend({
      isLatest: z.boolean(),
      totals: z.array(personTotalSchema),
      adjustments: z.array(adjustmentSchema),
    }),
  },
} satisfies Record<string, ReadDefinition>

export const reasonField = textField.min(1, 'Give a reason')

export const closingOps = {
  'period.close': defineOp({
    payload: z.object({ id: idField, through: dateField }),
    access: office,
    describe: ({ through }) => `Close hours through ${formatDate(through)}`,
  }),
  'period.reopen': defineOp({
    payload: z.object({ id: idField, reason: reasonField }),
    access: office,
    describe: () => 'Reopen a period',
  }),
  'request.create': defineOp({
    payload: z
      .object({
        id: idField,
        reason: reasonField,
        save: hoursOps['workday.save'].payload.nullish(),
        deleteId: idField.nullish(),
        base: baseField.describe('With deleteId: the day as its author saw it'),
      })
      .refine(
        ({ save, deleteId }) => Boolean(save) !== Boolean(deleteId),
        'Give exactly one of save and deleteId',
      ),
    access: ['hours'],
    describe: ({ save }) =>
      save
        ? `Ask the office about ${formatDay(save.date ?? dateOfStamp(save.startAt))}`
        : 'Ask the office to delete a day',
  }),
  'request.decide': defineOp({
    payload: z.object({
      id: idField,
      accept: z.boolean(),
      note: textField.nullish(),
    }),
    access: office,
    describe: ({ accept }) => `${accept ? 'Accept' : 'Decline'} a request`,
  }),
}
