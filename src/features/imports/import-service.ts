import { brokenRule } from '@film-crew/domain/refusal'
import { counted } from '@film-crew/domain/text'

import { nextTurn, writeSlices } from '#/db/long-write.ts'
import { scopeOf } from '#/lib/company.ts'
import type { Company } from '#/lib/company.ts'
import { itemImporter } from './item-import.ts'
import { peopleImporter } from './people-import.ts'
import { readSheetFile } from './sheet.ts'
import { shootImporter } from './shoot-import.ts'
import { vehicleImporter } from './vehicle-import.ts'
import type { ImportPlan, Importer, Progress } from './import-plan.ts'
import type { Columns, Sheet, SheetOptions } from './sheet.ts'

export interface ImportOptions extends SheetOptions {
  dryRun?: boolean
  progress?: Progress
  /** Called when a long import can no longer be stopped. */
  onAccepted?: () => void
}

/** Stores a file that has been read, and returns the lines that say what it did. */
export type ReadImport = (company: Company) => Promise<string[]>

const RACE_TRIES = 3

function describePlan<TColumns extends Columns>(
  { noun, layout }: Importer<TColumns>,
  { rows, otherHeaders }: Sheet<TColumns>,
  { added, changed, notes = [] }: ImportPlan,
): string[] {
  const [addedCount, changedCount, sameCount] = [
    added,
    changed,
    rows.length - added - changed,
  ].map((count) => count.toLocaleString('en'))
  const others = layout.keepsOthers
    ? 'Read as technical specs'
    : 'Columns not read'
  return [
    `${counted(rows.length, ...noun)}: ${addedCount} added, ${changedCount} changed, ${sameCount} unchanged`,
    ...notes,
    ...(otherHeaders.length > 0
      ? [`${others}: ${otherHeaders.join(', ')}`]
      : []),
  ]
}

function readerFor<TColumns extends Columns>(importer: Importer<TColumns>) {
  return async (path: string, options: ImportOptions): Promise<ReadImport> => {
    const { dryRun, onAccepted, progress = () => undefined } = options
    const sheet = await readSheetFile(path, importer.layout, options)
    return async (company) => {
      // When someone else writes first, the file is checked again against what they stored.
      for (let tries = 0; tries < RACE_TRIES; tries++) {
        progress('Checking', 0, sheet.rows.length)
        const turn = await nextTurn(company)
        const plan = await importer.plan(scopeOf(company), sheet)
        sheet.problems.refuseIfAny()
        const lines = describePlan(importer, sheet, plan)
        if (dryRun) return [...lines, 'This was a dry run: nothing was stored']

        const slices = await plan.prepare(progress)
        let done = 0
        const afterSlice = (): void =>
          progress('Storing', Math.min(++done, slices.length), slices.length)
        if (
          await writeSlices(
            company,
            turn,
            { slices, claims: plan.claims },
            { onAccepted, afterSlice },
          )
        )
          return [...lines, ...(plan.receipt ?? [])]
      }
      throw brokenRule(
        'import_raced',
        'Nothing was stored: others kept changing the same records. Run the import again.',
      )
    }
  }
}

/** Reading needs no database, so a file that can't be read is refused before one is opened. */
export const IMPORT_READERS = {
  people: readerFor(peopleImporter),
  shoots: readerFor(shootImporter),
  vehicles: readerFor(vehicleImporter),
  items: readerFor(itemImporter),
}
export type ImportKind = keyof typeof IMPORT_READERS
