import { randomUUID } from 'node:crypto'
import { z } from 'zod'

import { nameField } from '@film-crew/domain/fields'
import { brokenRule, noSuch, parseOrRefuse } from '@film-crew/domain/refusal'
import {
  SHOOT_RECORD,
  SUBPROJECT_RECORD,
  formatHours,
  minTurnaroundField,
  standardDayField,
} from '@film-crew/domain/shoots/shoot-contract'
import { foldText } from '@film-crew/domain/text'
import type { Shoot, Subproject } from '@film-crew/domain/shoots/shoot-contract'

import {
  describeChanges,
  recordActions,
} from '#/features/accounts/action-service.ts'
import { inTransaction } from '#/lib/company.ts'
import type { ActorScope, Scope } from '#/lib/company.ts'
import {
  lockShoots,
  selectShoot,
  selectShoots,
  selectSubprojects,
  upsertShoot,
  upsertSubproject,
} from './shoot-store.ts'
import type { ShootDetails } from './shoot-store.ts'

export { shootStatements } from './shoot-store.ts'
export type { ShootChange } from './shoot-store.ts'

const shootDetailsSchema = z.object({
  name: nameField,
  standardDayHours: standardDayField.optional(),
  minTurnaroundHours: minTurnaroundField.optional(),
  active: z.boolean().optional(),
  subprojects: z.array(nameField).default([]),
})

export function listShoots({ db }: Scope): Promise<Shoot[]> {
  return selectShoots(db)
}

export function listSubprojects(
  { db }: Scope,
  shootId?: string,
): Promise<Subproject[]> {
  return selectSubprojects(db, shootId)
}

export function findShootByName(
  { db }: Scope,
  name: string,
): Promise<Shoot | undefined> {
  return selectShoot(db, { name })
}

export async function requireShootByName(
  scope: Scope,
  name: string,
): Promise<Shoot> {
  const found = await findShootByName(scope, name)
  if (!found) throw noSuch(`Shoot "${name}"`)
  return found
}

export async function requireShoot({ db }: Scope, id: string): Promise<Shoot> {
  const found = await selectShoot(db, { id })
  if (!found) throw noSuch('Shoot')
  return found
}

export async function lockShoot(
  { db }: Scope,
  { id }: { id: string },
): Promise<Shoot | undefined> {
  await lockShoots(db)
  return selectShoot(db, { id })
}

/** Adds or changes a shoot that `lockShoot` has looked for. Logged days keep the figures that they were saved with. */
export async function storeShoot(
  scope: ActorScope,
  details: ShootDetails & { id: string },
  stored: Shoot | undefined,
): Promise<Shoot> {
  const { id, name, standardDayHours, minTurnaroundHours, active } = details
  const namesake = await findShootByName(scope, name)
  if (namesake && namesake.id !== id)
    throw brokenRule(
      'shoot_name_taken',
      `There is already a shoot called ${namesake.name}`,
      namesake.id,
    )
  const saved = await upsertShoot(scope.db, {
    id,
    name,
    standardDayHours,
    minTurnaroundHours,
    active,
  })
  const changes = stored
    ? describeChanges(SHOOT_RECORD, stored, saved)
    : [
        `Added, with a day of ${formatHours(saved.standardDayHours)} and a turnaround of ${formatHours(saved.minTurnaroundHours)}`,
      ]
  await recordActions(scope, id, ...changes)
  return saved
}

export async function lockSubproject(
  scope: Scope,
  { id }: { id: string },
): Promise<Subproject | undefined> {
  await lockShoots(scope.db)
  return (await listSubprojects(scope)).find((one) => one.id === id)
}

async function findSubproject(
  scope: Scope,
  { shootId, name }: Omit<Subproject, 'id'>,
): Promise<Subproject | undefined> {
  const siblings = await listSubprojects(scope, shootId)
  return siblings.find((one) => foldText(one.name) === foldText(name))
}

/** Adds or renames a subproject that `lockSubproject` has looked for. */
export async function storeSubproject(
  scope: ActorScope,
  entry: Subproject,
  stored: Subproject | undefined,
): Promise<void> {
  await requireShoot(scope, entry.shootId)
  if (stored && stored.shootId !== entry.shootId)
    throw brokenRule(
      'subproject_moved',
      'A subproject can’t move to another shoot',
    )
  const namesake = await findSubproject(scope, entry)
  if (namesake && namesake.id !== entry.id)
    throw brokenRule(
      'subproject_name_taken',
      `The shoot already has a subproject called ${namesake.name}`,
      namesake.id,
    )
  await upsertSubproject(scope.db, entry)
  const changes = stored
    ? describeChanges(SUBPROJECT_RECORD, stored, entry)
    : [`Added the subproject ${entry.name}`]
  await recordActions(scope, entry.shootId, ...changes)
}

/** Adds a shoot, or updates the one of that name. What is left out stays as it is, subprojects included. */
export function saveShoot(
  scope: ActorScope,
  input: z.input<typeof shootDetailsSchema>,
): Promise<Shoot> {
  const { subprojects, ...details } = parseOrRefuse(shootDetailsSchema, input)
  return inTransaction(scope, async (transaction) => {
    await lockShoots(transaction.db)
    const stored = await findShootByName(transaction, details.name)
    const id = stored?.id ?? randomUUID()
    const saved = await storeShoot(transaction, { ...details, id }, stored)
    for (const name of subprojects) {
      const added = { id: randomUUID(), shootId: id, name }
      if (!(await findSubproject(transaction, added)))
        await storeSubproject(transaction, added, undefined)
    }
    return saved
  })
}
