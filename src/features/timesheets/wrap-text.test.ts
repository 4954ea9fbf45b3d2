import fc from 'fast-check'
import { expect, test } from 'vitest'

import { wrapText } from './wrap-text.ts'

test('lines break at spaces, and inside a word only when it is too long', () => {
  expect(wrapText('one two\nthree abcdefghijkl', 8, () => 1)).toEqual([
    'one two',
    'three ab',
    'cdefghij',
    'kl',
  ])
})

test('no line is empty or too wide, and no character is lost', () => {
  const texts = fc.string({
    unit: fc.constantFrom('a', 'W', ' ', '\n'),
    maxLength: 80,
  })
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 12 }), (text, width) => {
      const lines = wrapText(text, width, () => 1)
      expect(lines.filter((line) => !line || line.length > width)).toEqual([])
      expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''))
    }),
    { seed: 1 },
  )
})
