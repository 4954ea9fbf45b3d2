import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { memoryDisk, openPhone } from '@/testing/queue-rig.ts'
import { placeMovedEntries } from './moved-entries.ts'
import formatOne from './released/format-1.json'
import formatTwo from './released/format-2.json'

const textsOf = (queue: object): [string, string][] =>
  Object.entries(queue).map(([key, entry]) => [key, JSON.stringify(entry)])

async function opened(stored: [string, string][]) {
  const owner = { id: 'crew', token: '' }
  const neverAnswers = () => new Promise<Response>(() => undefined)
  const phone = await openPhone(
    memoryDisk(new Map(stored)),
    owner,
    neverAnswers,
  )
  return phone.contents.get()
}

test.each([
  [1, formatOne],
  [2, formatTwo],
])(
  'a queue of format %i reads the same once moved, and moves only once',
  async (_, queue) => {
    const found: [string, string][] = [
      ...textsOf(queue),
      ['queue/company/crew/x', '{damaged'],
    ]
    const moved = placeMovedEntries(found, [])
    expect(await opened(moved)).toEqual(await opened(found))
    expect(placeMovedEntries(found, moved)).toEqual([])
  },
)

test('what an old tab adds later comes last, and replaces nothing', async () => {
  const present = textsOf(formatTwo)
  const [[key, entry]] = Object.entries(formatTwo) as unknown as [
    [string, object],
  ]
  const again = textsOf({
    [key]: {
      ...entry,
      opId: 'retried',
      order: 1,
      type: 'call.decline',
      payload: { id: randomUUID() },
    },
  })
  const { entries } = await opened([
    ...present,
    ...placeMovedEntries(again, present),
  ])
  expect(entries.map(({ opId }) => opId)).toEqual([
    ...Object.values(formatTwo).map(({ opId }) => opId),
    'retried',
  ])
})
