import { agreeOn, formatGroup } from '@film-crew/domain/corrections'
import type { OfficeAction } from '@film-crew/domain/accounts/account-contract'
import type { RecordKind } from '@film-crew/domain/corrections'

import type { ActorScope, Scope } from '#/lib/company.ts'
import { insertActions, selectActions } from './action-store.ts'

/** Adds lines to the history of a person, a shoot or the company. */
export function recordActions(
  { db, user, now }: ActorScope,
  recordId: string,
  ...texts: string[]
): Promise<void> {
  return insertActions(
    db,
    texts.map((text) => ({ recordId, text, userId: user?.id, at: now })),
  )
}

/** A line for each part that differs, such as "Name: Ana → Ana Ruiz". */
export function describeChanges(
  { groups }: RecordKind,
  before: object,
  after: object,
): string[] {
  return groups
    .filter(({ fields }) => !agreeOn(fields, { ...before }, { ...after }))
    .map(
      (group) =>
        `${group.label}: ${formatGroup(group, before)} → ${formatGroup(group, after)}`,
    )
}

export async function listActions(
  { db }: Scope,
  recordId: string,
): Promise<OfficeAction[]> {
  const actions = await selectActions(db, recordId)
  return actions.map((action) => ({ ...action, at: action.at.toISOString() }))
}
