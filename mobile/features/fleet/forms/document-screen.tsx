import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { formatDate } from '@film-crew/domain/calendar'
import { baseOf } from '@film-crew/domain/corrections'
import { NAME_LIMIT } from '@film-crew/domain/fields'
import {
  DOCUMENT_RECORD,
  FILED_KINDS,
  documentKey,
  documentName,
  proposeRenewal,
  formatDaysLeft,
} from '@film-crew/domain/fleet/documents'
import type {
  FiledKind,
  VehicleDocument,
} from '@film-crew/domain/fleet/documents'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { Page } from '@/components/layout/page.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { PhotoField } from '@/features/photos/photo-field.tsx'
import { useKnownFleet } from '@/hooks/use-fleet.ts'
import { documentsAfter } from '@/lib/fleet/vehicle-entries.ts'
import { newId } from '@/lib/new-id'
import { useDraftPhotos } from '@/hooks/use-draft-photos.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { withFailedFirst } from '../../queue/failed-first.tsx'
import { SuggestedField } from './suggested-field.tsx'

interface Props {
  vehicleId: string
  kind: FiledKind
  /** Of the other document that it renews. */
  title: string | undefined
  /** Those of this kind or title, latest expiry first. */
  filed: VehicleDocument[]
  corrected: VehicleDocument | undefined
}

function DocumentForm({
  vehicleId,
  kind,
  title,
  filed,
  corrected,
}: Props): ReactNode {
  const { vehicles, today } = useKnownFleet()
  const retried = useRetriedEntry('document.save')
  const source = retried?.payload ?? corrected
  const [base] = useState(
    retried
      ? retried.payload.base
      : corrected && baseOf(DOCUMENT_RECORD, corrected),
  )
  const [[last, beforeLast]] = useState(corrected ? [] : filed)
  const [first] = useState(() => ({
    id: source?.id ?? newId(),
    title: source?.title ?? title ?? '',
    expiresOn:
      source?.expiresOn ??
      (!source && last?.expiresOn
        ? proposeRenewal(
            today,
            last.expiresOn,
            beforeLast?.expiresOn ?? undefined,
          )
        : ''),
    number: (source ?? last)?.number ?? '',
    issuer: (source ?? last)?.issuer ?? '',
  }))
  const [typed, setTyped] = useState(first)
  const [tried, setTried] = useState(false)
  const photos = useDraftPhotos({
    ids: source?.photoIds,
    pdfNames: source?.pdfNames,
    held: retried?.photos,
  })
  const form = useEntryForm({ dirty: typed !== first || photos.changed })
  const plate = vehicles?.find(({ id }) => id === vehicleId)?.plate
  const { expiresOn } = typed
  const isOther = kind === 'other'
  const isComplete = isOther ? typed.title.trim() : expiresOn
  const change = (name: keyof typeof typed) => (value: string) =>
    setTyped((before) => ({ ...before, [name]: value }))

  async function save(): Promise<void> {
    setTried(true)
    if (!isComplete) return
    await form.submit({
      type: 'document.save',
      payload: {
        ...typed,
        vehicleId,
        kind,
        expiresOn: expiresOn || null,
        photoIds: photos.ids,
        pdfNames: photos.pdfNames,
        base,
      },
      about: plate,
      photos: photos.queuedFor('vehicle', vehicleId),
    })
  }

  const hint = [
    expiresOn
      ? formatDaysLeft(today, expiresOn)
      : isOther && 'Leave it empty if it does not expire',
    last?.expiresOn &&
      (expiresOn && expiresOn < last.expiresOn
        ? `The one until ${formatDate(last.expiresOn)} will still count`
        : `Follows the one until ${formatDate(last.expiresOn)}`),
  ]
  return (
    <FormPage
      title={`${corrected ? 'Correct' : last ? 'Renew' : 'Add'} ${documentName({ kind, title: 'document' }).toLowerCase()}`}
      subtitle={plate}
      onSubmit={save}
      saving={form.saving || photos.busy}
      problem={form.problem}
    >
      {isOther && (
        <SuggestedField
          label="Title"
          suggestions={['Registration', 'Lease', 'Road tax']}
          maxLength={NAME_LIMIT}
          value={typed.title}
          onChangeText={change('title')}
          error={tried && !isComplete ? 'Say what it is' : undefined}
        />
      )}
      <CalendarField
        optional={isOther}
        label="Valid until"
        value={expiresOn}
        onChange={change('expiresOn')}
        hint={hint.filter(Boolean).join(' · ')}
        error={
          tried && !isOther && !expiresOn ? 'Choose the expiry date' : undefined
        }
      />
      <TextField
        label="Number"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={NAME_LIMIT}
        value={typed.number}
        onChangeText={change('number')}
      />
      <TextField
        label="Issuer"
        autoCapitalize="words"
        maxLength={NAME_LIMIT}
        value={typed.issuer}
        onChangeText={change('issuer')}
      />
      <PhotoField takesPdfs draft={photos} label="Photos or PDFs" />
    </FormPage>
  )
}

function EditDocument(): ReactNode {
  const params = useLocalSearchParams<{
    vehicleId: string
    kind: string
    title?: string
    documentId?: string
  }>()
  const { vehicleId, documentId, title } = params
  const kind = FILED_KINDS.find((one) => one === params.kind) ?? 'insurance'
  const reading = useRead('vehicleDocuments', { id: vehicleId })
  const isRetry = useRetriedEntry('document.save') !== undefined
  const documents = documentsAfter(
    useQueueContents().entries,
    reading.remembered?.documents ?? [],
    useKnownFleet().today,
  ).filter((one) => one.vehicleId === vehicleId)
  const filed = documents.filter(
    (one) => documentKey(one) === documentKey({ kind, title }),
  )
  const corrected = documents.find(({ id }) => id === documentId)
  // Once open, the form stays, whatever becomes of the read.
  const [isOpen, setIsOpen] = useState(isRetry)
  if (!isOpen && (documentId ? corrected : reading.state !== 'loading'))
    setIsOpen(true)

  return isOpen ? (
    <DocumentForm {...{ vehicleId, kind, title, filed, corrected }} />
  ) : (
    <Page blue title={documentName({ kind, title: title ?? 'Document' })}>
      <WhenRead reading={reading}>
        {() => (
          <NothingHere
            icon="trash-outline"
            message="This document was removed."
          />
        )}
      </WhenRead>
    </Page>
  )
}

export const DocumentScreen = withFailedFirst(
  EditDocument,
  ({ documentId }) => documentId,
)
