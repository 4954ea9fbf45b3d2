import { expect, test } from 'vitest'

import { LAST_OFFICE_MESSAGE } from '@film-crew/domain/accounts/person'
import type { Account } from '@film-crew/domain/accounts/person'

import {
  isThisDeviceOnly,
  peopleWithEntries,
  searchPeople,
} from './people-list.ts'
import {
  departmentsLike,
  readPersonForm,
  typedPersonOf,
} from './person-form.ts'

const account = (
  id: string,
  name: string,
  more: Partial<Account> = {},
): Account => ({
  id,
  name,
  email: `${id}@example.com`,
  permissions: ['hours'],
  department: null,
  payrollNumber: null,
  disabled: false,
  hasPassword: true,
  linkExpiresAt: null,
  ...more,
})
const olga = account('olga', 'Olga', {
  permissions: ['office'],
  department: 'Production',
})
const people = [
  account('bo', 'Bo', {
    disabled: true,
    permissions: ['office'],
    department: 'Cámara',
  }),
  olga,
  account('alvaro', 'Álvaro Gil', {
    department: 'Cámara',
    payrollNumber: '0042',
  }),
]
const typed = {
  ...typedPersonOf({ id: 'new' }),
  name: ' Dani ',
  email: 'Dani@Example.com ',
}

test('a new person logs hours, and joins a department however it is spelt', () => {
  expect(
    readPersonForm({ ...typed, department: 'camara ' }, people).details,
  ).toEqual({
    id: 'new',
    name: 'Dani',
    email: 'dani@example.com',
    permissions: ['hours'],
    department: 'Cámara',
    payrollNumber: null,
  })
  expect(departmentsLike(people, '')).toEqual(['Cámara', 'Production'])
})

test.each([
  [{ ...typed, name: '' }, { name: 'Required' }],
  [
    { ...typed, email: 'BO@example.com' },
    { email: 'This email belongs to Bo, whose account is disabled' },
  ],
  [
    { ...typedPersonOf(olga), permissions: [] },
    { permissions: LAST_OFFICE_MESSAGE },
  ],
])('the form refuses %j', (form, errors) => {
  expect(readPersonForm(form, people)).toEqual({ errors })
})

test.each([
  ['', ['alvaro', 'olga', 'bo']],
  ['gil ALVARO', ['alvaro']],
  ['camara', ['alvaro', 'bo']],
  ['0042', ['alvaro']],
  ['office', ['olga', 'bo']],
])('a search for "%s" finds %j', (search, ids) => {
  expect(
    searchPeople(peopleWithEntries(people, []), search).map(({ id }) => id),
  ).toEqual(ids)
})

test('only a loopback address is this device’s alone', () => {
  const urls = [
    'http://localhost:3000',
    'http://127.0.0.1',
    'http://192.168.1.4:3000',
    'https://localhost.example.com',
  ]
  expect(urls.map(isThisDeviceOnly)).toEqual([true, true, false, false])
})
