import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

import { baseOf } from '@film-crew/domain/corrections'
import { EVENT_RECORD } from '@film-crew/domain/fleet/events'
import { isEvent } from '@film-crew/domain/fleet/history'
import { formatKm } from '@film-crew/domain/fleet/odometer'
import type { EventEntry } from '@film-crew/domain/fleet/history'

import { WhenRead } from '@/components/data/when-read.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { Page } from '@/components/layout/page.tsx'
import { VehicleField } from '@/components/ui/vehicle-field.tsx'
import { PhotoField } from '@/features/photos/photo-field.tsx'
import { useDraftPhotos } from '@/hooks/use-draft-photos.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { useVehicleChoice } from '@/hooks/use-vehicle-choice.ts'
import { eventTextsOf, readEventForm } from '@/lib/fleet/event-form.ts'
import { historyAfter } from '@/lib/fleet/vehicle-entries.ts'
import { newId } from '@/lib/new-id'
import { withFailedFirst } from '../../queue/failed-first.tsx'
import { EventFields } from './event-fields.tsx'
import { confirmReading, useLastKm } from './use-odometer.ts'

type Params = { vehicleId?: string; eventId?: string; text?: string }

function EventForm({ corrected }: { corrected?: EventEntry }): ReactNode {
  const params = useLocalSearchParams<Params>()
  const retried = useRetriedEntry('event.save')
  const [source] = useState(retried?.payload ?? corrected)
  const [base] = useState(
    retried
      ? retried.payload.base
      : corrected && baseOf(EVENT_RECORD, corrected),
  )
  const [id] = useState(source?.id ?? newId)
  const [first] = useState(() =>
    eventTextsOf(source ?? { at: new Date().toISOString(), text: params.text }),
  )
  const [typed, setTyped] = useState(first)
  const [tried, setTried] = useState(false)
  const choice = useVehicleChoice(params.vehicleId, retried?.payload)
  const photos = useDraftPhotos({
    ids: source?.photoIds,
    pdfNames: source?.pdfNames,
    held: retried?.photos,
  })
  const form = useEntryForm({ dirty: typed !== first || photos.changed })
  const lastKm = useLastKm(choice)
  const keepsTime = typed.date === first.date && typed.time === first.time

  function read(): ReturnType<typeof readEventForm> {
    const now = new Date()
    const result = readEventForm(
      typed,
      now,
      keepsTime ? (source?.at ?? now.toISOString()) : undefined,
    )
    const km = result.values?.km ?? Infinity
    // An earlier one has other neighbours, which only the server knows.
    const isLatest = !source && keepsTime && choice.fleet.live
    return isLatest && lastKm && km < lastKm
      ? { errors: { km: `Lower than the last reading, ${formatKm(lastKm)}` } }
      : result
  }

  async function save(): Promise<void> {
    setTried(true)
    const { values } = read()
    const { vehicleId, plate } = choice
    const owner = vehicleId ?? plate
    if (!values || !owner) return
    const km = values.km ?? 0
    if (
      typed.km !== first.km &&
      km > (lastKm ?? km) &&
      !(await confirmReading(km, lastKm))
    )
      return
    await form.submit({
      type: 'event.save',
      payload: {
        ...values,
        id,
        vehicleId,
        plate,
        photoIds: photos.ids,
        pdfNames: photos.pdfNames,
        base,
      },
      about: choice.vehicle?.plate,
      photos: photos.queuedFor('vehicle', owner),
    })
  }

  const errors = tried ? read().errors : {}
  return (
    <FormPage
      title={base ? 'Correct event' : 'Add event'}
      subtitle={choice.vehicle?.plate}
      onSubmit={save}
      saving={form.saving || photos.busy}
      problem={
        Object.keys(errors).length > 0
          ? 'Check the marked fields'
          : form.problem
      }
    >
      <VehicleField choice={choice} showError={tried} />
      <EventFields
        typed={typed}
        errors={errors}
        vehicle={choice.vehicle}
        lastKm={lastKm}
        onChange={(changes) =>
          setTyped((before) => ({ ...before, ...changes }))
        }
      />
      <PhotoField takesPdfs draft={photos} label="Photos or PDFs" />
    </FormPage>
  )
}

function CorrectedEvent({ id }: { id: string }): ReactNode {
  const reading = useRead('vehicleEvent', { id })
  const { entries } = useQueueContents()
  const [{ openedAt, reload }] = useState(() => ({
    openedAt: Date.now(),
    reload: reading.reload,
  }))
  // A copy in memory may be from before the last correction, so it is read again.
  useEffect(() => void reload(), [reload])
  const stored =
    reading.readAt >= openedAt ? reading.remembered?.event : undefined
  const [event] = historyAfter(entries, stored ? [stored] : [])
  if (event && isEvent(event)) return <EventForm corrected={event} />
  return (
    <Page blue title="Correct event">
      <WhenRead reading={reading} />
    </Page>
  )
}

function EditEvent(): ReactNode {
  const { eventId } = useLocalSearchParams<Params>()
  const isRetry = useRetriedEntry('event.save') !== undefined
  return eventId && !isRetry ? <CorrectedEvent id={eventId} /> : <EventForm />
}

export const EventScreen = withFailedFirst(EditEvent, ({ eventId }) => eventId)
