import { formatDay } from '@film-crew/domain/calendar'
import {
  overtimeIn,
  termsOfShoot,
  workedIn,
} from '@film-crew/domain/hours/figures'
import {
  datesOpenTo,
  findShiftProblem,
  settleShift,
} from '@film-crew/domain/hours/shift-rules'
import { dateOfStamp } from '@film-crew/domain/hours/stamp'
import { RefusalError, brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { DayTerms, Shift } from '@film-crew/domain/hours/figures'
import type { DayFacts, WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { OpPayload } from '@film-crew/domain/ops'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import {
  findShootByName,
  requireShoot,
} from '#/features/shoots/shoot-service.ts'
import { inTransaction } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import {
  changeDay,
  factsOf,
  findDayBefore,
  lockDay,
} from './day-change-service.ts'
import { lockDaysOf } from './day-change-store.ts'
import { selectDaysFiltered } from './day-list-store.ts'
import { selectCrewOfShoot, selectDay } from './workday-store.ts'
import type { DayChange } from './day-change-service.ts'
import type { DayPlace } from './day-change-store.ts'

type DayEntry = OpPayload<'workday.save'>

function figuresUnder(
  shift: Shift,
  terms: DayTerms,
): DayTerms & Pick<DayFacts, 'workedMinutes' | 'overtimeMinutes'> {
  const { standardDayMinutes, minTurnaroundMinutes } = terms
  const workedMinutes = workedIn(shift)
  return {
    standardDayMinutes,
    minTurnaroundMinutes,
    workedMinutes,
    overtimeMinutes: overtimeIn(workedMinutes, terms),
  }
}

/** Someone else's day is as good as absent. */
export async function requireOwnDay(
  { db, user }: UserScope,
  id: string,
): Promise<WorkDay> {
  const day = await selectDay(db, id)
  if (day?.userId !== user.id) throw noSuch('Day')
  return day
}

/** Who acts in an entry, and whose day it is. Everyone changes only their own. */
function partiesTo({
  user,
}: UserScope): Pick<DayChange, 'actorId' | 'ownerId'> {
  return { actorId: user.id, ownerId: user.id }
}

export function lockDayOfEntry(
  scope: UserScope,
  { id }: { id: string },
): Promise<WorkDay | undefined> {
  return lockDay(scope, partiesTo(scope).ownerId, id)
}

async function resolveShoot(
  scope: Scope,
  entry: DayEntry,
  place: DayPlace,
): Promise<Shoot> {
  if (entry.shootName) {
    const named = await findShootByName(scope, entry.shootName)
    if (!named)
      throw brokenRule(
        'unknown_shoot',
        `No shoot is called “${entry.shootName}”. Pick the shoot.`,
      )
    return named
  }
  const shootId = entry.shootId ?? (await findDayBefore(scope, place))?.shootId
  if (!shootId)
    throw brokenRule(
      'no_earlier_day',
      'There is no earlier day to take the shoot from. Pick the shoot.',
    )
  return requireShoot(scope, shootId)
}

function resolveDate(
  entry: DayEntry,
  startAt: string,
  stored?: WorkDay,
): string {
  const open = datesOpenTo(startAt)
  if (entry.date && !open.includes(entry.date)) {
    throw new RefusalError(
      400,
      'date_not_of_start',
      'The date must be the start’s date, or the day before for a start before 06:00',
    )
  }
  const keepsDate =
    stored &&
    dateOfStamp(stored.startAt) === dateOfStamp(startAt) &&
    open.includes(stored.date)
  return entry.date ?? (keepsDate ? stored.date : dateOfStamp(startAt))
}

export async function saveDay(
  scope: UserScope,
  entry: DayEntry,
  stored: WorkDay | undefined,
): Promise<{ day: WorkDay }> {
  const { id } = entry
  const parties = partiesTo(scope)
  const shift = settleShift({
    ...entry,
    pauses: entry.pauses ?? stored?.pauses,
  })
  const problem = findShiftProblem(shift, scope.now)
  if (problem) throw new RefusalError(400, problem.code, problem.message)

  if (stored?.deletedAt)
    throw brokenRule(
      'day_deleted',
      `The day of ${formatDay(stored.date)} was deleted`,
    )

  const date = resolveDate(entry, shift.startAt, stored)
  const place = { id, userId: parties.ownerId, date, startAt: shift.startAt }
  const shoot = await resolveShoot(scope, entry, place)
  const after: DayFacts = {
    ...shift,
    ...figuresUnder(
      shift,
      stored?.shootId === shoot.id ? stored : termsOfShoot(shoot),
    ),
    date,
    shootId: shoot.id,
    shootName: shoot.name,
    note: entry.note ?? stored?.note ?? '',
  }
  const kind = stored ? 'corrected' : 'logged'
  return {
    day: await changeDay(scope, { ...parties, kind, id, stored, after }),
  }
}

export async function deleteDay(
  scope: UserScope,
  { id }: OpPayload<'workday.delete'>,
  stored: WorkDay | undefined,
): Promise<void> {
  await changeDay(scope, {
    ...partiesTo(scope),
    kind: 'deleted',
    id,
    stored,
    after: null,
  })
}

async function recalculateDay(
  scope: Scope,
  stored: WorkDay,
  terms: DayTerms,
): Promise<boolean> {
  const day = await changeDay(scope, {
    kind: 'recalculated',
    actorId: null,
    ownerId: stored.userId,
    id: stored.id,
    stored,
    after: { ...factsOf(stored), ...figuresUnder(stored, terms) },
  })
  return day !== stored
}

/** Applies a shoot's present terms to its days from a date on, and returns how many changed. */
export async function recalculateShoot(
  scope: Scope,
  shoot: Shoot,
  from: string,
): Promise<number> {
  let changed = 0
  // A person at a time, so that phones are not kept waiting. If it is cut short, running it again finishes it.
  for (const userId of await selectCrewOfShoot(scope.db, shoot.id)) {
    await inTransaction(scope, async (transaction) => {
      await lockDaysOf(transaction.db, { userId })
      for (const day of await selectDaysFiltered(transaction.db, userId, {
        shootId: shoot.id,
        from,
      })) {
        if (await recalculateDay(transaction, day, termsOfShoot(shoot)))
          changed += 1
      }
    })
  }
  return changed
}
