import { useState } from 'react'

import type { Measurement } from '@film-crew/domain/warehouse/item-schemas'

import { ask } from '@/lib/prompts.ts'
import {
  readMeasurementForm,
  typedMeasurementOf,
} from '@/lib/warehouse/measurement-form.ts'
import type {
  Measurable,
  TypedMeasurement,
} from '@/lib/warehouse/measurement-form.ts'

export interface MeasurementDraft {
  typed: TypedMeasurement
  isBox: boolean
  dirty: boolean
  errors: Partial<Record<string, string>>
  change: (changes: Partial<TypedMeasurement>) => void
  /** Null when the fields now say what is wrong, or the user would not say which weight they meant. */
  finish: () => Promise<Measurement | null>
}

export function useMeasurementDraft(piece: Measurable): MeasurementDraft {
  const [initial] = useState(() => typedMeasurementOf(piece))
  const [typed, setTyped] = useState(initial)
  const [tried, setTried] = useState(false)
  const { measurement, errors, otherWeightKg } = readMeasurementForm(
    typed,
    piece,
  )

  async function finish(): Promise<Measurement | null> {
    setTried(true)
    if (!measurement || !otherWeightKg) return measurement ?? null
    const meant = await ask({
      title: 'Which weight do you mean?',
      answers: [measurement.weightKg, otherWeightKg].map((kg) => ({
        value: String(kg),
        // In grams too, since 1.255 would be as unclear as what was typed.
        label:
          kg === otherWeightKg ? `${kg} kg` : `${kg} kg (${otherWeightKg} g)`,
        kind: 'secondary',
      })),
      cancelLabel: 'Keep editing',
    })
    return meant ? { ...measurement, weightKg: Number(meant) } : null
  }

  return {
    typed,
    isBox: piece.kind === 'box',
    dirty: JSON.stringify(typed) !== JSON.stringify(initial),
    errors: tried ? errors : {},
    change: (changes) => setTyped((before) => ({ ...before, ...changes })),
    finish,
  }
}
