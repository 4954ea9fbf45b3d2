// An entry changes only what its author changed, and only if that is still as they saw it.
import { z } from 'zod'

/** Fields of a record, named as in reads. */
export type Values = Record<string, unknown>

export const baseField = z
  .record(z.string(), z.unknown())
  .nullish()
  .describe('The record’s fields as the author saw them')

export interface HasBase {
  base?: Values | null
}

/** A record as the author saw it, as they want it, and as it is now. */
export type Versions<TValues = Values> = Record<
  'base' | 'wanted' | 'stored',
  TValues
>

/** Fields that only make sense together, and so are judged together. */
export interface LinkedFields {
  label: string
  fields: readonly string[]
  /** Gets a stored record, or an entry's values with its `about`. */
  format: (values: never) => string
  /** The values with both people's changes, if those make sense together. Without it, they never do. */
  combine?: (versions: never) => Values | null
  /** Whether the author added to an amount. Someone who set it to the same total has then made another change. */
  isAddition?: (versions: Versions) => boolean
}

export interface RecordKind {
  name: string
  groups: readonly LinkedFields[]
  /** An entry for a removed record is left to its op's own rules. */
  isRemoved?: (record: never) => boolean
}

export interface Correction<TPayload = unknown> {
  record: RecordKind
  idOf: (payload: TPayload) => string
  /** What it asks for; by default, the payload. A field that is undefined is left alone. */
  values?: (payload: TPayload) => Values
  /** Puts stored values into the payload; by default, under their own names. Null when nothing is left to do. */
  withValues?: (payload: TPayload, values: Values) => TPayload | null
  /** It ends the whole record, so all of that must be as its author saw it. */
  removes?: true
}

export function singleField(name: string, label: string): LinkedFields {
  return {
    label,
    fields: [name],
    format: (values: Values) => String(values[name] ?? ''),
  }
}

/** Stands for a value that only the server can work out, such as the id of a typed shoot. */
export function pendingValue(clue: string): { pending: string } {
  return { pending: clue }
}

export function isPendingValue(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'pending' in value
}

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:[\d.]+)?(Z|[+-]\d\d:\d\d)$/

/** Blanks are all alike, and an instant is the same in any offset. */
function comparable(value: unknown): unknown {
  if (typeof value === 'string')
    return INSTANT.test(value) ? Date.parse(value) : value || null
  if (typeof value !== 'object' || value === null) return value ?? null
  const parts = Object.entries(value)
    .sort(([one], [other]) => one.localeCompare(other))
    .map(([key, part]) => [key, comparable(part)])
  return parts.length > 0 ? parts : null
}

export function agreeOn(
  fields: readonly string[],
  one: Values,
  other: Values,
): boolean {
  const textOf = (values: Values): string =>
    JSON.stringify(fields.map((field) => comparable(values[field])))
  return textOf(one) === textOf(other)
}

export function pickFields(fields: readonly string[], from: object): Values {
  return Object.fromEntries(
    Object.entries(from).filter(
      ([field, value]) => fields.includes(field) && value !== undefined,
    ),
  )
}

const givenIn = ({ fields }: LinkedFields, values: Values): string[] =>
  fields.filter((field) => values[field] !== undefined)

/** What a form sends as `base`: the record as it opened. */
export function baseOf({ groups }: RecordKind, record: object): Values {
  return pickFields(
    groups.flatMap(({ fields }) => fields),
    record,
  )
}

export function valuesOf(correction: Correction, payload: HasBase): Values {
  if (correction.removes) return {}
  return correction.values?.(payload) ?? { ...payload }
}

/** The groups in which an entry asks for something other than what its author saw. */
export function groupsChangedBy(
  correction: Correction,
  payload: HasBase,
): LinkedFields[] {
  const wanted = valuesOf(correction, payload)
  return correction.record.groups.filter(
    (group) => !agreeOn(givenIn(group, wanted), wanted, payload.base ?? {}),
  )
}

export function formatGroup(group: LinkedFields, values: object): string {
  return group.format(values as never) || 'Nothing'
}

function withValues<TPayload extends HasBase>(
  correction: Correction,
  payload: TPayload,
  values: Values,
): TPayload | null {
  if (Object.keys(values).length === 0) return payload
  return correction.withValues
    ? (correction.withValues(payload, values) as TPayload | null)
    : { ...payload, ...values }
}

export interface Merge<TPayload> {
  /** With the stored values of what the author left alone. Null when nothing is left to do. */
  payload: TPayload | null
  /** What both the author and someone else changed. */
  clashes: LinkedFields[]
}

