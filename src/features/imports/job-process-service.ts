import { fork } from 'node:child_process'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { finished } from 'node:stream/promises'
import type { ChildProcess } from 'node:child_process'

import { RefusalError } from '@film-crew/domain/refusal'
import type {
  ImportSettings,
  LabelRequest,
} from '@film-crew/domain/imports/import-contract'
import type { ImportKind } from '@film-crew/domain/imports/import-schemas'

import { WEB_BUILD_FOLDER } from '#/disk/package-files.ts'
import { createTurns } from '#/lib/turns.ts'
import type { UserScope } from '#/lib/company.ts'

// Reading a large file or drawing its labels takes seconds and hundreds of megabytes. Each job therefore runs
// as a command of its own: no phone waits for it, and its memory is returned when it ends.

const COMMAND_FILE = join(WEB_BUILD_FOLDER, '../film-crew.js')
/** Only a reader that has gone silent would keep a job for so long. */
const TIME_LIMIT_MS = 30 * 60_000

export type Job =
  | {
      type: 'check' | 'store'
      kind: ImportKind
      name: string
      settings: ImportSettings
    }
  | { type: 'labels'; request: LabelRequest }

/** What the job's process is sent. */
export interface JobOrder {
  job: Job
  scope: Omit<UserScope, 'db'>
  databaseUrl?: string
}

/** One of each at a time bounds the memory. */
const takeImportTurn = createTurns({ atOnce: 1, mayWait: 4 })
const takeLabelTurn = createTurns({ atOnce: 1, mayWait: 4 })

function startProcess(): ChildProcess {
  return fork(COMMAND_FILE, ['office-job'], {
    // A ceiling also makes it collect its garbage sooner.
    execArgv: ['--max-old-space-size=1024'],
    timeout: TIME_LIMIT_MS,
    serialization: 'advanced',
    stdio: ['pipe', 'pipe', 'inherit', 'ipc'],
  })
}

async function sendFile(
  file: Readable,
  { stdin }: ChildProcess,
): Promise<void> {
  if (!stdin) throw new Error('The job has no input')
  // A job that has died reads no more.
  const sent = finished(stdin).catch(() => void file.unpipe().resume())
  file.pipe(stdin)
  await finished(file).catch(() => {
    throw new RefusalError(
      400,
      'upload_cut_short',
      'The file did not arrive whole',
    )
  })
  await sent
}

/**
 * Resolves with the job's lines of JSON once it has the whole file.
 * When the reader leaves, a job is stopped, unless it stores.
 */
export function startJob(
  { db, ...scope }: UserScope,
  job: Job,
  file: Readable = Readable.from([]),
): Promise<Readable> {
  const order: JobOrder = {
    job,
    scope,
    databaseUrl: db.pool?.options.connectionString,
  }
  const takeTurn = job.type === 'labels' ? takeLabelTurn : takeImportTurn
  return new Promise((resolve, reject) => {
    takeTurn(async () => {
      const child = startProcess().on('error', reject)
      const ended = new Promise((done) =>
        child.on('exit', done).on('error', done),
      )
      try {
        await sendFile(file, child)
        // Sent last, so that half a file is never taken for a whole one.
        child.send(order)
        const lines = child.stdout ?? Readable.from([])
        if (job.type !== 'store') lines.on('close', () => child.kill('SIGKILL'))
        resolve(lines)
      } catch (error) {
        child.kill('SIGKILL')
        throw error
      }
      await ended
    }).catch(reject)
  })
}
