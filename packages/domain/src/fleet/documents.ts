import { z } from 'zod'

import { daysFrom, shiftMonths, formatDate } from '../calendar.ts'
import { singleField } from '../corrections.ts'
import { counted } from '../text.ts'
import type { RecordKind, Values } from '../corrections.ts'

export const DOCUMENT_KINDS = [
  'inspection',
  'insurance',
  'transport_card',
] as const
export type DocumentKind = (typeof DOCUMENT_KINDS)[number]

export const DOCUMENT_NAMES: Record<DocumentKind, string> = {
  inspection: 'Inspection',
  insurance: 'Insurance',
  transport_card: 'Transport card',
}

export const SOON_DAYS = 30

export const documentSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  kind: z.enum(DOCUMENT_KINDS),
  expiresOn: z.string(),
  number: z.string(),
  issuer: z.string(),
  photoIds: z.array(z.string()),
  state: z.enum(['valid', 'soon', 'expired']),
})
export type VehicleDocument = z.infer<typeof documentSchema>

export const DOCUMENT_RECORD: RecordKind = {
  name: 'document',
  isRemoved: ({ removedAt }: Values) => Boolean(removedAt),
  groups: [
    {
      label: 'Kind',
      fields: ['kind'],
      format: ({ kind }: VehicleDocument) => DOCUMENT_NAMES[kind],
    },
    {
      label: 'Expiry',
      fields: ['expiresOn'],
      format: ({ expiresOn }: VehicleDocument) => formatDate(expiresOn),
    },
    singleField('number', 'Number'),
    singleField('issuer', 'Issuer'),
    {
      label: 'Photos',
      fields: ['photoIds'],
      format: ({ photoIds }: VehicleDocument) =>
        counted(photoIds.length, 'photo'),
    },
  ],
}

/** A document is valid through its expiry date. */
export function stateOn(
  date: string,
  expiresOn: string,
): VehicleDocument['state'] {
  const daysLeft = (Date.parse(expiresOn) - Date.parse(date)) / 86_400_000
  if (daysLeft < 0) return 'expired'
  return daysLeft <= SOON_DAYS ? 'soon' : 'valid'
}

export interface DocumentHolder {
  documents: Pick<VehicleDocument, 'kind' | 'expiresOn'>[]
  notRequired: DocumentKind[]
}

export type DocumentStatus =
  | { kind: DocumentKind; state: VehicleDocument['state']; expiresOn: string }
  | { kind: DocumentKind; state: 'missing' | 'not_required'; expiresOn?: never }

/** Where a vehicle stands on a date with each kind of document. */
export function documentStatusesOn(
  date: string,
  holder: DocumentHolder,
): DocumentStatus[] {
  return DOCUMENT_KINDS.map((kind) => {
    if (holder.notRequired.includes(kind))
      return { kind, state: 'not_required' }
    const current = holder.documents.find((one) => one.kind === kind)
    if (!current) return { kind, state: 'missing' }
    const { expiresOn } = current
    return { kind, state: stateOn(date, expiresOn), expiresOn }
  })
}

const WORST_FIRST = ['expired', 'soon', 'missing']

export function warningsOn(
  date: string,
  holder: DocumentHolder,
): DocumentStatus[] {
  const statuses = documentStatusesOn(date, holder)
  return WORST_FIRST.flatMap((worst) =>
    statuses.filter(({ state }) => state === worst),
  )
}

export function formatDaysLeft(today: string, expiresOn: string): string {
  const days = daysFrom(today, expiresOn)
  if (days === 0) return 'Last day today'
  if (days === -1) return 'Expired yesterday'
  return days < 0
    ? `Expired ${counted(-days, 'day')} ago`
    : `${counted(days, 'day')} left`
}

const USUAL_TERMS_MONTHS = [6, 12, 24, 60]

/**
 * Proposes a renewal's expiry: the term between the last two records if it is a usual one, else a year.
 * It runs on from the last expiry, or from today when that would still be in the past.
 */
export function proposeRenewal(
  today: string,
  lastExpiry: string,
  expiryBefore?: string,
): string {
  const months =
    USUAL_TERMS_MONTHS.find(
      (term) =>
        expiryBefore &&
        Math.abs(daysFrom(shiftMonths(expiryBefore, term), lastExpiry)) <= 31,
    ) ?? 12
  const next = shiftMonths(lastExpiry, months)
  return next > today ? next : shiftMonths(today, months)
}
