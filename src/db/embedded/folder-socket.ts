import { once } from 'node:events'
import { mkdtemp, rm, symlink } from 'node:fs/promises'
import { connect } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

export const SOCKET_NAME = '.s.PGSQL.5432'
const SOCKET_PATH_LIMIT = 100

export const databaseFolderIn = (dataFolder: string): string =>
  join(dataFolder, 'database')

export const runFolderIn = (dataFolder: string): string =>
  join(dataFolder, 'run')

/** A socket's path has a length limit, so a deep folder is reached through a temporary link. */
export async function shortPathTo(
  runFolder: string,
): Promise<{ socketFolder: string; release: () => Promise<void> }> {
  if (Buffer.byteLength(join(runFolder, SOCKET_NAME)) <= SOCKET_PATH_LIMIT)
    return { socketFolder: runFolder, release: () => Promise.resolve() }
  const shortcut = await mkdtemp(join(tmpdir(), 'film-crew-'))
  await symlink(runFolder, join(shortcut, 'run'))
  return {
    socketFolder: join(shortcut, 'run'),
    release: () => rm(shortcut, { recursive: true }),
  }
}

export async function isListening(socketFolder: string): Promise<boolean> {
  const probe = connect(join(socketFolder, SOCKET_NAME))
  try {
    await once(probe, 'connect')
    return true
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    if (code === 'ENOENT' || code === 'ECONNREFUSED') return false
    throw error
  } finally {
    probe.destroy()
  }
}

/** Whether some process has the folder's embedded database open. */
export async function isEmbeddedOpen(dataFolder: string): Promise<boolean> {
  const { socketFolder, release } = await shortPathTo(runFolderIn(dataFolder))
  return isListening(socketFolder).finally(release)
}
