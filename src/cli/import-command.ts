import { Option } from 'commander'
import type { Command } from 'commander'

import { tidyDatabase } from '#/features/upkeep/upkeep-service.ts'
import type { ImportKind } from '#/features/imports/import-service.ts'
import type { DateOrder } from '#/features/imports/typed-date.ts'
import { createProgressLine } from './progress-line.ts'
import { withCompany } from './with-company.ts'

const DECIMAL_MARKS = { point: '.', comma: ',' } as const

const COLUMNS_OF: Record<ImportKind, string> = {
  people: 'email, name, permissions, password',
  shoots: 'name, standard_day_hours, min_turnaround_hours, active, subprojects',
  vehicles:
    'plate, model, type, code, odometer_km, inspection, insurance, transport_card, and the other identity fields',
  items:
    'code, name, legacy_code, serial, category, kind, status, holder, shoot, subproject, parent, length_cm, width_cm, height_cm, weight_kg, and technical specs',
}

interface ImportFlags {
  dryRun?: boolean
  encoding?: string
  dateOrder?: DateOrder
  decimalMark?: keyof typeof DECIMAL_MARKS
}

async function importFile(
  file: string,
  { decimalMark, ...flags }: ImportFlags,
  command: Command,
): Promise<void> {
  const { IMPORT_READERS } =
    await import('#/features/imports/import-service.ts')
  const progress = createProgressLine()
  const store = await IMPORT_READERS[command.name() as ImportKind](file, {
    ...flags,
    decimalMark: decimalMark && DECIMAL_MARKS[decimalMark],
    progress: progress.show,
  })
  await withCompany(command, 'writes', async (_scope, company) => {
    const lines = await store(company).finally(progress.clear)
    console.log(lines.join('\n'))
    await tidyDatabase(company)
  })
}

export function addImportCommand(program: Command): void {
  const imports = program
    .command('import')
    .description('add or update records from a CSV or .xlsx file, all or none')
  for (const [kind, columns] of Object.entries(COLUMNS_OF)) {
    imports
      .command(`${kind} <file>`)
      .description(`columns: ${columns}`)
      .option('--dry-run', 'check the file and say what it would change')
      .option('--encoding <name>', 'of a CSV file that is not UTF-8')
      .addOption(
        new Option(
          '--date-order <order>',
          'whether 01/02/2027 has the day or the month first',
        ).choices(['dmy', 'mdy']),
      )
      .addOption(
        new Option(
          '--decimal-mark <mark>',
          'which mark parts decimals in 1.250 or 1,250',
        ).choices(Object.keys(DECIMAL_MARKS)),
      )
      .action(importFile)
  }
}
