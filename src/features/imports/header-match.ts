import { bareWord } from '@film-crew/domain/imports/columns'
import { AS_SPEC, UNREAD } from '@film-crew/domain/imports/import-contract'
import { RefusalError } from '@film-crew/domain/refusal'
import type { Column } from '@film-crew/domain/imports/columns'
import type { Match } from '@film-crew/domain/imports/import-contract'

import { quoted } from './problems.ts'

const LISTED_HEADERS = 40

/** Gives each header its column, or undefined where it is none of ours. */
export type MatchHeaders = (headers: string[]) => (string | undefined)[]

const keyOf = (header: string): string => bareWord(header) || header

function addGuesses(
  keys: string[],
  matched: (string | undefined)[],
  guesses: Record<string, string>,
): void {
  for (const [column, headers] of Object.entries(guesses)) {
    if (matched.includes(column)) continue
    const index = headers
      .split(', ')
      .map((header) => keys.indexOf(keyOf(header)))
      .find((at) => at >= 0 && !matched[at])
    if (index !== undefined) matched[index] = column
  }
}

/** What the user matched comes first, then a column's own names, then guesses. */
export function createHeaderMatcher(
  columns: Record<string, Column<unknown>>,
  matches: Match[] = [],
  guesses?: Record<string, string>,
): MatchHeaders {
  const names = Object.keys(columns)
  const unknown = matches.find(
    ({ column }) => ![...names, AS_SPEC, UNREAD].includes(column),
  )
  if (unknown)
    throw new RefusalError(
      400,
      'unknown_column',
      `There is no column ${quoted(unknown.column)}. Use one of ${names.join(', ')}.`,
    )
  const chosen = new Map(
    matches.map(({ header, column }) => [keyOf(header), column]),
  )
  const chosenColumns = new Set(chosen.values())
  const known = new Map(
    Object.entries(columns)
      .filter(([name]) => !chosenColumns.has(name))
      .flatMap(([name, { aliases = [] }]) =>
        [name, ...aliases].map((header) => [keyOf(header), name] as const),
      ),
  )
  const ownGuesses =
    guesses &&
    Object.fromEntries(
      Object.entries(guesses).filter(([name]) => name in columns),
    )
  return (headers) => {
    const keys = headers.map(keyOf)
    const matched = keys.map((key) => chosen.get(key) ?? known.get(key))
    if (!ownGuesses) return matched
    addGuesses(keys, matched, ownGuesses)
    // Beside a surname, a bare "Name" is the first name.
    const name = keys.findIndex(
      (key) => /^(name|nombre)$/.test(key) && !chosen.has(key),
    )
    if (
      name >= 0 &&
      matched.includes('last_name') &&
      !matched.includes('first_name')
    )
      matched[name] = 'first_name'
    return matched
  }
}

function listHeaders(headers: string[]): string {
  const filled = headers.filter(Boolean)
  const listed = filled.slice(0, LISTED_HEADERS).map(quoted).join(', ')
  return filled.length > LISTED_HEADERS ? `${listed}, …` : listed
}

/** `guessed` is what each header probably means. */
export function noKeyHeader(
  key: string,
  headers: string[],
  guessed: (string | undefined)[],
): RefusalError {
  const options = headers.flatMap((header, index) =>
    guessed[index] && keyOf(guessed[index]) !== keyOf(header)
      ? `--column ${JSON.stringify(`${guessed[index]}=${header}`)}`
      : [],
  )
  if (!guessed.includes(key)) options.unshift(`--column "${key}=HEADER"`)
  const advice = ` The headers found are ${listHeaders(headers)}. Match them to columns, as in ${options.join(' ')}`
  return new RefusalError(
    400,
    'no_header',
    `Found no header row with the column "${key}" in the first 50 rows.${headers.length > 0 ? advice : ''}`,
  )
}

/** A mistyped match must not pass for a column that was left out. */
export function refuseUnusedMatch(matches: Match[], headers: string[]): void {
  const keys = new Set(headers.map(keyOf))
  const unused = matches.find(({ header }) => !keys.has(keyOf(header)))
  if (unused)
    throw new RefusalError(
      400,
      'no_such_header',
      `The file has no header ${quoted(unused.header)}. The headers found are ${listHeaders(headers)}.`,
    )
}
