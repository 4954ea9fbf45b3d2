// The ops that tell what happened to a vehicle: trips, readings and events.
import { z } from 'zod'

import { foldPlate, plateField } from '../codes/plate.ts'
import { defineCorrection, defineOp } from '../contract.ts'
import { baseField } from '../corrections.ts'
import { dateField, idField, instantField, textField } from '../fields.ts'
import { pdfNamesField, photoIdsField } from '../photos/photo-contract.ts'
import { excerptOf } from '../text.ts'
import { EVENT_KINDS, EVENT_NAMES, EVENT_RECORD, costField } from './events.ts'
import { TRIP_RECORD } from './history.ts'
import { READING_RECORD, formatKm, kmField } from './odometer.ts'
import { needsVehicle } from './queue-keys.ts'
import { shortTextField } from './vehicle.ts'

const access = ['fleet'] as const

export const reasonField = textField.min(1, 'Say why')
export const eventTextField = textField.min(1, 'Say what it was')

/** The one reason with an effect: a take whose reading is voided for it is undone. */
export const WRONG_VEHICLE = 'Wrong vehicle'

/** With no list at hand, an entry names its vehicle by a typed plate. */
const ofVehicle = z
  .object({ vehicleId: idField.nullish(), plate: plateField.nullish() })
  .refine(
    ({ vehicleId, plate }) => Boolean(vehicleId) !== Boolean(plate),
    'Give exactly one of vehicleId and plate',
  )

const tripEntry = ofVehicle.safeExtend({
  /** Needed unless the vehicle has no odometer. */
  km: kmField.nullish(),
  at: instantField.nullish(),
})
type TripEntry = z.output<typeof tripEntry>

const tripKey = ({ vehicleId, plate }: TripEntry): string =>
  `trip:${vehicleId ?? foldPlate(plate ?? '')}`

const formatVehicleAt = ({ plate, km }: TripEntry): string =>
  `${plate ?? 'a vehicle'}${typeof km === 'number' ? ` at ${formatKm(km)}` : ''}`

export const historyOps = {
  'vehicle.take': defineOp({
    payload: tripEntry.safeExtend({
      shootId: idField.nullish(),
      /** With no list of shoots at hand: for the shoot that it is booked for that day. */
      forItsBooking: z.boolean().nullish(),
    }),
    access,
    describe: (entry) => `Take ${formatVehicleAt(entry)}`,
    makes: tripKey,
    needs: needsVehicle,
    happensAt: ({ at }) => at,
  }),
  'vehicle.return': defineOp({
    payload: tripEntry.safeExtend({ tripId: idField.nullish() }),
    access,
    describe: (entry) => `Return ${formatVehicleAt(entry)}`,
    needs: (entry) => [
      entry.tripId ? null : tripKey(entry),
      ...needsVehicle(entry),
    ],
    happensAt: ({ at }) => at,
  }),
  'trip.undo': defineCorrection({
    payload: z.object({ id: idField, reason: reasonField, base: baseField }),
    access,
    describe: () => 'Undo a take',
    corrects: { record: TRIP_RECORD, idOf: ({ id }) => id, removes: true },
  }),
  'mileage.log': defineOp({
    payload: ofVehicle.safeExtend({
      id: idField,
      km: kmField,
      at: instantField.nullish(),
      /** The first reading of a replaced odometer. */
      newOdometer: z.boolean().nullish(),
    }),
    access,
    describe: ({ km, plate, newOdometer }) =>
      `${newOdometer ? 'New odometer' : 'Mileage'}${plate ? ` of ${plate}` : ''}: ${formatKm(km)}`,
    makes: ({ id }) => `reading:${id}`,
    needs: needsVehicle,
  }),
  'mileage.correct': defineCorrection({
    payload: z.object({ id: idField, km: kmField, base: baseField }),
    access,
    describe: ({ km }) => `Correct a reading to ${formatKm(km)}`,
    needs: ({ id }) => [`reading:${id}`],
    corrects: {
      record: READING_RECORD,
      idOf: ({ id }) => id,
      values: ({ km }) => ({ km, isVoid: false }),
      // The reading is all that it changes.
      withValues: () => null,
    },
  }),
  'mileage.void': defineOp({
    payload: z.object({ id: idField, reason: reasonField }),
    access,
    describe: () => 'Void a reading',
    needs: ({ id }) => [`reading:${id}`],
  }),
  'event.save': defineCorrection({
    /** In a correction, what is left out stays as it is, and null clears it. */
    payload: ofVehicle.safeExtend({
      id: idField,
      kind: z.enum(EVENT_KINDS),
      at: instantField,
      text: eventTextField,
      km: kmField.nullish(),
      garage: shortTextField.nullish(),
      costCents: costField.nullish(),
      nextDueOn: dateField.nullish(),
      nextDueKm: kmField.nullish(),
      photoIds: photoIdsField.nullish(),
      pdfNames: pdfNamesField,
      base: baseField,
    }),
    access,
    describe: ({ kind, plate, text }) =>
      `${EVENT_NAMES[kind]}${plate ? ` on ${plate}` : ''}: ${excerptOf(text)}`,
    makes: ({ id, base }) => (base ? null : `event:${id}`),
    needs: (event) =>
      event.base ? [`event:${event.id}`] : needsVehicle(event),
    corrects: { record: EVENT_RECORD, idOf: ({ id }) => id },
  }),
  'event.remove': defineCorrection({
    payload: z.object({ id: idField, base: baseField }),
    access,
    describe: () => 'Remove an event',
    needs: ({ id }) => [`event:${id}`],
    corrects: { record: EVENT_RECORD, idOf: ({ id }) => id, removes: true },
  }),
}
