import { z } from 'zod'

import { isOpType, opDefinition } from '@film-crew/domain/ops'
import { refusalBodySchema } from '@film-crew/domain/refusal'
import type { OpInput, OpPayload, OpType } from '@film-crew/domain/ops'

export const QUEUE_FORMAT = 1

const queuedPhotoSchema = z.object({
  id: z.string(),
  ownerType: z.string(),
  ownerId: z.string(),
  uploaded: z.boolean().optional(),
})
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>

// Phones hold this between releases: a change needs a new format number and a migration.
const storedEntrySchema = z.object({
  format: z.literal(QUEUE_FORMAT),
  /** Its place in the queue. "Edit and retry" puts a new op in the same slot, in one write. */
  slot: z.string(),
  order: z.number(),
  opId: z.string(),
  type: z.custom<OpType>((type) => typeof type === 'string' && isOpType(type)),
  payload: z.unknown(),
  createdAt: z.iso.datetime(),
  attempts: z.number(),
  lastError: z.string().nullable(),
  failure: refusalBodySchema.nullable(),
  /** What the entry is about, such as a shoot's name or a plate, for showing it with no signal. */
  about: z.string().optional(),
  formPath: z.string().optional(),
  photos: z.array(queuedPhotoSchema),
})
export type StoredEntry = z.infer<typeof storedEntrySchema>

/** `held` waits for a failed entry that it needs. `sent` is on the server, and stays in view until screens have reloaded. */
export type EntryState = 'waiting' | 'held' | 'failed' | 'sent'

export type QueueEntry<TType extends OpType = OpType> = {
  [TOne in TType]: Omit<StoredEntry, 'type' | 'payload'> & {
    type: TOne
    payload: OpPayload<TOne>
    state: EntryState
  }
}[TType]

export type NewEntry = {
  [TOne in OpType]: { type: TOne; payload: OpInput<TOne> }
}[OpType] &
  Partial<Pick<StoredEntry, 'about' | 'formPath' | 'photos'>>

export function readStoredEntry(text: string): StoredEntry | null {
  try {
    const entry = storedEntrySchema.parse(JSON.parse(text))
    return {
      ...entry,
      payload: opDefinition(entry.type).payload.parse(entry.payload),
    }
  } catch {
    return null
  }
}

export function describeEntry({
  type,
  payload,
}: Pick<StoredEntry, 'type' | 'payload'>): string {
  return opDefinition(type).describe(payload)
}

/** An entry is held when it needs a record that an earlier failed or held entry touches. */
export function withStates(entries: readonly StoredEntry[]): QueueEntry[] {
  const blocked = new Set<string>()
  return entries.map((entry) => {
    const { touches, needs = touches } = opDefinition(entry.type)
    const isHeld = needs(entry.payload).some((record) => blocked.has(record))
    if (entry.failure || isHeld)
      for (const record of touches(entry.payload)) blocked.add(record)
    return {
      ...entry,
      state: entry.failure ? 'failed' : isHeld ? 'held' : 'waiting',
    } as QueueEntry
  })
}

/** The later entries that restate the same record. Behind a failed entry they are held, and never sent. */
export function restatementsOf<TEntry extends StoredEntry>(
  entry: StoredEntry,
  entries: readonly TEntry[],
): TEntry[] {
  const { restatesRecord, touches } = opDefinition(entry.type)
  const recordOf = ({ payload }: StoredEntry): string => touches(payload).join()
  return entries.filter(
    (other) =>
      restatesRecord &&
      other.type === entry.type &&
      other.order > entry.order &&
      recordOf(other) === recordOf(entry),
  )
}
