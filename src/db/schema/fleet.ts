import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'

import type { DocumentKind, FiledKind } from '@film-crew/domain/fleet/documents'
import type { NextService } from '@film-crew/domain/fleet/events'
import type {
  HistoryDetails,
  HistoryTopic,
} from '@film-crew/domain/fleet/history'
import type { Booking } from '@film-crew/domain/fleet/vehicle'
import type { PdfNames } from '@film-crew/domain/photos/photo-contract'

import { person } from './accounts.ts'
import { instant } from './columns.ts'
import { photo } from './photos.ts'
import { shoot } from './shoots.ts'

export const vehicle = pgTable('vehicle', {
  id: uuid().primaryKey(),
  plate: text().notNull(),
  foldedPlate: text().notNull().unique('vehicle_folded_plate'),
  model: text().notNull(),
  type: text().notNull(),
  code: text(),
  photoId: uuid().references(() => photo.id),
  vin: text(),
  firstRegistration: date(),
  fuel: text(),
  seats: integer(),
  maxMassKg: integer(),
  payloadKg: integer(),
  heightCm: integer(),
  cargoLengthCm: integer(),
  cargoWidthCm: integer(),
  cargoHeightCm: integer(),
  assistancePhone: text(),
  notes: text(),
  notRequired: text().array().$type<DocumentKind[]>().notNull().default([]),
  retiredAt: instant(),
  /** The latest reading that stands, kept here so that the list need not look for it. */
  odometerKm: integer().notNull().default(0),
  /** That reading's series. */
  odometerSeries: integer().notNull().default(0),
  hasOdometer: boolean().notNull().default(true),
  /** Worked out from its services whenever they change, also for the list's sake. */
  nextServices: jsonb().$type<NextService[]>().notNull().default([]),
})

const ofVehicle = {
  id: uuid().primaryKey(),
  vehicleId: uuid()
    .notNull()
    .references(() => vehicle.id),
}

export const vehicleDocument = pgTable(
  'vehicle_document',
  {
    ...ofVehicle,
    kind: text().$type<FiledKind>().notNull(),
    title: text().notNull().default(''),
    expiresOn: date(),
    number: text().notNull(),
    issuer: text().notNull(),
    photoIds: uuid().array().notNull(),
    pdfNames: jsonb().$type<PdfNames>().notNull().default({}),
    filedAt: instant().notNull(),
    removedAt: instant(),
  },
  (table) => [
    index('vehicle_document_by_expiry')
      .on(table.vehicleId, table.kind, table.expiresOn, table.filedAt)
      .where(sql`${table.removedAt} is null`),
  ],
)

export const odometerReading = pgTable(
  'odometer_reading',
  {
    ...ofVehicle,
    km: integer().notNull(),
    /** Counts the replaced odometers before it. Readings compare only within one series. */
    series: integer().notNull().default(0),
    at: instant().notNull(),
    userId: uuid().references(() => person.id),
    /** The history entry that shows it: its own, or its trip's. An event's reading has the event's id. */
    entryId: uuid().notNull(),
    voidedAt: instant(),
  },
  (table) => [
    index('odometer_reading_by_time')
      .on(table.vehicleId, table.at, table.series, table.km)
      .where(sql`${table.voidedAt} is null`),
    check('odometer_reading_km', sql`${table.km} >= 0`),
  ],
)

// A hand-written migration adds the constraint that keeps one vehicle's trips from overlapping.
export const trip = pgTable(
  'trip',
  {
    ...ofVehicle,
    driverId: uuid()
      .notNull()
      .references(() => person.id),
    shootId: uuid().references(() => shoot.id),
    takenAt: instant().notNull(),
    /** Null while the driver has the vehicle. A trip that arrives late ends, until its return follows, where the next began. */
    endsAt: instant(),
    returnedBy: uuid().references(() => person.id),
  },
  (table) => [
    uniqueIndex('trip_one_open')
      .on(table.vehicleId)
      .where(sql`${table.endsAt} is null`),
    index('trip_by_time').on(table.vehicleId, table.takenAt, table.endsAt),
  ],
)

export const booking = pgTable(
  'booking',
  {
    ...ofVehicle,
    shootId: uuid().references(() => shoot.id),
    date: date().notNull(),
    kind: text().$type<Booking['kind']>().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => person.id),
    /** The history entry of a booking over several dates. One of a single day is its own. */
    entryId: uuid(),
    cancelledAt: instant(),
  },
  (table) => [
    uniqueIndex('booking_one_per_day')
      .on(table.vehicleId, table.date)
      .where(sql`${table.cancelledAt} is null`),
    index('booking_by_date').on(table.date),
    check(
      'booking_shoot',
      sql`(${table.kind} = 'shoot') = (${table.shootId} is not null)`,
    ),
  ],
)

/** The timeline, written with each change, so that a page of it is one walk along an index. An event is its entry here. */
export const historyEntry = pgTable(
  'vehicle_event',
  {
    ...ofVehicle,
    /** Orders the entries of one instant. */
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    at: instant().notNull(),
    userId: uuid().references(() => person.id),
    topic: text().$type<HistoryTopic>(),
    details: jsonb('happening').$type<HistoryDetails>().notNull(),
  },
  (table) => [
    index('vehicle_event_by_time').on(
      table.vehicleId,
      table.at,
      table.position,
    ),
    index('vehicle_event_by_topic').on(
      table.vehicleId,
      table.topic,
      table.at,
      table.position,
    ),
  ],
)
