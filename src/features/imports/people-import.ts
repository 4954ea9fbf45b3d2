import { randomUUID } from 'node:crypto'
import { availableParallelism } from 'node:os'

import {
  emailField,
  newPasswordField,
} from '@film-crew/domain/accounts/account-contract'
import { nameField } from '@film-crew/domain/fields'
import { parseOrRefuse } from '@film-crew/domain/refusal'

import {
  inventPassword,
  changedPeopleStatements,
  listPeople,
  newPeopleStatements,
  readPermissionList,
  hashNewPassword,
} from '#/features/accounts/person-service.ts'
import type { Changes } from '#/db/bulk-write.ts'
import type { NewPerson, Person } from '#/features/accounts/person-service.ts'
import { columnReadBy, lineColumn } from '@film-crew/domain/imports/columns'
import { differences, hasFields, inSlices } from './import-plan.ts'
import type { GeneratedPassword, Importer, Progress } from './import-plan.ts'

type Newcomer = Omit<NewPerson, 'passwordHash'> & { password: string }

const columns = {
  email: { ...lineColumn(emailField), aliases: ['email address'] },
  name: { ...lineColumn(nameField), aliases: ['full name'] },
  permissions: {
    ...columnReadBy(readPermissionList),
    aliases: ['permission'],
  },
  password: {
    ...columnReadBy((text) => parseOrRefuse(newPasswordField, text)),
    secret: true,
  },
}

async function hashPasswords(
  people: Newcomer[],
  progress: Progress,
): Promise<NewPerson[]> {
  const hashed: NewPerson[] = []
  const waiting = people.values()
  // One core is left to the server.
  const lanes = Math.max(1, availableParallelism() - 1)
  await Promise.all(
    Array.from({ length: lanes }, async () => {
      for (const { password, ...details } of waiting) {
        const passwordHash = await hashNewPassword(password)
        hashed.push({ ...details, passwordHash })
        progress('Hashing passwords', hashed.length, people.length)
      }
    }),
  )
  return hashed
}

export const peopleImporter: Importer<typeof columns> = {
  layout: { columns, key: 'email', identify: (email) => email },
  plan: async (scope, { rows, problems }) => {
    const people = new Map(
      (await listPeople(scope)).map((one) => [one.email, one]),
    )
    const added: Newcomer[] = []
    const changed: Changes<Person>[] = []
    const passwords: GeneratedPassword[] = []
    for (const { number, key: email, values } of rows) {
      const name = values.name ?? undefined
      const permissions = values.permissions === null ? [] : values.permissions
      const stored = people.get(email)
      if (stored) {
        const changes = differences(stored, { name, permissions })
        if (hasFields(changes)) changed.push({ id: stored.id, ...changes })
      } else if (name) {
        const password = values.password ?? inventPassword()
        if (!values.password) passwords.push({ email, password })
        added.push({
          id: randomUUID(),
          email,
          name,
          permissions: permissions ?? ['hours'],
          password,
        })
      } else problems.add(number, 'name', 'Required for a new person')
    }
    return {
      added: added.length,
      changed: changed.length,
      prepare: async (progress) => [
        ...inSlices(await hashPasswords(added, progress), newPeopleStatements),
        ...inSlices(changed, changedPeopleStatements),
      ],
      passwords,
    }
  },
}
