import { refuseIfTooLarge } from '@film-crew/domain/imports/import-schemas'
import { RefusalError } from '@film-crew/domain/refusal'
import type {
  ImportReply,
  JobLine,
} from '@film-crew/domain/imports/import-contract'

import { connectDatabase } from '#/db/database.ts'
import { tidyDatabase } from '#/db/upkeep.ts'
import { chooseLabels, drawLabels } from '#/features/labels/label-service.ts'
import type { OpenDatabase } from '#/db/database.ts'
import type { UserScope } from '#/lib/company.ts'
import { encodingQuestion } from './file-preview.ts'
import { readImport, runImport } from './import-service.ts'
import type { Progress } from './import-plan.ts'
import type { Job, JobOrder } from './job-process-service.ts'

export type { JobOrder }

const PROGRESS_EVERY_MS = 200
const FILE_PART_BYTES = 48 * 1024

interface JobContext {
  database: OpenDatabase
  scope: UserScope
  progress: Progress
  send: (line: JobLine) => void
}

async function importFile(
  { database, scope, progress }: JobContext,
  { type, kind, name, settings }: Extract<Job, { name: string }>,
  bytes: Buffer,
): Promise<ImportReply> {
  refuseIfTooLarge(bytes.length)
  progress('Reading', 0, 0)
  const question = encodingQuestion({ name, bytes })
  const asked = question ? [question] : []
  const encoding = question?.answers.find(
    ({ value }) => value === settings.encoding,
  )?.value
  const unread = {
    headers: [],
    columns: [],
    missingKey: null,
    check: null,
    stored: false,
  }
  if (question && !encoding) return { ...unread, questions: asked }

  const file = await readImport(
    kind,
    { name, bytes },
    { ...settings, encoding, onScreen: true },
  )
  const preview = {
    ...unread,
    ...file.preview,
    questions: [...asked, ...(file.preview?.questions ?? [])],
  }
  if (preview.missingKey) return preview
  const { check, stored } = await runImport(database, scope, file, {
    dryRun: type === 'check',
    progress,
  })
  if (stored) await tidyDatabase(database)
  return { ...preview, check, stored }
}

async function makeLabels(
  { scope, progress, send }: JobContext,
  { request: { codes, type } }: Extract<Job, { type: 'labels' }>,
): Promise<{ labels: number; sheets: number }> {
  const labels = await chooseLabels(scope, codes, type)
  const { pdf, sheets } = await drawLabels(labels, (done) =>
    progress('Drawing labels', done, labels.length),
  )
  for (let start = 0; start < pdf.length; start += FILE_PART_BYTES)
    send({ base64: pdf.toString('base64', start, start + FILE_PART_BYTES) })
  return { labels: labels.length, sheets }
}

/** A new stage is told at once, and its steps a few times a second. */
function reportProgressTo(send: JobContext['send']): Progress {
  let last = { stage: '', at: 0 }
  return (stage, done, total) => {
    const at = performance.now()
    if (stage === last.stage && at - last.at < PROGRESS_EVERY_MS) return
    last = { stage, at }
    send({ progress: { stage, done, total } })
  }
}

/** Runs in the job's own process. */
export async function runJob(
  { job, scope, databaseUrl }: JobOrder,
  bytes: Buffer,
  send: (line: JobLine) => void,
): Promise<void> {
  const database = await connectDatabase({
    dataFolder: scope.dataFolder,
    databaseUrl,
  })
  const context = {
    database,
    scope: { ...scope, db: database.db },
    progress: reportProgressTo(send),
    send,
  }
  try {
    const result = await (job.type === 'labels'
      ? makeLabels(context, job)
      : importFile(context, job, bytes))
    send({ result })
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error
    send({ refusal: error.body })
  } finally {
    await database.close()
  }
}
