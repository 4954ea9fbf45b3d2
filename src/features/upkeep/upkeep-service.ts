import { setTimeout as sleep } from 'node:timers/promises'

import { tidyDatabase, watchLongWrites } from '#/db/upkeep.ts'
import { readInstallation, scopeOf } from '#/lib/company.ts'
import type { Company } from '#/lib/company.ts'
import { clearLeftovers } from './leftover-service.ts'

/** A running server notices within this time what a command or another server has changed. */
export const UPKEEP_TICK_MS = 1000
const TIDY_EVERY_TICKS = 30
const CLEAR_EVERY_TICKS = 3600
const QUIET_MS = 2000
/** A server that is never quiet is tidied all the same. */
const LONGEST_WAIT_MS = 5 * 60_000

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
  const finishStalledWrite = watchLongWrites(company)

  /** Runs the job after the first tick, and then every so many. */
  async function repeat(
    ticks: number,
    job: () => Promise<unknown>,
  ): Promise<void> {
    for (let pause = 1; !signal.aborted; pause = ticks) {
      await sleep(pause * tickMs, undefined, { signal })
        .then(job)
        .catch((error: unknown) => signal.aborted || onError(error))
    }
  }

  async function catchUp(): Promise<void> {
    // A restore brings its own id, and another server may have changed the zone.
    Object.assign(company, await readInstallation(company.db))
    await finishStalledWrite()
  }

  function tidy(): Promise<string[]> {
    const deadline = performance.now() + LONGEST_WAIT_MS
    return tidyDatabase(company, async () => {
      do await sleep(tickMs / 10, undefined, { signal })
      while (performance.now() < Math.min(lastRequestAt + QUIET_MS, deadline))
    })
  }

  const running = Promise.all([
    repeat(1, catchUp),
    repeat(TIDY_EVERY_TICKS, tidy),
    repeat(CLEAR_EVERY_TICKS, () => clearLeftovers(scopeOf(company))),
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
