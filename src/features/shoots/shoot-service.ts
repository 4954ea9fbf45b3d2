import { z } from 'zod'

import { nameField } from '@film-crew/domain/fields'
import { noSuch, parseOrRefuse } from '@film-crew/domain/refusal'
import {
  minTurnaroundField,
  standardDayField,
} from '@film-crew/domain/shoots/shoot-contract'
import type { Shoot, Subproject } from '@film-crew/domain/shoots/shoot-contract'

import { inTransaction } from '#/lib/company.ts'
import type { Scope } from '#/lib/company.ts'
import {
  insertSubprojects,
  selectShoot,
  selectShoots,
  selectSubprojects,
  upsertShoot,
} from './shoot-store.ts'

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

/** Adds a shoot, or updates the one of that name. What is left out stays as it is, subprojects included. */
export function saveShoot(
  scope: Scope,
  input: z.input<typeof shootDetailsSchema>,
): Promise<Shoot> {
  const { subprojects, ...details } = parseOrRefuse(shootDetailsSchema, input)
  return inTransaction(scope, async ({ db }) => {
    const saved = await upsertShoot(db, details)
    await insertSubprojects(db, saved.id, subprojects)
    return saved
  })
}
