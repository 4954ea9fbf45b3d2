import fs from 'node:fs'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'

import { runFilmCrew, scratchFolder } from '#/testing/film-crew-process.ts'
import { createTestDatabase } from '#/testing/test-server.ts'
import { dateOption, hoursOption } from './option-values.ts'

const scratch = scratchFolder()
afterAll(() => fs.rmSync(scratch, { recursive: true }))

test('a dry run where there is no company checks the file and makes none', async () => {
  const env = {
    FILM_CREW_DATA: join(scratch, 'typo'),
    DATABASE_URL: await createTestDatabase(),
  }
  const file = join(scratch, 'shoots.csv')
  fs.writeFileSync(file, 'Film title\nFaro\n')
  expect(
    await runFilmCrew(
      ['import', 'shoots', file, '--dry-run', '--column', 'name=Film title'],
      env,
    ),
  ).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('1 added'),
    stderr: expect.stringContaining('no company here yet'),
  })
  expect((await runFilmCrew(['shoot', 'list'], env)).code).toBe(1)
})

test('options take dates and hours as a sheet does, and guess at neither', () => {
  expect(['2027-03-31', '31/03/2027', '31 Mar 2027'].map(dateOption)).toEqual(
    Array(3).fill('2027-03-31'),
  )
  expect(() => dateOption('01/02/2027')).toThrow('Use 2027-02-01 or 2027-01-02')
  expect(['8.5', '8,5', '8:30'].map(hoursOption)).toEqual([8.5, 8.5, 8.5])
  expect(() => hoursOption('8.30')).toThrow('8:30 or 8.5')
})
