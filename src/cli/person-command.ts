import { text } from 'node:stream/consumers'
import type { Command } from 'commander'

import { PERMISSIONS } from '@film-crew/domain/access'

import {
  addPerson,
  changePerson,
  inventPassword,
  listPeople,
  readPermissionList,
  replacePassword,
  requirePersonByEmail,
  hashNewPassword,
  setPersonDisabled,
} from '#/features/accounts/person-service.ts'
import { print } from './output.ts'
import { withCompany } from './with-company.ts'

interface PasswordOptions {
  passwordStdin?: boolean
}

// Never an argument, which other users of the machine and the shell's history would see.
const PASSWORD_OPTION = [
  '--password-stdin',
  'read the password from standard input; else one is generated and printed once',
] as const

async function choosePassword({
  passwordStdin,
}: PasswordOptions): Promise<{ password: string; notice: string }> {
  if (passwordStdin)
    return {
      password: (await text(process.stdin)).replace(/\r?\n$/, ''),
      notice: '',
    }
  const password = inventPassword()
  return { password, notice: `\nPassword: ${password}` }
}

const formatPermissions = (permissions: string[]): string =>
  permissions.join(', ') || 'none'

export function addPersonCommand(program: Command): void {
  const person = program
    .command('person')
    .description('add and change accounts')

  person
    .command('add <email>')
    .description('add a person')
    .requiredOption('--name <name>', 'full name, as on timesheets')
    .option('--permissions <list>', `any of ${PERMISSIONS.join(', ')}`, 'hours')
    .option(...PASSWORD_OPTION)
    .action(
      async (
        email: string,
        options: PasswordOptions & { name: string; permissions: string },
        command: Command,
      ) => {
        const permissions = readPermissionList(options.permissions)
        const { password, notice } = await choosePassword(options)
        const passwordHash = await hashNewPassword(password)
        await withCompany(command, 'writes', async (scope) => {
          const added = await addPerson(
            scope,
            { email, name: options.name, permissions },
            passwordHash,
          )
          print(
            `Added ${added.name} <${added.email}>: ${formatPermissions(permissions)}${notice}`,
          )
        })
      },
    )

  person
    .command('password <email>')
    .description('set a new password and end the person’s sessions')
    .option(...PASSWORD_OPTION)
    .action(
      async (email: string, options: PasswordOptions, command: Command) => {
        const { password, notice } = await choosePassword(options)
        await withCompany(command, 'reads', async (scope) => {
          await replacePassword(
            scope,
            await requirePersonByEmail(scope, email),
            password,
          )
          print(`Changed the password of ${email}${notice}`)
        })
      },
    )

  person
    .command('permissions <email> <list...>')
    .description('replace the person’s permissions; "none" removes them all')
    .action(
      (email: string, list: string[], _options: unknown, command: Command) =>
        withCompany(command, 'reads', async (scope) => {
          const permissions = readPermissionList(list.join(' '))
          await changePerson(
            scope,
            (await requirePersonByEmail(scope, email)).id,
            { permissions },
          )
          print(`${email}: ${formatPermissions(permissions)}`)
        }),
    )

  for (const [verb, disabled] of [
    ['disable', true],
    ['enable', false],
  ] as const) {
    person
      .command(`${verb} <email>`)
      .description(
        disabled
          ? 'stop a person from signing in; their records stay'
          : 'let a person sign in again',
      )
      .action((email: string, _options: unknown, command: Command) =>
        withCompany(command, 'reads', async (scope) => {
          await setPersonDisabled(
            scope,
            (await requirePersonByEmail(scope, email)).id,
            disabled,
          )
          print(`${email} is ${verb}d`)
        }),
      )
  }

  person
    .command('list')
    .description('list everyone, with their permissions')
    .action((_options: unknown, command: Command) =>
      withCompany(command, 'reads', async (scope) => {
        for (const { email, name, permissions, disabled } of await listPeople(
          scope,
        )) {
          print(
            `${email}\t${name}\t${disabled ? 'disabled' : formatPermissions(permissions)}`,
          )
        }
      }),
    )
}
