import { z } from 'zod'

import { baseField, singleField } from '../corrections.ts'
import {
  NAME_LIMIT,
  dateField,
  idField,
  listOfKnown,
  nameField,
  textField,
} from '../fields.ts'
import { labelCodeField } from '../codes/label-codes.ts'
import { formatWhole } from '../text.ts'
import { DOCUMENT_KINDS, documentSchema } from './documents.ts'
import { serviceSchema } from './events.ts'
import { kmField } from './odometer.ts'
import { plateField } from '../codes/plate.ts'
import type { RecordKind } from '../corrections.ts'

export const shortTextField = textField.max(
  NAME_LIMIT,
  `At most ${NAME_LIMIT} characters`,
)

function wholeUpTo(most: number, unit: string): z.ZodInt {
  const range = `Must be a whole number from 1 to ${formatWhole(most)}${unit}`
  return z.int(range).min(1, range).max(most, range)
}

/** A height typed in metres would send a van under a barrier that it cannot clear. */
function lengthField(least: number): z.ZodInt {
  const range = `Must be whole centimetres, from ${least} to 2500`
  return z.int(range).min(least, range).max(2500, range)
}

/** What is left out stays as it is; null or an empty text clears it. */
export const vehicleEntrySchema = z.object({
  id: idField,
  plate: plateField,
  model: nameField,
  type: nameField,
  code: labelCodeField.or(z.literal('')).nullish(),
  vin: shortTextField.nullish(),
  firstRegistration: dateField.nullish(),
  fuel: shortTextField.nullish(),
  seats: wholeUpTo(99, '').nullish(),
  maxMassKg: wholeUpTo(60_000, ' kg').nullish(),
  payloadKg: wholeUpTo(60_000, ' kg').nullish(),
  heightCm: lengthField(50).nullish(),
  cargoLengthCm: lengthField(30).nullish(),
  cargoWidthCm: lengthField(30).nullish(),
  cargoHeightCm: lengthField(30).nullish(),
  assistancePhone: shortTextField
    .regex(
      /^$|^[+(]{0,2}\d[\d\s()./-]{2,24}$/,
      'Must be a phone number, such as +34 900 123 456',
    )
    .nullish(),
  notes: textField.nullish(),
  /** False for a trailer, which is taken and returned with no reading. */
  hasOdometer: z.boolean().optional(),
  /** Becomes the earliest reading of a new vehicle, and is ignored for a known one. */
  odometerKm: kmField.nullish(),
})
/** A known vehicle needs only the fields that change. */
export const vehicleChangesSchema = vehicleEntrySchema
  .partial({ plate: true, model: true, type: true })
  .extend({ base: baseField })
export type VehicleEntry = z.output<typeof vehicleChangesSchema>

export type IdentityName = Exclude<
  keyof VehicleEntry,
  'id' | 'base' | 'hasOdometer'
>

export const IDENTITY_LABELS: Record<IdentityName, string> = {
  plate: 'Plate',
  model: 'Model',
  type: 'Type',
  odometerKm: 'Odometer',
  fuel: 'Fuel',
  seats: 'Seats',
  heightCm: 'Height',
  payloadKg: 'Payload',
  maxMassKg: 'Maximum mass',
  cargoLengthCm: 'Cargo length',
  cargoWidthCm: 'Cargo width',
  cargoHeightCm: 'Cargo height',
  vin: 'VIN',
  firstRegistration: 'First registration',
  code: 'Label code',
  assistancePhone: 'Roadside assistance',
  notes: 'Notes',
}

export const VEHICLE_RECORD: RecordKind = {
  name: 'vehicle',
  groups: [
    ...Object.entries(IDENTITY_LABELS)
      .filter(([name]) => name !== 'odometerKm')
      .map(([name, label]) => singleField(name, label)),
    {
      label: 'Odometer',
      fields: ['hasOdometer'],
      format: ({ hasOdometer }: Vehicle) => (hasOdometer ? 'Has one' : 'None'),
    },
  ],
}

type CheckedValues = Pick<
  VehicleEntry,
  'firstRegistration' | 'payloadKg' | 'maxMassKg'
>

/** By field. Only what `changes` alters is judged, so that an old mistake blocks no other edit. */
export function findImpossibleValues(
  today: string,
  changes: CheckedValues,
  stored: CheckedValues = {},
): Partial<Record<IdentityName, string>> {
  const isChanged = (name: keyof CheckedValues): boolean =>
    changes[name] !== undefined && changes[name] !== stored[name]
  const { payloadKg = stored.payloadKg, maxMassKg = stored.maxMassKg } = changes
  const problems: Partial<Record<IdentityName, string>> = {}
  if (
    isChanged('firstRegistration') &&
    (changes.firstRegistration ?? '') > today
  )
    problems.firstRegistration = 'Can’t be in the future'
  if (payloadKg && maxMassKg && payloadKg > maxMassKg) {
    if (isChanged('payloadKg'))
      problems.payloadKg = `Can’t be above the maximum mass, ${formatWhole(maxMassKg)} kg`
    else if (isChanged('maxMassKg'))
      problems.maxMassKg = `Can’t be below the payload, ${formatWhole(payloadKg)} kg`
  }
  return problems
}

/** VINs compare without case, spaces or hyphens. */
export function foldVin(vin: string): string {
  return vin.toUpperCase().replace(/[\s-]/g, '')
}

export const bookingSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  shootId: z.string().nullable(),
  shootName: z.string().nullable(),
  date: z.string(),
  kind: z.enum(['shoot', 'workshop']),
  createdBy: z.string(),
})
export type Booking = z.infer<typeof bookingSchema>

