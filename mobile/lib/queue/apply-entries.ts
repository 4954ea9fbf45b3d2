import { mergeWithStored } from '@film-crew/domain/corrections'
import { opDefinition } from '@film-crew/domain/ops'
import type { HasBase } from '@film-crew/domain/corrections'
import type { OpPayload, OpType } from '@film-crew/domain/ops'

import { countsAsState } from './entry-states.ts'
import type { QueueEntry } from './queue-entry.ts'

/** What one type of entry does to a record. */
export interface EntryEffect<TRecord, TType extends OpType> {
  /** Nothing, for an entry that is about some other kind of record. */
  idOf: (payload: OpPayload<TType>) => string | null | undefined
  /** Undefined stands for no record: one not at hand, or one removed. */
  apply: (
    record: TRecord | undefined,
    entry: QueueEntry<TType>,
  ) => TRecord | undefined
}

export type EntryEffects<TRecord> = {
  [TType in OpType]?: EntryEffect<TRecord, TType>
}

/** `waiting` marks a record that shows an entry which the server does not have yet. */
export type Shown<TRecord> = TRecord & { waiting?: boolean }

/**
 * The server's records as they will be once the user's waiting entries have arrived.
 * `fieldsOf` gives a record's fields as reads name them, for records that are kept in another shape.
 */
export function applyEntries<TRecord extends { id: string }>(
  records: readonly TRecord[],
  entries: readonly QueueEntry[],
  effects: EntryEffects<TRecord>,
  fieldsOf: (record: TRecord) => object = (record) => record,
): Shown<TRecord>[] {
  const byId = new Map<string, Shown<TRecord>>(
    records.map((record) => [record.id, record]),
  )
  for (const entry of entries.filter(countsAsState)) {
    const effect = effects[entry.type] as
      EntryEffect<TRecord, OpType> | undefined
    const id = effect?.idOf(entry.payload)
    if (!effect || !id) continue
    const before = byId.get(id)
    const { corrects } = opDefinition(entry.type)
    // As on the server, what its author left alone stays as it is.
    const payload = corrects
      ? mergeWithStored(
          corrects,
          entry.payload as HasBase,
          before && fieldsOf(before),
        ).payload
      : entry.payload
    if (!payload) continue
    const after = effect.apply(before, { ...entry, payload } as QueueEntry)
    const waiting = entry.state === 'waiting' || before?.waiting === true
    if (after) byId.set(id, { ...after, waiting })
    else byId.delete(id)
  }
  return [...byId.values()]
}
