import { localClockOf, localDateOf } from '@film-crew/domain/calendar'
import { costField } from '@film-crew/domain/fleet/events'
import { eventTextField } from '@film-crew/domain/fleet/history-contract'
import { formatKm, kmField } from '@film-crew/domain/fleet/odometer'
import { formatClock } from '@film-crew/domain/hours/stamp'
import { readTypedTime } from '@film-crew/domain/hours/typed-time'
import {
  isAmbiguousNumber,
  readTypedDecimal,
  readTypedWhole,
} from '@film-crew/domain/typed-number'
import type { EventKind } from '@film-crew/domain/fleet/events'
import type { OpPayload } from '@film-crew/domain/ops'

import { momentOn } from './phone-clock.ts'

type FieldName =
  | 'text'
  | 'date'
  | 'time'
  | 'km'
  | 'garage'
  | 'cost'
  | 'nextDueOn'
  | 'nextDueKm'
export type EventTexts = Record<FieldName, string> & { kind: EventKind }
export type EventValues = Omit<
  OpPayload<'event.save'>,
  'id' | 'vehicleId' | 'plate' | 'photoIds' | 'pdfNames' | 'base'
>

export function eventTextsOf(
  event: Partial<EventValues> & { at: string },
): EventTexts {
  const at = new Date(event.at)
  return {
    kind: event.kind ?? 'service',
    text: event.text ?? '',
    date: localDateOf(at),
    time: localClockOf(at),
    km: String(event.km ?? ''),
    garage: event.garage ?? '',
    cost:
      typeof event.costCents === 'number'
        ? (event.costCents / 100).toFixed(2)
        : '',
    nextDueOn: event.nextDueOn ?? '',
    nextDueKm: String(event.nextDueKm ?? ''),
  }
}

/** Money has two decimals, so the mark in `1.250` parts thousands. A currency sign is ignored. */
function readCents(typed: string): number | null {
  const digits = typed.replace(/[€$£]/g, '')
  const amount = isAmbiguousNumber(digits)
    ? readTypedWhole(digits)
    : readTypedDecimal(digits)
  return amount === null ? null : Math.round(amount * 100)
}

/** `exactAt` is used while the date and time are as the form opened, since they show no seconds. */
export function readEventForm(
  typed: EventTexts,
  now: Date,
  exactAt?: string,
): { values?: EventValues; errors: Partial<Record<FieldName, string>> } {
  const errors: Partial<Record<FieldName, string>> = {}
  function readNumber(
    name: FieldName,
    field: typeof kmField,
    read: (typed: string) => number | null,
  ): number | null {
    if (!typed[name].trim()) return null
    const { data, error } = field.safeParse(read(typed[name]))
    if (error) errors[name] = error.issues[0]?.message
    return data ?? null
  }

  const { kind, date } = typed
  const isService = kind === 'service'
  const text = eventTextField.safeParse(typed.text)
  if (text.error) errors.text = text.error.issues[0]?.message
  const minutes = readTypedTime(typed.time)
  const typedAt = date ? momentOn(date, formatClock(minutes ?? 0)) : now
  if (!date || date < '2000') errors.date = 'Choose a date in 2000 or later'
  else if (date > localDateOf(now)) errors.date = 'Can’t be in the future'
  else if (minutes === null) errors.time = 'Type a time, such as 14:30'
  else if (!exactAt && typedAt > now) errors.time = 'Can’t be in the future'

  const km = readNumber('km', kmField, readTypedWhole)
  const costCents = readNumber('cost', costField, readCents)
  const nextDueKm = isService
    ? readNumber('nextDueKm', kmField, readTypedWhole)
    : null
  const nextDueOn = (isService && typed.nextDueOn) || null
  if (km !== null && nextDueKm !== null && nextDueKm <= km)
    errors.nextDueKm = `Must be a reading above ${formatKm(km)}`
  if (nextDueOn && nextDueOn <= date)
    errors.nextDueOn = 'Must be after the service'

  if (!text.success || Object.keys(errors).length > 0) return { errors }
  const at = exactAt ?? typedAt.toISOString()
  const garage = kind === 'fine' ? '' : typed.garage
  return {
    errors,
    values: {
      kind,
      text: text.data,
      at,
      km,
      garage,
      costCents,
      nextDueOn,
      nextDueKm,
    },
  }
}
