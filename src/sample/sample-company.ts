import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import type { Permission } from '@film-crew/domain/access'
import type { User } from '@film-crew/domain/accounts/account-contract'

import {
  addPerson,
  inventPassword,
  listPeople,
  hashNewPassword,
} from '#/features/accounts/person-service.ts'
import { saveShoot } from '#/features/shoots/shoot-service.ts'
import { inTransaction, scopeOf } from '#/lib/company.ts'
import type { Company, Scope } from '#/lib/company.ts'
import { addSampleFleet } from './sample-fleet.ts'
import { addSampleHours } from './sample-hours.ts'
import { addSampleOffice } from './sample-office.ts'
import { addSampleWarehouse } from './sample-warehouse.ts'
import type { SampleBasics } from './sample-basics.ts'

export interface SampleSignIn {
  email: string
  password: string
  permissions: Permission[]
}

async function addSampleBasics(
  scope: Scope,
  signIns: SampleSignIn[],
): Promise<SampleBasics> {
  async function addRole(
    role: string,
    name: string,
    permissions: Permission[],
  ): Promise<User> {
    const signIn = {
      email: `${role}@example.com`,
      password: inventPassword(),
      permissions,
    }
    signIns.push(signIn)
    return addPerson(
      scope,
      { email: signIn.email, name, permissions },
      await hashNewPassword(signIn.password),
    )
  }
  return {
    people: {
      all: await addRole('all', 'Sample Producer', [
        'hours',
        'warehouse',
        'fleet',
        'tech',
        'office',
      ]),
      crew: await addRole('crew', 'Sample Crew', ['hours']),
      warehouse: await addRole('warehouse', 'Sample Storekeeper', [
        'hours',
        'warehouse',
      ]),
      fleet: await addRole('fleet', 'Sample Driver', ['hours', 'fleet']),
      tech: await addRole('tech', 'Sample Technician', ['tech']),
      office: await addRole('office', 'Sample Coordinator', ['office']),
    },
    shoots: {
      feature: await saveShoot(scope, {
        name: 'Faro Norte',
        subprojects: ['Main unit', 'Second unit'],
      }),
      spot: await saveShoot(scope, {
        name: 'Café Ibérico spot',
        standardDayHours: 8.5,
        minTurnaroundHours: 11,
      }),
      closed: await saveShoot(scope, { name: 'Salt Flats', active: false }),
    },
  }
}

/** Fills an empty company with the sample, dated from today, and returns its sign-ins. */
export async function ensureSampleCompany(
  company: Company,
): Promise<SampleSignIn[]> {
  const signInsFile = join(company.dataFolder, 'sign-ins.json')
  await inTransaction(scopeOf(company), async (scope) => {
    if ((await listPeople(scope)).length > 0) return
    const signIns: SampleSignIn[] = []
    const basics = await addSampleBasics(scope, signIns)
    await addSampleHours(scope, basics)
    await addSampleOffice(scope, basics)
    await addSampleFleet(scope, basics)
    await addSampleWarehouse(scope, basics)
    await writeFile(signInsFile, JSON.stringify(signIns), { mode: 0o600 })
  })
  return JSON.parse(await readFile(signInsFile, 'utf8')) as SampleSignIn[]
}
