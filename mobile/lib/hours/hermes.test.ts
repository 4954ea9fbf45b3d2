import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { transformSync } from '@babel/core'
import { buildSync } from 'esbuild'
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest'

import { offsetInZone } from '@film-crew/domain/time-zone'

import { runCases } from '@/testing/zone-cases.ts'

const BINARIES: Partial<Record<string, string>> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
}
const binaries = BINARIES[`${process.platform} ${process.arch}`]
const folder = mkdtempSync(join(tmpdir(), 'film-crew-hermes-'))
let rules = ''

beforeAll(() => {
  const [bundle] = buildSync({
    entryPoints: ['mobile/testing/zone-cases.ts'],
    bundle: true,
    globalName: 'rules',
    target: 'es2020',
    write: false,
  }).outputFiles
  rules = transformSync(bundle!.text, {
    filename: 'rules.js',
    configFile: false,
    sourceType: 'script',
    presets: [
      [
        'babel-preset-expo',
        { enableBabelRuntime: false, unstable_transformProfile: 'default' },
      ],
    ],
  })!.code!
})
afterEach(() => vi.unstubAllEnvs())
afterAll(() => rmSync(folder, { recursive: true }))

function offsetChangesIn(zone: string) {
  const changes: [number, number][] = []
  for (let ms = Date.UTC(2025, 11); ms < Date.UTC(2027, 1); ms += 1_800_000) {
    const offset = offsetInZone(zone, ms)
    if (offset !== changes.at(-1)?.[1]) changes.push([ms, offset])
  }
  return changes
}

test
  .skipIf(!binaries)
  .each([
    'Europe/Madrid',
    'Atlantic/Canary',
    'Europe/Dublin',
    'Africa/Casablanca',
    'America/Los_Angeles',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  ])('in %s, Hermes that started in Madrid agrees with Node', (zone) => {
  const changes = offsetChangesIn(zone)
  const dates = changes
    .slice(1)
    .map(([ms]) => new Date(ms).toISOString().slice(0, 10))
    .concat('2026-03-29', '2026-12-31')
  const script = join(folder, 'cases.js')
  const call = `rules.runCases(${JSON.stringify(dates)}, ${JSON.stringify(changes)})`
  // This Hermes is older than the app's, which has these.
  const missing = `Array.prototype.at = function (i) { return this[i < 0 ? this.length + i : i] };`
  writeFileSync(script, `${missing}\n${rules}\nprint(${call})`)
  const onHermes = execFileSync(
    resolve('node_modules/hermes-engine-cli', binaries!, 'hermes'),
    ['-w', script],
    { env: { TZ: 'Europe/Madrid' }, encoding: 'utf8' },
  )

  vi.stubEnv('TZ', zone)
  expect(JSON.parse(onHermes)).toEqual(JSON.parse(runCases(dates)))
})
