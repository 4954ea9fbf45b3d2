import { unzipSync, zipSync } from 'fflate'
import readSheets from 'read-excel-file/node'
import type { Sheet } from 'read-excel-file/node'

import { RefusalError, invalidInput } from '@film-crew/domain/refusal'

const UNPACKED_BYTE_LIMIT = 400 * 1024 * 1024

/** read-excel-file gives #REF! and its kin as empty cells, which would clear stored values, so they are marked as text first. */
function withErrorsAsText(workbook: Buffer): Buffer {
  let unpacked = 0
  const parts = unzipSync(workbook, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false
      unpacked += originalSize
      if (unpacked > UNPACKED_BYTE_LIMIT)
        throw invalidInput(
          'A workbook can unpack to at most 400 MB. Split it, or save it as CSV.',
        )
      return true
    },
  })
  for (const [name, part] of Object.entries(parts)) {
    const xml = Buffer.from(part.buffer, part.byteOffset, part.length)
    if (xml.includes(' t="e"'))
      parts[name] = Buffer.from(
        xml.toString().replace(/(<(?:\w+:)?c [^<>]*?)\bt="e"/g, '$1t="str"'),
      )
  }
  return Buffer.from(zipSync(parts, { level: 0 }))
}

export async function readWorkbookSheets(workbook: Buffer): Promise<Sheet[]> {
  try {
    return await readSheets(withErrorsAsText(workbook), { trim: false })
  } catch (error) {
    if (error instanceof RefusalError) throw error
    throw invalidInput(
      'The file is not an .xlsx workbook that can be read. Save it again as .xlsx or CSV, without a password.',
    )
  }
}
