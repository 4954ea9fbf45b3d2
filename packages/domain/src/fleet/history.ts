import { z } from 'zod'

import { FAULT_STATES, SEVERITIES } from '../faults/fault-contract.ts'
import { DOCUMENT_KINDS } from './documents.ts'

export const HISTORY_PAGE_SIZE = 50

/** Who took something back, and when. It stays in the history. */
const cancellationSchema = z.object({
  userName: z.string(),
  at: z.string(),
  reason: z.string(),
})
export type Cancellation = z.infer<typeof cancellationSchema>

const readingSchema = z.object({
  id: z.string(),
  km: z.number(),
  voided: cancellationSchema.nullable(),
})
export type Reading = z.infer<typeof readingSchema>

/** What each kind of entry says, besides who and when. */
const historyDetailsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('reading'),
    km: z.number(),
    voided: cancellationSchema.nullable(),
    /** The figure that the vehicle was added with. */
    opening: z.boolean(),
  }),
  z.object({
    kind: z.literal('trip'),
    shootId: z.string().nullable(),
    shootName: z.string().nullable(),
    start: readingSchema,
    end: readingSchema.nullable(),
    returnedAt: z.string().nullable(),
    /** When the next trip began, for one that arrived after it. */
    overtakenAt: z.string().nullable(),
    /** Set when someone other than the driver closed it. */
    closedByName: z.string().nullable(),
  }),
  z.object({
    kind: z.literal('fault'),
    severity: z.enum(SEVERITIES),
    text: z.string(),
    photoIds: z.array(z.string()),
    state: z.enum(FAULT_STATES),
  }),
  z.object({
    kind: z.literal('fault_change'),
    faultId: z.string(),
    text: z.string(),
    state: z.enum(FAULT_STATES),
    note: z.string(),
  }),
  z.object({
    kind: z.enum(['booking', 'workshop']),
    date: z.string(),
    shootName: z.string().nullable(),
    cancelled: cancellationSchema.nullable(),
  }),
  z.object({
    kind: z.literal('photo'),
    photoIds: z.array(z.string()),
    caption: z.string(),
  }),
  z.object({
    kind: z.literal('document'),
    documentKind: z.enum(DOCUMENT_KINDS),
    action: z.enum([
      'filed',
      'renewed',
      'corrected',
      'removed',
      'waived',
      'required',
    ]),
    expiresOn: z.string().nullable(),
    /** The date that a renewal or correction replaced. */
    previousExpiry: z.string().nullable(),
  }),
  z.object({ kind: z.enum(['retired', 'restored']) }),
])
export type HistoryDetails = z.infer<typeof historyDetailsSchema>

export const historyEntrySchema = z.intersection(
  z.object({
    /** For a reading, trip, fault or booking, that record's id. */
    id: z.string(),
    at: z.string(),
    /** Null when the office did it from the command line. */
    userId: z.string().nullable(),
    userName: z.string().nullable(),
  }),
  historyDetailsSchema,
)
export type HistoryEntry = z.infer<typeof historyEntrySchema>
export type TripEntry = Extract<HistoryEntry, { kind: 'trip' }>

export const HISTORY_TOPICS = [
  'trip',
  'fault',
  'reading',
  'booking',
  'document',
  'photo',
] as const
export type HistoryTopic = (typeof HISTORY_TOPICS)[number]

/** The filter that each kind of entry falls under. */
export const TOPIC_OF: Record<HistoryDetails['kind'], HistoryTopic | null> = {
  trip: 'trip',
  fault: 'fault',
  fault_change: 'fault',
  reading: 'reading',
  booking: 'booking',
  workshop: 'booking',
  document: 'document',
  photo: 'photo',
  retired: null,
  restored: null,
}

/** Null until both of its readings are there and stand. */
export function distanceOf({ start, end }: TripEntry): number | null {
  return end && !end.voided && !start.voided ? end.km - start.km : null
}
