import { and, asc, eq, gte, lt, ne, sql } from 'drizzle-orm'
import { unionAll } from 'drizzle-orm/pg-core'
import type { SQL } from 'drizzle-orm'

import { offsetOf } from '@film-crew/domain/hours/stamp'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'

import { columnsOf, prepared } from '#/db/prepared.ts'
import { isLiveDay, workday, workdayRevision } from '#/db/schema/hours.ts'
import { CLOSING_LOCK, closedThrough } from '#/db/schema/periods.ts'
import type { Db } from '#/db/database.ts'
import type { Given, WholeRow } from '#/db/prepared.ts'
import { startOfLastStretch } from './workday-store.ts'

/** One person's days change one transaction at a time, since each day depends on its neighbours, and never during a closing. */
export const lockDaysOf = prepared(
  (db, { userId }: Given<{ userId: string }>) =>
    db
      .select({
        closing: sql`pg_advisory_xact_lock_shared(${CLOSING_LOCK})`,
        person: sql`pg_advisory_xact_lock(hashtextextended(${userId}, 0))`,
      })
      .from(sql`(select) as one`),
)

export type DayPlace = Pick<
  WorkDay,
  'id' | 'userId' | 'date' | 'startAt' | 'endAt'
>
export type Neighbour = Omit<DayPlace, 'userId'> &
  Pick<WorkDay, 'shootId' | 'pauses' | 'turnaroundMinutes'>

const selectNeighbourRows = prepared((db, day: Given<DayPlace>) => {
  const { id, shootId, date, startAt, endAt, pauses, turnaroundMinutes } =
    workday
  const isOther = and(eq(workday.userId, day.userId), isLiveDay, ne(id, day.id))
  const others = (where: SQL | undefined) =>
    db
      .select({ id, shootId, date, startAt, endAt, pauses, turnaroundMinutes })
      .from(workday)
      .where(and(isOther, where))
  const since = startOfLastStretch(db, and(isOther, lt(startAt, day.startAt)))
  const near = unionAll(
    others(and(gte(startAt, since), lt(startAt, day.endAt))),
    others(gte(startAt, day.endAt)).orderBy(asc(startAt)).limit(1),
    others(eq(date, day.date)),
  ).as('near')
  return db
    .select({
      closedThrough,
      day: {
        id: near.id,
        shootId: near.shootId,
        date: near.date,
        startAt: near.startAt,
        endAt: near.endAt,
        pauses: near.pauses,
        turnaroundMinutes: near.turnaroundMinutes,
      },
    })
    .from(sql`(select) as one`)
    .leftJoin(near, sql`true`)
})

export interface Surroundings {
  /** The person's other days, from the one that ended last before this one to the first after it, and those of its date. One may come twice. */
  neighbours: Neighbour[]
  closedThrough: string | null
}

/** Both in one statement, which spares every save a trip to the database. */
export async function selectSurroundings(
  db: Db,
  place: DayPlace,
): Promise<Surroundings> {
  const rows = await selectNeighbourRows(db, place)
  return {
    closedThrough: rows[0]?.closedThrough ?? null,
    neighbours: rows.flatMap(({ day }) =>
      day
        ? {
            ...day,
            startAt: day.startAt.toISOString(),
            endAt: day.endAt.toISOString(),
          }
        : [],
    ),
  }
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
