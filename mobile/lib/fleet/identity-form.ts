import { formatDate } from '@film-crew/domain/calendar'
import { foldCode } from '@film-crew/domain/codes/label-codes'
import { foldPlate } from '@film-crew/domain/codes/plate'
import {
  findImpossibleValues,
  foldVin,
  vehicleChangesSchema,
} from '@film-crew/domain/fleet/vehicle'
import { readTypedWhole } from '@film-crew/domain/typed-number'
import { formatWhole } from '@film-crew/domain/text'
import type {
  IdentityName,
  Vehicle,
  VehicleEntry,
} from '@film-crew/domain/fleet/vehicle'

import { errorsByField } from '../field-errors.ts'

export type IdentityTexts = Record<IdentityName, string>
type Identity = Partial<Record<IdentityName, string | number | null>>

export interface IdentityField {
  name: IdentityName
  input?: 'capitals' | 'whole' | 'date' | 'phone' | 'long'
  unit?: 'km' | 'kg' | 'cm'
  suggestions?: string[]
}

/** In the order that the form asks for them and the record shows them. */
export const IDENTITY_GROUPS: { title: string; fields: IdentityField[] }[] = [
  {
    title: 'Vehicle',
    fields: [
      { name: 'plate', input: 'capitals' },
      { name: 'model' },
      {
        name: 'type',
        suggestions: ['Van', 'Box truck', 'Car', 'Minibus', 'Trailer'],
      },
      { name: 'odometerKm', input: 'whole', unit: 'km' },
      {
        name: 'fuel',
        suggestions: ['Diesel', 'Petrol', 'Electric', 'Hybrid'],
      },
      { name: 'seats', input: 'whole' },
    ],
  },
  {
    title: 'Size and load',
    fields: [
      { name: 'heightCm', input: 'whole', unit: 'cm' },
      { name: 'payloadKg', input: 'whole', unit: 'kg' },
      { name: 'maxMassKg', input: 'whole', unit: 'kg' },
      {
        name: 'cargoLengthCm',
        input: 'whole',
        unit: 'cm',
      },
      {
        name: 'cargoWidthCm',
        input: 'whole',
        unit: 'cm',
      },
      {
        name: 'cargoHeightCm',
        input: 'whole',
        unit: 'cm',
      },
    ],
  },
  {
    title: 'Registration',
    fields: [
      { name: 'vin', input: 'capitals' },
      { name: 'firstRegistration', input: 'date' },
      { name: 'code', input: 'capitals' },
    ],
  },
  {
    title: 'On the road',
    fields: [
      { name: 'assistancePhone', input: 'phone' },
      { name: 'notes', input: 'long' },
    ],
  },
]

const FIELDS = IDENTITY_GROUPS.flatMap(({ fields }) => fields)
const REQUIRED: IdentityName[] = ['plate', 'model', 'type']

export function textsOf(identity: Identity): IdentityTexts {
  return Object.fromEntries(
    FIELDS.map(({ name }) => [name, String(identity[name] ?? '')]),
  ) as IdentityTexts
}

/** Only what differs from `stored` is sent, so that an entry that waited undoes nobody's other edits. */
export function readIdentityForm(
  id: string,
  typed: IdentityTexts,
  stored: IdentityTexts,
): { entry?: VehicleEntry; errors: Partial<Record<string, string>> } {
  const values = FIELDS.filter(
    ({ name }) =>
      typed[name] !== stored[name] || (REQUIRED.includes(name) && !typed[name]),
  ).map(({ name, input }) => {
    const text = typed[name].trim()
    if (!text) return [name, REQUIRED.includes(name) ? '' : null]
    return [name, input === 'whole' ? (readTypedWhole(text) ?? text) : text]
  })
  const { data, error } = vehicleChangesSchema.safeParse({
    ...Object.fromEntries(values),
    id,
  })
  return { entry: data, errors: errorsByField(error) }
}

const UNIQUE_FIELDS = [
  ['plate', foldPlate, 'is already in the fleet'],
  ['vin', foldVin, 'already has this VIN'],
  ['code', foldCode, 'already has this code'],
] as const

/** By field: what the server would refuse, judged against the vehicle as stored and the rest of the fleet. */
export function findIdentityProblems(
  today: string,
  entry: VehicleEntry,
  stored: Vehicle | undefined,
  fleet: readonly Pick<Vehicle, 'id' | 'plate' | 'vin' | 'code' | 'retired'>[],
): Partial<Record<IdentityName, string>> {
  const problems = findImpossibleValues(today, entry, stored)
  for (const [name, fold, words] of UNIQUE_FIELDS) {
    const value = entry[name]
    const twin = fleet.find(
      (other) =>
        value &&
        other.id !== entry.id &&
        fold(other[name] ?? '') === fold(value),
    )
    if (twin)
      problems[name] =
        `${twin.plate} ${words}${twin.retired ? ', retired' : ''}`
  }
  return problems
}

export function formatIdentity(
  { name, input, unit }: IdentityField,
  identity: Identity,
): string | null {
  const value = identity[name]
  if (!value) return null
  if (typeof value === 'string')
    return input === 'date' ? formatDate(value) : value
  return [formatWhole(value), unit].filter(Boolean).join(' ')
}
