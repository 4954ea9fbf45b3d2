import { z } from 'zod'

import { formatDate, formatDay } from '../calendar.ts'
import { defineCorrection, defineOp } from '../contract.ts'
import { baseField } from '../corrections.ts'
import { faultSchema } from '../faults/fault-contract.ts'
import {
  dateField,
  idField,
  instantField,
  listOfKnown,
  textField,
  weekField,
} from '../fields.ts'
import { photoIdsField } from '../photos/photo-contract.ts'
import {
  DOCUMENT_KINDS,
  DOCUMENT_NAMES,
  DOCUMENT_RECORD,
  documentSchema,
} from './documents.ts'
import { HISTORY_TOPICS, historyEntrySchema } from './history.ts'
import { kmField, formatKm } from './odometer.ts'
import { foldPlate, plateField } from '../codes/plate.ts'
import {
  VEHICLE_RECORD,
  bookingSchema,
  shortTextField,
  vehicleChangesSchema,
  vehicleSchema,
} from './vehicle.ts'
import type { ReadDefinition } from '../contract.ts'
import type { VehicleEntry } from './vehicle.ts'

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
  history: listOfKnown(historyEntrySchema),
  nextCursor: z.string().nullable(),
})
export type HistoryPage = z.infer<typeof historyPageSchema>

export const fleetReads = {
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
      documents: listOfKnown(documentSchema),
      openFaults: listOfKnown(faultSchema),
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
    reply: z.object({ documents: listOfKnown(documentSchema) }),
  },
  vehicleTrips: {
    path: '/vehicles/{id}/trips',
    summary: 'Who had a vehicle on a date: the trips that touch that day',
    access,
    input: z.object({ id: idField, date: dateField }),
    reply: z.object({ trips: listOfKnown(historyEntrySchema) }),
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

interface OfVehicle {
  vehicleId?: string | null
}

const needsVehicle = ({ vehicleId }: OfVehicle): string[] =>
  vehicleId ? [vehicleKey(vehicleId)] : []

/** For an entry that adds a record to a vehicle. */
function addsToVehicle(name: string): {
  makes: (entry: { id: string }) => string
  needs: (entry: OfVehicle) => string[]
} {
  return { makes: ({ id }) => `${name}:${id}`, needs: needsVehicle }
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

const isNewVehicle = ({ base, plate, model, type }: VehicleEntry): boolean =>
  !base && Boolean(plate && model && type)

const dayEntry = { id: idField, vehicleId: idField, date: dateField }

export const fleetOps = {
  'vehicle.save': defineCorrection({
    payload: vehicleChangesSchema,
    access,
    describe: ({ plate }) => `Details of ${plate ?? 'a vehicle'}`,
    makes: (vehicle) => (isNewVehicle(vehicle) ? vehicleKey(vehicle.id) : null),
    needs: (vehicle) => [isNewVehicle(vehicle) ? null : vehicleKey(vehicle.id)],
    corrects: { record: VEHICLE_RECORD, idOf: ({ id }) => id },
  }),
  'vehicle.retire': defineOp({
    payload: z.object({
      vehicleId: idField,
      retired: z.boolean().default(true),
    }),
    access,
    describe: ({ retired }) => `${retired ? 'Retire' : 'Restore'} a vehicle`,
    needs: needsVehicle,
  }),
  'document.save': defineCorrection({
    payload: z.object({
      id: idField,
      vehicleId: idField,
      kind: z.enum(DOCUMENT_KINDS),
      expiresOn: dateField,
      number: shortTextField.nullish(),
      issuer: shortTextField.nullish(),
      photoIds: photoIdsField.nullish(),
      base: baseField,
    }),
    access,
    describe: ({ kind, expiresOn }) =>
      `${DOCUMENT_NAMES[kind]} until ${formatDate(expiresOn)}`,
    makes: ({ id, base }) => (base ? null : `document:${id}`),
    needs: (document) =>
      document.base ? [`document:${document.id}`] : needsVehicle(document),
    corrects: {
      record: DOCUMENT_RECORD,
      idOf: ({ id }) => id,
      values: (document) =>
        Object.fromEntries(
          Object.entries(document).filter(([, value]) => value !== null),
        ),
    },
  }),
  'document.remove': defineCorrection({
    payload: z.object({ id: idField, base: baseField }),
    access,
    describe: () => 'Remove a document',
    needs: ({ id }) => [`document:${id}`],
    corrects: { record: DOCUMENT_RECORD, idOf: ({ id }) => id, removes: true },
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
    needs: needsVehicle,
  }),
  'vehicle.take': defineOp({
    payload: readingEntry.safeExtend({
      shootId: idField.nullish(),
      /** With no list of shoots at hand: for the shoot that it is booked for that day. */
      forItsBooking: z.boolean().nullish(),
    }),
    access,
    describe: ({ km, plate }) =>
      `Take ${plate ?? 'a vehicle'} at ${formatKm(km)}`,
    makes: tripKey,
    needs: needsVehicle,
    happensAt: ({ at }) => at,
  }),
  'vehicle.return': defineOp({
    payload: readingEntry.safeExtend({ tripId: idField.nullish() }),
    access,
    describe: ({ km, plate }) =>
      `Return ${plate ?? 'a vehicle'} at ${formatKm(km)}`,
    needs: (entry) => [
      entry.tripId ? null : tripKey(entry),
      ...needsVehicle(entry),
    ],
    happensAt: ({ at }) => at,
  }),
  'mileage.log': defineOp({
    payload: readingEntry.safeExtend({ id: idField }),
    access,
    describe: ({ km, plate }) =>
      `Mileage${plate ? ` of ${plate}` : ''}: ${formatKm(km)}`,
    ...addsToVehicle('reading'),
  }),
  'mileage.void': defineOp({
    payload: z.object({ id: idField, reason: voidReasonField }),
    access,
    describe: () => 'Void a reading',
    needs: ({ id }) => [`reading:${id}`],
  }),
  'booking.create': defineOp({
    payload: z.object({ ...dayEntry, shootId: idField }),
    access,
    describe: ({ date }) => `Book a vehicle for ${formatDay(date)}`,
    ...addsToVehicle('booking'),
  }),
  'booking.workshop': defineOp({
    payload: z.object(dayEntry),
    access,
    describe: ({ date }) => `Workshop on ${formatDay(date)}`,
    ...addsToVehicle('booking'),
  }),
  'booking.cancel': defineOp({
    payload: z.object({ id: idField }),
    access,
    describe: () => 'Cancel a booking',
    needs: ({ id }) => [`booking:${id}`],
  }),
}
