import { z } from 'zod'

export const TEXT_LIMIT = 4000
export const NAME_LIMIT = 200
const PLACE_LIMIT = 1000

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u

function storableText(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(limit, `At most ${limit.toLocaleString('en')} characters`)
    .refine(
      (text) => !UNSTORABLE.test(text),
      'Holds a character that is not text',
    )
}

const inKeptYears = (value: string): boolean =>
  value >= '1900' && value < '2200'
const YEAR_RANGE = 'The year must be between 1900 and 2199'

export const textField = storableText(TEXT_LIMIT)
/** An address, or a link to a map. */
export const placeField = storableText(PLACE_LIMIT)
export const nameField = storableText(NAME_LIMIT).min(1, 'Required')
export const idField = z.guid('Must be a uuid').toLowerCase()
export const dateField = z.iso
  .date('Must be a date such as 2027-03-31')
  .refine(inKeptYears, YEAR_RANGE)
export const instantField = z
  .union(
    [
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: -1 }),
    ],
    'Must be a time with its offset, such as 2027-03-31T08:00:00+02:00',
  )
  .refine(inKeptYears, YEAR_RANGE)
  .refine(
    (value) => !/[+-](1[5-9]|2\d):\d\d$/.test(value),
    'No place has that UTC offset',
  )
export const weekField = z
  .string()
  .regex(
    /^(19|20|21)\d\d-W(0[1-9]|[1-4]\d|5[0-3])$/,
    'Must be a week such as 2027-W02',
  )

/** A list in a reply whose kinds a later server may add to. An app skips those that it doesn't know. */
export function listOfKnown<TSchema extends z.ZodType>(
  schema: TSchema,
): z.ZodType<z.output<TSchema>[]> {
  return z.preprocess(
    (list) =>
      Array.isArray(list)
        ? list.filter((one) => schema.safeParse(one).success)
        : list,
    z.array(schema),
  )
}
