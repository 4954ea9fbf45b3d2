import { z } from 'zod'

import { daysFrom, formatDate, formatMoment } from '../calendar.ts'
import { singleField } from '../corrections.ts'
import { pdfNamesSchema } from '../photos/photo-contract.ts'
import { counted, formatWhole } from '../text.ts'
import { SOON_DAYS } from './documents.ts'
import { formatKm } from './odometer.ts'
import type { RecordKind, Values } from '../corrections.ts'

export const EVENT_KINDS = ['service', 'fine', 'other'] as const
export type EventKind = (typeof EVENT_KINDS)[number]

export const EVENT_NAMES: Record<EventKind, string> = {
  service: 'Service',
  fine: 'Fine',
  other: 'Other',
}

const COST_RANGE = 'Must be an amount from 0 to 9,999,999.99'
export const costField = z
  .int(COST_RANGE)
  .min(0, COST_RANGE)
  .max(999_999_999, COST_RANGE)

/** With no currency: a company has one. */
export function formatCost(cents: number): string {
  return `${formatWhole(Math.floor(cents / 100))}.${String(cents % 100).padStart(2, '0')}`
}

export const eventFactsSchema = z.object({
  kind: z.enum(EVENT_KINDS),
  text: z.string(),
  km: z.number().nullable(),
  garage: z.string(),
  costCents: z.number().nullable(),
  nextDueOn: z.string().nullable(),
  nextDueKm: z.number().nullable(),
  photoIds: z.array(z.string()),
  pdfNames: pdfNamesSchema,
})
export type EventFacts = z.infer<typeof eventFactsSchema>

export const EVENT_RECORD: RecordKind = {
  name: 'event',
  isRemoved: ({ removed }: Values) => Boolean(removed),
  groups: [
    {
      label: 'Kind',
      fields: ['kind'],
      format: ({ kind }: EventFacts) => EVENT_NAMES[kind],
    },
    {
      label: 'Time',
      fields: ['at'],
      format: ({ at }: { at: string }) => formatMoment(at),
    },
    singleField('text', 'Description'),
    {
      label: 'Odometer',
      fields: ['km'],
      format: ({ km }: EventFacts) => (km === null ? '' : formatKm(km)),
    },
    singleField('garage', 'Garage'),
    {
      label: 'Cost',
      fields: ['costCents'],
      format: ({ costCents }: EventFacts) =>
        costCents === null ? '' : formatCost(costCents),
    },
    {
      label: 'Due date',
      fields: ['nextDueOn'],
      format: ({ nextDueOn }: EventFacts) =>
        nextDueOn ? formatDate(nextDueOn) : '',
    },
    {
      label: 'Due reading',
      fields: ['nextDueKm'],
      format: ({ nextDueKm }: EventFacts) =>
        nextDueKm === null ? '' : formatKm(nextDueKm),
    },
    {
      label: 'Files',
      fields: ['photoIds'],
      format: ({ photoIds }: EventFacts) => counted(photoIds.length, 'file'),
    },
  ],
}

export const SOON_KM = 1000

export const serviceSchema = z.object({
  text: z.string(),
  nextDueOn: z.string().nullable(),
  /** As the present odometer will show it. */
  nextDueKm: z.number().nullable(),
  state: z.enum(['valid', 'soon', 'due']),
})
export type Service = z.infer<typeof serviceSchema>
export type NextService = Omit<Service, 'state'>
type NextDue = Pick<Service, 'nextDueOn' | 'nextDueKm'>

/** By whichever of its date and its reading comes first. */
export function serviceStateOn(
  today: string,
  odometerKm: number,
  { nextDueOn, nextDueKm }: NextDue,
): Service['state'] {
  const days = nextDueOn
    ? (Date.parse(nextDueOn) - Date.parse(today)) / 86_400_000
    : Infinity
  const km = (nextDueKm ?? Infinity) - odometerKm
  if (days <= 0 || km <= 0) return 'due'
  return days <= SOON_DAYS || km <= SOON_KM ? 'soon' : 'valid'
}

/** "on 3 May 2027 or at 165 000 km"; empty when it is not due again. */
export function formatNextDue({ nextDueOn, nextDueKm }: NextDue): string {
  return [
    nextDueOn && `on ${formatDate(nextDueOn)}`,
    nextDueKm !== null && `at ${formatKm(nextDueKm)}`,
  ]
    .filter(Boolean)
    .join(' or ')
}

/** "12 days left · 300 km over" */
export function formatLeft(
  today: string,
  odometerKm: number,
  { nextDueOn, nextDueKm }: NextDue,
): string {
  const left = (amount: number, format: (size: number) => string): string =>
    `${format(Math.abs(amount))} ${amount < 0 ? 'over' : 'left'}`
  return [
    nextDueOn &&
      left(daysFrom(today, nextDueOn), (days) => counted(days, 'day')),
    nextDueKm !== null && left(nextDueKm - odometerKm, formatKm),
  ]
    .filter(Boolean)
    .join(' · ')
}
