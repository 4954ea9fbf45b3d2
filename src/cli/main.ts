import { Command } from 'commander'

import { RefusalError } from '@film-crew/domain/refusal'

import { version } from '../../package.json'
import { addBackupCommands } from './backup-commands.ts'
import { addImportCommand } from './import-command.ts'
import { addLabelsCommand } from './labels-command.ts'
import { cannotWrite, writeOutput } from './output.ts'
import { addPersonCommand } from './person-command.ts'
import { addServeCommand } from './serve-command.ts'
import { addShootCommand } from './shoot-command.ts'
import { addTimesheetCommand } from './timesheet-command.ts'

const program = new Command('film-crew')
  .description('Crew hours, vans and gear for a film production company')
  .version(version)
  .option('--demo', 'use the sample company')
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ writeOut: writeOutput })

addServeCommand(program)
addPersonCommand(program)
addShootCommand(program)
addTimesheetCommand(program)
addLabelsCommand(program)
addImportCommand(program)
addBackupCommands(program)

function causeOf(error: unknown): string {
  if (error instanceof AggregateError) return causeOf(error.errors[0])
  if (error instanceof Error)
    return error.cause ? causeOf(error.cause) : error.message
  return String(error)
}

let wasSuspended = false

function fail(error: unknown): void {
  const hint =
    wasSuspended && !(error instanceof RefusalError)
      ? '\nThe database drops a suspended command that keeps others waiting. Run it again.'
      : ''
  // Exits at once, since a database that failed to start leaves timers behind.
  process.stderr.write(`film-crew: ${causeOf(error)}${hint}\n`, () =>
    process.exit(1),
  )
}

// The data folder holds pay and password hashes.
process.umask(0o077)
// Past a limit on file size, the write then fails with a cause. The signal would end us without one.
process.on('SIGXFSZ', () => undefined)
process.on('SIGCONT', () => (wasSuspended = true))
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  // `film-crew timesheet | head` has all that it wanted.
  if (error.code !== 'EPIPE') fail(cannotWrite('the output', error))
})

await program.parseAsync().catch(fail)
