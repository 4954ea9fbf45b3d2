import { Command } from 'commander'

import { version } from '../../package.json'
import { addLabelsCommand } from './labels-command.ts'
import { addOfficeCommands } from './office-commands.ts'
import { addPersonCommand } from './person-command.ts'
import { addServeCommand } from './serve-command.ts'
import { addShootCommand } from './shoot-command.ts'
import { addTimesheetCommand } from './timesheet-command.ts'

const program = new Command('film-crew')
  .description('Crew hours, vans and gear for a film production company')
  .version(version)
  .option('--demo', 'use the sample company')
  .configureHelp({ showGlobalOptions: true })

addServeCommand(program)
addPersonCommand(program)
addShootCommand(program)
addTimesheetCommand(program)
addLabelsCommand(program)
addOfficeCommands(program)

// The data folder holds pay and password hashes.
process.umask(0o077)
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  // `film-crew timesheet | head` has all that it wanted.
  if (error.code !== 'EPIPE') throw error
})

function causeOf(error: unknown): string {
  if (error instanceof AggregateError) return causeOf(error.errors[0])
  if (error instanceof Error)
    return error.cause ? causeOf(error.cause) : error.message
  return String(error)
}

try {
  await program.parseAsync()
} catch (error) {
  console.error(`film-crew: ${causeOf(error)}`)
  process.exitCode = 1
}
