import {
  formatGroup,
  settleClashes,
  valuesOf,
} from '@film-crew/domain/corrections'
import { correctionOf } from '@film-crew/domain/ops'
import type { HasBase, Values } from '@film-crew/domain/corrections'
import type { Clash } from '@film-crew/domain/refusal'

import type { NewEntry, QueueEntry } from './queue-entry.ts'

export type Side = 'mine' | 'theirs'
/** By each clash's place in the refusal. */
export type ClashChoices = Partial<Record<number, Side>>

const storedIn = (clashes: Clash[]): Values =>
  Object.assign({}, ...clashes.map(({ stored }) => stored)) as Values

/** What the entry asked for where it clashed. */
export function formatMine(entry: QueueEntry, { stored }: Clash): string {
  const correction = correctionOf(entry.type)
  const group = correction.record.groups.find(({ fields }) =>
    fields.some((field) => field in stored),
  )
  if (correction.removes || !group) return 'Remove it anyway'
  const values = valuesOf(correction, entry.payload as HasBase)
  return formatGroup(group, { ...values, about: entry.about })
}

/** The entry to send once each clash has a side, or null when nothing of it is left. */
export function settleEntry(
  entry: QueueEntry,
  choices: ClashChoices,
): NewEntry | null {
  const { type, about, formPath, photos } = entry
  const clashes = entry.failure?.clashes ?? []
  const payload = settleClashes(
    correctionOf(type),
    entry.payload as HasBase,
    storedIn(clashes),
    storedIn(clashes.filter((_clash, index) => choices[index] === 'theirs')),
  )
  return payload && ({ type, payload, about, formPath, photos } as NewEntry)
}
