import { isDeepStrictEqual } from 'node:util'

import { spellDay } from '@film-crew/domain/calendar'
import {
  isShortTurnaround,
  overtimeIn,
  termsOfShoot,
  turnaroundBetween,
  workedIn,
} from '@film-crew/domain/hours/figures'
import { dayFactsSchema } from '@film-crew/domain/hours/hours-contract'
import {
  datesOpenTo,
  findShiftProblem,
  settleShift,
  shiftsOverlap,
  spellOverlap,
} from '@film-crew/domain/hours/shift-rules'
import { dateOfStamp, minutesBetween } from '@film-crew/domain/hours/stamp'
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
  lockDaysOf,
  selectFollower,
  updateTurnaround,
  writeDay,
} from './day-change-store.ts'
import {
  selectCrewOfShoot,
  selectDay,
  selectDaysFiltered,
  selectNeighbours,
} from './workday-store.ts'

type DayEntry = OpPayload<'workday.save'>

const factsOf = (day: DayFacts): DayFacts => dayFactsSchema.parse(day)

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

/** Locks all of the user's days, since each depends on its neighbours. */
export async function lockOwnDay(
  { db, user }: UserScope,
  { id }: { id: string },
): Promise<WorkDay | undefined> {
  await lockDaysOf(db, user.id)
  const day = await selectDay(db, id)
  if (day && day.userId !== user.id) throw noSuch('Day')
  return day
}

async function resolveShoot(
  scope: Scope,
  entry: DayEntry,
  previous?: WorkDay,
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
  const shootId = entry.shootId ?? previous?.shootId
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

function refuseClashes(facts: DayFacts, neighbours: WorkDay[]): void {
  const twin = neighbours.find(
    ({ date, shootId }) => date === facts.date && shootId === facts.shootId,
  )
  if (twin) throw brokenRule('already_logged', 'Already logged', twin.id)
  const overlapped = neighbours.find((other) => shiftsOverlap(facts, other))
  if (overlapped)
    throw brokenRule('overlap', spellOverlap(overlapped), overlapped.id)
}

async function refreshTurnaroundAfter(
  { db, user, now }: UserScope,
  startAt: string,
): Promise<void> {
  const next = await selectFollower(db, user.id, startAt)
  if (!next) return
  const turnaround = turnaroundBetween(next.previousEndAt, next.startAt)
  if (turnaround !== next.turnaroundMinutes)
    await updateTurnaround(db, next.id, turnaround, now)
}

export async function saveDay(
  scope: UserScope,
  entry: DayEntry,
  stored: WorkDay | undefined,
): Promise<{ day: WorkDay }> {
  const { db, user, now } = scope
  const shift = settleShift({
    ...entry,
    pauses: entry.pauses ?? stored?.pauses,
  })
  const problem = findShiftProblem(shift, now)
  if (problem) throw new RefusalError(400, problem.code, problem.message)

  if (stored?.deletedAt)
    throw brokenRule(
      'day_deleted',
      `The day of ${spellDay(stored.date)} was deleted`,
    )

  const date = resolveDate(entry, shift.startAt, stored)
  const neighbours = await selectNeighbours(db, user.id, entry.id, shift)
  const previous = neighbours.findLast(
    (other) => minutesBetween(other.startAt, shift.startAt) > 0,
  )
  const shoot = await resolveShoot(scope, entry, previous)
  const facts: DayFacts = {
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
  const before = stored ? factsOf(stored) : null
  if (stored && isDeepStrictEqual(before, facts)) return { day: stored }
  refuseClashes(facts, neighbours)

  const turnaroundMinutes = turnaroundBetween(previous?.endAt, shift.startAt)
  const day: WorkDay = {
    ...facts,
    id: entry.id,
    userId: user.id,
    turnaroundMinutes,
    turnaroundShort: isShortTurnaround(turnaroundMinutes, facts),
    correctedAt: stored ? now.toISOString() : null,
    deletedAt: null,
  }
  await writeDay(db, day, {
    kind: stored ? 'corrected' : 'logged',
    byUserId: user.id,
    at: now,
    before,
    after: facts,
  })
  await refreshTurnaroundAfter(scope, day.startAt)
  if (stored && stored.startAt !== day.startAt)
    await refreshTurnaroundAfter(scope, stored.startAt)
  return { day }
}

export async function deleteDay(
  scope: UserScope,
  _entry: OpPayload<'workday.delete'>,
  stored: WorkDay | undefined,
): Promise<void> {
  const { db, user, now } = scope
  if (!stored) throw noSuch('Day')
  if (stored.deletedAt) return
  await writeDay(
    db,
    { ...stored, deletedAt: now.toISOString() },
    {
      kind: 'deleted',
      byUserId: user.id,
      at: now,
      before: factsOf(stored),
      after: null,
    },
  )
  await refreshTurnaroundAfter(scope, stored.startAt)
}

async function recalculateDay(
  { db, now }: Scope,
  stored: WorkDay,
  terms: DayTerms,
): Promise<boolean> {
  const before = factsOf(stored)
  const after = { ...before, ...figuresUnder(stored, terms) }
  if (isDeepStrictEqual(before, after)) return false
  await writeDay(
    db,
    { ...stored, ...after, correctedAt: now.toISOString() },
    { kind: 'recalculated', byUserId: null, at: now, before, after },
  )
  return true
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
      await lockDaysOf(transaction.db, userId)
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
