import { expect, test } from 'vitest'

import { readMeasurementForm, typedMeasurementOf } from './measurement-form.ts'

const LAMP = {
  kind: 'item',
  lengthCm: 60,
  widthCm: 30,
  heightCm: 12,
  weightKg: 1.255,
  weighedWithContents: false,
} as const

test.each([
  ['1,250', 1.25, 1250],
  ['1.250', 1.25, 1250],
  ['4.', 4, undefined],
  ['0,750', 0.75, undefined],
  ['12,500', 12.5, undefined],
  ['1.255', 1.255, undefined],
  ['1 250', 1250, undefined],
])('the weight %s reads as %s kg, or else as %s', (weightKg, kg, other) => {
  const form = readMeasurementForm(
    { ...typedMeasurementOf(LAMP), weightKg },
    LAMP,
  )
  expect([form.measurement?.weightKg, form.otherWeightKg]).toEqual([kg, other])
})

test('a box needs its way of weighing, and a limit is written without a thousands mark', () => {
  const box = { ...LAMP, kind: 'box', weightKg: null } as const
  expect(readMeasurementForm(typedMeasurementOf(box), box)).toEqual({
    errors: {
      weighing: 'Choose how you weighed it',
      weightKg: 'Must be 0.01 to 2000 kg',
    },
  })
})
