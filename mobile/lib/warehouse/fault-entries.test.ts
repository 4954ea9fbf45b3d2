import { expect, test } from 'vitest'

import { closingQuestion } from './fault-entries.ts'

test.each([
  ['damaged', [], ['release', 'close']],
  ['in_repair', [{ text: 'Sparks' }], ['close', 'release']],
  ['out', [], ['close']],
] as const)(
  'closing a fault on an item that is %s, beside %j, offers %j',
  (status, others, values) => {
    const { answers } = closingQuestion({ name: 'Lamp', status }, others)
    expect(answers.map(({ value }) => value)).toEqual(values)
  },
)
