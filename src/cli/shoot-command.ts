import type { Command } from 'commander'

import { counted } from '@film-crew/domain/text'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { recalculateShoot } from '#/features/hours/recalculation-service.ts'
import {
  listShoots,
  requireShootByName,
  saveShoot,
} from '#/features/shoots/shoot-service.ts'
import { dateOption, hoursOption } from './option-values.ts'
import { print } from './output.ts'
import { withCompany } from './with-company.ts'

interface ShootOptions {
  standardDayHours?: number
  minTurnaroundHours?: number
  subprojects?: string
}

function formatShoot({
  name,
  standardDayHours,
  minTurnaroundHours,
  active,
}: Shoot): string {
  return `${name}: ${standardDayHours} h standard day, ${minTurnaroundHours} h turnaround${active ? '' : ', closed'}`
}

export function addShootCommand(program: Command): void {
  const shoot = program
    .command('shoot')
    .description('add, close and mend shoots')

  shoot
    .command('add <name>')
    .description('add a shoot, or change and reopen the one of that name')
    .option(
      '--standard-day-hours <hours>',
      'hours before overtime (10 for a new shoot)',
      hoursOption,
    )
    .option(
      '--min-turnaround-hours <hours>',
      'least rest between days (12 for a new shoot)',
      hoursOption,
    )
    .option('--subprojects <list>', 'names separated by |')
    .action((name: string, options: ShootOptions, command: Command) =>
      withCompany(command, 'writes', async (scope) => {
        const subprojects = options.subprojects
          ?.split('|')
          .filter((one) => one.trim() !== '')
        print(
          formatShoot(
            await saveShoot(scope, {
              ...options,
              name,
              subprojects,
              active: true,
            }),
          ),
        )
      }),
    )

  shoot
    .command('close <name>')
    .description(
      'take a shoot out of the pickers; late days and corrections are still accepted',
    )
    .action((name: string, _options: unknown, command: Command) =>
      withCompany(command, 'reads', async (scope) => {
        const stored = await requireShootByName(scope, name)
        print(
          formatShoot(
            await saveShoot(scope, { name: stored.name, active: false }),
          ),
        )
      }),
    )

  shoot
    .command('recalculate <name>')
    .description(
      'apply the shoot’s present figures to its logged days, on the record',
    )
    .requiredOption('--from <date>', 'first date to mend', dateOption)
    .action((name: string, { from }: { from: string }, command: Command) =>
      withCompany(command, 'reads', async (scope) => {
        const stored = await requireShootByName(scope, name)
        const changed = await recalculateShoot(scope, stored, from)
        print(`${formatShoot(stored)}\nRecalculated ${counted(changed, 'day')}`)
      }),
    )

  shoot
    .command('list')
    .description('list every shoot')
    .action((_options: unknown, command: Command) =>
      withCompany(command, 'reads', async (scope) => {
        for (const one of await listShoots(scope)) print(formatShoot(one))
      }),
    )
}
