import { z } from 'zod'

import { spellDate, spellDay } from '../calendar.ts'
import { defineOp } from '../contract.ts'
import { faultOps, faultReads, faultSchema } from '../faults/fault-contract.ts'
import {
  dateField,
  idField,
  instantField,
  textField,
  weekField,
} from '../fields.ts'
import { photoIdsField, photoOps } from '../photos/photo-contract.ts'
import { DOCUMENT_KINDS, DOCUMENT_NAMES, documentSchema } from './documents.ts'
import { HISTORY_TOPICS, historyEntrySchema } from './history.ts'
import { kmField, spellKm } from './odometer.ts'
import { foldPlate, plateField } from './plate.ts'
import {
  bookingSchema,
  shortTextField,
  vehicleChangesSchema,
  vehicleSchema,
} from './vehicle.ts'
import type { ReadDefinition } from '../contract.ts'

const access = ['fleet'] as const

const historyQuerySchema = z.object({
  id: idField,
  kind: z.enum(HISTORY_TOPICS).optional(),
  /** Starts from the end of this day, going back. */
  date: dateField.optional(),
  cursor: z
    .string()
    .regex(
      /^-?\d{1,13}_\d{1,15}$/,
      'Must be a nextCursor from an earlier reply',
    )
    .optional(),
})
export type HistoryQuery = z.infer<typeof historyQuerySchema>

const historyPageSchema = z.object({
  history: z.array(historyEntrySchema),
  nextCursor: z.string().nullable(),
})
export type HistoryPage = z.infer<typeof historyPageSchema>

export const fleetReads = {
  ...faultReads,
  vehicles: {
    path: '/vehicles',
    summary: 'All vehicles by plate, retired ones too',
    access,
    input: z.object({}),
    reply: z.object({ vehicles: z.array(vehicleSchema), today: z.string() }),
  },
  vehicle: {
    path: '/vehicles/{id}',
    summary: 'A vehicle with its documents, open faults and a page of history',
    access,
    input: historyQuerySchema,
    reply: historyPageSchema.extend({
      vehicle: vehicleSchema.extend({ photoIds: z.array(z.string()) }),
      documents: z.array(documentSchema),
      openFaults: z.array(faultSchema),
      today: z.string(),
    }),
  },
  vehicleHistory: {
    path: '/vehicles/{id}/history',
    summary: "A page of a vehicle's history alone, newest first",
    access,
    input: historyQuerySchema,
    reply: historyPageSchema,
  },
  vehicleDocuments: {
    path: '/vehicles/{id}/documents',
    summary: "All of a vehicle's documents, latest expiry first",
    access,
    input: z.object({ id: idField }),
    reply: z.object({ documents: z.array(documentSchema) }),
  },
  vehicleTrips: {
    path: '/vehicles/{id}/trips',
    summary: 'Who had a vehicle on a date: the trips that touch that day',
    access,
    input: z.object({ id: idField, date: dateField }),
    reply: z.object({ trips: z.array(historyEntrySchema) }),
  },
  vehicleDistance: {
    path: '/vehicles/{id}/distance',
    summary: 'Kilometres in each of the last twelve months, oldest first',
    access,
    input: z.object({ id: idField }),
    reply: z.object({
      months: z.array(z.object({ month: z.string(), km: z.number() })),
    }),
  },
  bookings: {
    path: '/bookings',
    summary: 'Bookings and workshop days in an ISO week (by default this one)',
    access,
    input: z.object({ week: weekField.optional() }),
    reply: z.object({ bookings: z.array(bookingSchema) }),
  },
} satisfies Record<string, ReadDefinition>

export const voidReasonField = textField.min(1, 'Say why')

const vehicleKey = (id: string): string => `vehicle:${id}`

/** For an entry that makes or changes one record of a vehicle. */
function partOfVehicle(name: string): {
  touches: (entry: { id: string }) => string[]
  needs: (entry: { id: string; vehicleId?: string | null }) => string[]
} {
  return {
    touches: ({ id }) => [`${name}:${id}`],
    needs: ({ id, vehicleId }) => [
      `${name}:${id}`,
      ...(vehicleId ? [vehicleKey(vehicleId)] : []),
    ],
  }
}

