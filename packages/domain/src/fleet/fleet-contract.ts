import { z } from 'zod'

import { defineCorrection, defineOp } from '../contract.ts'
import { baseField } from '../corrections.ts'
import { faultSchema } from '../faults/fault-contract.ts'
import {
  dateField,
  idField,
  instantField,
  listOfKnown,
  weekField,
} from '../fields.ts'
import { pdfNamesField, photoIdsField } from '../photos/photo-contract.ts'
import { findSpanProblem, formatDates } from './bookings.ts'
import {
  DOCUMENT_KINDS,
  DOCUMENT_NAMES,
  DOCUMENT_RECORD,
  FILED_KINDS,
  documentSchema,
  formatDocument,
} from './documents.ts'
import { serviceSchema } from './events.ts'
import { historyOps } from './history-contract.ts'
import { HISTORY_FILTERS, historyEntrySchema } from './history.ts'
import { needsVehicle, vehicleKey } from './queue-keys.ts'
import {
  VEHICLE_RECORD,
  bookingSchema,
  shortTextField,
  vehicleChangesSchema,
  vehicleSchema,
} from './vehicle.ts'
import type { ReadDefinition } from '../contract.ts'
import type { BookedDates } from './bookings.ts'
import type { VehicleEntry } from './vehicle.ts'

const access = ['fleet'] as const

/** Where the date begins and ends on the reader's clock; by default, on the company's. */
const dayBounds = {
  dayBeginsAt: instantField.optional(),
  dayEndsAt: instantField.optional(),
}

const historyQuerySchema = z.object({
  id: idField,
  kind: z.enum(HISTORY_FILTERS).optional(),
  /** Starts from the end of this day, going back. */
  date: dateField.optional(),
  ...dayBounds,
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
      services: listOfKnown(serviceSchema),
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
    input: z.object({ id: idField, date: dateField, ...dayBounds }),
    reply: z.object({ trips: listOfKnown(historyEntrySchema) }),
  },
  vehicleDistance: {
    path: '/vehicles/{id}/distance',
    summary:
      'Kilometres in each of the last twelve months, and what their events cost',
    access,
    input: z.object({ id: idField }),
    reply: z.object({
      months: z.array(z.object({ month: z.string(), km: z.number() })),
      costCents: z.number(),
    }),
  },
  vehicleEvent: {
    path: '/events/{id}',
    summary: 'A service, fine or other event, as its history entry',
    access,
    input: z.object({ id: idField }),
    reply: z.object({ event: historyEntrySchema }),
  },
  bookings: {
    path: '/bookings',
    summary:
      'Bookings and workshop days in an ISO week (by default this one), or between two dates',
    access,
    input: z.object({
      week: weekField.optional(),
      from: dateField.optional(),
      to: dateField.optional(),
      vehicleId: idField.optional(),
    }),
    reply: z.object({ bookings: z.array(bookingSchema) }),
  },
} satisfies Record<string, ReadDefinition>

const isNewVehicle = ({ base, plate, model, type }: VehicleEntry): boolean =>
  !base && Boolean(plate && model && type)

function checkSpan(dates: BookedDates, context: z.RefinementCtx): void {
  const message = findSpanProblem(dates)
  if (message) context.addIssue({ code: 'custom', path: ['until'], message })
}

const bookedDays = {
  id: idField,
  vehicleId: idField,
  date: dateField,
  /** The last day. Either all days are booked, or none. */
  until: dateField.nullish(),
}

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
    payload: z
      .object({
        id: idField,
        vehicleId: idField,
        kind: z.enum(FILED_KINDS),
        /** Of an `other` document, which alone can do without an expiry. */
        title: shortTextField.nullish(),
        expiresOn: dateField.nullish(),
        number: shortTextField.nullish(),
        issuer: shortTextField.nullish(),
        photoIds: photoIdsField.nullish(),
        pdfNames: pdfNamesField,
        base: baseField,
      })
      .refine(({ kind, title }) => kind !== 'other' || title, {
        path: ['title'],
        message: 'Say what it is',
      })
      .refine(({ kind, expiresOn }) => kind === 'other' || expiresOn, {
        path: ['expiresOn'],
        message: 'Choose the expiry date',
      }),
    access,
    describe: formatDocument,
    makes: ({ id, base }) => (base ? null : `document:${id}`),
    needs: (document) =>
      document.base ? [`document:${document.id}`] : needsVehicle(document),
    corrects: {
      record: DOCUMENT_RECORD,
      idOf: ({ id }) => id,
      values: (document) =>
        Object.fromEntries(
          Object.entries(document).filter(
            ([name, value]) => value !== null || name === 'expiresOn',
          ),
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
  'booking.create': defineOp({
    payload: z
      .object({ ...bookedDays, shootId: idField })
      .superRefine(checkSpan),
    access,
    describe: (dates) => `Book a vehicle for ${formatDates(dates)}`,
    makes: ({ id }) => `booking:${id}`,
    needs: needsVehicle,
  }),
  'booking.workshop': defineOp({
    payload: z.object(bookedDays).superRefine(checkSpan),
    access,
    describe: (dates) => `Workshop on ${formatDates(dates)}`,
    makes: ({ id }) => `booking:${id}`,
    needs: needsVehicle,
  }),
  'booking.cancel': defineOp({
    payload: z.object({
      id: idField,
      /** Also the vehicle's following days for the same shoot or the workshop, through this one. */
      until: dateField.nullish(),
    }),
    access,
    describe: () => 'Cancel a booking',
    needs: ({ id }) => [`booking:${id}`],
  }),
  ...historyOps,
}
