import { z } from 'zod'

import { isOpType, opDefinition } from '@film-crew/domain/ops'
import { refusalBodySchema } from '@film-crew/domain/refusal'
import type { OpInput, OpPayload, OpType } from '@film-crew/domain/ops'

export const QUEUE_FORMAT = 2

const queuedPhotoSchema = z.object({
  id: z.string(),
  ownerType: z.string(),
  ownerId: z.string(),
  uploaded: z.boolean().optional(),
})
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>

// Phones hold this between releases: a change needs a new format number and a migration.
const storedEntrySchema = z.object({
  // Format 1 lacks only the last three fields.
  format: z.literal([1, QUEUE_FORMAT]),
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
  /** When the server was last restored, as far as the phone knew. */
  restoredAt: z.string().nullable().default(null),
  /** The order of the failed entry that it replaced, whose followers now need this one. */
  replacedOrder: z.number().optional(),
  /** From this time on, entries need a later one that the server has, and no longer this one. */
  overtakenAt: z.string().optional(),
})
export type StoredEntry = z.infer<typeof storedEntrySchema>

/**
 * `held` needs an entry that has failed, or is held itself.
 * `sent` is on the server, and stays in view until screens have reloaded.
 */
export type EntryState = 'waiting' | 'held' | 'failed' | 'sent'

export type QueueEntry<TType extends OpType = OpType> = {
  [TOne in TType]: Omit<StoredEntry, 'type' | 'payload'> & {
    type: TOne
    payload: OpPayload<TOne>
    state: EntryState
    /** The slots of the entries in the queue that make what it needs. */
    waitsFor: string[]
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
      format: QUEUE_FORMAT,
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

/** The failure of an entry that was set aside, until the server has said whether it arrived. */
export const SET_ASIDE = 'set_aside'
/** The failure of an entry whose queue no longer holds what it needs. */
export const NEED_GONE = 'need_gone'

export function mayHaveArrived({ failure }: StoredEntry): boolean {
  return failure?.code === SET_ASIDE
}

/** Some failures are questions, which only its author can answer. */
export function canRetryAsItIs({
  type,
  payload,
  failure,
}: StoredEntry): boolean {
  const question = opDefinition(type).askInstead?.(payload)
  return !failure?.clashes && (!question || question.code !== failure?.code)
}
