import { createHash, randomUUID } from 'node:crypto'

import { foldCode } from '@film-crew/domain/codes/label-codes'
import { foldPlate } from '@film-crew/domain/codes/plate'
import { DOCUMENT_KINDS } from '@film-crew/domain/fleet/documents'
import { columnLabel } from '@film-crew/domain/imports/column-labels'
import { RefusalError } from '@film-crew/domain/refusal'
import type { DocumentKind } from '@film-crew/domain/fleet/documents'
import type { OpPayload } from '@film-crew/domain/ops'

import { findRival, loadCodeOwners } from '#/features/codes/code-service.ts'
import {
  fleetStatements,
  listWholeFleet,
} from '#/features/fleet/bulk-service.ts'
import { fileDocuments } from '#/features/fleet/document-service.ts'
import {
  checkVehicleEntry,
  openingReading,
} from '#/features/fleet/identity-service.ts'
import type {
  DocumentRow,
  FleetChange,
  VehicleRow as VehicleRecord,
} from '#/features/fleet/bulk-service.ts'
import type { ActorScope } from '#/lib/company.ts'
import { ChangeList, fieldChange, fieldChanges } from './change-list.ts'
import { HEADER_GUESSES } from './header-guesses.ts'
import { differences, hasFields, inSlices } from './import-plan.ts'
import { quoted } from './problems.ts'
import { identityIn, vehicleColumns } from './vehicle-columns.ts'
import type { Importer } from './import-plan.ts'
import type { Problems } from './problems.ts'
import type { VehicleRow } from './vehicle-columns.ts'

const SLICE_VEHICLES = 60

/** The same for the same cell, so that a repeat does not file again a document that was since corrected or removed. */
function importedDocumentId(...parts: [string, DocumentKind, string]): string {
  return createHash('sha256')
    .update(parts.join())
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5')
}

function latestExpiry(
  filed: DocumentRow[],
  kind: DocumentKind,
): string | undefined {
  return filed
    .filter((document) => document.kind === kind && !document.removedAt)
    .flatMap((document) => document.expiresOn ?? [])
    .sort()
    .at(-1)
}

/** The row's expiries that are later than those on record. An old sheet must not undo a renewal. */
function newDocumentsIn(
  row: VehicleRow,
  vehicleId: string,
  filed: DocumentRow[],
  notes: string[],
): (OpPayload<'document.save'> & { kind: DocumentKind })[] {
  return DOCUMENT_KINDS.flatMap((kind) => {
    const expiresOn = row.values[kind]
    if (!expiresOn) return []
    const id = importedDocumentId(vehicleId, kind, expiresOn)
    const latest = latestExpiry(filed, kind)
    if (latest === expiresOn) return []
    if ((latest && latest > expiresOn) || filed.some((one) => one.id === id)) {
      notes.push(
        `${row.key}: kept the ${kind} on record (${latest ?? 'removed'}), not the file’s ${expiresOn}. If the file is right, correct it in the app.`,
      )
      return []
    }
    return { id, vehicleId, kind, expiresOn }
  })
}

function identityChanges(
  scope: ActorScope,
  row: VehicleRow,
  id: string,
  stored: VehicleRecord | undefined,
  problems: Problems,
): FleetChange[] {
  const given = identityIn(row)
  const missing = (['model', 'type'] as const).filter(
    (name) => !stored && !given[name],
  )
  for (const name of missing)
    problems.add(row.number, name, 'Required for a new vehicle')
  if (missing.length > 0) return []
  try {
    const plate = stored?.plate ?? row.key
    const { odometerKm: _km, ...details } = checkVehicleEntry(
      { ...given, id, plate },
      stored,
    )
    const km = row.values.odometer_km
    if (!stored)
      return [
        { added: details },
        ...(km == null ? [] : [openingReading(scope, id, km)]),
      ]
    const fields = differences(stored, details)
    return hasFields(fields) ? [{ changed: { ...fields, id } }] : []
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error
    problems.add(row.number, null, error.message)
    return []
  }
}

/** Returns a check that a row's code is on no other record, stored or earlier in the file. */
async function loadCodeCheck(
  scope: ActorScope,
  rows: VehicleRow[],
  problems: Problems,
): Promise<(row: VehicleRow, id: string, stored?: VehicleRecord) => void> {
  const codes = rows.flatMap(({ values }) => values.code ?? [])
  const owners = await loadCodeOwners(scope, { codes })
  const firstRowOf = new Map<string, number>()
  return ({ number, values: { code } }, targetId, stored) => {
    if (!code || code === stored?.code) return
    const owner = findRival(owners, { targetType: 'vehicle', targetId }, code)
    const twin = firstRowOf.get(foldCode(code))
    if (owner)
      problems.add(
        number,
        'code',
        `${quoted(code)} is already on another record (${owner.targetType})`,
      )
    else if (twin)
      problems.add(number, 'code', `${quoted(code)} is also in row ${twin}`)
    else firstRowOf.set(foldCode(code), number)
  }
}

export const vehicleImporter: Importer<typeof vehicleColumns> = {
  layout: {
    columns: vehicleColumns,
    guesses: HEADER_GUESSES.vehicles,
    key: 'plate',
    identify: foldPlate,
  },
  plan: async (scope, { rows, problems }) => {
    const fleet = new Map(
      (await listWholeFleet(scope)).map((one) => [
        one.vehicle.foldedPlate,
        one,
      ]),
    )
    const checkCode = await loadCodeCheck(scope, rows, problems)
    const changesOfRows: FleetChange[][] = []
    const list = new ChangeList()
    const notes: string[] = []
    for (const row of rows) {
      const { vehicle: stored, documents = [] } =
        fleet.get(foldPlate(row.key)) ?? {}
      const vehicle = stored ?? { id: randomUUID(), notRequired: [] }
      checkCode(row, vehicle.id, stored)
      const changes = identityChanges(scope, row, vehicle.id, stored, problems)
      const identity = changes[0]?.changed ?? {}
      const entries = newDocumentsIn(row, vehicle.id, documents, notes)
      if (entries.length > 0)
        changes.push(fileDocuments(scope, vehicle, documents, entries))
      if (changes.length === 0) continue
      changesOfRows.push(changes)
      if (stored)
        list.noteChanged(row, stored.model, () => [
          ...fieldChanges(row, stored, identity),
          ...entries.map(({ kind, expiresOn }) =>
            fieldChange(
              columnLabel(kind),
              latestExpiry(documents, kind),
              expiresOn,
            ),
          ),
        ])
      else list.noteAdded(row, row.values.model ?? '')
    }
    return {
      list,
      notes,
      prepare: () =>
        inSlices(
          changesOfRows,
          (some) => fleetStatements(some.flat()),
          SLICE_VEHICLES,
        ),
    }
  },
}
