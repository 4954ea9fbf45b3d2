import { resolve } from 'node:path'
import type { Command } from 'commander'

import { invalidInput } from '@film-crew/domain/refusal'
import { counted } from '@film-crew/domain/text'

import { rowCountOf } from '#/features/backup/backup-format.ts'
import type { Manifest } from '#/features/backup/backup-format.ts'
import { isDemo, settingsFor, withCompany } from './with-company.ts'

function spellContents(manifest: Manifest): string {
  return [
    counted(rowCountOf(manifest, 'person'), 'person', 'people'),
    ...[
      ['workday', 'day'],
      ['vehicle', 'vehicle'],
      ['item', 'item'],
      ['photo', 'photo'],
    ].map(([table = '', noun = '']) =>
      counted(rowCountOf(manifest, table), noun),
    ),
  ].join(', ')
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('save the database and the photos in one file')
    .action((file: string, _options: unknown, command: Command) =>
      withCompany(command, 'reads', async (_scope, company) => {
        const { writeBackup } =
          await import('#/features/backup/backup-service.ts')
        const { manifest, missingPhotoCount, savedAs } = await writeBackup(
          company,
          resolve(file),
        )
        if (missingPhotoCount > 0)
          throw invalidInput(
            `The backup lacks ${counted(missingPhotoCount, 'photo')}, not found in ${company.dataFolder}. Is FILM_CREW_DATA the server’s folder? It is saved as ${savedAs}, and ${file} is untouched.`,
          )
        console.log(`Saved ${spellContents(manifest)} in ${file}`)
      }),
    )

  program
    .command('restore <file>')
    .description('fill an empty database and data folder from a backup')
    .action(async (file: string, _options: unknown, command: Command) => {
      if (isDemo(command))
        throw invalidInput(
          'The sample company holds data, so nothing can be restored into it.',
        )
      const { restoreBackup } =
        await import('#/features/backup/restore-service.ts')
      const { manifest, missingPhotoCount } = await restoreBackup(
        settingsFor(command),
        file,
      )
      console.log(
        `Restored ${spellContents(manifest)}, as of ${manifest.madeAt}. Everyone signs in again; entries that wait on phones are then sent.`,
      )
      if (missingPhotoCount > 0)
        console.error(
          `The backup was made without ${counted(missingPhotoCount, 'photo')}. Copy the old photos folder into the data folder.`,
        )
    })
}
