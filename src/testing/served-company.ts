import { randomUUID } from 'node:crypto'
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import {
  runFilmCrew,
  scratchFolder,
  serveFilmCrew,
} from './film-crew-process.ts'

const PASSWORD = 'a test password'
const ROLES = {
  all: 'hours,warehouse,fleet,tech',
  crew: 'hours',
  warehouse: 'hours,warehouse',
  fleet: 'hours,fleet',
  tech: 'tech',
  office: 'office',
}
export type Role = keyof typeof ROLES

async function mustRun(
  args: string[],
  env: Record<string, string>,
  input?: string,
) {
  const { code, stdout, stderr } = await runFilmCrew(args, env, input)
  if (code !== 0) throw new Error(`film-crew ${args.join(' ')}: ${stderr}`)
  return stdout
}

/** A data folder to copy: one person for each role, and the shoots Marea Baja (10 h, 12 h) and Spot Otoño (8.5 h, 11 h). */
export async function prepareCompanyFolder() {
  const env = { FILM_CREW_DATA: scratchFolder() }
  const server = await serveFilmCrew(env)
  await Promise.all([
    ...Object.entries(ROLES).map(([role, permissions]) =>
      mustRun(
        [
          'person',
          'add',
          `${role}@example.com`,
          '--name',
          `Test ${role}`,
          '--permissions',
          permissions,
          '--password-stdin',
        ],
        env,
        PASSWORD,
      ),
    ),
    mustRun(
      ['shoot', 'add', 'Marea Baja', '--subprojects', 'Main unit|Second unit'],
      env,
    ),
    mustRun(
      [
        'shoot',
        'add',
        'Spot Otoño',
        '--standard-day-hours',
        '8.5',
        '--min-turnaround-hours',
        '11',
      ],
      env,
    ),
  ])
  await server.stop()
  return env.FILM_CREW_DATA
}

/** The built server on a port: on a copy of a prepared folder, or else the sample company. */
export async function serveCompany(prepared?: string) {
  const env = { FILM_CREW_DATA: scratchFolder() }
  const demo = prepared ? [] : ['--demo']
  if (prepared)
    cpSync(join(prepared, 'database'), join(env.FILM_CREW_DATA, 'database'), {
      recursive: true,
    })
  const server = await serveFilmCrew(env, demo)

  function credentials(role: Role) {
    const email = `${role}@example.com`
    if (prepared) return { email, password: PASSWORD }
    const signIns = JSON.parse(
      readFileSync(
        join(env.FILM_CREW_DATA, 'sample-company/sign-ins.json'),
        'utf8',
      ),
    )
    return {
      email,
      password: signIns.find((one: { email: string }) => one.email === email)
        .password as string,
    }
  }

  async function call(
    path: string,
    token: string,
    body?: unknown,
  ): Promise<any> {
    const response = await fetch(server.url + path, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}` },
      body: body ? JSON.stringify(body) : undefined,
    })
    if (!response.ok)
      throw new Error(`${path}: ${response.status} ${await response.text()}`)
    return response.json()
  }

  return {
    url: server.url,
    credentials,
    run: (...args: string[]) => mustRun([...demo, ...args], env),
    importCsv: (kind: string, csv: string) => {
      const file = join(env.FILM_CREW_DATA, `${kind}.csv`)
      writeFileSync(file, csv)
      return mustRun([...demo, 'import', kind, file], env)
    },
    /** Calls the API as someone, to set a test up or to check it. A refusal throws. */
    as: async (role: Role) => {
      const { token, user } = await call('/auth/sign-in', '', credentials(role))
      return {
        user,
        token: token as string,
        get: (path: string) => call(path, token),
        op: (type: string, payload: unknown) =>
          call('/ops', token, { opId: randomUUID(), type, payload }),
      }
    },
    stop: async () => {
      await server.stop('SIGKILL')
      rmSync(env.FILM_CREW_DATA, { recursive: true, force: true })
    },
  }
}

export type ServedCompany = Awaited<ReturnType<typeof serveCompany>>
