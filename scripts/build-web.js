import { execFileSync } from 'node:child_process'
import { readFile, rename, rm, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { join, resolve } from 'node:path'

import { run } from './set-up.js'
import { compressFiles } from './web/compress.js'
import { writeFonts } from './web/fonts.js'
import { writeManifest } from './web/manifest.js'
import { writeServiceWorker } from './web/service-worker.js'

const draft = resolve('dist/web.new')
const expo = createRequire(resolve('mobile/package.json')).resolve(
  'expo/bin/cli',
)

// Here, since the scripts install with --ignore-scripts, and only browsers run what is patched.
run('npx', ['--no-install', 'patch-package', '--error-on-fail'])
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

const page = join(draft, 'index.html')
const html = await readFile(page, 'utf8')
const tags = (await writeFonts(draft)) + (await writeManifest(draft))
await writeFile(page, html.replace('</head>', `${tags}</head>`))
await writeServiceWorker(draft)
await compressFiles(draft)

await rm('dist/web', { recursive: true, force: true })
await rename(draft, 'dist/web')
