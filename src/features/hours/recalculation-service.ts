import { isDeepStrictEqual } from 'node:util'

import { figuresUnder, termsOfShoot } from '@film-crew/domain/hours/figures'
import type { DayTerms } from '@film-crew/domain/hours/figures'
import type { DayFacts, WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { OpPayload } from '@film-crew/domain/ops'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { listPeople } from '#/features/accounts/person-service.ts'
import { requireShoot } from '#/features/shoots/shoot-service.ts'
import { inTransaction } from '#/lib/company.ts'
import { createPacer } from '#/lib/pacer.ts'
import type { ActorScope, UserScope } from '#/lib/company.ts'
import { changeDay, factsOf, lockDay } from './day-change-service.ts'
import { selectDaysFiltered } from './day-list-store.ts'

const DAYS_AT_ONCE = 5

function factsUnder(day: WorkDay, terms: DayTerms): DayFacts {
  return { ...factsOf(day), ...figuresUnder(day, terms) }
}

async function recalculateDay(
  scope: ActorScope,
  { id, userId }: WorkDay,
  shoot: Shoot,
  from: string,
): Promise<boolean> {
  // It may have changed since it was listed.
  const stored = await lockDay(scope, userId, id)
  if (stored?.shootId !== shoot.id || stored.deletedAt || stored.date < from)
    return false
  const day = await changeDay(scope, {
    kind: 'recalculated',
    ownerId: userId,
    officeReason: `Recalculated under the terms of ${shoot.name}`,
    id,
    stored,
    after: factsUnder(stored, termsOfShoot(shoot)),
  })
  return day !== stored
}

/**
 * Applies a shoot's present terms to its days from a date on, and returns how many changed. It commits a few
 * days at a time, so that phones are not kept waiting. If it is cut short, running it again finishes it.
 */
export async function recalculateShoot(
  scope: ActorScope,
  shoot: Shoot,
  from: string,
): Promise<number> {
  const terms = termsOfShoot(shoot)
  const filter = { shootId: shoot.id, from }
  const pace = createPacer()
  let changed = 0
  // Days are indexed by person, so one search for the shoot's would read them all.
  for (const { id: userId } of await listPeople(scope)) {
    const days = (await selectDaysFiltered(scope.db, userId, filter)).filter(
      (day) => !isDeepStrictEqual(factsOf(day), factsUnder(day, terms)),
    )
    await pace()
    while (days.length > 0) {
      await inTransaction(scope, async (transaction) => {
        for (const day of days.splice(0, DAYS_AT_ONCE))
          if (await recalculateDay(transaction, day, shoot, from)) changed += 1
      })
      await pace()
    }
  }
  return changed
}

export async function recalculate(
  scope: UserScope,
  { id, from }: OpPayload<'shoot.recalculate'>,
): Promise<{ changed: number }> {
  const shoot = await requireShoot(scope, id)
  return { changed: await recalculateShoot(scope, shoot, from) }
}
