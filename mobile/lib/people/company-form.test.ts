import { expect, test } from 'vitest'

import { readFirstRunForm, suggestTimeZone } from './company-form.ts'

const account = {
  name: 'Olga',
  email: 'olga@example.com',
  password: 'my own password',
}
const company = { name: 'Faro', taxNumber: ' ', timeZone: 'Europe/Madrid' }

test('the first run needs no tax number, and keeps the two names’ errors apart', () => {
  expect(readFirstRunForm('token', account, company).firstRun?.company).toEqual(
    { ...company, taxNumber: null },
  )
  const form = readFirstRunForm('token', account, { ...company, name: '' })
  expect([form.firstRun, form.errors.name, form.companyErrors.name]).toEqual([
    undefined,
    undefined,
    'Required',
  ])
})

test('the device’s zone is suggested only in place of UTC', () => {
  expect(suggestTimeZone('UTC', 'Europe/Madrid')).toBe('Europe/Madrid')
  expect(suggestTimeZone('Europe/Lisbon', 'Europe/Madrid')).toBe(
    'Europe/Lisbon',
  )
})
