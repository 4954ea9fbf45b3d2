import { createHash } from 'node:crypto'
import {
  existsSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'

import { ROOT, installDependencies, run } from './set-up.js'

const SHARED = ['packages', 'package.json', 'package-lock.json']
const BUILDS = {
  server: {
    inputs: [...SHARED, 'src', 'scripts/build-server.js'],
    output: 'dist/film-crew.js',
  },
  web: {
    inputs: [
      ...SHARED,
      'mobile',
      'patches',
      'scripts/build-web.js',
      'scripts/web',
    ],
    output: 'dist/web/index.html',
    notice: 'Building the web app, which takes about a minute…',
  },
}
const NOT_INPUTS =
  /^(node_modules|\.expo|android|ios|testing|dist)$|\.test\.|\.d\.ts$/

function filesIn(folder, isWanted) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => isWanted(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name)
      return entry.isDirectory() ? filesIn(path, isWanted) : [path]
    })
}

function digestOf(inputs) {
  const settings = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  )
  const digest = createHash('sha256').update(JSON.stringify(settings.sort()))
  const files = inputs.flatMap((path) =>
    path.includes('.') ? path : filesIn(path, (name) => !NOT_INPUTS.test(name)),
  )
  for (const file of files.sort())
    digest.update(`${file}\0`).update(readFileSync(join(ROOT, file)))
  return digest.digest('hex')
}

installDependencies()
// Only what has changed is built, so that running tests never lose their files to a second build.
for (const [name, { inputs, output, notice }] of Object.entries(BUILDS)) {
  const stamp = join(ROOT, `dist/${name}-inputs.sha256`)
  const digest = digestOf(inputs)
  const isCurrent =
    existsSync(join(ROOT, output)) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === digest
  if (isCurrent) continue
  if (notice) console.error(notice)
  rmSync(stamp, { force: true })
  run(process.execPath, [`scripts/build-${name}.js`])
  writeFileSync(stamp, digest)
}
