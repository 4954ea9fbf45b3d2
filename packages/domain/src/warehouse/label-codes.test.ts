import fc from 'fast-check'
import { expect, test } from 'vitest'

import { codeKey, labelsMeantBy, urlTail } from './label-codes.ts'

test.each([
  ['https://old.example/ht/CAM-001', 'CAM-001'],
  ['HTTP://OLD.EXAMPLE/ht/CAM-001/?from=label#top', 'CAM-001'],
  ['https://old.example/ht/C%C3%A1m%201', 'Cám 1'],
  ['https://old.example/ht/100%', '100%'],
  ['https://old.example', null],
  ['https://old.example/?next=/CAM-001', null],
  ['SHELF/12', null],
])('the last part of %s is %s', (scanned, tail) => {
  expect(urlTail(scanned)).toBe(tail)
})

test('only an EAN-13 loses its leading zero', () => {
  expect(codeKey('0012345678905')).toBe(codeKey('012345678905'))
  expect(codeKey('00123')).not.toBe(codeKey('0123'))
  expect(codeKey('012345678905')).not.toBe(codeKey('12345678905'))
})

test.each([
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('the UPC-E %s is the EAN-13 %s', (short, full) => {
  expect(codeKey(short)).toBe(codeKey(full))
})

test('any scanned text finds the label that holds exactly it', () => {
  const anyScan = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.webUrl(),
    fc.string().map((path) => `https://old.example/${path}`),
  )
  fc.assert(
    fc.property(anyScan, (code) => {
      const rivals = [` ${code}`, urlTail(code) ?? `${code}x`]
      const labels = [...rivals, code].map((one) => ({ code: one }))
      expect(labelsMeantBy(code, labels)).toEqual([{ code }])
    }),
    { seed: 5, numRuns: 500 },
  )
})
