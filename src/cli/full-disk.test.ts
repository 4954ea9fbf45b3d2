import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { afterAll, expect, onTestFinished, test } from 'vitest'

import { shiftDate } from '@film-crew/domain/calendar'

import {
  runFilmCrew,
  scratchFolder,
  serveFilmCrew,
} from '#/testing/film-crew-process.ts'
import { signInOver } from '#/testing/http-person.ts'
import { CAN_MOUNT, mountSmallDisk } from '#/testing/small-disk.ts'

const scratch = scratchFolder()
afterAll(() => fs.rmSync(scratch, { recursive: true }))

const failure = (cause: string) => ({
  code: 1,
  stderr: expect.stringContaining(cause),
})

test('a command whose output is cut short fails with the cause, and leaves no partial file', async () => {
  const env = { FILM_CREW_DATA: join(scratch, 'data') }
  const server = await serveFilmCrew(env, ['--demo'])
  onTestFinished(() => server.stop())
  const out = join(scratch, 'out')
  fs.mkdirSync(out)
  fs.writeFileSync(join(out, 'old.csv'), 'last month')
  /** As on a nearly full disk, a write is cut short and the next one fails. */
  const run = (line: string, blocks = 1) =>
    runFilmCrew(['--demo', ...line.split(' ')], env, '', [
      'sh',
      '-c',
      `ulimit -f ${blocks} && exec "$@" > ${scratch}/$$.txt`,
      'sh',
    ])
  const timesheet = 'timesheet --from 2020-01-01 --to 2099-01-01'

  const results = await Promise.all([
    run(timesheet),
    run(`${timesheet} --out ${out}/old.csv`),
    run(`labels --out ${out}/labels.pdf`),
    run(`backup ${out}/backup.tar.gz`),
    run('person password crew@example.com', 0),
    run('--help', 0),
  ])
  expect(results).toMatchObject(results.map(() => failure('file too large')))
  expect(fs.readdirSync(out)).toEqual(['old.csv'])
  expect(fs.readFileSync(join(out, 'old.csv'), 'utf8')).toBe('last month')
})

test.runIf(CAN_MOUNT)(
  'on a full disk /health says so, a backup works, and a start exits until there is room',
  async () => {
    const disk = await mountSmallDisk(80)
    onTestFinished(disk.unmount)
    const env = { FILM_CREW_DATA: join(disk.path, 'data') }
    const run = (line: string, input?: string) =>
      runFilmCrew(line.split(' '), env, input, disk.wrapper)
    const serve = async () => {
      const server = await serveFilmCrew(env, [], disk.wrapper)
      onTestFinished(() => server.stop('SIGKILL'))
      return server
    }

    disk.fill()
    expect(await run('serve --port 0')).toMatchObject(failure('no space left'))
    disk.free()
    const server = await serve()
    await run(
      'person add a@example.com --name A --password-stdin',
      'a password',
    )
    await run('shoot add Faro')
    const crew = await signInOver(server.url, 'a@example.com', 'a password')
    let days = 0
    async function saveDay() {
      const date = shiftDate('2020-01-01', days)
      const { status } = await crew.op('workday.save', {
        id: randomUUID(),
        shootName: 'Faro',
        startAt: `${date}T08:00Z`,
        endAt: `${date}T18:00Z`,
        mealMinutes: 0,
      })
      if (status === 200) days++
      return status
    }
    const health = async () => (await crew.get('/health')).status
    const backup = `backup ${scratch}/full.tar.gz`

    expect(await saveDay()).toBe(200)
    disk.fill()
    while ((await saveDay()) === 200);
    expect(await health()).toBe(503)
    expect((await run(backup)).stdout).toContain(`${days} days`)
    disk.free()
    expect([await health(), await saveDay()]).toEqual([200, 200])

    await server.stop('SIGKILL')
    disk.fill()
    expect(await run('serve --port 0')).toMatchObject(failure('o space left'))
    expect((await run(backup)).stdout).toContain(`${days} days`)
    disk.free()
    expect((await fetch(`${(await serve()).url}/health`)).status).toBe(200)
  },
)
