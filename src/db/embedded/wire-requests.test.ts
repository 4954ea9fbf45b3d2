import { protocol } from '@electric-sql/pglite'
import { expect, test } from 'vitest'

import { createRequestSplitter } from './wire-requests.ts'

const { serialize } = protocol
const simple = Buffer.from(serialize.query('begin'))
const extended = Buffer.concat([
  serialize.parse({ text: 'select $1' }),
  serialize.bind({ values: ['SQX'] }),
  serialize.execute(),
  serialize.sync(),
])
const bytes = Buffer.concat([
  serialize.requestSsl(),
  serialize.startup({ user: 'postgres' }),
  simple,
  extended,
  serialize.end(),
])

test('requests come out whole however their bytes arrive', () => {
  for (let size = 1; size <= bytes.length; size++) {
    const split = createRequestSplitter()
    const requests = []
    for (let start = 0; start < bytes.length; start += size)
      requests.push(...split([bytes.subarray(start, start + size)]))
    expect(requests).toEqual([
      'encryption',
      'hello',
      simple,
      extended,
      'goodbye',
    ])
  }
})
