import { formatDate } from '@film-crew/domain/calendar'
import { columnLabel } from '@film-crew/domain/imports/column-labels'
import {
  AS_SPEC,
  IMPORT_PATHS,
  UNREAD,
} from '@film-crew/domain/imports/import-contract'
import { IMPORT_NOUNS } from '@film-crew/domain/imports/import-schemas'
import { counted } from '@film-crew/domain/text'
import type {
  ImportQuestion,
  ImportReply,
  ImportSettings,
  Match,
} from '@film-crew/domain/imports/import-contract'
import type {
  ImportCheck,
  ImportKind,
  Problem,
  RowChange,
} from '@film-crew/domain/imports/import-schemas'

/** Systems disagree on what a CSV file is. */
export const IMPORT_FILE_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
]

export function importPath(
  step: 'check' | 'store',
  kind: ImportKind,
  name: string,
  settings: ImportSettings,
): string {
  const query = Object.entries({
    kind,
    name,
    settings: JSON.stringify(settings),
  })
    .map(([key, value]) => `${key}=${encodeURIComponent(value)}`)
    .join('&')
  return `${IMPORT_PATHS[step]}?${query}`
}

/** Keeps every other header as it is shown, except one that had this column. */
export function withMatch(
  settings: ImportSettings,
  shown: Match[],
  chosen: Match,
): ImportSettings {
  const isShared = chosen.column === AS_SPEC || chosen.column === UNREAD
  const matches = shown.map(({ header, column }) => {
    if (header === chosen.header) return chosen
    return {
      header,
      column: column === chosen.column && !isShared ? UNREAD : column,
    }
  })
  return { ...settings, matches }
}

/** Another encoding spells the headers otherwise, so their matches go. */
export function withAnswer(
  settings: ImportSettings,
  setting: ImportQuestion['setting'],
  value: string,
): ImportSettings {
  const matches = setting === 'encoding' ? undefined : settings.matches
  return { ...settings, matches, [setting]: value }
}

export function questionTitle({ setting, example }: ImportQuestion): string {
  if (setting === 'encoding') return 'Which is spelled right?'
  return `Which ${setting === 'dateOrder' ? 'date' : 'number'} is ${example}?`
}

/** What stands between this file and its import, or null when it can be stored. */
export function obstacleOf(
  { questions, missingKey, check }: ImportReply,
  settings: ImportSettings,
): string | null {
  if (missingKey)
    return `Choose the column that holds the ${columnLabel(missingKey).toLowerCase()}`
  if (!check || hasOpenQuestion({ questions }, settings))
    return 'Answer the question first'
  if (check.problemCount > 0)
    return `The file has ${counted(check.problemCount, 'problem')}`
  return check.added + check.changed === 0 ? 'Nothing would change' : null
}

export function hasOpenQuestion(
  { questions }: Pick<ImportReply, 'questions'>,
  settings: ImportSettings,
): boolean {
  return questions.some(({ setting }) => !settings[setting])
}

export function countStored(
  kind: ImportKind,
  { added, changed }: ImportCheck,
): string {
  return counted(added + changed, ...IMPORT_NOUNS[kind])
}

/** As the file heads it, which is what the user will look for. */
export function headerOfProblem({ column }: Problem, headers: Match[]): string {
  if (column === null) return ''
  const own = headers.find(
    (one) => one.column === column || one.header === column,
  )
  return own?.header ?? columnLabel(column)
}

function formatValue(value: string): string {
  if (/^\d{4}-\d\d-\d\d$/.test(value) && !Number.isNaN(Date.parse(value)))
    return formatDate(value)
  return value || 'empty'
}

export function formatFields({ fields }: RowChange): string {
  return fields
    .map(
      ({ label, from, to }) =>
        `${label}: ${from ? `${formatValue(from)} → ` : ''}${formatValue(to)}`,
    )
    .join('\n')
}
