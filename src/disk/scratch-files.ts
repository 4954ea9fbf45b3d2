import fs from 'node:fs'
import { mkdtemp, open, readdir, rename, rm, stat } from 'node:fs/promises'
import { constants, hostname } from 'node:os'
import { basename, dirname, join } from 'node:path'

const SCRATCH_NAME = /^\.film-crew-(\d+)@(.+)-\w{6}$/
/** What a killed backup or restore of 0.1.0 left. */
const OLD_SCRATCH_NAME = /^workbench-\w{6}$|\.tar\.gz\.\d+\.partial$/
const DAY_MS = 24 * 60 * 60_000

export async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path)
  await handle.sync().finally(() => handle.close())
}

export async function isOlderThanADay(path: string): Promise<boolean> {
  const found = await stat(path).catch(() => null)
  return found !== null && found.mtimeMs < Date.now() - DAY_MS
}

function hasEnded(pid: number): boolean {
  try {
    return !process.kill(pid, 0)
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH'
  }
}

async function isAbandoned(path: string): Promise<boolean> {
  const [, pid, host] = SCRATCH_NAME.exec(basename(path)) ?? []
  if (!pid && !OLD_SCRATCH_NAME.test(basename(path))) return false
  return (host === hostname() && hasEnded(Number(pid))) || isOlderThanADay(path)
}

/** Removes the scratch folders of commands that were killed. */
export async function clearAbandonedScratch(folder: string): Promise<void> {
  for (const name of await readdir(folder).catch(() => [])) {
    const path = join(folder, name)
    // Another account's may not be ours to remove.
    if (await isAbandoned(path))
      await rm(path, { recursive: true }).catch(() => undefined)
  }
}

/** A private folder inside `parent`, removed when the work ends or is interrupted. */
export async function withScratchFolder<TResult>(
  parent: string,
  work: (scratch: string) => Promise<TResult>,
): Promise<TResult> {
  await clearAbandonedScratch(parent)
  const scratch = await mkdtemp(
    join(parent, `.film-crew-${process.pid}@${hostname()}-`),
  )
  const remove = (): void =>
    fs.rmSync(scratch, { recursive: true, force: true })
  const exit = (signal: NodeJS.Signals): void =>
    process.exit(128 + constants.signals[signal])
  process.on('exit', remove).on('SIGINT', exit).on('SIGTERM', exit)
  try {
    return await work(scratch)
  } finally {
    process.off('exit', remove).off('SIGINT', exit).off('SIGTERM', exit)
    remove()
  }
}

/** Puts a finished file in place, so that even a power cut leaves the old file or the new. */
export async function moveIntoPlace(from: string, to: string): Promise<void> {
  await flushToDisk(from)
  await rename(from, to)
  await flushToDisk(dirname(to))
}

/** The file is replaced whole, or left as it was. */
export function writeWholeFile(
  path: string,
  content: string | Uint8Array,
  mode?: number,
): Promise<void> {
  return withScratchFolder(dirname(path), async (scratch) => {
    const draft = join(scratch, 'draft')
    await fs.promises.writeFile(draft, content)
    if (mode !== undefined) await fs.promises.chmod(draft, mode)
    await moveIntoPlace(draft, path)
  })
}
