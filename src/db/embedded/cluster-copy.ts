import fs from 'node:fs'
import { join } from 'node:path'
import type pg from 'pg'

import { inClientTransaction } from '../long-write.ts'

/** Some file systems keep times this coarsely. */
const CLOCK_SLACK_MS = 2000

/** Copies what has changed since `copiedAt` says that each file was last copied. */
function catchUp(
  from: string,
  to: string,
  copiedAt: Map<string, number>,
): void {
  const gone = new Set(copiedAt.keys())
  for (const name of fs.readdirSync(from, {
    recursive: true,
    encoding: 'utf8',
  })) {
    try {
      const now = Date.now()
      const stats = fs.statSync(join(from, name))
      if (stats.isDirectory()) fs.mkdirSync(join(to, name), { recursive: true })
      else if (stats.ctimeMs > (copiedAt.get(name) ?? 0) - CLOCK_SLACK_MS) {
        fs.copyFileSync(
          join(from, name),
          join(to, name),
          fs.constants.COPYFILE_FICLONE,
        )
        copiedAt.set(name, now)
      }
      gone.delete(name)
    } catch (error) {
      // The database has just removed it.
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error
    }
  }
  for (const name of gone) {
    fs.rmSync(join(to, name), { force: true })
    copiedAt.delete(name)
  }
}

/**
 * Copies a live embedded database as it stands at one instant, as a power cut would leave it.
 * Its one session is held only for the last pass, over the few files that changed meanwhile.
 */
export async function copyCluster(
  pool: pg.Pool,
  from: string,
  to: string,
): Promise<void> {
  const copiedAt = new Map<string, number>()
  fs.mkdirSync(to, { recursive: true })
  catchUp(from, to, copiedAt)
  catchUp(from, to, copiedAt)
  await inClientTransaction(pool, async () => catchUp(from, to, copiedAt))
}
