import { createHash, randomUUID } from 'node:crypto'

import { DOCUMENT_KINDS } from '@film-crew/domain/fleet/documents'
import { OPENING_READING_AT } from '@film-crew/domain/fleet/odometer'
import { foldPlate } from '@film-crew/domain/codes/plate'
import type { DocumentKind } from '@film-crew/domain/fleet/documents'

import { differences, hasFields, inSlices } from './import-plan.ts'
import { saveVehicles, selectFleet, selectOwnCodes } from './import-store.ts'
import { quoted } from './problems.ts'
import { identityIn, vehicleColumns } from './vehicle-columns.ts'
import type { Db } from '#/db/database.ts'
import type { Importer } from './import-plan.ts'
import type { StoredDocument, VehicleChange } from './import-store.ts'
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

function fileDocuments(
  row: VehicleRow,
  { vehicleId, at }: { vehicleId: string; at: Date },
  filed: StoredDocument[],
  change: VehicleChange,
  notes: string[],
): void {
  for (const kind of DOCUMENT_KINDS) {
    const expiresOn = row.values[kind]
    if (!expiresOn) continue
    const id = importedDocumentId(vehicleId, kind, expiresOn)
    const latest = filed
      .filter((document) => document.kind === kind && !document.removedAt)
      .map((document) => document.expiresOn)
      .sort()
      .at(-1)
    if (latest === expiresOn) continue
    if ((latest && latest > expiresOn) || filed.some((one) => one.id === id)) {
      notes.push(
        `${row.key}: kept the ${kind} on record (${latest ?? 'removed'}), not the file’s ${expiresOn}. If the file is right, correct it in the app.`,
      )
      continue
    }
    const blank = { number: '', issuer: '', photoIds: [], removedAt: null }
    change.documents.push({
      id,
      vehicleId,
      kind,
      expiresOn,
      filedAt: at,
      ...blank,
    })
    change.events.push({
      id: randomUUID(),
      vehicleId,
      at,
      happening: {
        kind: 'document',
        documentKind: kind,
        action: latest ? 'renewed' : 'filed',
        expiresOn,
        previousExpiry: latest ?? null,
      },
    })
  }
}

function addVehicle(
  row: VehicleRow,
  { vehicleId, at }: { vehicleId: string; at: Date },
  problems: Problems,
): VehicleChange {
  const { model = '', type = '', ...identity } = identityIn(row)
  if (!model) problems.add(row.number, 'model', 'Required for a new vehicle')
  if (!type) problems.add(row.number, 'type', 'Required for a new vehicle')
  const km = row.values.odometer_km ?? undefined
  const plate = { plate: row.key, foldedPlate: foldPlate(row.key) }
  const added = {
    ...identity,
    id: vehicleId,
    ...plate,
    model,
    type,
    odometerKm: km,
  }
  if (km === undefined)
    return { added, readings: [], documents: [], events: [] }
  const id = randomUUID()
  const happening = {
    kind: 'reading',
    km,
    voided: null,
    opening: true,
  } as const
  return {
    added,
    readings: [{ id, entryId: id, vehicleId, km, at: OPENING_READING_AT }],
    documents: [],
    events: [{ id, vehicleId, at, happening }],
  }
}

async function checkCodes(
  db: Db,
  rows: VehicleRow[],
  idOf: (row: VehicleRow) => string | undefined,
  problems: Problems,
): Promise<void> {
  const codes = rows.flatMap(({ values }) => values.code ?? [])
  const taken = await selectOwnCodes(db, { codes })
  const firstRowOf = new Map<string, number>()
  for (const row of rows) {
    const { code } = row.values
    if (!code) continue
    const [owner, twin] = [taken.get(code), firstRowOf.get(code)]
    if (owner && owner.targetId !== idOf(row))
      problems.add(
        row.number,
        'code',
        `${quoted(code)} is already on another record (${owner.targetType})`,
      )
    else if (twin)
      problems.add(row.number, 'code', `${quoted(code)} is also in row ${twin}`)
    else firstRowOf.set(code, row.number)
  }
}

export const vehicleImporter: Importer<typeof vehicleColumns> = {
  noun: ['vehicle', 'vehicles'],
  layout: { columns: vehicleColumns, key: 'plate', identify: foldPlate },
  plan: async ({ db, now }, { rows, problems }) => {
    const { vehicles, documents } = await selectFleet(db)
    const byPlate = new Map(vehicles.map((one) => [one.foldedPlate, one]))
    const documentsOf = new Map<string, StoredDocument[]>(
      vehicles.map(({ id }) => [id, []]),
    )
    for (const one of documents) documentsOf.get(one.vehicleId)?.push(one)
    const storedFor = (row: VehicleRow) => byPlate.get(foldPlate(row.key))
    await checkCodes(db, rows, (row) => storedFor(row)?.id, problems)

    const changes: VehicleChange[] = []
    const notes: string[] = []
    for (const row of rows) {
      const stored = storedFor(row)
      const vehicleId = stored?.id ?? randomUUID()
      const entry = { vehicleId, at: now }
      const change: VehicleChange = stored
        ? { readings: [], documents: [], events: [] }
        : addVehicle(row, entry, problems)
      fileDocuments(row, entry, documentsOf.get(vehicleId) ?? [], change, notes)
      if (stored) {
        // A document that is filed is required again.
        const notRequired = stored.notRequired.filter(
          (kind) => !change.documents.some((one) => one.kind === kind),
        )
        const fields = differences(stored, { ...identityIn(row), notRequired })
        if (!hasFields(fields) && change.documents.length === 0) continue
        change.changed = { ...fields, id: vehicleId }
      }
      changes.push(change)
    }
    const added = changes.filter((change) => change.added).length
    return {
      added,
      changed: changes.length - added,
      notes,
      prepare: () => inSlices(changes, saveVehicles, SLICE_VEHICLES),
    }
  },
}
