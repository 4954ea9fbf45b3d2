import { sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

/** The name of the person, or else the shoot, that a row points to. */
export function holderNameOf(
  userId: PgColumn,
  shootId: PgColumn,
): SQL<string | null> {
  return sql`coalesce(
    (select name from person where person.id = ${userId}),
    (select name from shoot where shoot.id = ${shootId}))`
}
