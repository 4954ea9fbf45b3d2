import { asc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm'
import type { Placeholder } from 'drizzle-orm'

import {
  FILED_KINDS,
  currentOf,
  stateOn,
} from '@film-crew/domain/fleet/documents'
import { serviceStateOn } from '@film-crew/domain/fleet/events'
import { foldPlate } from '@film-crew/domain/codes/plate'
import { FAULT_COUNT_LIMIT, statusOn } from '@film-crew/domain/fleet/vehicle'
import type { VehicleDocument } from '@film-crew/domain/fleet/documents'
import type {
  Booking,
  OpenTrip,
  Vehicle,
} from '@film-crew/domain/fleet/vehicle'

import { prepared } from '#/db/prepared.ts'
import { vehicle } from '#/db/schema/fleet.ts'
import type { Db } from '#/db/database.ts'
import type { Given } from '#/db/prepared.ts'

export type VehicleRow = typeof vehicle.$inferSelect
export type VehicleKey = { id: string } | { plate: string }

const {
  foldedPlate: _foldedPlate,
  odometerSeries: _odometerSeries,
  ...storedColumns
} = getTableColumns(vehicle)

// Each part is a short walk along an index, so one query reads the fleet however long its history is.

const openTrip = sql<OpenTrip | null>`(
  select json_build_object(
    'id', trip.id, 'driverId', driver_id, 'takenAt', taken_at,
    'driverName', (select name from person where person.id = driver_id),
    'shootName', (select name from shoot where shoot.id = shoot_id))
  from trip where vehicle_id = vehicle.id and ends_at is null)`

const bookingFrom = (today: Placeholder) => sql<Booking | null>`(
  select json_build_object(
    'id', booking.id, 'vehicleId', vehicle_id, 'shootId', shoot_id,
    'date', date, 'kind', kind, 'createdBy', created_by,
    'shootName', (select name from shoot where shoot.id = shoot_id))
  from booking
  where vehicle_id = vehicle.id and date >= ${today} and cancelled_at is null
  order by date limit 1)`

// The latest of each kind, and all that have a title.
const currentDocuments = sql<Omit<VehicleDocument, 'state'>[] | null>`(
  select json_agg(latest)
  from unnest(${sql.raw(`'{${FILED_KINDS.join()}}'`)}::text[]) as wanted, lateral (
    select id, vehicle_id as "vehicleId", kind, title, expires_on as "expiresOn",
      number, issuer, photo_ids as "photoIds", pdf_names as "pdfNames"
    from vehicle_document
    where vehicle_id = vehicle.id and kind = wanted and removed_at is null
    order by expires_on desc, filed_at desc
    limit case when wanted <> 'other' then 1 end) as latest)`

const urgencyOfOpenFaults = sql<boolean[]>`array(
  select severity = 'urgent' from fault
  where target_id = vehicle.id and state <> 'closed'
  order by 1 desc limit ${sql.raw(String(FAULT_COUNT_LIMIT))})`

const vehiclesOn = (db: Db, today: Placeholder) =>
  db
    .select({
      ...storedColumns,
      trip: openTrip,
      nextBooking: bookingFrom(today),
      documents: currentDocuments,
      urgencies: urgencyOfOpenFaults,
    })
    .from(vehicle)

const allVehicles = prepared((db, { today }: Given<{ today: string }>) =>
  vehiclesOn(db, today).orderBy(asc(vehicle.foldedPlate)),
)
const oneVehicle = prepared(
  (db, { today, id }: Given<{ today: string; id: string }>) =>
    vehiclesOn(db, today).where(eq(vehicle.id, id)),
)

export async function selectVehicles(
  db: Db,
  today: string,
  id?: string,
): Promise<Vehicle[]> {
  const rows = await (id
    ? oneVehicle(db, { today, id })
    : allVehicles(db, { today }))
  // Spreading each row into a new object took a tenth of the fleet list's time.
  return rows.map(
    ({ retiredAt, urgencies, documents, nextServices, ...row }) => {
      if (row.trip) row.trip.takenAt = new Date(row.trip.takenAt).toISOString()
      return Object.assign(row, {
        retired: retiredAt !== null,
        status: statusOn(today, row),
        currentDriverId: row.trip?.driverId ?? null,
        services: nextServices.map((service) => ({
          ...service,
          state: serviceStateOn(today, row.odometerKm, service),
        })),
        documents: currentOf(documents ?? []).map((document) =>
          Object.assign(document, {
            state: stateOn(today, document.expiresOn),
          }),
        ),
        openFaultCount: urgencies.length,
        hasUrgentFault: urgencies.includes(true),
      })
    },
  )
}

const lockedById = prepared((db, { id }: Given<{ id: string }>) =>
  db.select().from(vehicle).where(eq(vehicle.id, id)).for('no key update'),
)

/** With `lock`, the vehicle's other changes wait for this transaction, since each rule looks at its neighbours. */
export async function selectVehicleRow(
  db: Db,
  key: VehicleKey,
  { lock }: { lock: boolean },
): Promise<VehicleRow | undefined> {
  if (lock && 'id' in key) return (await lockedById(db, key))[0]
  const query = db
    .select()
    .from(vehicle)
    .where(
      'id' in key
        ? eq(vehicle.id, key.id)
        : eq(vehicle.foldedPlate, foldPlate(key.plate)),
    )
  return (await (lock ? query.for('no key update') : query))[0]
}

export function selectVins(
  db: Db,
): Promise<Pick<VehicleRow, 'id' | 'plate' | 'vin'>[]> {
  const { id, plate, vin } = vehicle
  return db.select({ id, plate, vin }).from(vehicle).where(isNotNull(vin))
}

export async function upsertVehicle(
  db: Db,
  details: Omit<typeof vehicle.$inferInsert, 'foldedPlate'>,
): Promise<void> {
  const row = { ...details, foldedPlate: foldPlate(details.plate) }
  await db
    .insert(vehicle)
    .values(row)
    .onConflictDoUpdate({ target: vehicle.id, set: row })
}

export async function updateVehicle(
  db: Db,
  id: string,
  changes: Partial<
    Pick<VehicleRow, 'photoId' | 'notRequired' | 'retiredAt' | 'nextServices'>
  >,
): Promise<void> {
  await db.update(vehicle).set(changes).where(eq(vehicle.id, id))
}
