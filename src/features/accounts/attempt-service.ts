import { RefusalError } from '@film-crew/domain/refusal'
import { counted } from '@film-crew/domain/text'

import { inTransaction } from '#/lib/company.ts'
import type { Scope } from '#/lib/company.ts'
import {
  clearAttempts,
  countAccountsTried,
  forgetAttemptsBefore,
  lockAttempts,
  saveAttempts,
} from './attempt-store.ts'
import type { Attempter } from './attempt-store.ts'

const FREE_FAILURES = 5
const FIRST_WAIT_MS = 15_000
const LONGEST_WAIT_MS = 15 * 60_000
const MEMORY_MS = 24 * 60 * 60_000
/** Well above a whole crew signing in at once from one Wi-Fi. */
const ACCOUNTS_PER_ADDRESS = 500

function tooManyAttempts(waitMs: number): RefusalError {
  const wait =
    waitMs > 60_000
      ? counted(Math.ceil(waitMs / 60_000), 'minute')
      : counted(Math.ceil(waitMs / 1000), 'second')
  return new RefusalError(
    429,
    'too_many_attempts',
    `Too many wrong passwords. Try again in ${wait}.`,
  )
}

/** Counts an attempt as failed before it is checked, so that guesses sent to several servers at once are slowed too. */
async function countAndCheck<TResult>(
  scope: Scope,
  attempter: Attempter,
  check: () => Promise<TResult>,
): Promise<TResult> {
  const before = (ms: number): Date => new Date(scope.now.getTime() - ms)
  await forgetAttemptsBefore(scope.db, before(MEMORY_MS))
  await inTransaction(scope, async ({ db, now }) => {
    const { failures, lastAt } = await lockAttempts(db, attempter, now)
    if (failures >= FREE_FAILURES) {
      const pause = Math.min(
        LONGEST_WAIT_MS,
        FIRST_WAIT_MS * 2 ** (failures - FREE_FAILURES),
      )
      const waitMs = lastAt.getTime() + pause - now.getTime()
      if (waitMs > 0) throw tooManyAttempts(waitMs)
    }
    if (
      (await countAccountsTried(
        db,
        attempter.address,
        before(LONGEST_WAIT_MS),
      )) > ACCOUNTS_PER_ADDRESS
    ) {
      throw tooManyAttempts(LONGEST_WAIT_MS)
    }
    await saveAttempts(db, attempter, failures + 1, now)
  })
  const result = await check()
  await clearAttempts(scope.db, attempter)
  return result
}

const underWay = new Map<string, Promise<unknown>>()

/** One attempt at a time for an account and address, so that right passwords sent together are not taken for guesses. */
export function slowGuessing<TResult>(
  scope: Scope,
  attempter: Attempter,
  check: () => Promise<TResult>,
): Promise<TResult> {
  const key = `${attempter.address} ${attempter.email}`
  const run = (): Promise<TResult> => countAndCheck(scope, attempter, check)
  const turn = (underWay.get(key) ?? Promise.resolve()).then(run, run)
  underWay.set(key, turn)
  return turn.finally(() => underWay.get(key) === turn && underWay.delete(key))
}
