import { z } from 'zod'

import { formatMoment } from '../calendar.ts'
import { FAULT_STATES, SEVERITIES } from '../faults/fault-contract.ts'
import { pdfNamesSchema } from '../photos/photo-contract.ts'
import { FILED_KINDS } from './documents.ts'
import { EVENT_KINDS, eventFactsSchema } from './events.ts'
import type { RecordKind } from '../corrections.ts'

export const HISTORY_PAGE_SIZE = 50

/** Who took something back, and when. It stays in the history. */
const cancellationSchema = z.object({
  userName: z.string(),
  at: z.string(),
  reason: z.string(),
})
export type Cancellation = z.infer<typeof cancellationSchema>

/** Who corrected something, and what the changed fields held until then. */
const revisionSchema = z.object({
  userName: z.string(),
  at: z.string(),
  was: z.record(z.string(), z.unknown()),
})
export type Revision = z.infer<typeof revisionSchema>
const revisions = z.array(revisionSchema).optional()

const readingSchema = z.object({
  id: z.string(),
  km: z.number(),
  voided: cancellationSchema.nullable(),
  revisions,
})
export type Reading = z.infer<typeof readingSchema>

const eventDetailsSchema = eventFactsSchema.extend({
  removed: cancellationSchema.nullable(),
  revisions,
  /** Who had the vehicle at that time. It is looked up on each read, since trips arrive late. */
  driverName: z.string().nullish(),
})

/** What each kind of entry says, besides who and when. Entries stored earlier lack the optional fields. */
const historyDetailsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('reading'),
    km: z.number(),
    voided: cancellationSchema.nullable(),
    /** The figure that the vehicle was added with. */
    opening: z.boolean(),
    newOdometer: z.boolean().optional(),
    revisions,
  }),
  eventDetailsSchema,
  z.object({
    kind: z.literal('trip'),
    shootId: z.string().nullable(),
    shootName: z.string().nullable(),
    /** Null for a vehicle with no odometer. */
    start: readingSchema.nullable(),
    end: readingSchema.nullable(),
    returnedAt: z.string().nullable(),
    /** When the next trip began, for one that arrived after it. */
    overtakenAt: z.string().nullable(),
    /** Set when someone other than the driver closed it. */
    closedByName: z.string().nullable(),
    undone: cancellationSchema.optional(),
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
    reopened: z.boolean().optional(),
  }),
  z.object({
    kind: z.enum(['booking', 'workshop']),
    date: z.string(),
    until: z.string().optional(),
    shootName: z.string().nullable(),
    /** Set once none of its days stands. */
    cancelled: cancellationSchema.nullable(),
    cancelledDays: z
      .array(cancellationSchema.extend({ from: z.string(), to: z.string() }))
      .optional(),
  }),
  z.object({
    kind: z.literal('photo'),
    photoIds: z.array(z.string()),
    pdfNames: pdfNamesSchema.optional(),
    caption: z.string(),
  }),
  z.object({
    kind: z.literal('photo_removed'),
    pdfName: z.string().nullable(),
  }),
  z.object({
    kind: z.literal('document'),
    documentKind: z.enum(FILED_KINDS),
    title: z.string().optional(),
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

export type EventEntry = Extract<HistoryEntry, { costCents: unknown }>

export function isEvent(entry: HistoryEntry): entry is EventEntry {
  return 'costCents' in entry
}

export const TRIP_RECORD: RecordKind = {
  name: 'trip',
  isRemoved: ({ undone }: TripEntry) => Boolean(undone),
  groups: [
    {
      label: 'Return',
      fields: ['returnedAt'],
      format: ({ returnedAt }: TripEntry) =>
        returnedAt ? formatMoment(returnedAt) : '',
    },
  ],
}

export const HISTORY_TOPICS = [
  ...EVENT_KINDS,
  'trip',
  'fault',
  'reading',
  'booking',
  'document',
  'photo',
] as const
export type HistoryTopic = (typeof HISTORY_TOPICS)[number]

/** `odometer` holds every entry with a reading, trips and events too. */
export const HISTORY_FILTERS = [...HISTORY_TOPICS, 'odometer'] as const
export type HistoryFilter = (typeof HISTORY_FILTERS)[number]

/** The filter that each kind of entry falls under. */
export const TOPIC_OF: Record<HistoryDetails['kind'], HistoryTopic | null> = {
  service: 'service',
  fine: 'fine',
  other: 'other',
  trip: 'trip',
  fault: 'fault',
  fault_change: 'fault',
  reading: 'reading',
  booking: 'booking',
  workshop: 'booking',
  document: 'document',
  photo: 'photo',
  photo_removed: 'photo',
  retired: null,
  restored: null,
}

/** Null until both of its readings are there and stand, and when the odometer was replaced on the way. */
export function distanceOf({ start, end }: TripEntry): number | null {
  if (!start || !end || start.voided || end.voided) return null
  return end.km >= start.km ? end.km - start.km : null
}

/** Those that are corrected on their own, which an event's is not. */
export function readingsOf(entry: HistoryEntry): Reading[] {
  if (entry.kind === 'reading') return [entry]
  return entry.kind === 'trip'
    ? [entry.start, entry.end].filter((one) => one !== null)
    : []
}
