import { InvalidArgumentError } from 'commander'
import { z } from 'zod'

import { BadCell, hoursColumn } from '@film-crew/domain/imports/columns'
import { dateReadings } from '@film-crew/domain/imports/typed-date'

export function dateOption(typed: string): string {
  const { dmy, mdy } = dateReadings(typed)
  const date = dmy ?? mdy
  if (!date) throw new InvalidArgumentError('Use a date such as 2027-03-31.')
  if (mdy && mdy !== date)
    throw new InvalidArgumentError(
      `Day and month cannot be told apart. Use ${date} or ${mdy}.`,
    )
  return date
}

export function hoursOption(typed: string): number {
  const hours = hoursColumn(z.number()).read(typed, { decimalMark: '.' })
  if (hours instanceof BadCell)
    throw new InvalidArgumentError(`${hours.cause}.`)
  return hours
}
