import { expect, test } from 'vitest'

import { exportFile } from './export-file.ts'
import { dateErrors, firstDates, quickDates } from './export-form.ts'

test('quick dates reach back over the new year', () => {
  expect(quickDates('2027-01-06', '2026-12-31')).toEqual([
    { label: 'Not yet closed', from: '2027-01-01', to: '2027-01-06' },
    { label: 'This month', from: '2027-01-01', to: '2027-01-31' },
    { label: 'Last month', from: '2026-12-01', to: '2026-12-31' },
    { label: 'Last week', from: '2026-12-28', to: '2027-01-03' },
  ])
  expect(firstDates(undefined, '2027-03-31')).toEqual({
    from: '2027-02-01',
    to: '2027-02-28',
  })
})

test.each([
  [{ from: '', to: '2027-01-31' }, ['from']],
  [{ from: '2027-01-01', to: '' }, ['to']],
  [{ from: '2027-02-01', to: '2027-01-31' }, ['to']],
  [{ from: '2027-01-31', to: '2027-01-31' }, []],
  [{ periodId: 'the first', from: '', to: '2027-01-31' }, []],
])('%o has errors on %o', (dates, fields) => {
  expect(Object.keys(dateErrors(dates))).toEqual(fields)
})

test('a file’s name is safe on any disk', () => {
  expect(exportFile('xlsx', [null, '2027-01-31', '../Café: 東京']).name).toBe(
    'timesheet-2027-01-31-cafe.xlsx',
  )
  expect(exportFile('totals', ['2027-01-01']).name).toBe(
    'totals-2027-01-01.csv',
  )
})
