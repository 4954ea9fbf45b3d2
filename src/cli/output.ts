import fs from 'node:fs'
import { isatty } from 'node:tty'
import { getSystemErrorMap } from 'node:util'

import { writeWholeFile } from '#/disk/scratch-files.ts'

const STDOUT = 1

export function cannotWrite(what: string, error: unknown): Error {
  const { errno = 0, message } = error as NodeJS.ErrnoException
  const cause = getSystemErrorMap().get(errno)?.[1] ?? message
  return new Error(`Could not write ${what}: ${cause}`)
}

/** Use this and not `console.log`, which hides errors, or `process.stdout`, which misses a file's short write. */
export function writeOutput(content: string | Uint8Array): void {
  const target = fs.fstatSync(STDOUT)
  if (isatty(STDOUT) || target.isFIFO() || target.isSocket()) {
    process.stdout.write(content)
    return
  }
  try {
    fs.writeFileSync(STDOUT, content)
  } catch (error) {
    throw cannotWrite('the output', error)
  }
}

export function print(line: string): void {
  writeOutput(`${line}\n`)
}

/** For `--out`. After a failure there is no partial file, and an older one is as it was. */
export async function saveOutput(
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  try {
    const old = fs.statSync(path, { throwIfNoEntry: false })
    if (!old) await writeWholeFile(path, content)
    else if (!old.isFile()) await fs.promises.writeFile(path, content)
    else {
      fs.accessSync(path, fs.constants.W_OK)
      await writeWholeFile(fs.realpathSync(path), content, old.mode)
    }
  } catch (error) {
    throw cannotWrite(path, error)
  }
}
