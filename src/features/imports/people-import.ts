import { randomUUID } from 'node:crypto'
import { availableParallelism } from 'node:os'

import {
  emailField,
  newPasswordField,
} from '@film-crew/domain/accounts/account-contract'
import {
  LAST_OFFICE_MESSAGE,
  PERSON_RECORD,
  formatPermissions,
  isOfficeAccount,
  removesLastOffice,
} from '@film-crew/domain/accounts/person'
import { nameField } from '@film-crew/domain/fields'
import {
  codeColumn,
  columnReadBy,
  lineColumn,
} from '@film-crew/domain/imports/columns'
import { explainIssues, parseOrRefuse } from '@film-crew/domain/refusal'

import { describeChanges } from '#/features/accounts/action-service.ts'
import { actionStatements } from '#/features/accounts/bulk-service.ts'
import {
  inventPassword,
  changedPeopleStatements,
  listPeople,
  newPeopleStatements,
  readPermissionList,
  hashNewPassword,
} from '#/features/accounts/person-service.ts'
import type { Changes } from '#/db/bulk-write.ts'
import type { RecordActions } from '#/features/accounts/bulk-service.ts'
import type { NewPerson, Person } from '#/features/accounts/person-service.ts'
import { ChangeList, fieldChanges } from './change-list.ts'
import { HEADER_GUESSES } from './header-guesses.ts'
import { differences, hasFields, inSlices } from './import-plan.ts'
import type { GeneratedPassword, Importer, Progress } from './import-plan.ts'
import type { Problems } from './problems.ts'
import type { SheetRow } from './sheet.ts'

type Newcomer = Omit<NewPerson, 'passwordHash'> & { password?: string }

const columns = {
  email: { ...lineColumn(emailField), aliases: ['email address'] },
  name: { ...lineColumn(nameField), aliases: ['full name'] },
  first_name: lineColumn(nameField),
  last_name: lineColumn(nameField),
  second_last_name: lineColumn(nameField),
  permissions: {
    ...columnReadBy(readPermissionList),
    aliases: ['permission'],
  },
  department: lineColumn(nameField),
  payroll_number: {
    ...codeColumn(nameField),
    aliases: ['payroll no', 'payroll'],
  },
  password: {
    ...columnReadBy((text) => parseOrRefuse(newPasswordField, text)),
    secret: true,
  },
}

/** A whole name comes before its parts. A part alone names a newcomer, and renames nobody. */
function nameIn(
  { number, values }: SheetRow<typeof columns>,
  isNew: boolean,
  problems: Problems,
): string | undefined {
  const { name, first_name: first, last_name: last } = values
  if (name || !(isNew || (first && last))) return name ?? undefined
  const joined = [first, last, values.second_last_name]
    .filter(Boolean)
    .join(' ')
  const { data, error } = nameField.safeParse(joined)
  if (error)
    problems.add(
      number,
      'name',
      joined ? explainIssues(error) : 'Required for a new person',
    )
  return data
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
        const passwordHash = password ? await hashNewPassword(password) : null
        hashed.push({ ...details, passwordHash })
        if (password)
          progress('Hashing passwords', hashed.length, people.length)
      }
    }),
  )
  return hashed
}

/** The office edits these too, so only an empty cell of permissions clears anything. */
function detailsIn({ values }: SheetRow<typeof columns>): Partial<Person> {
  return {
    permissions: values.permissions === null ? [] : values.permissions,
    department: values.department ?? undefined,
    payrollNumber: values.payroll_number ?? undefined,
  }
}

export const peopleImporter: Importer<typeof columns> = {
  layout: {
    columns,
    guesses: HEADER_GUESSES.people,
    key: 'email',
    identify: (email) => email,
  },
  plan: async (scope, { rows, problems }) => {
    const people = await listPeople(scope)
    const byEmail = new Map(people.map((one) => [one.email, one]))
    const added: Newcomer[] = []
    const changed: Changes<Person>[] = []
    const actions: RecordActions[] = []
    const passwords: GeneratedPassword[] = []
    const list = new ChangeList()
    let lastRowToLeaveOffice = 0
    for (const row of rows) {
      const { key: email, values } = row
      const stored = byEmail.get(email)
      const name = nameIn(row, !stored, problems)
      const details = detailsIn(row)
      if (stored) {
        const changes = differences(stored, { name, ...details })
        if (!hasFields(changes)) continue
        const saved = { ...stored, ...changes }
        if (isOfficeAccount(stored) && !isOfficeAccount(saved))
          lastRowToLeaveOffice = row.number
        changed.push({ id: stored.id, ...changes })
        actions.push({
          recordId: stored.id,
          texts: describeChanges(PERSON_RECORD, stored, saved),
        })
        list.noteChanged(row, stored.name, () =>
          fieldChanges(row, stored, changes),
        )
      } else if (name) {
        // Nobody in the office sees another's password: those whom it adds are invited.
        const password = scope.user
          ? undefined
          : (values.password ?? inventPassword())
        if (password && !values.password) passwords.push({ email, password })
        const { permissions = ['hours'] } = details
        const id = randomUUID()
        added.push({ ...details, id, email, name, permissions, password })
        actions.push({
          recordId: id,
          texts: [
            `Imported, with permissions: ${formatPermissions(permissions)}`,
          ],
        })
        list.noteAdded(row, name)
      }
    }
    // A newcomer takes over only with a password, since nobody would be left to invite them.
    const successors = added.flatMap((one) =>
      one.password ? { ...one, disabled: false } : [],
    )
    if (removesLastOffice([...people, ...successors], changed))
      problems.add(lastRowToLeaveOffice, 'permissions', LAST_OFFICE_MESSAGE)
    return {
      list,
      passwords,
      prepare: async (progress) => [
        ...inSlices(await hashPasswords(added, progress), newPeopleStatements),
        ...inSlices(changed, changedPeopleStatements),
        ...inSlices(actions, (some) => actionStatements(scope, some)),
      ],
    }
  },
}
