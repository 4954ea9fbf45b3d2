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
  listPeople,
  readPermissionList,
  hashNewPassword,
} from '#/features/accounts/person-service.ts'
import { columnReadBy, lineColumn } from './columns.ts'
import { differences, hasFields, inSlices } from './import-plan.ts'
import { addPeople, changePeople } from './import-store.ts'
import type { Importer, Progress } from './import-plan.ts'
import type { NewPerson } from './import-store.ts'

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

async function sealAll(
  people: NewPerson[],
  progress: Progress,
): Promise<NewPerson[]> {
  const sealed: NewPerson[] = []
  const waiting = people.values()
  // One core is left to the server.
  const lanes = Math.max(1, availableParallelism() - 1)
  await Promise.all(
    Array.from({ length: lanes }, async () => {
      for (const one of waiting) {
        const password = await hashNewPassword(one.password)
        sealed.push({ ...one, password })
        progress('Sealing passwords', sealed.length, people.length)
      }
    }),
  )
  return sealed
}

export const peopleImporter: Importer<typeof columns> = {
  noun: ['person', 'people'],
  layout: { columns, key: 'email', identify: (email) => email },
  plan: async (scope, { rows, problems }) => {
    const people = new Map(
      (await listPeople(scope)).map((one) => [one.email, one]),
    )
    const added: NewPerson[] = []
    const changed: Parameters<typeof changePeople>[0] = []
    const invented: string[] = []
    for (const { number, key: email, values } of rows) {
      const name = values.name ?? undefined
      const permissions = values.permissions === null ? [] : values.permissions
      const stored = people.get(email)
      if (stored) {
        const changes = differences(stored, { name, permissions })
        if (hasFields(changes)) changed.push({ id: stored.id, ...changes })
      } else if (name) {
        const password = values.password ?? inventPassword()
        if (!values.password) invented.push(`${email}\t${password}`)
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
        ...inSlices(await sealAll(added, progress), addPeople),
        ...inSlices(changed, changePeople),
      ],
      receipt:
        invented.length > 0
          ? ['', 'Passwords, shown only this once:', ...invented]
          : [],
    }
  },
}
