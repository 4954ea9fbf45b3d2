import { setImmediate } from 'node:timers/promises'
import { expect, test } from 'vitest'

import { createTurns } from './turns.ts'

test('jobs take turns in order, a failure frees its turn, and one too many is refused at once', async () => {
  const takeTurn = createTurns({ atOnce: 1, mayWait: 2 })
  const seen: string[] = []
  const job = (name: string) =>
    takeTurn(async () => {
      seen.push(`${name} starts`)
      await setImmediate()
      seen.push(`${name} ends`)
      if (name === 'a') throw new Error('Failed')
    })

  const admitted = Promise.allSettled(['a', 'b', 'c'].map(job))
  await expect(job('d')).rejects.toMatchObject({ status: 429, code: 'busy' })
  expect(seen).toEqual(['a starts'])
  await admitted
  await job('e')
  expect(seen).toEqual(
    ['a', 'b', 'c', 'e'].flatMap((name) => [`${name} starts`, `${name} ends`]),
  )
})
