// npm runs this after an install in a checkout, before it packs, and when it installs from a git URL.
import {
  lstatSync,
  mkdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'

import { ROOT, readJson, runNpmIn } from './set-up.js'

const { name, dependencies } = readJson(join(ROOT, 'package.json'))

/**
 * Under `npm install --global <git URL>`, npm prepares its temporary clone with a second npm that
 * inherits --global. That one puts a link to the clone in place of the folder that the first is
 * filling, which would leave a command that points at nothing. Returns that folder, if so.
 */
function folderLinkedByMistake() {
  const {
    _PACOTE_NO_PREPARE_: isGitInstall,
    npm_config_global_prefix: prefix,
  } = process.env
  if (!isGitInstall || !prefix) return null
  const folder = join(prefix, 'lib/node_modules', name)
  const isLink = lstatSync(folder, { throwIfNoEntry: false })?.isSymbolicLink()
  return isLink && realpathSync(folder) === realpathSync(ROOT) ? folder : null
}

const folder = folderLinkedByMistake()
if (folder) {
  rmSync(folder)
  mkdirSync(folder, { recursive: true })
  rmSync(join(ROOT, 'node_modules'), {
    recursive: true,
    force: true,
    maxRetries: 10,
  })
}
await import('./build.js')
if (folder) {
  // What the first npm had unpacked there is lost, in part or whole.
  rmSync(join(folder, 'node_modules'), { recursive: true, force: true })
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ dependencies }))
  runNpmIn(folder, 'install', '--no-package-lock')
}
