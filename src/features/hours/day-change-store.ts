import { and, asc, desc, eq, gt, lte, sql } from 'drizzle-orm'

import { revisionSchema } from '@film-crew/domain/hours/hours-contract'
import { offsetOf } from '@film-crew/domain/hours/stamp'
import type {
  DayFacts,
  Revision,
  WorkDay,
} from '@film-crew/domain/hours/hours-contract'

import { person } from '#/db/schema/accounts.ts'
import { isLiveDay, workday, workdayRevision } from '#/db/schema/hours.ts'
import type { Db } from '#/db/database.ts'

/** One person's days change one transaction at a time, since each day depends on its neighbours. */
export async function lockDaysOf(db: Db, userId: string): Promise<void> {
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`,
  )
}

export interface DayChange {
  kind: Revision['kind']
  byUserId: string | null
  at: Date
  before: DayFacts | null
  after: DayFacts | null
}

/** Writes a day together with the record of its change. */
export async function writeDay(
  db: Db,
  day: WorkDay,
  { byUserId, ...change }: DayChange,
): Promise<void> {
  const {
    shootName: _shootName,
    turnaroundShort: _turnaroundShort,
    ...kept
  } = day
  const row = {
    ...kept,
    startAt: new Date(day.startAt),
    startOffset: offsetOf(day.startAt),
    endAt: new Date(day.endAt),
    endOffset: offsetOf(day.endAt),
    correctedAt: day.correctedAt ? new Date(day.correctedAt) : null,
    deletedAt: day.deletedAt ? new Date(day.deletedAt) : null,
    changedAt: change.at,
  }
  if (change.before)
    await db.update(workday).set(row).where(eq(workday.id, day.id))
  else await db.insert(workday).values(row)
  await db
    .insert(workdayRevision)
    .values({ ...change, workdayId: day.id, userId: byUserId })
}

/** The first day after a start, with the end of the day before it. */
export async function selectFollower(
  db: Db,
  userId: string,
  startAt: string,
): Promise<
  | {
      id: string
      startAt: string
      turnaroundMinutes: number | null
      previousEndAt?: string
    }
  | undefined
> {
  const own = and(eq(workday.userId, userId), isLiveDay)
  const start = new Date(startAt)
  const previousEnd = db
    .select({ endAt: workday.endAt })
    .from(workday)
    .where(and(own, lte(workday.startAt, start)))
    .orderBy(desc(workday.startAt))
    .limit(1)
  const [next] = await db
    .select({
      id: workday.id,
      startAt: workday.startAt,
      turnaroundMinutes: workday.turnaroundMinutes,
      previousEndAt: sql`${previousEnd}`.mapWith(
        (text: string): string | null => new Date(text).toISOString(),
      ),
    })
    .from(workday)
    .where(and(own, gt(workday.startAt, start)))
    .orderBy(asc(workday.startAt))
    .limit(1)
  return (
    next && {
      ...next,
      startAt: next.startAt.toISOString(),
      previousEndAt: next.previousEndAt ?? undefined,
    }
  )
}

export async function updateTurnaround(
  db: Db,
  id: string,
  turnaroundMinutes: number | null,
  changedAt: Date,
): Promise<void> {
  await db
    .update(workday)
    .set({ turnaroundMinutes, changedAt })
    .where(eq(workday.id, id))
}

export async function selectRevisions(
  db: Db,
  workdayId: string,
): Promise<Revision[]> {
  const { kind, at, userId, before, after } = workdayRevision
  const rows = await db
    .select({ kind, at, userId, userName: person.name, before, after })
    .from(workdayRevision)
    .leftJoin(person, eq(person.id, userId))
    .where(eq(workdayRevision.workdayId, workdayId))
    .orderBy(asc(workdayRevision.id))
  return rows.map((row) =>
    revisionSchema.parse({ ...row, at: row.at.toISOString() }),
  )
}
