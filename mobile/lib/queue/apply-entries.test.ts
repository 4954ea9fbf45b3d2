import { expect, test } from 'vitest'

import { applyEntries } from './apply-entries.ts'
import type { EntryEffects } from './apply-entries.ts'
import type { QueueEntry } from './queue-entry.ts'

const policy = { id: 'a', expiresOn: '2027-05-01', number: 'P-1' }
const effects: EntryEffects<typeof policy> = {
  'document.save': {
    idOf: ({ id }) => id,
    apply: (_before, { payload: { id, expiresOn, number } }) => ({
      id,
      expiresOn,
      number: number ?? '',
    }),
  },
  'document.remove': { idOf: ({ id }) => id, apply: () => undefined },
}
const entry = (type: string, payload: object, state = 'waiting') =>
  ({ type, payload: { ...policy, ...payload }, state }) as QueueEntry
const shownAfter = (...entries: QueueEntry[]) =>
  applyEntries([policy], entries, effects)

test('waiting entries change, add and remove records, in order', () => {
  expect(
    shownAfter(
      entry('document.save', { number: 'P-2' }),
      entry('document.save', { id: 'b' }),
      entry('document.save', { id: 'c' }),
      entry('document.remove', { id: 'b' }),
      entry('booking.cancel', {}),
    ),
  ).toEqual([
    { ...policy, number: 'P-2', waiting: true },
    { ...policy, id: 'c', waiting: true },
  ])
})

test.each(['failed', 'held'])('a %s entry shows nowhere', (state) => {
  expect(
    shownAfter(
      entry('document.save', { id: 'b' }, state),
      entry('document.remove', {}, state),
    ),
  ).toEqual([policy])
})

test('a sent entry shows until the reload, and no longer as waiting', () => {
  expect(shownAfter(entry('document.save', { number: 'P-2' }, 'sent'))).toEqual(
    [{ ...policy, number: 'P-2', waiting: false }],
  )
})

test('a field that the author left alone shows its stored value', () => {
  const base = { ...policy, expiresOn: '2027-01-01' }
  expect(
    shownAfter(entry('document.save', { ...base, number: 'P-2', base })),
  ).toMatchObject([{ expiresOn: '2027-05-01', number: 'P-2' }])
})
