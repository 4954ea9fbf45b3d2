import { spellDate } from '@film-crew/domain/calendar'
import { vehicleChangesSchema } from '@film-crew/domain/fleet/vehicle'
import { readTypedWhole } from '@film-crew/domain/typed-number'
import type {
  IdentityName,
  VehicleEntry,
} from '@film-crew/domain/fleet/vehicle'

import { errorsByField } from '../field-errors.ts'

export type IdentityTexts = Record<IdentityName, string>
type Identity = Partial<Record<IdentityName, string | number | null>>

export interface IdentityField {
  name: IdentityName
  label: string
  input?: 'capitals' | 'whole' | 'date' | 'phone' | 'long'
  unit?: 'km' | 'kg' | 'cm'
  suggestions?: string[]
}

/** In the order that the form asks for them and the record shows them. */
export const IDENTITY_GROUPS: { title: string; fields: IdentityField[] }[] = [
  {
    title: 'Vehicle',
    fields: [
      { name: 'plate', label: 'Plate', input: 'capitals' },
      { name: 'model', label: 'Model' },
      {
        name: 'type',
        label: 'Type',
        suggestions: ['Van', 'Box truck', 'Car', 'Minibus'],
      },
      { name: 'odometerKm', label: 'Odometer', input: 'whole', unit: 'km' },
      {
        name: 'fuel',
        label: 'Fuel',
        suggestions: ['Diesel', 'Petrol', 'Electric', 'Hybrid'],
      },
      { name: 'seats', label: 'Seats', input: 'whole' },
    ],
  },
  {
    title: 'Size and load',
    fields: [
      { name: 'heightCm', label: 'Height', input: 'whole', unit: 'cm' },
      { name: 'payloadKg', label: 'Payload', input: 'whole', unit: 'kg' },
      { name: 'maxMassKg', label: 'Maximum mass', input: 'whole', unit: 'kg' },
      {
        name: 'cargoLengthCm',
        label: 'Cargo length',
        input: 'whole',
        unit: 'cm',
      },
      {
        name: 'cargoWidthCm',
        label: 'Cargo width',
        input: 'whole',
        unit: 'cm',
      },
      {
        name: 'cargoHeightCm',
        label: 'Cargo height',
        input: 'whole',
        unit: 'cm',
      },
    ],
  },
  {
    title: 'Registration',
    fields: [
      { name: 'vin', label: 'VIN', input: 'capitals' },
      { name: 'firstRegistration', label: 'First registration', input: 'date' },
      { name: 'code', label: 'Label code', input: 'capitals' },
    ],
  },
  {
    title: 'On the road',
    fields: [
      { name: 'assistancePhone', label: 'Roadside assistance', input: 'phone' },
      { name: 'notes', label: 'Notes', input: 'long' },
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

export function spellIdentity(
  { name, input, unit }: IdentityField,
  identity: Identity,
): string | null {
  const value = identity[name]
  if (!value) return null
  if (typeof value === 'string')
    return input === 'date' ? spellDate(value) : value
  return [value.toLocaleString('en'), unit].filter(Boolean).join(' ')
}
