import type { z } from 'zod'

import { plateField } from '@film-crew/domain/codes/plate'
import { nameField, textField } from '@film-crew/domain/fields'
import { kmField } from '@film-crew/domain/fleet/odometer'
import { vehicleEntrySchema } from '@film-crew/domain/fleet/vehicle'
import {
  codeColumn,
  dateColumn,
  lineColumn,
  textColumn,
  wholeColumn,
} from '@film-crew/domain/imports/columns'
import type { VehicleEntry } from '@film-crew/domain/fleet/vehicle'
import type { Column } from '@film-crew/domain/imports/columns'

import type { SheetRow } from './sheet.ts'

const fields = vehicleEntrySchema.shape

/** The form's own rule for a field, without its leave to be empty. */
function filled<TValue>(
  field: z.ZodOptional<z.ZodNullable<z.ZodType<TValue>>>,
): z.ZodType<TValue> {
  return field.unwrap().unwrap()
}

function measure(
  field: typeof fields.seats,
  unit: string,
  ...aliases: string[]
): Column<number> {
  return { ...wholeColumn(filled(field), unit), aliases }
}

function expiry(name: string): Column<string> {
  const endings = ['expiry', 'expiry date', 'expires', 'due']
  return { ...dateColumn, aliases: endings.map((end) => `${name} ${end}`) }
}

export const vehicleColumns = {
  plate: {
    ...codeColumn(plateField),
    aliases: ['number plate', 'licence plate', 'license plate'],
  },
  model: lineColumn(nameField),
  type: lineColumn(nameField),
  code: { ...codeColumn(filled(fields.code)), aliases: ['label code'] },
  odometer_km: { ...wholeColumn(kmField, 'km'), aliases: ['odometer', 'km'] },
  inspection: expiry('inspection'),
  insurance: expiry('insurance'),
  transport_card: expiry('transport card'),
  vin: codeColumn(filled(fields.vin)),
  first_registration: dateColumn,
  fuel: lineColumn(filled(fields.fuel)),
  seats: measure(fields.seats, ''),
  max_mass_kg: measure(
    fields.maxMassKg,
    'kg',
    'max mass',
    'maximum mass',
    'maximum mass kg',
  ),
  payload_kg: measure(fields.payloadKg, 'kg', 'payload'),
  height_cm: measure(fields.heightCm, 'cm', 'height'),
  cargo_length_cm: measure(fields.cargoLengthCm, 'cm', 'cargo length'),
  cargo_width_cm: measure(fields.cargoWidthCm, 'cm', 'cargo width'),
  cargo_height_cm: measure(fields.cargoHeightCm, 'cm', 'cargo height'),
  assistance_phone: {
    ...codeColumn(filled(fields.assistancePhone)),
    aliases: ['roadside assistance', 'roadside assistance phone'],
  },
  notes: textColumn(textField),
}

export type VehicleRow = SheetRow<typeof vehicleColumns>

/** Phones edit these too, so an empty cell clears none of them. */
export function identityIn({
  values,
}: VehicleRow): Partial<Omit<VehicleEntry, 'id' | 'plate' | 'base'>> {
  const identity = {
    model: values.model,
    type: values.type,
    code: values.code,
    vin: values.vin,
    firstRegistration: values.first_registration,
    fuel: values.fuel,
    seats: values.seats,
    maxMassKg: values.max_mass_kg,
    payloadKg: values.payload_kg,
    heightCm: values.height_cm,
    cargoLengthCm: values.cargo_length_cm,
    cargoWidthCm: values.cargo_width_cm,
    cargoHeightCm: values.cargo_height_cm,
    assistancePhone: values.assistance_phone,
    notes: values.notes,
  }
  return Object.fromEntries(
    Object.entries(identity).filter(([, value]) => value != null),
  )
}
