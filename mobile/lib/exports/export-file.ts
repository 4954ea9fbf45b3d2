import { foldText } from '@film-crew/domain/text'
import { EXPORT_FILES } from '@film-crew/domain/timesheets/timesheet-contract'
import type { ExportFormat } from '@film-crew/domain/timesheets/timesheet-contract'

import type { SharedFile } from '@/lib/share-file.ts'

const CSV_UTI = 'public.comma-separated-values-text'
const UTIS: Record<ExportFormat, string> = {
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
  csv: CSV_UTI,
  pdf: 'com.adobe.pdf',
  totals: CSV_UTI,
}
const NAME_LIMIT = 100

/** The name and type that a download is saved under. */
export function exportFile(
  format: ExportFormat,
  words: (string | null | undefined)[],
): Omit<SharedFile, 'bytes'> {
  const { extension, mimeType } = EXPORT_FILES[format]
  const name = foldText(
    [format === 'totals' ? 'totals' : 'timesheet', ...words].join(' '),
  )
    .replace(/[^a-z\d]+/g, '-')
    .slice(0, NAME_LIMIT)
    .replace(/-$/, '')
  return { name: `${name}.${extension}`, mimeType, uti: UTIS[format] }
}
