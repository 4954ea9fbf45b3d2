import { and, asc, eq, isNotNull, lte, ne, or, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { revisionSchema } from '@film-crew/domain/hours/hours-contract'
import type { Revision } from '@film-crew/domain/hours/hours-contract'

import { person } from '#/db/schema/accounts.ts'
import { workdayRevision } from '#/db/schema/hours.ts'
import type { Db } from '#/db/database.ts'

export type DayRevision = Revision & { workdayId: string }

async function selectRevisionsWhere(
  db: Db,
  where: SQL | undefined,
): Promise<DayRevision[]> {
  const rows = await db
    .select({ row: workdayRevision, userName: person.name })
    .from(workdayRevision)
    .leftJoin(person, eq(person.id, workdayRevision.userId))
    .where(where)
    .orderBy(asc(workdayRevision.id))
  return rows.map(({ row, userName }) => ({
    ...revisionSchema.parse({ ...row, userName, at: row.at.toISOString() }),
    workdayId: row.workdayId,
  }))
}

export function selectRevisions(
  db: Db,
  workdayId: string,
): Promise<DayRevision[]> {
  return selectRevisionsWhere(db, eq(workdayRevision.workdayId, workdayId))
}

export function selectCorrections(
  db: Db,
  workdayIds: string[],
  lastRevisionId?: number,
): Promise<DayRevision[]> {
  const { id, workdayId, kind, reason } = workdayRevision
  return selectRevisionsWhere(
    db,
    and(
      sql`${workdayId} = any(${sql.param(workdayIds)})`,
      or(ne(kind, 'logged'), isNotNull(reason)),
      lastRevisionId === undefined ? undefined : lte(id, lastRevisionId),
    ),
  )
}
