import { IMPORT_NOUNS } from '@film-crew/domain/imports/import-schemas'
import { RefusalError } from '@film-crew/domain/refusal'
import { counted } from '@film-crew/domain/text'
import type {
  ImportCheck,
  ImportKind,
  Problem,
  ProblemCode,
} from '@film-crew/domain/imports/import-schemas'

import type { ImportResult } from '#/features/imports/import-service.ts'

const OPTION_HINTS: Record<ProblemCode, string> = {
  ambiguous_date: 'Add --date-order dmy or --date-order mdy',
  wrong_date_order: 'Check --date-order',
  ambiguous_number: 'Add --decimal-mark point or --decimal-mark comma',
}

function formatProblem({ row, column, message, code }: Problem): string {
  const place = column ? `Row ${row}, column ${column}` : `Row ${row}`
  return `${place}: ${message}${code ? `. ${OPTION_HINTS[code]}` : ''}`
}

function refusalOf({ problems, problemCount }: ImportCheck): RefusalError {
  const unlisted = problemCount - problems.length
  const lines = [
    `Nothing was stored. The file has ${counted(problemCount, 'problem')}:`,
    ...problems.map(formatProblem),
    ...(unlisted > 0 ? [`… and ${counted(unlisted, 'more', 'more')}`] : []),
  ]
  return new RefusalError(400, 'file_has_problems', lines.join('\n'))
}

/** What the command prints. It throws for a file with problems. */
export function formatImport(
  kind: ImportKind,
  { check, stored, passwords }: ImportResult,
): string {
  if (check.problemCount > 0) throw refusalOf(check)
  const { added, changed, unchanged, specHeaders, unreadHeaders } = check
  const total = counted(added + changed + unchanged, ...IMPORT_NOUNS[kind])
  const counts = Object.entries({ added, changed, unchanged }).map(
    ([word, count]) => `${count.toLocaleString('en')} ${word}`,
  )
  const lines = [`${total}: ${counts.join(', ')}`, ...check.notes]
  if (specHeaders.length > 0)
    lines.push(`Read as technical specs: ${specHeaders.join(', ')}`)
  if (unreadHeaders.length > 0)
    lines.push(`Columns not read: ${unreadHeaders.join(', ')}`)
  if (!stored) lines.push('This was a dry run: nothing was stored')
  if (passwords.length > 0) lines.push('', 'Passwords, shown only this once:')
  return [
    ...lines,
    ...passwords.map(({ email, password }) => `${email}\t${password}`),
  ].join('\n')
}
