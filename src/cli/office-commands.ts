import type { Command } from 'commander'

import { addBackupCommands } from './backup-commands.ts'
import { addImportCommand } from './import-command.ts'

export function addOfficeCommands(program: Command): void {
  addImportCommand(program)
  addBackupCommands(program)
}
