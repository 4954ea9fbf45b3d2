import { and, asc, eq, sql } from 'drizzle-orm'

import type { NextService } from '@film-crew/domain/fleet/events'

import { historyEntry, odometerReading } from '#/db/schema/fleet.ts'
import type { Db } from '#/db/database.ts'

export interface DoneService {
  details: NextService
  at: Date
  /** Of its reading, if it has one. */
  series: number | null
}

/** Those that are not removed, oldest first. */
export function selectServices(
  db: Db,
  vehicleId: string,
): Promise<DoneService[]> {
  const { id, at, topic, position, details } = historyEntry
  return db
    .select({
      details: sql<NextService>`${details}`,
      at,
      series: odometerReading.series,
    })
    .from(historyEntry)
    .leftJoin(odometerReading, eq(odometerReading.id, id))
    .where(
      and(
        eq(historyEntry.vehicleId, vehicleId),
        eq(topic, 'service'),
        sql`${details} ->> 'removed' is null`,
      ),
    )
    .orderBy(asc(at), asc(position))
}
