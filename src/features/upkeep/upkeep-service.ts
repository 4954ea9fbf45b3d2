import { setTimeout as sleep } from 'node:timers/promises'

import { finishLongWrites, nextSlicePosition } from '#/db/long-write.ts'
import { readInstallation } from '#/lib/company.ts'
import type { OpenDatabase } from '#/db/database.ts'
import type { Company } from '#/lib/company.ts'
import { isCheckpointDue, selectDueChores } from './upkeep-store.ts'

/** A running server notices within this time what a command or another server has changed. */
export const UPKEEP_TICK_MS = 1000
const TIDY_EVERY_TICKS = 30
const QUIET_MS = 2000
/** A server that is never quiet is tidied all the same. */
const PATIENCE_MS = 5 * 60_000

/** The embedded database has neither autovacuum nor a checkpointer. Returns what it did. */
export async function tidyDatabase(
  { pool, isEmbedded, isBorrowed }: OpenDatabase,
  beforeChore: () => Promise<void> = () => Promise.resolve(),
): Promise<string[]> {
  if (!isEmbedded) return []
  const done: string[] = []
  async function run(chore: string): Promise<void> {
    await beforeChore()
    await pool.query(chore)
    done.push(chore)
  }
  // Beside a server, only what its plans need now. It does the slower chores itself, in a pause.
  for (const chore of await selectDueChores(pool))
    if (!isBorrowed || chore.startsWith('analyze')) await run(chore)
  if (!isBorrowed && (await isCheckpointDue(pool))) await run('checkpoint')
  return done
}

export interface Upkeep {
  /** Chores wait for a pause in the requests. */
  noteRequest: () => void
  stop: () => Promise<void>
}

export function startUpkeep(
  company: Company,
  onError: (error: unknown) => void,
  tickMs = UPKEEP_TICK_MS,
): Upkeep {
  const stopping = new AbortController()
  const { signal } = stopping
  let lastRequestAt = -Infinity
  let lastPosition: string | null = null

  async function repeat(
    pauseMs: number,
    job: () => Promise<unknown>,
  ): Promise<void> {
    while (!signal.aborted) {
      await sleep(pauseMs, undefined, { signal })
        .then(job)
        .catch((error: unknown) => signal.aborted || onError(error))
    }
  }

  async function catchUp(): Promise<void> {
    // A restore brings its own id, and another server may have moved the zone.
    Object.assign(company, await readInstallation(company.db))
    if (!company.isEmbedded) return
    const position = await nextSlicePosition(company.pool)
    // It has not moved for a tick, so its command has died.
    if (position && position === lastPosition)
      await finishLongWrites(company.pool)
    lastPosition = position
  }

  function tidy(): Promise<string[]> {
    const deadline = performance.now() + PATIENCE_MS
    return tidyDatabase(company, async () => {
      do await sleep(tickMs / 10, undefined, { signal })
      while (performance.now() < Math.min(lastRequestAt + QUIET_MS, deadline))
    })
  }

  const running = Promise.all([
    repeat(tickMs, catchUp),
    repeat(tickMs * TIDY_EVERY_TICKS, tidy),
  ])
  return {
    noteRequest: () => {
      lastRequestAt = performance.now()
    },
    stop: async () => {
      stopping.abort()
      await running
    },
  }
}
