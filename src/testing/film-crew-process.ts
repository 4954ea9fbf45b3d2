import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, join, resolve } from 'node:path'
import { text } from 'node:stream/consumers'

// These drive the built command, as users do.
// Jest runs in mobile/, and has no import.meta.
const BIN = resolve(
  basename(process.cwd()) === 'mobile' ? '..' : '.',
  'dist/film-crew.js',
)

export type CommandEnv = Record<string, string | undefined>

export function scratchFolder() {
  return mkdtempSync(join(tmpdir(), 'film-crew-test-'))
}

function launch(args: string[], env: CommandEnv, wrapper: string[] = []) {
  const [command = '', ...rest] = [...wrapper, process.execPath, BIN, ...args]
  return spawn(command, rest, {
    env: {
      ...process.env,
      DATABASE_URL: undefined,
      FILM_CREW_TZ: 'Europe/Madrid',
      FILM_CREW_LOG: 'error',
      ...env,
    },
  })
}

export async function runFilmCrew(
  args: string[],
  env: CommandEnv,
  input = '',
  wrapper: string[] = [],
) {
  const child = launch(args, env, wrapper)
  child.stdin.end(input)
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ])
  return { stdout, stderr, code: code as number }
}

export async function serveFilmCrew(
  env: CommandEnv,
  args: string[] = [],
  wrapper: string[] = [],
) {
  const child = launch(['serve', '--port', '0', ...args], env, wrapper)
  const exited = once(child, 'exit')
  const errors = text(child.stderr)
  const banner = await Promise.race([
    once(child.stdout, 'data').then(String),
    exited.then(async () => Promise.reject(new Error(await errors))),
  ])
  child.stdout.on('data', (line) => process.stderr.write(line))
  return {
    banner,
    url: /http:\S+/.exec(banner)![0],
    pid: child.pid!,
    stop: async (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal)
      await exited
    },
  }
}
