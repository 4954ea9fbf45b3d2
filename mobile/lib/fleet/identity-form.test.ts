import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import {
  findIdentityProblems,
  readIdentityForm,
  textsOf,
} from './identity-form.ts'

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

test('impossible values, and another van’s VIN or code, are said in the form', () => {
  const other = {
    id: 'b',
    plate: '5678 FGH',
    vin: 'WF0123',
    code: 'VAN-01',
    retired: false,
  }
  const entry = {
    id,
    firstRegistration: '2091-01-01',
    payloadKg: 4000,
    maxMassKg: 3500,
    vin: 'wf0 123',
    code: 'van-01',
  }
  expect(findIdentityProblems('2027-01-06', entry, undefined, [other])).toEqual(
    {
      firstRegistration: 'Can’t be in the future',
      payloadKg: 'Can’t be above the maximum mass, 3500 kg',
      vin: '5678 FGH already has this VIN',
      code: '5678 FGH already has this code',
    },
  )
})
