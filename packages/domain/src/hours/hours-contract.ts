import { z } from 'zod'

import { formatDay } from '../calendar.ts'
import { defineCorrection, defineOp } from '../contract.ts'
import { baseField } from '../corrections.ts'
import {
  dateField,
  idField,
  instantField,
  nameField,
  textField,
  weekField,
} from '../fields.ts'
import { DAY_RECORD, dayValuesOf, leavesShootAlone } from './day-record.ts'
import { formatShift } from './figures.ts'
import {
  MEAL_LIMIT_MINUTES,
  MEAL_RANGE_MESSAGE,
  PAUSE_LIMIT,
} from './shift-rules.ts'
import { dateOfStamp } from './stamp.ts'
import type { ReadDefinition } from '../contract.ts'
import type { EnteredDay } from './day-record.ts'

/** The part of a day that its history records. */
export const dayFactsSchema = z.object({
  shootId: z.string(),
  shootName: z.string(),
  date: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  mealMinutes: z.number(),
  // Revisions and op answers that 0.1.0 stored have none.
  pauses: z
    .array(z.object({ startAt: z.string(), endAt: z.string() }))
    .default([]),
  note: z.string(),
  standardDayMinutes: z.number(),
  minTurnaroundMinutes: z.number(),
  workedMinutes: z.number(),
  overtimeMinutes: z.number(),
})
export type DayFacts = z.infer<typeof dayFactsSchema>

export const workDaySchema = dayFactsSchema.extend({
  id: z.string(),
  userId: z.string(),
  turnaroundMinutes: z.number().nullable(),
  turnaroundShort: z.boolean(),
  correctedAt: z.string().nullable(),
  deletedAt: z.string().nullable(),
  /** Set while the last to log, correct or delete the day was the office. */
  changedBy: z
    .object({ userId: z.string(), name: z.string(), reason: z.string() })
    .nullable()
    .default(null),
})
export type WorkDay = z.infer<typeof workDaySchema>

export const REVISION_KINDS = [
  'logged',
  'corrected',
  'recalculated',
  'deleted',
] as const

export const revisionSchema = z.object({
  kind: z.enum(REVISION_KINDS),
  at: z.string(),
  /** Null when the office made the change from the command line. */
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  /** Why the office made the change. */
  reason: z.string().nullable().default(null),
  before: dayFactsSchema.nullable(),
  after: dayFactsSchema.nullable(),
})
export type Revision = z.infer<typeof revisionSchema>

const totalsSchema = z.array(
  z.object({
    shootId: z.string(),
    shootName: z.string(),
    dayCount: z.number(),
    workedMinutes: z.number(),
    overtimeMinutes: z.number(),
  }),
)

const dateTotalSchema = z.object({
  date: z.string(),
  workedMinutes: z.number(),
  overtimeMinutes: z.number(),
})
export type DateTotal = z.infer<typeof dateTotalSchema>

export const savedDaySchema = z.object({ day: workDaySchema })

export const recalculatedSchema = z.object({ changed: z.number() })

export const timesheetQuerySchema = z.object({
  from: dateField.optional(),
  to: dateField.optional(),
  shootId: idField.optional(),
  format: z.enum(['csv', 'pdf', 'xlsx']).default('csv'),
})
export type TimesheetQuery = z.infer<typeof timesheetQuerySchema>

/** One's own days need `hours`, and someone else's `office`. */
const access = ['hours', 'office'] as const
const whose = {
  userId: idField.optional().describe('Whose days, for the office'),
}
/** The last date of the closed periods. */
const closedThrough = z.string().nullable().default(null)

