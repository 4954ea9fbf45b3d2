import { dateField } from '../fields.ts'
import { foldText } from '../text.ts'

export type DateOrder = 'dmy' | 'mdy'

const MONTH_NAMES = ['en', 'es'].map((locale) => {
  const names = new Intl.DateTimeFormat(locale, { month: 'long' })
  return Array.from({ length: 12 }, (_, month) =>
    foldText(names.format(new Date(2001, month, 15))),
  )
})

// Spreadsheets add a clock time to a date. One with an offset could mean another day, so it stays unread.
const CLOCK = /[ t]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/
const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?)\2(\d\d?)$/
// 27-03-31 may have its year at either end, so hyphens need all four digits.
const YEAR_LAST = /^(\d\d?)([/.]|-(?=\d+-\d{4}))(\d\d?)\2(\d{4}|\d\d)$/
const DAY_MONTH_NAME =
  /^(?<day>\d\d?)(st|nd|rd|th)?[-/. ]+(de )?(?<month>[a-z]{3,10})[-/., ]+(de )?(?<year>\d{4}|\d\d)$/
const MONTH_NAME_DAY =
  /^(?<month>[a-z]{3,10})[. ]+(?<day>\d\d?)(st|nd|rd|th)?[, ]+(?<year>\d{4})$/

function isoDate(year = '', month = '', day = ''): string | null {
  const century = year.length > 2 ? '' : year < '70' ? '20' : '19'
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
  return dateField.safeParse(date).success ? date : null
}

function monthNumber(typed = ''): string {
  const indexes = MONTH_NAMES.map((names) =>
    names.findIndex((name) => name.startsWith(typed)),
  )
  return String(Math.max(...indexes) + 1)
}

/** The date that the text means under each order of day and month; null where it means none. */
export function dateReadings(typed: string): Record<DateOrder, string | null> {
  const text = foldText(typed.slice(0, 60)).replace(CLOCK, '')
  const [, first, , second, year] = YEAR_LAST.exec(text) ?? []
  if (year)
    return {
      dmy: isoDate(year, second, first),
      mdy: isoDate(year, first, second),
    }
  const iso = YEAR_FIRST.exec(text)
  const named = (DAY_MONTH_NAME.exec(text) ?? MONTH_NAME_DAY.exec(text))?.groups
  const date = iso
    ? isoDate(iso[1], iso[3], iso[4])
    : named
      ? isoDate(named.year, monthNumber(named.month), named.day)
      : null
  return { dmy: date, mdy: date }
}
