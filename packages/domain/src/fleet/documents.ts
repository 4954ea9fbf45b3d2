import { z } from 'zod'

import { daysFrom, shiftMonths, formatDate } from '../calendar.ts'
import { singleField } from '../corrections.ts'
import { pdfNamesSchema } from '../photos/photo-contract.ts'
import { counted, foldText } from '../text.ts'
import type { RecordKind, Values } from '../corrections.ts'

/** Those that every vehicle needs, unless one is marked as not required. */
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

/** An `other` document has a title, and may never expire. */
export const FILED_KINDS = [...DOCUMENT_KINDS, 'other'] as const
export type FiledKind = (typeof FILED_KINDS)[number]

export interface DocumentLabel {
  kind: FiledKind
  title?: string | null
}

export function documentName({ kind, title }: DocumentLabel): string {
  return kind === 'other' ? (title ?? '') : DOCUMENT_NAMES[kind]
}

/** The same for a document and its renewals. */
export function documentKey({ kind, title }: DocumentLabel): string {
  return kind === 'other' ? `other:${foldText(title ?? '')}` : kind
}

export function formatDocument(
  document: DocumentLabel & { expiresOn?: string | null },
): string {
  const { expiresOn } = document
  return `${documentName(document)}${expiresOn ? ` until ${formatDate(expiresOn)}` : ''}`
}

/** For sorting. One that never expires comes first. */
export function byLatestExpiry(
  one: Pick<VehicleDocument, 'expiresOn'>,
  other: Pick<VehicleDocument, 'expiresOn'>,
): number {
  return (other.expiresOn ?? '9999').localeCompare(one.expiresOn ?? '9999')
}

/** The one that counts of each kind or title. Takes them latest expiry first. */
export function currentOf<TDocument extends DocumentLabel>(
  documents: readonly TDocument[],
): TDocument[] {
  const keys = documents.map(documentKey)
  return documents.filter(
    (_one, index) => keys.indexOf(keys[index] ?? '') === index,
  )
}

export const SOON_DAYS = 30

export const documentSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  kind: z.enum(FILED_KINDS),
  title: z.string(),
  expiresOn: z.string().nullable(),
  number: z.string(),
  issuer: z.string(),
  photoIds: z.array(z.string()),
  pdfNames: pdfNamesSchema,
  state: z.enum(['valid', 'soon', 'expired']),
})
export type VehicleDocument = z.infer<typeof documentSchema>

export const DOCUMENT_RECORD: RecordKind = {
  name: 'document',
  isRemoved: ({ removedAt }: Values) => Boolean(removedAt),
  groups: [
    {
      label: 'Kind',
      fields: ['kind', 'title'],
      format: documentName,
    },
    {
      label: 'Expiry',
      fields: ['expiresOn'],
      format: ({ expiresOn }: VehicleDocument) =>
        expiresOn ? formatDate(expiresOn) : '',
    },
    singleField('number', 'Number'),
    singleField('issuer', 'Issuer'),
    {
      label: 'Files',
      fields: ['photoIds'],
      format: ({ photoIds }: VehicleDocument) =>
        counted(photoIds.length, 'file'),
    },
  ],
}

/** A document is valid through its expiry date. */
export function stateOn(
  date: string,
  expiresOn: string | null,
): VehicleDocument['state'] {
  if (!expiresOn) return 'valid'
  const daysLeft = (Date.parse(expiresOn) - Date.parse(date)) / 86_400_000
  if (daysLeft < 0) return 'expired'
  return daysLeft <= SOON_DAYS ? 'soon' : 'valid'
}

export interface DocumentHolder {
  /** Latest expiry first. */
  documents: (DocumentLabel & Pick<VehicleDocument, 'expiresOn'>)[]
  notRequired: DocumentKind[]
}

export interface DocumentStatus extends DocumentLabel {
  state: VehicleDocument['state'] | 'missing' | 'not_required'
  expiresOn?: string | null
}

/** Where a vehicle stands on a date with each kind of document, and then with its other ones. */
export function documentStatusesOn(
  date: string,
  { documents, notRequired }: DocumentHolder,
): DocumentStatus[] {
  const statusOf = ({
    kind,
    title,
    expiresOn,
  }: DocumentHolder['documents'][number]): DocumentStatus => ({
    kind,
    title,
    expiresOn,
    state: stateOn(date, expiresOn),
  })
  return [
    ...DOCUMENT_KINDS.map((kind): DocumentStatus => {
      if (notRequired.includes(kind)) return { kind, state: 'not_required' }
      const current = documents.find((one) => one.kind === kind)
      return current ? statusOf(current) : { kind, state: 'missing' }
    }),
    ...currentOf(documents.filter(({ kind }) => kind === 'other')).map(
      statusOf,
    ),
  ]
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
