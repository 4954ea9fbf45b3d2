import { InvalidArgumentError } from 'commander'

import { dateField } from '@film-crew/domain/fields'

export function dateOption(typed: string): string {
  if (!dateField.safeParse(typed).success)
    throw new InvalidArgumentError('Use a date such as 2027-03-31.')
  return typed
}

export function hoursOption(typed: string): number {
  if (!/^\d+([.,]\d{1,2})?$/.test(typed))
    throw new InvalidArgumentError('Use hours such as 10 or 8.5.')
  return Number(typed.replace(',', '.'))
}
