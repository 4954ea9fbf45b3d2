import { expect, test } from 'vitest'

import { createTapFilter } from './tap-filter.ts'

function control() {
  const parentNode = { contains: (other: object) => parts.includes(other) }
  const parts: object[] = [{ parentNode }, { parentNode }]
  return parts as [never, never]
}
const [save, saveIcon] = control()
const [next] = control()

function afterSave() {
  const filter = createTapFilter()
  filter.begin({ x: 100, y: 700, atMs: 0, target: save })
  filter.end(80)
  return filter
}

test.each([
  ['the next screen’s button, 150 ms later', next, 104, 230, true],
  ['the next screen’s button, after a moment', next, 100, 381, false],
  ['a button elsewhere, at once', next, 160, 100, false],
  ['the same button', save, 100, 230, false],
  ['the same button’s icon', saveIcon, 90, 230, false],
])('a tap on %s', (_name, target, x, atMs, isSwallowed) => {
  expect(afterSave().begin({ x, y: 700, atMs, target })).toBe(isSwallowed)
})

test('a swallowed tap does not put off the next, and typing ends the wait', () => {
  const filter = afterSave()
  const tap = { x: 100, y: 700, target: next }
  filter.begin({ ...tap, atMs: 230 })
  filter.end(300)
  expect(filter.begin({ ...tap, atMs: 450 })).toBe(false)

  const typedIn = afterSave()
  typedIn.forget()
  expect(typedIn.begin({ ...tap, atMs: 230 })).toBe(false)
})
