import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { afterAll, expect, onTestFinished, test } from 'vitest'

import { connectDatabase } from '#/db/database.ts'
import {
  runFilmCrew,
  scratchFolder,
  serveFilmCrew,
} from '#/testing/film-crew-process.ts'
import { signInOver } from '#/testing/http-person.ts'
import { createTestDatabase } from '#/testing/test-server.ts'

const dataFolder = scratchFolder()
afterAll(() => fs.rmSync(dataFolder, { recursive: true }))

test('a command that goes silent in a transaction keeps neither phones nor a stopping server waiting', async () => {
  const databaseUrl = await createTestDatabase()
  const env = { FILM_CREW_DATA: dataFolder, DATABASE_URL: databaseUrl }
  const server = await serveFilmCrew(env)
  onTestFinished(() => server.stop('SIGKILL'))
  await runFilmCrew(
    ['person', 'add', 'a@example.com', '--name', 'A', '--password-stdin'],
    env,
    'a password',
  )
  await runFilmCrew(['shoot', 'add', 'Faro'], env)
  const crew = await signInOver(server.url, 'a@example.com', 'a password')

  const command = await connectDatabase({ dataFolder, databaseUrl })
  const idleCommand = await connectDatabase({ dataFolder, databaseUrl })
  const client = await command.pool.connect()
  await client.query(`begin; lock table shoot; update shoot set name = 'Half'`)

  // More than the server has connections.
  const answers = await Promise.all(
    Array.from({ length: 12 }, (_, day) =>
      crew.op('workday.save', {
        id: randomUUID(),
        shootName: 'Faro',
        startAt: `2020-01-${day + 10}T08:00Z`,
        endAt: `2020-01-${day + 10}T18:00Z`,
        mealMinutes: 0,
      }),
    ),
  )
  expect(answers.map(({ status }) => status)).toEqual(Array(12).fill(200))
  await expect(client.query('commit')).rejects.toThrow()
  expect((await crew.get('/shoots')).body.shoots).toMatchObject([
    { name: 'Faro' },
  ])

  await server.stop()
  client.release(true)
  await Promise.all([command.close(), idleCommand.close()])
})
