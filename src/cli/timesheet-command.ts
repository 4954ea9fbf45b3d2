import type { Command } from 'commander'

export function addTimesheetCommand(_program: Command): void {}
