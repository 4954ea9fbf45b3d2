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

const WEB_INPUTS = [
  'mobile',
  'packages',
  'package-lock.json',
  'scripts/build-web.js',
  'scripts/web',
]
const NOT_INPUTS =
  /^(node_modules|\.expo|android|ios|testing|dist)$|\.test\.|\.d\.ts$/
const STAMP = join(ROOT, 'dist/web-inputs.sha256')

function filesIn(folder, isWanted) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => isWanted(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name)
      return entry.isDirectory() ? filesIn(path, isWanted) : [path]
    })
}

function digestOfWebInputs() {
  const settings = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  )
  const digest = createHash('sha256').update(JSON.stringify(settings.sort()))
  const files = WEB_INPUTS.flatMap((path) =>
    path.includes('.') ? path : filesIn(path, (name) => !NOT_INPUTS.test(name)),
  )
  for (const file of files.sort())
    digest.update(`${file}\0`).update(readFileSync(join(ROOT, file)))
  return digest.digest('hex')
}

installDependencies()
run(process.execPath, ['scripts/build-server.js'])

const inputs = digestOfWebInputs()
const isCurrent =
  existsSync(join(ROOT, 'dist/web/index.html')) &&
  existsSync(STAMP) &&
  readFileSync(STAMP, 'utf8') === inputs
if (!isCurrent) {
  console.error('Building the web app, which takes about a minute…')
  rmSync(STAMP, { force: true })
  run(process.execPath, ['scripts/build-web.js'])
  writeFileSync(STAMP, inputs)
}
