import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import {
  readShootForm,
  readTypedHours,
  spellHours,
  typedShootOf,
} from './shoot-form.ts'

test.each([
  ['10', 10],
  ['8,5 h', 8.5],
  ['8:30', 8.5],
  ['8h15', 8.25],
  ['8:75', null],
  ['', null],
])('"%s" is %s hours', (typed, hours) => {
  expect(readTypedHours(typed)).toBe(hours)
})

test('a fraction is spelt out', () => {
  expect(['8.30', '10', 'x'].map(spellHours)).toEqual([
    '8 h 18 min',
    undefined,
    undefined,
  ])
})

test('a shoot keeps its own name and exact figures, and takes no other’s name', () => {
  const shoot = {
    id: randomUUID(),
    name: 'Otoño',
    standardDayHours: 8 + 1 / 3,
    minTurnaroundHours: 0,
  }
  expect(readShootForm(typedShootOf(shoot), [shoot]).details).toEqual(shoot)
  const typed = {
    id: randomUUID(),
    name: 'otono',
    standardDayHours: '25',
    minTurnaroundHours: '',
  }
  expect(readShootForm(typed, [shoot])).toEqual({
    errors: {
      name: 'There is already one called Otoño',
      standardDayHours: 'Must be 1 to 24 hours',
      minTurnaroundHours: 'Enter hours, such as 10 or 8.5',
    },
  })
})