export const hoursReads = {
  workdays: {
    path: '/workdays',
    summary:
      'Your days in an ISO week (by default this one), with totals per shoot',
    access,
    input: z.object({ week: weekField.optional(), ...whose }),
    reply: z.object({
      days: z.array(workDaySchema),
      totals: totalsSchema,
      deleted: z.array(workDaySchema),
      /** The day that ended last before this week, which the first turnaround is counted from. */
      previous: workDaySchema.nullable(),
      closedThrough,
    }),
  },
  recentWorkdays: {
    path: '/workdays/recent',
    summary: 'Your latest 30 days, newest first',
    access,
    input: z.object(whose),
    reply: z.object({ days: z.array(workDaySchema), closedThrough }),
  },
  workdayTotals: {
    path: '/workdays/totals',
    summary: 'Your totals per shoot between two dates, or for all time',
    access,
    input: z.object({
      from: dateField.optional(),
      to: dateField.optional(),
      ...whose,
    }),
    reply: z.object({
      totals: totalsSchema,
      /** Dates worked, on any shoot. */
      dayCount: z.number(),
      /** Each date worked. Empty unless both `from` and `to` are given. */
      dates: z.array(dateTotalSchema),
    }),
  },
  workday: {
    path: '/workdays/{id}',
    summary: 'One of your days, deleted or not',
    access,
    input: z.object({ id: idField, ...whose }),
    reply: savedDaySchema,
  },
  workdayRevisions: {
    path: '/workdays/{id}/revisions',
    summary: 'Every change to one of your days, oldest first',
    access,
    input: z.object({ id: idField, ...whose }),
    reply: z.object({ revisions: z.array(revisionSchema) }),
  },
} satisfies Record<string, ReadDefinition>

export const mealField = z
  .int(MEAL_RANGE_MESSAGE)
  .min(0, MEAL_RANGE_MESSAGE)
  .max(MEAL_LIMIT_MINUTES, MEAL_RANGE_MESSAGE)

const forSomeoneElse = {
  userId: idField.nullish().describe('Whose day it is, for the office'),
  reason: textField
    .nullish()
    .describe('The office needs one for someone else’s day, or a closed one'),
}

/** Each person has their own last shoot, also in the office's queue. */
const lastShootOf = ({ userId }: { userId?: string | null }): string =>
  userId ? `workday:last-shoot:${userId}` : 'workday:last-shoot'
const WHICH_SHOOT = {
  code: 'no_earlier_day',
  message: 'The day that “same shoot” meant may be gone. Pick the shoot.',
}

const meansLastShoot = (day: EnteredDay): boolean =>
  day.sameShootAsLast === true && !leavesShootAlone(day)

export const hoursOps = {
  'workday.save': defineCorrection({
    payload: z
      .object({
        id: idField,
        startAt: instantField,
        endAt: instantField,
        mealMinutes: mealField,
        pauses: z
          .array(z.object({ startAt: instantField, endAt: instantField }))
          .max(PAUSE_LIMIT, `A day can have at most ${PAUSE_LIMIT} pauses`)
          .nullish()
          .describe('Time off the clock. Left out, the stored pauses stay.'),
        date: dateField.nullish(),
        note: textField.nullish(),
        shootId: idField.nullish(),
        shootName: nameField.nullish(),
        sameShootAsLast: z.boolean().nullish(),
        ...forSomeoneElse,
        base: baseField,
      })
      .refine(
        (day) =>
          [day.shootId, day.shootName, day.sameShootAsLast].filter(Boolean)
            .length === 1,
        'Give exactly one of shootId, shootName and sameShootAsLast',
      ),
    access,
    describe: (day) =>
      `${formatDay(day.date ?? dateOfStamp(day.startAt))}, ${formatShift(day)}`,
    makes: (day) => (leavesShootAlone(day) ? null : lastShootOf(day)),
    needs: (day) => [meansLastShoot(day) ? lastShootOf(day) : null],
    happensAt: ({ startAt }) => startAt,
    askInstead: (day) => (meansLastShoot(day) ? WHICH_SHOOT : null),
    replacesFailed: true,
    corrects: {
      record: DAY_RECORD,
      idOf: ({ id }) => id,
      values: dayValuesOf,
      withValues: (day, values) => ({
        ...day,
        ...('shootId' in values && { shootName: null, sameShootAsLast: null }),
        ...values,
      }),
    },
  }),
  'workday.delete': defineCorrection({
    payload: z.object({ id: idField, ...forSomeoneElse, base: baseField }),
    access,
    describe: () => 'Delete a day',
    doneIfMissing: true,
    replacesFailed: true,
    corrects: { record: DAY_RECORD, idOf: ({ id }) => id, removes: true },
  }),
  'shoot.recalculate': defineOp({
    payload: z.object({ id: idField, from: dateField }),
    access: ['office'],
    describe: ({ from }) => `Recalculate a shoot from ${formatDay(from)}`,
  }),
}
