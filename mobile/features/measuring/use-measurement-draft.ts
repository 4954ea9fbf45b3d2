import { useState } from 'react'

import { readTypedDecimal } from '@film-crew/domain/typed-number'
import { measurementSchema } from '@film-crew/domain/warehouse/item-schemas'
import type {
  Measurement,
  Piece,
} from '@film-crew/domain/warehouse/item-schemas'

import { errorsByField } from '@/lib/field-errors.ts'

export type FigureName = 'lengthCm' | 'widthCm' | 'heightCm' | 'weightKg'
export type Weighing = 'whole' | 'empty'
export type Measurable = Pick<
  Piece,
  FigureName | 'kind' | 'weighedWithContents'
>

type Typed = Record<FigureName, string> & { weighing: Weighing | null }

export interface MeasurementDraft {
  typed: Typed
  isBox: boolean
  dirty: boolean
  errors: Partial<Record<string, string>>
  change: (changes: Partial<Typed>) => void
  /** The measurement, or null, in which case the fields now say what is wrong. */
  finish: () => Measurement | null
}

function typedFrom(piece: Measurable): Typed {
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

export function useMeasurementDraft(piece: Measurable): MeasurementDraft {
  const [initial] = useState(() => typedFrom(piece))
  const [typed, setTyped] = useState(initial)
  const [tried, setTried] = useState(false)
  const isBox = piece.kind === 'box'
  const lacksWeighing = isBox && typed.weighing === null
  const { data, error } = measurementSchema.safeParse({
    lengthCm: readTypedDecimal(typed.lengthCm),
    widthCm: readTypedDecimal(typed.widthCm),
    heightCm: readTypedDecimal(typed.heightCm),
    weightKg: readTypedDecimal(typed.weightKg),
    weighedWithContents: isBox ? typed.weighing === 'whole' : undefined,
  })
  const errors = {
    ...errorsByField(error),
    weighing: lacksWeighing ? 'Choose how you weighed it' : undefined,
  }
  return {
    typed,
    isBox,
    dirty: JSON.stringify(typed) !== JSON.stringify(initial),
    errors: tried ? errors : {},
    change: (changes) => setTyped((before) => ({ ...before, ...changes })),
    finish: () => {
      setTried(true)
      return data && !lacksWeighing ? data : null
    },
  }
}
