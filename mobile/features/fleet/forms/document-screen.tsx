import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { formatDate } from '@film-crew/domain/calendar'
import { baseOf } from '@film-crew/domain/corrections'
import { NAME_LIMIT } from '@film-crew/domain/fields'
import {
  DOCUMENT_KINDS,
  DOCUMENT_NAMES,
  DOCUMENT_RECORD,
  proposeRenewal,
  formatDaysLeft,
} from '@film-crew/domain/fleet/documents'
import type {
  DocumentKind,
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
import { newId } from '@/lib/new-id.ts'
import { useDraftPhotos } from '@/hooks/use-draft-photos.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'

interface Props {
  vehicleId: string
  kind: DocumentKind
  /** Those of this kind, latest expiry first. */
  filed: VehicleDocument[]
  corrected: VehicleDocument | undefined
}

function DocumentForm({ vehicleId, kind, filed, corrected }: Props): ReactNode {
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
    expiresOn:
      source?.expiresOn ??
      (last
        ? proposeRenewal(today, last.expiresOn, beforeLast?.expiresOn)
        : ''),
    number: (source ?? last)?.number ?? '',
    issuer: (source ?? last)?.issuer ?? '',
  }))
  const [typed, setTyped] = useState(first)
  const [tried, setTried] = useState(false)
  const photos = useDraftPhotos({
    ids: source?.photoIds,
    held: retried?.photos,
  })
  const form = useEntryForm({ dirty: typed !== first || photos.changed })
  const plate = vehicles?.find(({ id }) => id === vehicleId)?.plate
  const { expiresOn } = typed
  const change = (name: keyof typeof typed) => (value: string) =>
    setTyped((before) => ({ ...before, [name]: value }))

  async function save(): Promise<void> {
    setTried(true)
    if (!expiresOn) return
    await form.submit({
      type: 'document.save',
      payload: { ...typed, vehicleId, kind, photoIds: photos.ids, base },
      about: plate,
      photos: photos.queuedFor('vehicle', vehicleId),
    })
  }

  const hint = [
    expiresOn && formatDaysLeft(today, expiresOn),
    last &&
      (expiresOn && expiresOn < last.expiresOn
        ? `The one until ${formatDate(last.expiresOn)} will still count`
        : `Follows the one until ${formatDate(last.expiresOn)}`),
  ]
  return (
    <FormPage
      title={`${corrected ? 'Correct' : last ? 'Renew' : 'Add'} ${DOCUMENT_NAMES[kind].toLowerCase()}`}
      subtitle={plate}
      onSubmit={save}
      saving={form.saving || photos.busy}
      problem={form.problem}
    >
      <CalendarField
        label="Valid until"
        value={expiresOn}
        onChange={change('expiresOn')}
        hint={hint.filter(Boolean).join(' · ')}
        error={tried && !expiresOn ? 'Choose the expiry date' : undefined}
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
      <PhotoField draft={photos} label="Photos of the document" />
    </FormPage>
  )
}

export function DocumentScreen(): ReactNode {
  const params = useLocalSearchParams<{
    vehicleId: string
    kind: string
    documentId?: string
  }>()
  const { vehicleId, documentId } = params
  const kind = DOCUMENT_KINDS.find((one) => one === params.kind) ?? 'insurance'
  const reading = useRead('vehicleDocuments', { id: vehicleId })
  const isRetry = useRetriedEntry('document.save') !== undefined
  const filed = documentsAfter(
    useQueueContents().entries,
    reading.remembered?.documents ?? [],
    useKnownFleet().today,
  )
    .filter((one) => one.vehicleId === vehicleId && one.kind === kind)
    .sort((one, other) => other.expiresOn.localeCompare(one.expiresOn))
  const corrected = filed.find(({ id }) => id === documentId)
  // Once open, the form stays, whatever becomes of the read.
  const [isOpen, setIsOpen] = useState(isRetry)
  if (!isOpen && (documentId ? corrected : reading.state !== 'loading'))
    setIsOpen(true)

  return isOpen ? (
    <DocumentForm {...{ vehicleId, kind, filed, corrected }} />
  ) : (
    <Page blue title={DOCUMENT_NAMES[kind]}>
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
