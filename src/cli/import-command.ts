import { createReadStream } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { InvalidArgumentError, Option } from 'commander'
import type { Command } from 'commander'

import { bareWord } from '@film-crew/domain/imports/columns'
import { IMPORT_BYTE_LIMIT } from '@film-crew/domain/imports/import-schemas'
import { RefusalError } from '@film-crew/domain/refusal'
import type { Match } from '@film-crew/domain/imports/import-contract'
import type { ImportKind } from '@film-crew/domain/imports/import-schemas'
import type { DateOrder } from '@film-crew/domain/imports/typed-date'

import { NO_COMPANY } from '#/db/folder-record.ts'
import { tidyDatabase } from '#/db/upkeep.ts'
import { openCompany, scopeOf } from '#/lib/company.ts'
import type { Company } from '#/lib/company.ts'
import { addJobCommand } from './import-command-job.ts'
import { formatImport } from './import-command-report.ts'
import { print } from './output.ts'
import { createProgressLine } from './progress-line.ts'
import { withCompany } from './with-company.ts'

const DECIMAL_MARKS = { point: '.', comma: ',' } as const

const COLUMNS_OF: Record<ImportKind, string> = {
  people:
    'email, name (or first_name and last_name), permissions, department, payroll_number, password',
  shoots: 'name, standard_day_hours, min_turnaround_hours, active, subprojects',
  vehicles:
    'plate, model, type, code, odometer_km, inspection, insurance, transport_card, and the other identity fields',
  items:
    'code, name, legacy_code, serial, category, kind, status, holder, shoot, subproject, parent, length_cm, width_cm, height_cm, weight_kg, and technical specs',
}

interface ImportFlags {
  dryRun?: boolean
  column?: Match[]
  encoding?: string
  dateOrder?: DateOrder
  decimalMark?: keyof typeof DECIMAL_MARKS
}

/** A dry run must not leave a database behind, or a mistyped folder would pass for the company's. */
async function withEmptyCompany(
  work: (company: Company) => Promise<void>,
): Promise<void> {
  const dataFolder = await mkdtemp(join(tmpdir(), 'film-crew-'))
  try {
    const company = await openCompany({ dataFolder, inMemory: true })
    await work(company).finally(company.close)
  } finally {
    await rm(dataFolder, { recursive: true })
  }
}

function addMatch(typed: string, earlier: Match[] = []): Match[] {
  const [, name, header] = /^([^=]+)=(.*\S.*)$/.exec(typed) ?? []
  if (!name || !header)
    throw new InvalidArgumentError('Use NAME=HEADER, such as "code=Asset Tag".')
  const column = name.trim().toLowerCase().replace(/[ -]/g, '_')
  if (earlier.some((match) => bareWord(match.header) === bareWord(header)))
    throw new InvalidArgumentError(
      'A header can be matched to only one column.',
    )
  return [...earlier, { column, header }]
}

/** Stops one byte past the limit, which is enough to refuse the file. */
function readBytes(path: string): Promise<Buffer> {
  return buffer(
    createReadStream(path, { end: IMPORT_BYTE_LIMIT, highWaterMark: 1 << 20 }),
  ).catch((error: NodeJS.ErrnoException) => {
    throw new RefusalError(
      400,
      'unreadable_file',
      error.code === 'ENOENT'
        ? `There is no file ${path}`
        : `Cannot read ${path}: ${error.message}`,
    )
  })
}

async function importFile(
  path: string,
  { decimalMark, dryRun, column: matches, ...flags }: ImportFlags,
  command: Command,
): Promise<void> {
  const { readImport, runImport } =
    await import('#/features/imports/import-service.ts')
  const kind = command.name() as ImportKind
  const file = await readImport(
    kind,
    { name: path, bytes: await readBytes(path) },
    {
      ...flags,
      matches,
      decimalMark: decimalMark && DECIMAL_MARKS[decimalMark],
    },
  )
  const progress = createProgressLine()
  const options = {
    dryRun,
    progress: progress.show,
    onAccepted: () => {
      progress.clear()
      console.error(
        'The file is accepted. It will be stored in full, even if this command is stopped.',
      )
    },
  }
  async function storeIn(company: Company): Promise<void> {
    const result = await runImport(
      company,
      scopeOf(company),
      file,
      options,
    ).finally(progress.clear)
    print(formatImport(kind, result))
    await tidyDatabase(company)
  }
  await withCompany(command, dryRun ? 'reads' : 'writes', (_scope, company) =>
    storeIn(company),
  ).catch((error: unknown) => {
    if (!(error instanceof RefusalError && error.code === NO_COMPANY))
      throw error
    console.error(
      'There is no company here yet, so the file is checked against an empty one.',
    )
    return withEmptyCompany(storeIn)
  })
}

export function addImportCommand(program: Command): void {
  addJobCommand(program)
  const imports = program
    .command('import')
    .description('add or update records from a CSV or .xlsx file, all or none')
  for (const [kind, columns] of Object.entries(COLUMNS_OF)) {
    imports
      .command(`${kind} <file>`)
      .description(`columns: ${columns}`)
      .option('--dry-run', 'check the file and say what it would change')
      .option(
        '--column <name=header>',
        'read a header of the file as this column; can be repeated',
        addMatch,
      )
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
