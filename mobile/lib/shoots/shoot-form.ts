import { nameField } from '@film-crew/domain/fields'
import { shootEntrySchema } from '@film-crew/domain/shoots/shoot-contract'
import { foldText } from '@film-crew/domain/text'
import { readTypedDecimal } from '@film-crew/domain/typed-number'
import type { Shoot, ShootEntry } from '@film-crew/domain/shoots/shoot-contract'

import { errorsByField } from '../field-errors.ts'

export const HOURS_FIELDS = ['standardDayHours', 'minTurnaroundHours'] as const

export type TypedShoot = Record<
  'id' | 'name' | (typeof HOURS_FIELDS)[number],
  string
>
type Named = Pick<Shoot, 'id' | 'name'>

export function typedShootOf({
  id,
  name = '',
  standardDayHours = 10,
  minTurnaroundHours = 12,
}: Partial<Shoot> & { id: string }): TypedShoot {
  return {
    id,
    name,
    standardDayHours: String(standardDayHours),
    minTurnaroundHours: String(minTurnaroundHours),
  }
}

/** Reads `10`, `8.5`, `8,5 h`, `8:30` or `8h30`. */
export function readTypedHours(typed: string): number | null {
  const [, hours, minutes] =
    /^\s*(\d{1,2}) ?[:h] ?([0-5]\d)\s*$/i.exec(typed) ?? []
  return hours
    ? Number(hours) + Number(minutes) / 60
    : readTypedDecimal(typed.replace(/h\s*$/i, ''))
}

/** Spells a fraction out, since "8.30" is not half past. */
export function spellHours(typed: string): string | undefined {
  const minutes = Math.round((readTypedHours(typed) ?? 0) * 60)
  if (minutes % 60 === 0) return undefined
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`
}

/** What is wrong with the name of a shoot or subproject, among others of its kind. */
export function nameProblem(
  { id, name }: Named,
  others: readonly Named[],
): string | undefined {
  const namesake = others.find(
    (one) => one.id !== id && foldText(one.name) === foldText(name),
  )
  return namesake
    ? `There is already one called ${namesake.name}`
    : nameField.safeParse(name).error?.issues[0]?.message
}

export function readShootForm(
  typed: TypedShoot,
  shoots: readonly Named[],
): { details?: ShootEntry; errors: Partial<Record<string, string>> } {
  const hours = HOURS_FIELDS.map(
    (field) => [field, readTypedHours(typed[field])] as const,
  )
  const { data, error } = shootEntrySchema.safeParse({
    ...typed,
    ...Object.fromEntries(hours),
  })
  const errors = errorsByField(error)
  for (const [field, value] of hours)
    if (value === null) errors[field] = 'Enter hours, such as 10 or 8.5'
  errors.name = nameProblem(typed, shoots)
  return { details: errors.name ? undefined : data, errors }
}
