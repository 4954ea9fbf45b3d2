import { expect, test } from 'vitest'

import { AS_SPEC, UNREAD } from '@film-crew/domain/imports/import-contract'

import {
  formatFields,
  obstacleOf,
  withAnswer,
  withMatch,
} from './import-form.ts'
import { bytesOfParts, labelRequestOf } from './label-form.ts'

const SHOWN = [
  { header: 'Tag', column: 'code' },
  { header: 'Ref', column: AS_SPEC },
  { header: 'Mount', column: AS_SPEC },
]

test('a column moves to the header that is chosen for it, while specs are shared', () => {
  const columnsAfter = (header: string, column: string) =>
    withMatch({}, SHOWN, { header, column }).matches!.map((one) => one.column)
  expect(columnsAfter('Ref', 'code')).toEqual([UNREAD, 'code', AS_SPEC])
  expect(columnsAfter('Tag', AS_SPEC)).toEqual([AS_SPEC, AS_SPEC, AS_SPEC])
})

test('only another encoding forgets the matches', () => {
  expect(withAnswer({ matches: SHOWN }, 'dateOrder', 'dmy').matches).toBe(SHOWN)
  expect(withAnswer({ matches: SHOWN }, 'encoding', 'utf-16')).toEqual({
    encoding: 'utf-16',
  })
})

test('a file can be stored only with its key, its answers, no problem and a change', () => {
  const obstacle = (reply: object, check = {}, settings = {}) =>
    obstacleOf(
      {
        questions: [],
        check: { added: 1, changed: 0, problemCount: 0, ...check },
        ...reply,
      } as never,
      settings,
    )
  const questions = [{ setting: 'dateOrder' }]
  expect(obstacle({ missingKey: 'plate' })).toContain('holds the plate')
  expect(obstacle({ questions })).toBe('Answer the question first')
  expect(obstacle({}, { problemCount: 2 })).toBe('The file has 2 problems')
  expect(obstacle({}, { added: 0 })).toBe('Nothing would change')
  expect(obstacle({ questions }, {}, { dateOrder: 'dmy' })).toBeNull()
})

test('a change reads from old to new', () => {
  const fields = [
    { label: 'Insurance', from: '2027-03-31', to: '2028-03-31' },
    { label: 'Shoot', from: null, to: '' },
  ]
  expect(formatFields({ fields } as never)).toBe(
    'Insurance: 31 Mar 2027 → 31 Mar 2028\nShoot: empty',
  )
})

test('labels are for a type or for typed codes, never for everything by accident', () => {
  expect(labelRequestOf('codes', ' \n')).toBeNull()
  expect(labelRequestOf('codes', 'A 1\r\n\n B,2 ')).toEqual({
    codes: ['A 1', 'B,2'],
  })
  expect(labelRequestOf('item', 'A 1')).toEqual({ type: 'item', codes: [] })
  expect([...new Uint8Array(bytesOfParts(['AP8=', 'gA==']))]).toEqual([
    0, 255, 128,
  ])
})
