import fc from 'fast-check'
import { expect, test } from 'vitest'

import { codeKey } from './label-codes.ts'
import { codesInUrl, labelsMeantBy, readingsOf } from '../warehouse/scans.ts'

test.each([
  ['https://old.example/ht/CAM-001', ['CAM-001']],
  ['HTTP://OLD.EXAMPLE/ht/CAM-001/?page=2#top', ['CAM-001']],
  ['https://old.example/ht/C%C3%A1m%201', ['Cám 1']],
  ['https://old.example/ht/100%', ['100%']],
  ['https://old.example/bytag?assetTag=17&c=A+1', ['bytag', '17', 'A 1']],
  ['https://old.example', []],
  ['SHELF/12', []],
])('%s holds the codes %j', (scanned, codes) => {
  expect(codesInUrl(scanned)).toEqual(codes)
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
      const rivals = [` ${code}`, `${code}x`, ...codesInUrl(code)]
      const labels = [...rivals, code].map((one) => ({ code: one }))
      expect(labelsMeantBy(readingsOf(code), labels)).toEqual([{ code }])
    }),
    { seed: 5, numRuns: 500 },
  )
})
