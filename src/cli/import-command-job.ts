import { once } from 'node:events'
import type { Readable } from 'node:stream'
import type { Command } from 'commander'

import { IMPORT_BYTE_LIMIT } from '@film-crew/domain/imports/import-schemas'

import type { JobOrder } from '#/features/imports/job-run-service.ts'

/** Keeps little more than the limit, which is enough to refuse the file. */
async function readImportBytes(source: Readable): Promise<Buffer> {
  const chunks: Buffer[] = []
  let size = 0
  for await (const chunk of source as AsyncIterable<Buffer>) {
    if (size <= IMPORT_BYTE_LIMIT) chunks.push(chunk)
    size += chunk.length
  }
  return Buffer.concat(chunks)
}

async function runOfficeJob(): Promise<void> {
  // With its server gone, a job stores nothing more. The next start finishes an accepted import.
  process.once('disconnect', () => process.exit(1))
  const [[order], bytes, { runJob }] = await Promise.all([
    once(process, 'message') as Promise<[JobOrder]>,
    readImportBytes(process.stdin),
    import('#/features/imports/job-run-service.ts'),
  ])
  await runJob(order, bytes, (line) =>
    process.stdout.write(`${JSON.stringify(line)}\n`),
  )
  process.channel?.unref()
}

/** What the server starts for an import or labels from the app. */
export function addJobCommand(program: Command): void {
  program.command('office-job', { hidden: true }).action(runOfficeJob)
}