/** With no list at hand, a reading names its vehicle by a typed plate. */
const readingEntry = z
  .object({
    vehicleId: idField.nullish(),
    plate: plateField.nullish(),
    km: kmField,
    at: instantField.nullish(),
  })
  .refine(
    ({ vehicleId, plate }) => Boolean(vehicleId) !== Boolean(plate),
    'Give exactly one of vehicleId and plate',
  )
type ReadingEntry = z.output<typeof readingEntry>

const tripKey = ({ vehicleId, plate }: ReadingEntry): string =>
  `trip:${vehicleId ?? foldPlate(plate ?? '')}`

const tripKeys = {
  touches: (entry: ReadingEntry) => [tripKey(entry)],
  needs: (entry: ReadingEntry) => [
    tripKey(entry),
    ...(entry.vehicleId ? [vehicleKey(entry.vehicleId)] : []),
  ],
}

const dayEntry = { id: idField, vehicleId: idField, date: dateField }

export const fleetOps = {
  ...faultOps,
  ...photoOps,
  'vehicle.save': defineOp({
    payload: vehicleChangesSchema,
    access,
    describe: ({ plate }) => `Details of ${plate ?? 'a vehicle'}`,
    touches: ({ id }) => [vehicleKey(id)],
  }),
  'vehicle.retire': defineOp({
    payload: z.object({
      vehicleId: idField,
      retired: z.boolean().default(true),
    }),
    access,
    describe: ({ retired }) => `${retired ? 'Retire' : 'Restore'} a vehicle`,
    touches: ({ vehicleId }) => [`retirement:${vehicleId}`],
    needs: ({ vehicleId }) => [
      `retirement:${vehicleId}`,
      vehicleKey(vehicleId),
    ],
  }),
  'document.save': defineOp({
    payload: z.object({
      id: idField,
      vehicleId: idField,
      kind: z.enum(DOCUMENT_KINDS),
      expiresOn: dateField,
      number: shortTextField.nullish(),
      issuer: shortTextField.nullish(),
      photoIds: photoIdsField.nullish(),
    }),
    access,
    describe: ({ kind, expiresOn }) =>
      `${DOCUMENT_NAMES[kind]} until ${spellDate(expiresOn)}`,
    ...partOfVehicle('document'),
  }),
  'document.remove': defineOp({
    payload: z.object({ id: idField }),
    access,
    describe: () => 'Remove a document',
    ...partOfVehicle('document'),
  }),
  'document.require': defineOp({
    payload: z.object({
      vehicleId: idField,
      kind: z.enum(DOCUMENT_KINDS),
      required: z.boolean(),
    }),
    access,
    describe: ({ kind, required }) =>
      `${DOCUMENT_NAMES[kind]} ${required ? 'required' : 'not required'}`,
    touches: () => [],
    needs: ({ vehicleId }) => [vehicleKey(vehicleId)],
  }),
  'vehicle.take': defineOp({
    payload: readingEntry.safeExtend({ shootId: idField.nullish() }),
    access,
    describe: ({ km, plate }) =>
      `Take ${plate ?? 'a vehicle'} at ${spellKm(km)}`,
    ...tripKeys,
  }),
  'vehicle.return': defineOp({
    payload: readingEntry.safeExtend({ tripId: idField.nullish() }),
    access,
    describe: ({ km, plate }) =>
      `Return ${plate ?? 'a vehicle'} at ${spellKm(km)}`,
    ...tripKeys,
  }),
  'mileage.log': defineOp({
    payload: readingEntry.safeExtend({ id: idField }),
    access,
    describe: ({ km, plate }) =>
      `Mileage${plate ? ` of ${plate}` : ''}: ${spellKm(km)}`,
    ...partOfVehicle('reading'),
  }),
  'mileage.void': defineOp({
    payload: z.object({ id: idField, reason: voidReasonField }),
    access,
    describe: () => 'Void a reading',
    ...partOfVehicle('reading'),
  }),
  'booking.create': defineOp({
    payload: z.object({ ...dayEntry, shootId: idField }),
    access,
    describe: ({ date }) => `Book a vehicle for ${spellDay(date)}`,
    ...partOfVehicle('booking'),
  }),
  'booking.workshop': defineOp({
    payload: z.object(dayEntry),
    access,
    describe: ({ date }) => `Workshop on ${spellDay(date)}`,
    ...partOfVehicle('booking'),
  }),
  'booking.cancel': defineOp({
    payload: z.object({ id: idField }),
    access,
    describe: () => 'Cancel a booking',
    ...partOfVehicle('booking'),
  }),
}
