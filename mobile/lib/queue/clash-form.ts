import {
  findCombined,
  formatGroup,
  settleClashes,
  valuesOf,
} from '@film-crew/domain/corrections'
import { correctionOf } from '@film-crew/domain/ops'
import type { HasBase, Values } from '@film-crew/domain/corrections'
import type { Clash } from '@film-crew/domain/refusal'

import type { NewEntry, QueueEntry } from './queue-entry.ts'

export type Side = 'mine' | 'theirs' | 'both'
/** By each choice's place in `choicesOf`. */
export type ClashChoices = Partial<Record<number, Side>>

export interface ClashChoice extends Clash {
  /** What the entry asked for. */
  mineText: string
  /** When one changed the start and the other the end, say: the values with both changes, and how they read. */
  both?: { values: Values; text: string }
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
  const wanted = valuesOf(correction, entry.payload as HasBase)
  const base = (entry.payload as HasBase).base ?? {}
  const stored = { ...base, ...storedIn(clashes) }
  return clashes.map((clash) => {
    const group = correction.record.groups.find(({ fields }) =>
      fields.some((field) => field in clash.stored),
    )
    if (!group) return { ...clash, mineText: 'Yours' }
    const format = (more?: Values): string =>
      formatGroup(group, { ...wanted, ...more, about: entry.about })
    const values = findCombined(group, { base, wanted, stored })
    const both = values ? { values, text: format(values) } : undefined
    return { ...clash, mineText: format(), both }
  })
}

/** The entry to send once each clash has a side, or null when nothing of it is left. */
export function settleEntry(
  entry: QueueEntry,
  choices: ClashChoices,
): NewEntry | null {
  const { type, about, formPath, photos } = entry
  const clashes = choicesOf(entry)
  const givenWayTo = clashes.map(
    ({ stored, both }, index) =>
      ({ mine: {}, theirs: stored, both: both?.values })[
        choices[index] ?? 'mine'
      ],
  )
  const payload = settleClashes(
    correctionOf(type),
    entry.payload as HasBase,
    storedIn(clashes),
    Object.assign({}, ...givenWayTo) as Values,
  )
  return payload && ({ type, payload, about, formPath, photos } as NewEntry)
}
