import {
  isAmbiguousNumber,
  readTypedDecimal,
  readTypedWhole,
} from '@film-crew/domain/typed-number'
import {
  measurementSchema,
  weightField,
} from '@film-crew/domain/warehouse/item-schemas'
import type {
  Measurement,
  Piece,
} from '@film-crew/domain/warehouse/item-schemas'

import { errorsByField } from '../field-errors.ts'

export type FigureName = 'lengthCm' | 'widthCm' | 'heightCm' | 'weightKg'
export type Measurable = Pick<
  Piece,
  FigureName | 'kind' | 'weighedWithContents'
>
export type TypedMeasurement = Record<FigureName, string> & {
  weighing: 'whole' | 'empty' | null
}

export function typedMeasurementOf(piece: Measurable): TypedMeasurement {
  const weighing = piece.weighedWithContents ? 'whole' : 'empty'
  return {
    lengthCm: String(piece.lengthCm ?? ''),
    widthCm: String(piece.widthCm ?? ''),
    heightCm: String(piece.heightCm ?? ''),
    weightKg: String(piece.weightKg ?? ''),
    // No default, since the wrong one would store a wrong weight unnoticed.
    weighing: piece.weightKg === null ? null : weighing,
  }
}

export interface ReadMeasurement {
  measurement?: Measurement
  errors: Partial<Record<string, string>>
  /** What else the typed weight could mean: `1,250` is 1.25 kg or 1250 kg. No dimension reaches a thousand. */
  otherWeightKg?: number
}

export function readMeasurementForm(
  typed: TypedMeasurement,
  piece: Measurable,
): ReadMeasurement {
  const isBox = piece.kind === 'box'
  const { data, error } = measurementSchema.safeParse({
    lengthCm: readTypedDecimal(typed.lengthCm),
    widthCm: readTypedDecimal(typed.widthCm),
    heightCm: readTypedDecimal(typed.heightCm),
    weightKg: readTypedDecimal(typed.weightKg),
    weighedWithContents: isBox ? typed.weighing === 'whole' : undefined,
  })
  const errors = errorsByField(error)
  if (isBox && !typed.weighing)
    return { errors: { ...errors, weighing: 'Choose how you weighed it' } }
  const isUnsure =
    isAmbiguousNumber(typed.weightKg) &&
    typed.weightKg !== String(piece.weightKg)
  const otherWeightKg = isUnsure
    ? weightField.safeParse(readTypedWhole(typed.weightKg)).data
    : undefined
  return { measurement: data, errors, otherWeightKg }
}
