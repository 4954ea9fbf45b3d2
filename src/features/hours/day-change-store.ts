import { and, asc, desc, eq, gte, lt, ne, sql } from 'drizzle-orm'
import { unionAll } from 'drizzle-orm/pg-core'
import type { SQL } from 'drizzle-orm'

import { revisionSchema } from '@film-crew/domain/hours/hours-contract'
import { offsetOf } from '@film-crew/domain/hours/stamp'
import type { Revision, WorkDay } from '@film-crew/domain/hours/hours-contract'

import { columnsOf, prepared } from '#/db/prepared.ts'
import { person } from '#/db/schema/accounts.ts'
import { isLiveDay, workday, workdayRevision } from '#/db/schema/hours.ts'
import type { Db } from '#/db/database.ts'
import type { Given, WholeRow } from '#/db/prepared.ts'

/** One person's days change one transaction at a time, since each day depends on its neighbours. */
export const lockDaysOf = prepared(
  (db, { userId }: Given<{ userId: string }>) =>
    db
      .select({})
      .from(sql`pg_advisory_xact_lock(hashtextextended(${userId}, 0))`),
)

export type DayPlace = Pick<WorkDay, 'id' | 'userId' | 'date' | 'startAt'>
export type Neighbour = Pick<
  WorkDay,
  'id' | 'shootId' | 'date' | 'startAt' | 'endAt' | 'turnaroundMinutes'
>

const selectNeighbourRows = prepared((db, day: Given<DayPlace>) => {
  const { id, shootId, date, startAt, endAt, turnaroundMinutes } = workday
  const others = (where: SQL) =>
    db
      .select({ id, shootId, date, startAt, endAt, turnaroundMinutes })
      .from(workday)
      .where(
        and(eq(workday.userId, day.userId), isLiveDay, ne(id, day.id), where),
      )
  return unionAll(
    others(lt(startAt, day.startAt)).orderBy(desc(startAt)).limit(1),
    others(gte(startAt, day.startAt)).orderBy(asc(startAt)).limit(1),
    others(eq(date, day.date)),
  )
})

/** The person's other days that start last before this one and first after it, and those of its date. One may come twice. */
export async function selectNeighbours(
  db: Db,
  day: DayPlace,
): Promise<Neighbour[]> {
  return (await selectNeighbourRows(db, day)).map((row) => ({
    ...row,
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
  }))
}

type RevisionRow = WholeRow<typeof workdayRevision>
type DayRows = Given<{
  id: string
  row: WholeRow<typeof workday>
  revision: RevisionRow
}>

const insertDay = prepared((db, { row, revision }: DayRows) =>
  db
    .with(
      db.$with('day').as(db.insert(workday).values(columnsOf(workday, row))),
    )
    .insert(workdayRevision)
    .values(columnsOf(workdayRevision, revision)),
)

const updateDay = prepared((db, { id, row, revision }: DayRows) =>
  db
    .with(
      db
        .$with('day')
        .as(
          db
            .update(workday)
            .set(columnsOf(workday, row))
            .where(eq(workday.id, id)),
        ),
    )
    .insert(workdayRevision)
    .values(columnsOf(workdayRevision, revision)),
)

/** Writes a day together with the record of its change. */
export async function writeDay(
  db: Db,
  day: WorkDay,
  revision: RevisionRow,
): Promise<void> {
  const row = {
    ...day,
    startAt: new Date(day.startAt),
    startOffset: offsetOf(day.startAt),
    endAt: new Date(day.endAt),
    endOffset: offsetOf(day.endAt),
    correctedAt: day.correctedAt ? new Date(day.correctedAt) : null,
    deletedAt: day.deletedAt ? new Date(day.deletedAt) : null,
    changedAt: revision.at,
  }
  const write = revision.before ? updateDay : insertDay
  await write(db, { id: day.id, row, revision })
}

export const updateTurnaround = prepared(
  (
    db,
    {
      id,
      minutes,
      now,
    }: Given<{ id: string; minutes: number | null; now: Date }>,
  ) =>
    db
      .update(workday)
      .set({ turnaroundMinutes: sql`${minutes}`, changedAt: sql`${now}` })
      .where(eq(workday.id, id)),
)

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
