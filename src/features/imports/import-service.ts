import { brokenRule } from '@film-crew/domain/refusal'
import type { FilePreview } from '@film-crew/domain/imports/import-contract'
import type {
  ImportCheck,
  ImportKind,
} from '@film-crew/domain/imports/import-schemas'

import { nextTurn, writeSlices } from '#/db/long-write.ts'
import type { OpenDatabase } from '#/db/database.ts'
import type { ActorScope } from '#/lib/company.ts'
import { itemImporter } from './item-import.ts'
import { peopleImporter } from './people-import.ts'
import { readSheetFile } from './sheet.ts'
import { shootImporter } from './shoot-import.ts'
import { vehicleImporter } from './vehicle-import.ts'
import type {
  GeneratedPassword,
  ImportPlan,
  Importer,
  Progress,
} from './import-plan.ts'
import type { Columns, SheetOptions } from './sheet-header.ts'
import type { ImportFile } from './table-file.ts'

export type { ImportFile, SheetOptions }

/** A file that has been read, and can be compared with what is stored. */
export interface ReadImport {
  preview?: FilePreview
  compare: (
    scope: ActorScope,
  ) => Promise<{ plan: ImportPlan; check: ImportCheck }>
}

export interface ImportOptions {
  /** Only check the file. */
  dryRun?: boolean
  progress?: Progress
  /** Called when a long import can no longer be stopped. */
  onAccepted?: () => void
}

export interface ImportResult {
  check: ImportCheck
  /** False in a dry run, and for a file with problems. */
  stored: boolean
  passwords: GeneratedPassword[]
}

const RACE_TRIES = 3

function readerFor<TColumns extends Columns>({
  layout,
  plan: makePlan,
}: Importer<TColumns>) {
  return async (
    file: ImportFile,
    options: SheetOptions,
  ): Promise<ReadImport> => {
    const sheet = await readSheetFile(file, layout, options)
    const { rows, problems, specHeaders, unreadHeaders, preview } = sheet
    const compare: ReadImport['compare'] = async (scope) => {
      const plan = await makePlan(scope, sheet)
      const { added, changed, rows: changes } = plan.list
      const check = {
        added,
        changed,
        unchanged: rows.length - added - changed,
        changes: changes.sort((one, other) => one.row - other.row),
        ...problems.list(),
        notes: plan.notes ?? [],
        specHeaders,
        unreadHeaders,
      }
      return { plan, check }
    }
    return { preview, compare }
  }
}

const READERS = {
  people: readerFor(peopleImporter),
  shoots: readerFor(shootImporter),
  vehicles: readerFor(vehicleImporter),
  items: readerFor(itemImporter),
}

/** Reading needs no database, so a file that can't be read is refused before one is opened. */
export function readImport(
  kind: ImportKind,
  file: ImportFile,
  options: SheetOptions,
): Promise<ReadImport> {
  return READERS[kind](file, options)
}

/** Checks a file, and stores all of it if it has no problem. */
export async function runImport(
  database: OpenDatabase,
  scope: ActorScope,
  { compare }: ReadImport,
  { dryRun, onAccepted, progress = () => undefined }: ImportOptions,
): Promise<ImportResult> {
  // When someone else writes first, the file is checked again against what they stored.
  for (let tries = 0; tries < RACE_TRIES; tries++) {
    progress('Checking', 0, 0)
    const turn = await nextTurn(database)
    const { plan, check } = await compare(scope)
    if (dryRun || check.problemCount > 0)
      return { check, stored: false, passwords: [] }

    const slices = await plan.prepare(progress)
    let done = 0
    const afterSlice = (): void =>
      progress('Storing', Math.min(++done, slices.length), slices.length)
    const write = { slices, claims: plan.claims }
    if (await writeSlices(database, turn, write, { onAccepted, afterSlice }))
      return { check, stored: true, passwords: plan.passwords ?? [] }
  }
  throw brokenRule(
    'import_raced',
    'Nothing was stored: others kept changing the same records. Run the import again.',
  )
}
