import {
  checkDatabaseIsWritable,
  tryDatabaseWrite,
  tryFolderWrite,
} from '#/db/write-check.ts'
import type { Company } from '#/lib/company.ts'

export interface HealthCheck {
  /** After a failed request, the database has to prove that it can save. */
  noteFailure: () => void
  /** Throws the reason why a save would fail now. */
  check: () => Promise<void>
}

export function createHealthCheck({ pool, dataFolder }: Company): HealthCheck {
  let hasFailed = false
  let running: Promise<void> | undefined

  async function tryWrites(): Promise<void> {
    await tryFolderWrite(dataFolder)
    await (hasFailed ? tryDatabaseWrite : checkDatabaseIsWritable)(pool)
    hasFailed = false
  }

  return {
    noteFailure: () => {
      hasFailed = true
    },
    // Anyone may ask, so callers share one trial.
    check: () => (running ??= tryWrites().finally(() => (running = undefined))),
  }
}
