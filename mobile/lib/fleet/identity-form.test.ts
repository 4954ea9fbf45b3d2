import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { readIdentityForm, textsOf } from './identity-form.ts'

const id = randomUUID()
const required = { plate: '1234 BCD', model: 'Transit', type: 'Van' }
const stored = textsOf({ ...required, heightCm: 253, fuel: 'Diesel', seats: 3 })

test.each(['154.754', '154,754', '154 754', ' 154754 '])(
  'an odometer typed as "%s" is 154754',
  (odometerKm) => {
    expect(
      readIdentityForm(id, { ...stored, odometerKm }, stored).entry?.odometerKm,
    ).toBe(154_754)
  },
)

test('only what was changed is sent, and an emptied field is cleared', () => {
  expect(
    readIdentityForm(id, { ...stored, fuel: ' ', payloadKg: '1.180' }, stored)
      .entry,
  ).toEqual({ id, fuel: null, payloadKg: 1180 })
})

test('each wrong field has its own message', () => {
  const typed = {
    ...stored,
    plate: ' - ',
    model: '',
    heightCm: '2,53',
    assistancePhone: 'ask Ana',
  }
  expect(readIdentityForm(id, typed, stored)).toEqual({
    errors: {
      plate: 'Not a plate',
      model: 'Required',
      heightCm: 'Must be whole centimetres, from 50 to 2500',
      assistancePhone: 'Must be a phone number, such as +34 900 123 456',
    },
  })
})
