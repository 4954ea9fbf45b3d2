import { opDefinition } from '@film-crew/domain/ops'

import type { QueueEntry, StoredEntry } from './queue-entry.ts'

export function keyMadeBy({ type, payload }: StoredEntry): string | null {
  return opDefinition(type).makes?.(payload) ?? null
}

export function timeOf({ type, payload }: StoredEntry): string | undefined {
  return opDefinition(type).happensAt?.(payload) ?? undefined
}

/** Null for an entry that corrects nothing. */
export function recordIdOf({ type, payload }: StoredEntry): string | null {
  return opDefinition(type).corrects?.idOf(payload) ?? null
}

const placeOf = (entry: StoredEntry): number =>
  entry.replacedOrder ?? entry.order
const msOf = (time: string | undefined, unknown: number): number =>
  time ? Date.parse(time) : unknown

/** Of the entries that make one key, the one that an entry means: the latest before it. */
function findMaker(
  entry: StoredEntry,
  makers: readonly StoredEntry[],
): StoredEntry | undefined {
  const time = msOf(timeOf(entry), Number.MAX_SAFE_INTEGER)
  const maker = makers
    .filter(
      (other) =>
        placeOf(other) < placeOf(entry) && msOf(timeOf(other), 0) <= time,
    )
    .sort((one, other) => msOf(timeOf(one), 0) - msOf(timeOf(other), 0))
    .at(-1)
  if (!maker?.overtakenAt) return maker
  const overtaken = Date.parse(maker.overtakenAt)
  const liesBetween = msOf(timeOf(maker), 0) <= overtaken && overtaken <= time
  return liesBetween ? undefined : maker
}

/** In the order of sending. An entry is held only for a failed or held one that makes what it needs. */
export function withStates(entries: readonly StoredEntry[]): QueueEntry[] {
  const makers = new Map<string, StoredEntry[]>()
  const stopped = new Set<string>()
  return [...entries]
    .sort((one, other) => placeOf(one) - placeOf(other))
    .map((entry) => {
      const needs = opDefinition(entry.type).needs?.(entry.payload) ?? []
      const waitsFor = needs.flatMap(
        (key) => findMaker(entry, makers.get(key ?? '') ?? [])?.slot ?? [],
      )
      const isHeld = waitsFor.some((slot) => stopped.has(slot))
      if (entry.failure || isHeld) stopped.add(entry.slot)
      const key = keyMadeBy(entry)
      if (key) makers.set(key, [...(makers.get(key) ?? []), entry])
      const state = entry.failure ? 'failed' : isHeld ? 'held' : 'waiting'
      return { ...entry, state, waitsFor } as QueueEntry
    })
    .sort((one, other) => one.order - other.order)
}

/** The entries that need one, and those that need them. */
export function followersOf(
  slot: string,
  entries: readonly QueueEntry[],
): QueueEntry[] {
  const direct = entries.filter(({ waitsFor }) => waitsFor.includes(slot))
  return [
    ...new Set(
      direct.flatMap((entry) => [entry, ...followersOf(entry.slot, entries)]),
    ),
  ]
}

/** The failed entry at the root of what a held one waits for. */
export function blockerOf(
  { waitsFor }: Pick<QueueEntry, 'waitsFor'>,
  entries: readonly QueueEntry[],
): QueueEntry | undefined {
  const stopped = entries.find(
    (other) => waitsFor.includes(other.slot) && !countsAsState(other),
  )
  return stopped?.state === 'held' ? blockerOf(stopped, entries) : stopped
}

/** Failed and held entries never show as a record's state, and never count in a total. */
export function countsAsState({ state }: Pick<QueueEntry, 'state'>): boolean {
  return state === 'waiting' || state === 'sent'
}

export function isUnsent({ state }: Pick<QueueEntry, 'state'>): boolean {
  return state === 'waiting' || state === 'held'
}

export function isWaiting({ state }: Pick<QueueEntry, 'state'>): boolean {
  return state === 'waiting'
}
