import { resolve } from 'node:path'
import type { Command } from 'commander'

import { RefusalError } from '@film-crew/domain/refusal'
import { counted } from '@film-crew/domain/text'

import type { writeBackup as WriteBackup } from '#/features/backup/backup-service.ts'
import { print } from './output.ts'
import { isDemo, settingsFor, withCompany } from './with-company.ts'

type Manifest = Awaited<ReturnType<typeof WriteBackup>>['manifest']

function formatContents({ tables }: Manifest): string {
  const rowsIn = (table: string): number =>
    tables.find(({ name }) => name === table)?.rowCount ?? 0
  return [
    counted(rowsIn('person'), 'person', 'people'),
    ...[
      ['workday', 'day'],
      ['vehicle', 'vehicle'],
      ['item', 'item'],
      ['photo', 'photo'],
    ].map(([table = '', noun = '']) => counted(rowsIn(table), noun)),
  ].join(', ')
}

function formatInstant(instant: string): string {
  return new Date(instant).toLocaleString('en-GB', {
    dateStyle: 'full',
    timeStyle: 'long',
  })
}

async function backUp(
  file: string,
  _options: unknown,
  command: Command,
): Promise<void> {
  const settings = settingsFor(command)
  // The sample company is made when it is first opened.
  if (isDemo(command)) await withCompany(command, 'reads', async () => {})
  const { writeBackup } = await import('#/features/backup/backup-service.ts')
  const { manifest, missingPhotoCount, savedAs, isRecorded } =
    await writeBackup(settings, resolve(file))
  if (missingPhotoCount > 0)
    throw new RefusalError(
      400,
      'backup_incomplete',
      `The backup lacks ${counted(missingPhotoCount, 'photo')}, not found in ${settings.dataFolder}. Is FILM_CREW_DATA the server’s folder? It is saved as ${savedAs}, and ${file} is untouched.`,
    )
  print(`Saved ${formatContents(manifest)} in ${file}`)
  if (!isRecorded)
    console.error(
      `Could not write in ${settings.dataFolder}, so the Office doesn’t know of this backup.`,
    )
}

async function restore(
  file: string,
  _options: unknown,
  command: Command,
): Promise<void> {
  if (isDemo(command))
    throw new RefusalError(
      400,
      'restore_into_sample',
      'The sample company holds data, so nothing can be restored into it.',
    )
  const { restoreBackup } = await import('#/features/backup/restore-service.ts')
  const { manifest, missingPhotoCount } = await restoreBackup(
    settingsFor(command),
    file,
  )
  print(`Restored ${formatContents(manifest)}, as of ${manifest.madeAt}.
The backup was made on ${formatInstant(manifest.madeAt)}. Entries that reached the server later are not in it.
Later account changes are undone: a person disabled since can sign in again, and old passwords and permissions are back. Check "film-crew person list", and make those changes again.
Everyone signs in again, and invitation links must be made anew; entries that wait on phones are then sent.`)
  if (missingPhotoCount > 0)
    console.error(
      `The backup was made without ${counted(missingPhotoCount, 'photo')}. Copy the old photos folder into the data folder.`,
    )
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('save the database and the photos in one file')
    .action(backUp)
  program
    .command('restore <file>')
    .description('fill an empty database and data folder from a backup')
    .action(restore)
}
