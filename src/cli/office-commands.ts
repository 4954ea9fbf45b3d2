import type { Command } from 'commander'

export function addOfficeCommands(_program: Command): void {}
