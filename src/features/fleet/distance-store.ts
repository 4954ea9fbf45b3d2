import { sql } from 'drizzle-orm'

import { OPENING_READING_AT } from '@film-crew/domain/fleet/odometer'

import { prepared } from '#/db/prepared.ts'
import type { Given } from '#/db/prepared.ts'
import { IS_EVENT } from './history-store.ts'

interface Query {
  vehicleId: string
  instants: Date[]
  costsFrom: Date
}

/**
 * The odometer just before each instant, or where its count begins if no reading is that early. Each row also
 * has the cost of the events since `costsFrom`, which spares a statement.
 */
export const selectOdometerAt = prepared(
  (db, { vehicleId, instants, costsFrom }: Given<Query>) => {
    const standing = sql`select array[km, series] from odometer_reading as reading
    where vehicle_id = ${vehicleId} and voided_at is null`
    const dated = sql`${standing} and at > ${OPENING_READING_AT}`
    // The opening figure has no date. It starts the count, unless readings were filled in from long before it was entered.
    const opening = sql`${standing} and at = ${OPENING_READING_AT}
    and (select at - interval '7 days' from vehicle_event where id = reading.entry_id) <= (
      select min(at) from odometer_reading
      where vehicle_id = ${vehicleId} and voided_at is null and at > ${OPENING_READING_AT})`
    const reading = sql<[km: number, series: number]>`coalesce(
    (${dated} and at < instant order by at desc, series desc, km desc limit 1),
    (${opening} limit 1),
    (${dated} order by at, series, km limit 1), '{0,0}')`
    const costCents = sql`(
    select coalesce(sum((happening ->> 'costCents')::int), 0) from vehicle_event
    where vehicle_id = ${vehicleId} and ${IS_EVENT} and at >= ${costsFrom}
      and happening ->> 'removed' is null)`.mapWith(Number)
    // As a subquery the list has no known length, so PostgreSQL keeps one plan.
    return db
      .select({ reading, costCents })
      .from(sql`unnest((select ${instants}::timestamptz[])) as instant`)
      .orderBy(sql`instant`)
  },
)
