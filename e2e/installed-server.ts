import { spawn } from 'node:child_process'
import { once } from 'node:events'
import * as fs from 'node:fs'
import { join, resolve } from 'node:path'

import { writeServiceWorker } from '../scripts/web/service-worker.js'
import { scratchFolder } from '../src/testing/film-crew-process.ts'

export const CREW = { email: 'crew@example.com', password: 'a test password' }

/** Turns a web build into a later release: each script has a new name, and the page says so. */
async function makeRelease(web: string, number: number) {
  const renamed = (text: string) =>
    text.replaceAll(/(-[\da-f]{32})\w*\.js\b/g, `$1r${number}.js`)
  for (const file of fs.readdirSync(web, { recursive: true }) as string[]) {
    const path = join(web, file)
    if (!/\.(js|html|gz|br)$/.test(file)) continue
    const text = renamed(fs.readFileSync(path, 'utf8'))
    fs.rmSync(path)
    if (/\.(gz|br)$|page-|service-worker/.test(file)) continue
    fs.writeFileSync(
      renamed(path),
      text.replace('<html', `<html data-release="${number}"`),
    )
  }
  await writeServiceWorker(web)
}

/** A copy of the built package, which can be stopped, upgraded and started again at one address. */
export async function installServer(preparedFolder: string) {
  const home = scratchFolder()
  for (const part of ['dist', 'drizzle', 'package.json'])
    fs.cpSync(part, join(home, part), { recursive: true })
  fs.symlinkSync(resolve('node_modules'), join(home, 'node_modules'))
  fs.cpSync(join(preparedFolder, 'database'), join(home, 'data/database'), {
    recursive: true,
  })

  async function launch(port: string) {
    const child = spawn(
      process.execPath,
      [join(home, 'dist/film-crew.js'), 'serve', '--port', port],
      {
        stdio: ['ignore', 'pipe', 'inherit'],
        env: { FILM_CREW_DATA: join(home, 'data'), FILM_CREW_LOG: 'error' },
      },
    )
    const exited = once(child, 'exit')
    const [banner] = await Promise.race([once(child.stdout, 'data'), exited])
    return { child, exited, url: /http:\S+/.exec(String(banner))![0] }
  }
  let running = await launch('0')
  let release = 1
  const { url } = running

  async function stop() {
    running.child.kill('SIGKILL')
    await running.exited
  }
  async function start() {
    running = await launch(new URL(url).port)
  }
  const { token } = await fetch(`${url}/auth/sign-in`, {
    method: 'POST',
    body: JSON.stringify(CREW),
  }).then((reply) => reply.json())

  return {
    url,
    stop,
    start,
    credentials: (role: string) => ({ ...CREW, email: `${role}@example.com` }),
    upgrade: () => makeRelease(join(home, 'dist/web'), ++release),
    days: () =>
      fetch(`${url}/workdays?week=2026-W19`, {
        headers: { Authorization: `Bearer ${token}` },
      }).then(async (reply) => (await reply.json()).days),
    remove: async () => {
      await stop()
      fs.rmSync(home, { recursive: true, force: true })
    },
  }
}

export type InstalledServer = Awaited<ReturnType<typeof installServer>>
