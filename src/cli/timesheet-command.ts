import { Option } from 'commander'
import type { Command } from 'commander'

import { invalidInput } from '@film-crew/domain/refusal'

import {
  listPeople,
  requirePersonByEmail,
} from '#/features/accounts/person-service.ts'
import { requireShootByName } from '#/features/shoots/shoot-service.ts'
import { makeTimesheet } from '#/features/timesheets/timesheet-service.ts'
import { dateOption } from './option-values.ts'
import { saveOutput, writeOutput } from './output.ts'
import { withCompany } from './with-company.ts'

interface TimesheetOptions {
  from: string
  to: string
  shoot?: string
  person?: string
  changedSince?: string
  format?: 'csv' | 'pdf'
  out?: string
}

async function writeTimesheet(
  { shoot, person, out, format: asked, ...dates }: TimesheetOptions,
  command: Command,
): Promise<void> {
  const format = asked ?? (out?.toLowerCase().endsWith('.pdf') ? 'pdf' : 'csv')
  if (format === 'pdf' && !out && process.stdout.isTTY)
    throw invalidInput('Name a file for the PDF with --out')
  const file = await withCompany(command, 'reads', async (scope) => {
    const people = person
      ? [await requirePersonByEmail(scope, person)]
      : await listPeople(scope)
    const shootId = shoot
      ? (await requireShootByName(scope, shoot)).id
      : undefined
    return makeTimesheet(scope, people, {
      ...dates,
      shootId,
      format,
    })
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
      new Option('--format <format>', 'csv, unless --out ends in .pdf').choices(
        ['csv', 'pdf'],
      ),
    )
    .option('--out <file>', 'write to a file instead of standard output')
    .action(writeTimesheet)
}
