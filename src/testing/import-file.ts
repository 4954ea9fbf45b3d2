import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import writeWorkbook from 'write-excel-file/node'

import { IMPORT_READERS } from '#/features/imports/import-service.ts'
import type {
  ImportKind,
  ImportOptions,
} from '#/features/imports/import-service.ts'
import type { TestServer } from './test-server.ts'

export type Workbook = Record<string, unknown[][]>

async function saveFile(folder: string, content: string | Buffer | Workbook) {
  const path = join(folder, randomUUID())
  if (typeof content === 'string' || Buffer.isBuffer(content)) {
    await writeFile(`${path}.csv`, content)
    return `${path}.csv`
  }
  const sheets = Object.entries(content).map(([sheet, data]) => ({
    sheet,
    data: data as never,
    dateFormat: 'dd/mm/yyyy',
  }))
  await writeWorkbook(sheets).toFile(`${path}.xlsx`)
  return `${path}.xlsx`
}

/** Imports CSV text, CSV bytes or a workbook, and returns what the command would print. */
export function importerFor(server: TestServer, kind: ImportKind) {
  return async (
    content: string | Buffer | Workbook,
    options: ImportOptions = {},
  ) => {
    const path = await saveFile(server.company.dataFolder, content)
    const store = await IMPORT_READERS[kind](path, options)
    return (await store(server.company)).join('\n')
  }
}

/** The lines of a refusal, after its heading. */
export function problemsOf(importing: Promise<string>) {
  return importing.then(
    (printed) => Promise.reject(new Error(`Not refused: ${printed}`)),
    (error: Error) => error.message.split('\n').slice(1),
  )
}
