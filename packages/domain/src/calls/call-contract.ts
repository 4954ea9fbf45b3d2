import { z } from 'zod'

import { formatDay } from '../calendar.ts'
import { defineCorrection, defineOp } from '../contract.ts'
import { baseField } from '../corrections.ts'
import {
  dateField,
  idField,
  instantField,
  placeField,
  textField,
  weekField,
} from '../fields.ts'
import { mealField, workDaySchema } from '../hours/hours-contract.ts'
import { CALL_RECORD, formatCall, settleCall } from './call-rules.ts'
import type { ReadDefinition } from '../contract.ts'

/** How far back calls are read when no date is given. */
export const RECENT_CALL_DAYS = 62
/** A call can be repeated on this many dates after its own. */
export const REPEAT_DAYS = 13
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
  place: z.string(),
  note: z.string(),
  minTurnaroundMinutes: z.number(),
})
export type CallFacts = z.infer<typeof callFactsSchema>

const callSchema = callFactsSchema.extend({
  userIds: z.array(z.string()),
  /** Those of them who answered "I didn't work". */
  declinedIds: z.array(z.string()),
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
  department: z.string().nullable(),
  date: z.string(),
  call: callFactsSchema,
})
export type MissingDay = z.infer<typeof missingDaySchema>

const crewMemberSchema = z.object({
  id: z.string(),
  name: z.string(),
  department: z.string().nullable(),
  /** False for a leaver. */
  logsHours: z.boolean(),
})
export type CrewMember = z.infer<typeof crewMemberSchema>

const personWeekSchema = crewMemberSchema.extend({
  days: z.array(workDaySchema),
  /** Dates with a call that is over, and neither logged nor declined. */
  missing: z.array(z.string()),
})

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
  calls: {
    path: '/office/calls',
    summary: 'Calls from a date on (by default a week ago), earliest first',
    access: office,
    input: z.object({ from: dateField.optional() }),
    reply: z.object({
      today: z.string(),
      from: z.string(),
      calls: z.array(callSchema),
      hasEarlier: z.boolean(),
    }),
  },
  callPlanning: {
    path: '/office/calls/planning',
    summary: 'What a new call is filled in from',
    access: office,
    input: z.object({}),
    reply: z.object({
      timeZone: z.string(),
      people: z.array(crewMemberSchema),
      /** Those of each open shoot's last date before today, and all since. */
      calls: z.array(callSchema),
    }),
  },
  workAround: {
    path: '/office/calls/around',
    summary:
      'Days and calls that bear on the turnaround of a call on a date, and of its repeats',
    access: office,
    input: z.object({ date: dateField }),
    reply: z.object({
      days: z.array(
        workDaySchema.pick({
          userId: true,
          shootId: true,
          date: true,
          startAt: true,
          endAt: true,
          minTurnaroundMinutes: true,
        }),
      ),
      calls: z.array(callSchema),
    }),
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
  crewWeek: {
    path: '/office/week',
    summary:
      'Everyone’s days in an ISO week (by default this one), with what is missing',
    access: office,
    input: z.object({ week: weekField.optional() }),
    reply: z.object({
      week: z.string(),
      today: z.string(),
      /** All who may log hours, and anyone else with a day or a call that week. */
      people: z.array(personWeekSchema),
      calls: z.array(callSchema.extend({ isOver: z.boolean() })),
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
      place: placeField
        .nullish()
        .describe('An address or a link. Left out, the stored one stays.'),
      note: textField.nullish().describe('Left out, the stored one stays.'),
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
      values: (call) => ({
        ...call,
        ...settleCall(call),
        place: call.place ?? undefined,
        note: call.note ?? undefined,
      }),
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
