import { RefusalError } from '@film-crew/domain/refusal'

export type TakeTurn = <TResult>(
  work: () => Promise<TResult>,
) => Promise<TResult>

/** Runs a few jobs at once, in order of arrival. Past `mayWait` it refuses with 429, which phones retry. */
export function createTurns({
  atOnce,
  mayWait,
}: {
  atOnce: number
  mayWait: number
}): TakeTurn {
  const waiting: (() => void)[] = []
  let running = 0
  return async (work) => {
    if (running < atOnce) running += 1
    else if (waiting.length < mayWait)
      await new Promise<void>((start) => waiting.push(start))
    else
      throw new RefusalError(
        429,
        'busy',
        'The server is busy. Try again in a moment.',
      )
    try {
      return await work()
    } finally {
      const next = waiting.shift()
      if (next) next()
      else running -= 1
    }
  }
}
