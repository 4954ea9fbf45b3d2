import { excerptOf } from '@film-crew/domain/text'
import { ITEM_STATUS_LABELS } from '@film-crew/domain/warehouse/item-schemas'
import type { Fault } from '@film-crew/domain/faults/fault-contract'
import type { Item } from '@film-crew/domain/warehouse/item-schemas'

import { applyEntries } from '../queue/apply-entries.ts'
import type { Question } from '../prompts.ts'
import type { Shown } from '../queue/apply-entries.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'

export function faultsWithEntries(
  faults: readonly Fault[],
  entries: readonly QueueEntry[],
): Shown<Fault>[] {
  return applyEntries<Fault>(faults, entries, {
    'fault.update': {
      idOf: ({ id }) => id,
      apply: (fault, { payload: { state } }) => fault && { ...fault, state },
    },
  })
}

/** An item that a report marked can go back to Available with its fault. `others` are its other open faults. */
export function closingQuestion(
  item: Pick<Item, 'name' | 'status'> | undefined,
  others: readonly Pick<Fault, 'text'>[],
): Question<'close' | 'release'> {
  const title = 'Close this fault?'
  const close = { value: 'close', label: 'Close it' } as const
  if (!item) return { title, answers: [close] }
  const status = ITEM_STATUS_LABELS[item.status].toLowerCase()
  const stillOpen = others.map(({ text }) => `Still open: ${excerptOf(text)}`)
  const message = [`${item.name} is ${status}.`, ...stillOpen.slice(0, 3)].join(
    '\n',
  )
  if (item.status !== 'damaged' && item.status !== 'in_repair')
    return { title, message, answers: [close] }
  const release = {
    value: 'release',
    label: 'Close, and mark it available',
  } as const
  const keep = { ...close, label: `Close, and leave it ${status}` }
  const [first, second] = others.length > 0 ? [keep, release] : [release, keep]
  return { title, message, answers: [first, { ...second, kind: 'secondary' }] }
}
