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
/** By each choice's place in `choicesOf`. */
export type ClashChoices = Partial<Record<number, Side>>

export interface ClashChoice extends Clash {
  /** What the entry asked for. */
  mineText: string
}

const storedIn = (clashes: Clash[]): Values =>
  Object.assign({}, ...clashes.map(({ stored }) => stored)) as Values

/** One for each clash. A record is removed whole or not at all, so that is one choice. */
export function choicesOf(entry: QueueEntry): ClashChoice[] {
  const correction = correctionOf(entry.type)
  const clashes = entry.failure?.clashes ?? []
  if (correction.removes)
    return [
      {
        label: 'It was changed meanwhile',
        stored: storedIn(clashes),
        storedText: [
          'Keep it',
          ...clashes.map(({ label, storedText }) => `${label}: ${storedText}`),
        ].join('\n'),
        changed:
          clashes
            .flatMap(({ changed }) => changed ?? [])
            .sort((one, other) => other.at.localeCompare(one.at))[0] ?? null,
        mineText: 'Remove it anyway',
      },
    ]
  const values = valuesOf(correction, entry.payload as HasBase)
  return clashes.map((clash) => {
    const group = correction.record.groups.find(({ fields }) =>
      fields.some((field) => field in clash.stored),
    )
    const mine = { ...values, about: entry.about }
    return { ...clash, mineText: group ? formatGroup(group, mine) : 'Yours' }
  })
}

/** The entry to send once each clash has a side, or null when nothing of it is left. */
export function settleEntry(
  entry: QueueEntry,
  choices: ClashChoices,
): NewEntry | null {
  const { type, about, formPath, photos } = entry
  const clashes = choicesOf(entry)
  const payload = settleClashes(
    correctionOf(type),
    entry.payload as HasBase,
    storedIn(clashes),
    storedIn(clashes.filter((_clash, index) => choices[index] === 'theirs')),
  )
  return payload && ({ type, payload, about, formPath, photos } as NewEntry)
}
