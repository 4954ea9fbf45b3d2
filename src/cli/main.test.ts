import { randomUUID } from 'node:crypto'
import { existsSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'

import { createApiClient } from '@film-crew/api-client'

import {
  runFilmCrew,
  scratchFolder,
  serveFilmCrew,
} from '#/testing/film-crew-process.ts'
import { createTestDatabase } from '#/testing/test-server.ts'

const scratch = scratchFolder()
afterAll(() => rmSync(scratch, { recursive: true }))

test('a command that only reads refuses a folder with no database', async () => {
  const env = { FILM_CREW_DATA: join(scratch, 'mistyped') }
  const { code, stderr } = await runFilmCrew(
    ['timesheet', '--from', '2026-05-01', '--to', '2026-05-31'],
    env,
  )
  expect([code, existsSync(env.FILM_CREW_DATA)]).toEqual([1, false])
  expect(stderr).toContain('There is no database')
})

test('the office’s commands work while the server runs', async ({
  onTestFinished,
}) => {
  const env = {
    FILM_CREW_DATA: join(scratch, 'company'),
    DATABASE_URL: await createTestDatabase(),
  }
  const run = (line: string) => runFilmCrew(line.split(' '), env)
  const server = await serveFilmCrew(env)
  onTestFinished(() => server.stop())
  expect(server.banner).toMatch(
    /Data folder: .*company\n.*\nTime zone: Europe\/Madrid/,
  )
  expect((await run('person list')).stdout).toBe('')

  const [, password = ''] =
    /Password: (\S+)/.exec(
      (await run('person add Crew@Example.com --name Crew')).stdout,
    ) ?? []
  await run('shoot add Faro')
  const { token } = await createApiClient({ baseUrl: server.url }).signIn({
    email: 'crew@example.com',
    password,
  })
  const api = createApiClient({ baseUrl: server.url, token })
  const payload = {
    id: randomUUID(),
    shootName: 'faro',
    startAt: '2026-05-04T08:00+02:00',
    endAt: '2026-05-04T20:00+02:00',
    mealMinutes: 0,
  }
  await api.sendOp({ opId: randomUUID(), type: 'workday.save', payload })

  await run('shoot add Faro --standard-day-hours 8,5')
  expect(
    (await run('shoot recalculate faro --from 2026-05-01')).stdout,
  ).toContain('Recalculated 1 day')
  await run('shoot close Faro')
  expect((await api.read('shoots', {})).shoots).toMatchObject([
    { name: 'Faro', standardDayHours: 8.5, active: false },
  ])
  expect(
    (await run('timesheet --from 2026-05-01 --to 2026-05-31')).stdout,
  ).toContain(
    'Crew,crew@example.com,2026-05-04,Faro,08:00,20:00,0:00,0,12:00,720,3:30,210',
  )
  await run(
    `timesheet --from 2026-05-01 --to 2026-05-31 --out ${scratch}/may.pdf`,
  )
  expect(readFileSync(join(scratch, 'may.pdf'), 'latin1')).toMatch(/^%PDF/)

  expect(await run('person permissions crew@example.com vans')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('"vans" is not a permission'),
  })
  await run('person password crew@example.com')
  await expect(api.read('me', {})).rejects.toMatchObject({ status: 401 })
})

test('only serve moves a company to another time zone', async () => {
  const env = { FILM_CREW_DATA: join(scratch, 'zoned') }
  async function zoneServedWith(FILM_CREW_TZ?: string) {
    const server = await serveFilmCrew({ ...env, FILM_CREW_TZ })
    await server.stop()
    return /Time zone: (\S+)/.exec(server.banner)?.[1]
  }
  await runFilmCrew(['shoot', 'add', 'Faro'], env)
  await runFilmCrew(['shoot', 'list'], { ...env, FILM_CREW_TZ: 'Asia/Tokyo' })

  expect(await zoneServedWith(undefined)).toBe('Europe/Madrid')
  expect(await zoneServedWith('Europe/Lisbon')).toBe('Europe/Lisbon')
})
