import { z } from 'zod'

import { formatDay } from '../calendar.ts'
import { defineCorrection, defineOp } from '../contract.ts'
import { baseField } from '../corrections.ts'
import { dateField, idField, instantField } from '../fields.ts'
import { mealField } from '../hours/hours-contract.ts'
import { CALL_RECORD, formatCall, settleCall } from './call-rules.ts'
import type { ReadDefinition } from '../contract.ts'

/** How far back calls are read when no date is given. */
export const RECENT_CALL_DAYS = 62
const CREW_LIMIT = 500

/** What its crew may know of a call. */
const callFactsSchema = z.object({
  id: z.string(),
  shootId: z.string(),
  shootName: z.string(),
  date: z.string(),
  startAt: z.string(),
  endAt: z.string().nullable(),
  mealMinutes: z.number().nullable(),
  minTurnaroundMinutes: z.number(),
})
export type CallFacts = z.infer<typeof callFactsSchema>

const callSchema = callFactsSchema.extend({
  userIds: z.array(z.string()),
  cancelledAt: z.string().nullable(),
})
export type Call = z.infer<typeof callSchema>

const ownCallSchema = callFactsSchema.extend({
  state: z
    .enum(['open', 'logged', 'declined', 'missing'])
    .describe('`open` until it is over, logged or declined'),
})
export type OwnCall = z.infer<typeof ownCallSchema>

const missingDaySchema = z.object({
  userId: z.string(),
  userName: z.string(),
  date: z.string(),
  call: callFactsSchema,
})
export type MissingDay = z.infer<typeof missingDaySchema>

const crew = ['hours'] as const
const office = ['office'] as const

export const callReads = {
  myCalls: {
    path: '/calls',
    summary: `Your calls from ${RECENT_CALL_DAYS} days ago on, earliest first`,
    access: crew,
    input: z.object({}),
    reply: z.object({ calls: z.array(ownCallSchema) }),
  },
  call: {
    path: '/office/calls/{id}',
    summary: 'One call with its crew, cancelled or not',
    access: office,
    input: z.object({ id: idField }),
    reply: z.object({ call: callSchema }),
  },
  missingDays: {
    path: '/office/missing-days',
    summary: `Calls that are over, and neither logged nor declined. By default, of the ${RECENT_CALL_DAYS} days up to today.`,
    access: office,
    input: z.object({ from: dateField.optional(), to: dateField.optional() }),
    reply: z.object({
      from: z.string(),
      to: z.string(),
      missing: z.array(missingDaySchema),
    }),
  },
} satisfies Record<string, ReadDefinition>

const callKey = ({ id }: { id: string }): string => `call:${id}`

export const callOps = {
  'call.save': defineCorrection({
    payload: z.object({
      id: idField,
      shootId: idField,
      date: dateField,
      startAt: instantField,
      endAt: instantField.nullish().describe('The wrap'),
      mealMinutes: mealField.nullish(),
      userIds: z
        .array(idField)
        .min(1, 'Choose at least one person')
        .max(CREW_LIMIT, `A call can have at most ${CREW_LIMIT} people`)
        // In the order of reads, so that the same crew compares as the same.
        .overwrite((ids) => [...new Set(ids)].sort()),
      base: baseField,
    }),
    access: office,
    describe: (call) => `Call for ${formatCall(call)}`,
    makes: (call) => (call.base ? null : callKey(call)),
    replacesFailed: true,
    corrects: {
      record: CALL_RECORD,
      idOf: ({ id }) => id,
      values: (call) => ({ ...call, ...settleCall(call) }),
    },
  }),
  'call.cancel': defineCorrection({
    payload: z.object({ id: idField, base: baseField }),
    access: office,
    describe: () => 'Cancel a call',
    doneIfMissing: true,
    replacesFailed: true,
    corrects: { record: CALL_RECORD, idOf: ({ id }) => id, removes: true },
  }),
  'call.decline': defineOp({
    payload: z.object({
      id: idField,
      date: dateField
        .nullish()
        .describe('The call’s date as its author saw it'),
    }),
    access: crew,
    describe: ({ date }) =>
      date ? `Didn’t work on ${formatDay(date)}` : 'Didn’t work',
    doneIfMissing: true,
  }),
}
