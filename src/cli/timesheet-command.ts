import { extname } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { Option } from 'commander'
import type { Command } from 'commander'

import { RefusalError } from '@film-crew/domain/refusal'
import {
  EXPORT_FILES,
  EXPORT_FORMATS,
} from '@film-crew/domain/timesheets/timesheet-contract'
import type { ExportFormat } from '@film-crew/domain/timesheets/timesheet-contract'

import { requirePersonByEmail } from '#/features/accounts/person-service.ts'
import { requireShootByName } from '#/features/shoots/shoot-service.ts'
import {
  openExport,
  writeTimesheet,
} from '#/features/timesheets/timesheet-service.ts'
import { dateOption } from './option-values.ts'
import { saveOutput, writeOutput } from './output.ts'
import { withCompany } from './with-company.ts'

interface TimesheetOptions {
  from: string
  to: string
  shoot?: string
  person?: string
  changedSince?: string
  format?: ExportFormat
  out?: string
}

function formatOfFile(name = ''): ExportFormat {
  const extension = extname(name).toLowerCase()
  return extension === '.pdf' ? 'pdf' : extension === '.xlsx' ? 'xlsx' : 'csv'
}

async function exportHours(
  {
    shoot,
    person,
    out,
    format = formatOfFile(out),
    ...dates
  }: TimesheetOptions,
  command: Command,
): Promise<void> {
  if (EXPORT_FILES[format].extension !== 'csv' && !out && process.stdout.isTTY)
    throw new RefusalError(
      400,
      'output_file_required',
      `Name a file for the ${format === 'pdf' ? 'PDF' : 'workbook'} with --out`,
    )
  const file = await withCompany(command, 'reads', async (scope) => {
    const sheet = await openExport(scope, {
      ...dates,
      userId: person && (await requirePersonByEmail(scope, person)).id,
      shootId: shoot && (await requireShootByName(scope, shoot)).id,
    })
    return buffer(writeTimesheet(sheet, format))
  })
  if (out) await saveOutput(out, file)
  else writeOutput(file)
}

export function addTimesheetCommand(program: Command): void {
  program
    .command('timesheet')
    .description('everyone’s hours, a row a day, for payroll')
    .requiredOption('--from <date>', 'first date', dateOption)
    .requiredOption('--to <date>', 'last date', dateOption)
    .option('--shoot <name>', 'only this shoot')
    .option('--person <email>', 'only this person')
    .option(
      '--changed-since <date>',
      'only days logged, changed or deleted on or after this date',
      dateOption,
    )
    .addOption(
      new Option(
        '--format <format>',
        'csv, unless --out ends in .pdf or .xlsx; totals is a CSV with a row a person',
      ).choices(EXPORT_FORMATS),
    )
    .option('--out <file>', 'write to a file instead of standard output')
    .action(exportHours)
}