const openTripSchema = z.object({
  id: z.string(),
  driverId: z.string(),
  driverName: z.string(),
  shootName: z.string().nullable(),
  takenAt: z.string(),
})
export type OpenTrip = z.infer<typeof openTripSchema>

/** Open faults are counted up to here. */
export const FAULT_COUNT_LIMIT = 10

const text = z.string().nullable()
const figure = z.number().nullable()

export const vehicleSchema = z.object({
  id: z.string(),
  plate: z.string(),
  model: z.string(),
  type: z.string(),
  code: text,
  photoId: text,
  vin: text,
  firstRegistration: text,
  fuel: text,
  seats: figure,
  maxMassKg: figure,
  payloadKg: figure,
  heightCm: figure,
  cargoLengthCm: figure,
  cargoWidthCm: figure,
  cargoHeightCm: figure,
  assistancePhone: text,
  notes: text,
  retired: z.boolean(),
  status: z.enum(['available', 'booked', 'in_use', 'workshop']),
  currentDriverId: text,
  trip: openTripSchema.nullable(),
  /** Today's booking, or else the first to come. */
  nextBooking: bookingSchema.nullable(),
  /** 0 until there is a reading. */
  odometerKm: z.number(),
  hasOdometer: z.boolean(),
  /** Those that are due again. */
  services: listOfKnown(serviceSchema),
  documents: listOfKnown(documentSchema),
  notRequired: listOfKnown(z.enum(DOCUMENT_KINDS)),
  openFaultCount: z.number(),
  hasUrgentFault: z.boolean(),
})
export type Vehicle = z.infer<typeof vehicleSchema>

export function bookingToday(
  today: string,
  { nextBooking }: Pick<Vehicle, 'nextBooking'>,
): Booking | null {
  return nextBooking?.date === today ? nextBooking : null
}

export function statusOn(
  today: string,
  vehicle: Pick<Vehicle, 'trip' | 'nextBooking'>,
): Vehicle['status'] {
  if (vehicle.trip) return 'in_use'
  const booking = bookingToday(today, vehicle)
  if (!booking) return 'available'
  return booking.kind === 'workshop' ? 'workshop' : 'booked'
}
