import type { Command } from 'commander'

export function addLabelsCommand(_program: Command): void {}
