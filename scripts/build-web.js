import { execFileSync } from 'node:child_process'
import { readFile, readdir, rename, rm, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { join, resolve } from 'node:path'
import { gzipSync } from 'node:zlib'

const draft = resolve('dist/web.new')
const expo = createRequire(resolve('mobile/package.json')).resolve(
  'expo/bin/cli',
)

execFileSync(
  process.execPath,
  [expo, 'export', '--platform', 'web', '--output-dir', draft],
  {
    cwd: 'mobile',
    // npm reads the output of a build that runs while it packs.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
)

for (const file of await readdir(draft, { recursive: true })) {
  if (!/\.(js|css|ttf|wasm)$/.test(file)) continue
  await writeFile(
    join(draft, `${file}.gz`),
    gzipSync(await readFile(join(draft, file)), { level: 9 }),
  )
}
await rm('dist/web', { recursive: true, force: true })
await rename(draft, 'dist/web')
