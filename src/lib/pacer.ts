import { setTimeout as sleep } from 'node:timers/promises'

const WORK_MS = 10
/** Long enough for a request to make its few trips to the database. */
const REST_MS = 2

/** For long work on the server's thread: await the result between steps, and other requests are answered meanwhile. */
export function createPacer(): () => Promise<void> {
  let restedAt = performance.now()
  return async () => {
    if (performance.now() - restedAt < WORK_MS) return
    await sleep(REST_MS)
    restedAt = performance.now()
  }
}
