import { sql } from 'drizzle-orm'

import type { ReadReply } from '@film-crew/domain/reads'

import { onlyRow } from '#/db/database.ts'
import type { Db } from '#/db/database.ts'

type OverviewCounts = Pick<
  ReadReply<'officeOverview'>,
  'openAdjustments' | 'firstOpenDate' | 'has'
>

export async function selectOverviewCounts(
  db: Db,
  closedThrough: string | null,
): Promise<OverviewCounts> {
  // The first open date is found a person at a time, which is what the index on days can do.
  const { rows } = await db.execute<OverviewCounts>(sql`
    select
      (select count(*)::int from adjustment where period_id is null) as "openAdjustments",
      (select min(first.date)::text from person, lateral (
        select date from workday
        where user_id = person.id and deleted_at is null and date > ${closedThrough ?? '-infinity'}
        order by date limit 1
      ) as first) as "firstOpenDate",
      json_build_object(
        'name', (select name is not null from installation),
        'crew', (select count(*) > 1 from person),
        'shoots', exists (select from shoot),
        'calls', exists (select from shoot_call)
      ) as has`)
  return onlyRow(rows)
}