export function mergeWithStored<TPayload extends HasBase>(
  correction: Correction,
  payload: TPayload,
  record: object | undefined,
): Merge<TPayload> {
  const { base } = payload
  if (!base || !record || correction.record.isRemoved?.(record as never))
    return { payload, clashes: [] }
  const stored = record as Values
  const wanted = valuesOf(correction, payload)
  const kept: Values = {}
  const clashes = correction.record.groups.filter((group) => {
    const isAsSeen = agreeOn(givenIn(group, base), base, stored)
    if (correction.removes) return !isAsSeen
    const asked = givenIn(group, wanted)
    const isSameChange =
      agreeOn(asked, wanted, stored) &&
      !group.isAddition?.({ base, wanted, stored })
    if (isAsSeen || isSameChange) return false
    const isLeftAlone = agreeOn(asked, wanted, { ...stored, ...base })
    if (isLeftAlone) Object.assign(kept, pickFields(group.fields, stored))
    return !isLeftAlone
  })
  return { payload: withValues(correction, payload, kept), clashes }
}

/**
 * The entry again, once its author has seen the stored values of each clash, and given way on some.
 * Null when none of their changes is left.
 */
export function settleClashes<TPayload extends HasBase>(
  correction: Correction,
  payload: TPayload,
  seen: Values,
  givenWayTo: Values,
): TPayload | null {
  const base = { ...payload.base, ...seen }
  if (Object.keys(givenWayTo).length === 0) return { ...payload, base }
  const settled = withValues(correction, { ...payload, base }, givenWayTo)
  if (!settled || correction.removes) return null
  return groupsChangedBy(correction, settled).length > 0 ? settled : null
}

/** Each field from whoever changed it. Null when two people changed one differently. */
export function combineFields(
  fields: readonly string[],
  { base, wanted, stored }: Versions,
): Values | null {
  const changedIn = (values: Values): string[] =>
    fields.filter((field) => !agreeOn([field], base, values))
  const mine = pickFields(changedIn(wanted), wanted)
  const contested = changedIn(stored).filter((field) => field in mine)
  return agreeOn(contested, wanted, stored)
    ? { ...pickFields(fields, stored), ...mine }
    : null
}

/** A third way to settle a clash, beside the author's values and the stored ones. */
export function findCombined(
  group: LinkedFields,
  versions: Versions,
): Values | null {
  const both = group.combine?.(versions as never)
  if (!both) return null
  const isOneSide = [versions.wanted, versions.stored].some((side) =>
    agreeOn(group.fields, both, side),
  )
  return isOneSide ? null : both
}

/** An entry's payload, with the correction of its op. */
export interface EnteredChange {
  correction: Correction
  payload: HasBase
}

/**
 * Whether nothing of an earlier entry for the same record is lost with it: each thing that it changed, the later
 * one asks for too, or its author saw and has changed again.
 */
export function carriesChangesOf(
  later: EnteredChange,
  earlier: EnteredChange,
): boolean {
  const { removes } = later.correction
  if (earlier.correction.removes) return removes === true
  // With no base, a removal is of whatever the record holds.
  if (removes && !later.payload.base) return true
  const promised = valuesOf(earlier.correction, earlier.payload)
  const wanted = valuesOf(later.correction, later.payload)
  return groupsChangedBy(earlier.correction, earlier.payload).every((group) => {
    const asked = givenIn(group, promised)
    const hasLastWord =
      removes ?? asked.every((field) => wanted[field] !== undefined)
    return (
      hasLastWord &&
      [later.payload.base ?? {}, wanted].some((values) =>
        agreeOn(asked, promised, values),
      )
    )
  })
}

/** For an entry that carries the changes of one that never arrived. They are judged against what that one saw. */
export function withBaseOfEarlier<TPayload extends HasBase>(
  payload: TPayload,
  earlier: EnteredChange,
): TPayload {
  const promised = valuesOf(earlier.correction, earlier.payload)
  const seen = payload.base ?? {}
  const base: Values = {}
  for (const group of earlier.correction.record.groups) {
    const asked = givenIn(group, promised)
    const sawPromise = asked.length > 0 && agreeOn(asked, promised, seen)
    const source = sawPromise ? (earlier.payload.base ?? {}) : seen
    Object.assign(base, pickFields(group.fields, source))
  }
  return { ...payload, base: Object.keys(base).length > 0 ? base : undefined }
}
