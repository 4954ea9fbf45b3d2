import writeWorkbook from 'write-excel-file/node'

import type { ImportKind } from '@film-crew/domain/imports/import-schemas'

import { formatImport } from '#/cli/import-command-report.ts'
import { readImport, runImport } from '#/features/imports/import-service.ts'
import type {
  ImportOptions,
  SheetOptions,
} from '#/features/imports/import-service.ts'
import type { TestServer } from './test-server.ts'

export type Workbook = Record<string, unknown[][]>

async function fileOf(content: string | Buffer | Workbook) {
  if (typeof content === 'string' || Buffer.isBuffer(content))
    return { name: 'file.csv', bytes: Buffer.from(content) }
  const sheets = Object.entries(content).map(([sheet, data]) => ({
    sheet,
    data: data as never,
    dateFormat: 'dd/mm/yyyy',
  }))
  return { name: 'file.xlsx', bytes: await writeWorkbook(sheets).toBuffer() }
}

/** Imports CSV text, CSV bytes or a workbook, and returns what the command would print. */
export function importerFor(server: TestServer, kind: ImportKind) {
  return async (
    content: string | Buffer | Workbook,
    options: ImportOptions & SheetOptions & { name?: string } = {},
  ) => {
    const { name, bytes } = await fileOf(content)
    const file = await readImport(
      kind,
      { name: options.name ?? name, bytes },
      options,
    )
    return formatImport(
      kind,
      await runImport(server.company, server.scope(), file, options),
    )
  }
}

/** The lines of a refusal, after its heading. */
export function problemsOf(importing: Promise<string>) {
  return importing.then(
    (printed) => Promise.reject(new Error(`Not refused: ${printed}`)),
    (error: Error) => error.message.split('\n').slice(1),
  )
}
