import { brokenRule } from '@film-crew/domain/refusal'
import { counted } from '@film-crew/domain/text'

import { writeSlices } from '#/db/long-write.ts'
import { scopeOf } from '#/lib/company.ts'
import type { Company } from '#/lib/company.ts'
import { itemImporter } from './item-import.ts'
import { peopleImporter } from './people-import.ts'
import { readSheetFile } from './sheet.ts'
import { shootImporter } from './shoot-import.ts'
import { vehicleImporter } from './vehicle-import.ts'
import type { Importer, Progress } from './import-plan.ts'
import type { Columns, SheetOptions } from './sheet.ts'

export interface ImportOptions extends SheetOptions {
  dryRun?: boolean
  progress?: Progress
}

/** Stores a file that has been read, and returns the lines that say what it did. */
export type ReadImport = (company: Company) => Promise<string[]>

const RACE_MESSAGES = {
  none: 'Nothing was stored: someone changed the same records meanwhile. Run the import again.',
  some: 'Some rows are not stored: someone took one of their codes or names meanwhile. Run the import again to finish it.',
}

function readerFor<TColumns extends Columns>({
  noun,
  layout,
  plan,
}: Importer<TColumns>) {
  return async (path: string, options: ImportOptions): Promise<ReadImport> => {
    const { dryRun, progress = () => undefined } = options
    const sheet = await readSheetFile(path, layout, options)
    return async (company) => {
      const total = sheet.rows.length
      progress('Checking', 0, total)
      const { added, changed, prepare, notes, receipt } = await plan(
        scopeOf(company),
        sheet,
      )
      sheet.problems.refuseIfAny()

      const [addedCount, changedCount, sameCount] = [
        added,
        changed,
        total - added - changed,
      ].map((count) => count.toLocaleString('en'))
      const lines = [
        `${counted(total, ...noun)}: ${addedCount} added, ${changedCount} changed, ${sameCount} unchanged`,
        ...(notes ?? []),
      ]
      if (sheet.otherHeaders.length > 0)
        lines.push(
          `${layout.keepsOthers ? 'Read as technical specs' : 'Columns not read'}: ${sheet.otherHeaders.join(', ')}`,
        )
      if (dryRun) return [...lines, 'This was a dry run: nothing was stored']

      const slices = await prepare(progress)
      let done = 0
      const stored = await writeSlices(company, slices, () =>
        progress('Storing', ++done, slices.length),
      )
      if (stored !== 'all')
        throw brokenRule('import_raced', RACE_MESSAGES[stored])
      return [...lines, ...(receipt ?? [])]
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
