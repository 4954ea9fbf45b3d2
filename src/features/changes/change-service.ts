import { TZDate } from '@date-fns/tz'
import { format } from 'date-fns/format'

import {
  agreeOn,
  formatGroup,
  isPendingValue,
  mergeWithStored,
  pickFields,
} from '@film-crew/domain/corrections'
import { RefusalError } from '@film-crew/domain/refusal'
import { excerptOf } from '@film-crew/domain/text'
import type {
  Correction,
  LinkedFields,
  HasBase,
  RecordKind,
  Values,
} from '@film-crew/domain/corrections'
import type { Clash } from '@film-crew/domain/refusal'

import type { Scope, UserScope } from '#/lib/company.ts'
import type { CorrectionHandler } from '#/lib/op-handlers.ts'
import { selectChanges, upsertChanges } from './change-store.ts'
import type { LastChange } from './change-store.ts'

const firstField = ({ fields }: LinkedFields): string => fields[0] ?? ''

/** Correcting ops get this by themselves. Call it where another op changes such a record on the side. */
export async function recordChanges(
  { db, user, sessionId, now }: UserScope,
  kind: RecordKind,
  recordId: string,
  before: object,
  after: object,
): Promise<void> {
  const rows = kind.groups
    .filter(({ fields }) => !agreeOn(fields, { ...before }, { ...after }))
    .map((group) => ({
      recordKind: kind.name,
      recordId,
      field: firstField(group),
      values: pickFields(group.fields, after),
      userId: user.id,
      sessionId: sessionId ?? null,
      at: now,
    }))
  if (rows.length > 0) await upsertChanges(db, rows)
}

function authorOf({ user, sessionId }: UserScope, change: LastChange): string {
  if (change.userId !== user.id) return change.userName
  return change.sessionId === sessionId ? 'You' : 'Your other phone'
}

function explainClash(
  { timeZone }: Scope,
  { label, storedText, changed }: Clash,
): string {
  const value = `“${excerptOf(storedText)}”`
  // An abbreviation, such as VIN, keeps its capitals.
  const what = label.replace(/^.(?=[a-z])/, (first) => first.toLowerCase())
  if (!changed) return `The server now has ${value} as the ${what}.`
  const when = format(new TZDate(changed.at, timeZone), "EEE d MMM 'at' HH:mm")
  return `${changed.by} changed the ${what} to ${value} on ${when}.`
}

async function refuseClashes(
  scope: UserScope,
  { record, idOf }: Correction,
  payload: HasBase,
  stored: Values,
  groups: LinkedFields[],
): Promise<void> {
  if (groups.length === 0) return
  const id = idOf(payload)
  const changes = await selectChanges(scope.db, record.name, id)
  const clashes = groups.flatMap((group): Clash[] => {
    const change = changes.find(
      ({ field, values }) =>
        field === firstField(group) && agreeOn(group.fields, values, stored),
    )
    // What the server worked out for its author is as they left it, until someone changes it.
    if (!change && isPendingValue(payload.base?.[firstField(group)])) return []
    return [
      {
        label: group.label,
        stored: pickFields(group.fields, stored),
        storedText: formatGroup(group, stored),
        changed: change
          ? { by: authorOf(scope, change), at: change.at.toISOString() }
          : null,
      },
    ]
  })
  if (clashes.length === 0) return
  const message = clashes.map((clash) => explainClash(scope, clash)).join(' ')
  throw new RefusalError(409, 'changed_meanwhile', message, id, clashes)
}

/** Applies only what the author changed, and only if that is still as they saw it. */
export async function applyCorrection(
  scope: UserScope,
  correction: Correction,
  handler: CorrectionHandler<never>,
  entry: HasBase,
): Promise<unknown> {
  const stored = await handler.lock(scope, entry as never)
  const { payload, clashes } = mergeWithStored(correction, entry, stored)
  await refuseClashes(scope, correction, entry, { ...stored }, clashes)
  if (!payload) return null
  const result = await handler.apply(scope, payload as never, stored as never)
  if (stored && !correction.removes) {
    const after = await handler.lock(scope, entry as never)
    const id = correction.idOf(entry)
    await recordChanges(scope, correction.record, id, stored, after ?? stored)
  }
  return result
}
