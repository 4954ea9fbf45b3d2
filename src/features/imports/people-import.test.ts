import { expect, test } from 'vitest'

import { listActions } from '#/features/accounts/action-service.ts'
import { listPeople } from '#/features/accounts/person-service.ts'
import { listShoots, listSubprojects } from '#/features/shoots/shoot-service.ts'
import { importerFor, problemsOf } from '#/testing/import-file.ts'
import { serverForFile } from '#/testing/test-server.ts'

const server = serverForFile()
const importPeople = importerFor(server, 'people')
const importShoots = importerFor(server, 'shoots')
const signIn = (email: string, password?: string) =>
  server.call('/auth/sign-in', { body: { email, password } })

test('new people sign in with the given or the printed password, and a repeat changes nothing', async () => {
  const file =
    'E-mail,Name,Permissions,Password,Desk\nOne@Example.com,Sample One,Hours | fleet,chosen by hand,3\ntwo@example.com,Sample Two,,,4\n'
  expect(await importPeople(file, { dryRun: true })).toContain('2 added')
  expect(await listPeople(server.scope())).toEqual([])

  const printed = await importPeople(file)
  expect(printed).toContain('Columns not read: Desk')
  expect(printed).not.toContain('chosen by hand')
  const invented = /two@example.com\t(.+)/.exec(printed)?.[1]
  expect(
    (await signIn('two@example.com', invented)).body.user.permissions,
  ).toEqual([])

  const repeat = await importPeople(
    file.replace('chosen by hand', 'another password'),
  )
  expect(repeat).toBe(
    '2 people: 0 added, 0 changed, 2 unchanged\nColumns not read: Desk',
  )
  await importPeople('email,name\none@example.com,Sample Renamed\n')
  expect(
    (await signIn('one@example.com', 'chosen by hand')).body.user,
  ).toMatchObject({
    name: 'Sample Renamed',
    permissions: ['hours', 'fleet'],
  })
})

test('a wrong password is named by its row and never shown', async () => {
  const file =
    'email,name,permissions,password\nnobody,Sample,hours,\nthree@example.com,,boss,secret\n'
  expect(await problemsOf(importPeople(file))).toEqual([
    expect.stringMatching(/^Row 2, column email: "nobody"/),
    expect.stringMatching(
      /^Row 3, column permissions: .*"boss" is not a permission/,
    ),
    'Row 3, column password: Use at least 8 characters',
    'Row 3, column name: Required for a new person',
  ])
})

test('shoots get the default figures, keep what is left out, and only gain subprojects', async () => {
  const file =
    'name;standard_day_hours;active;subprojects\nFaro;;;Main|Second|main\nOtoño;8,5;No;\n'
  expect(await importShoots(file)).toBe(
    '2 shoots: 2 added, 0 changed, 0 unchanged',
  )
  expect(await importShoots(file)).toBe(
    '2 shoots: 0 added, 0 changed, 2 unchanged',
  )
  expect(
    await importShoots(
      'Name,Min turnaround (h),Subprojects\nFaro,,Aerial\nOtoño,11,\n',
    ),
  ).toContain('2 changed')

  expect(await listShoots(server.scope())).toMatchObject([
    {
      name: 'Faro',
      standardDayHours: 10,
      minTurnaroundHours: 12,
      active: true,
    },
    {
      name: 'Otoño',
      standardDayHours: 8.5,
      minTurnaroundHours: 11,
      active: false,
    },
  ])
  expect(
    (await listSubprojects(server.scope())).map(({ name }) => name),
  ).toEqual(['Aerial', 'Main', 'Second'])
  expect(
    await problemsOf(
      importShoots('name,standard_day_hours\nOtoño,25\notono,8\n'),
    ),
  ).toEqual([
    'Row 2, column standard_day_hours: "25": Must be 1 to 24 hours',
    'Row 3, column name: "otono" is also in row 2',
  ])
})

test('a name may come in parts, of which one alone renames nobody', async () => {
  await importPeople('First Name,Last Name,Email\nAna,Ruiz,parts@example.com\n')
  expect(
    await importPeople('First Name,Email\nAnita,parts@example.com\n'),
  ).toContain('1 unchanged')
  expect(await listPeople(server.scope())).toContainEqual(
    expect.objectContaining({ name: 'Ana Ruiz' }),
  )
})

test('office, department and payroll number are imported and recorded, and the last office account stays', async () => {
  const header = 'email,name,permissions,department,payroll number\n'
  await importPeople(`${header}olga@example.com,Olga,office,Production,007\n`)
  await importPeople(`${header}olga@example.com,Olga,office,Camera,\n`)
  const olga = (await listPeople(server.scope())).find(
    ({ name }) => name === 'Olga',
  )!
  expect(olga).toMatchObject({
    permissions: ['office'],
    department: 'Camera',
    payrollNumber: '007',
  })
  expect(await listActions(server.scope(), olga.id)).toMatchObject([
    { text: 'Department: Production → Camera' },
    { text: 'Imported, with permissions: Office' },
  ])

  const leaving = `${header}olga@example.com,Olga,hours,,\n`
  expect(await problemsOf(importPeople(leaving))).toEqual([
    expect.stringContaining(
      'Row 2, column permissions: This is the last office account',
    ),
  ])
  expect(
    await importPeople(`${leaving}omar@example.com,Omar,office,,`),
  ).toContain('1 added, 1 changed')
})
