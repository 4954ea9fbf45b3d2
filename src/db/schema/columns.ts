import { timestamp } from 'drizzle-orm/pg-core'
import type { PgTimestampBuilderInitial } from 'drizzle-orm/pg-core'

export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true })
}
