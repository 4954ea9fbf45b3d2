import { openSettings } from 'expo-linking'
import type { ReactNode } from 'react'

import {
  documentKey,
  documentStatusesOn,
} from '@film-crew/domain/fleet/documents'

import { Notice } from '@/components/data/notice.tsx'
import { Button } from '@/components/ui/button.tsx'
import { documentsAfter } from '@/lib/fleet/vehicle-entries.ts'
import { notifyPermission, turnOnReminders } from '@/lib/fleet/reminders.ts'
import { announceProblem } from '@/lib/prompts.ts'
import { useSignal } from '@/hooks/use-signal.ts'
import { useRead } from '@/hooks/use-read.ts'
import { openFleetForm } from '../fleet-routes.ts'
import { DocumentCard } from './document-card.tsx'
import { useOpenRecord } from './record-context.ts'
import { TabBody } from './tab-body.tsx'
import type { VehicleRecord } from './record-context.ts'

function ReminderOffer(): ReactNode {
  const permission = useSignal(notifyPermission)
  if (permission !== 'askable' && permission !== 'refused') return null
  const turnOn = permission === 'askable' ? turnOnReminders : openSettings
  return (
    <Notice
      tone={permission === 'askable' ? 'accent' : 'neutral'}
      icon="notifications-outline"
      label={
        permission === 'askable'
          ? 'Turn on reminders'
          : 'Allow reminders in the phone’s settings'
      }
      detail="30 days and 1 day before a document expires or a service is due"
      onPress={() => void turnOn().catch(announceProblem)}
    />
  )
}

function DocumentCards({
  vehicle,
  today,
  ...record
}: VehicleRecord): ReactNode {
  const { id, entries } = useOpenRecord()
  const filed = useRead('vehicleDocuments', { id }).data?.documents ?? []
  // The record has the current ones at once; the earlier ones follow.
  const stored = [
    ...record.documents,
    ...filed.filter(
      (one) => !record.documents.some((current) => current.id === one.id),
    ),
  ]
  const documents = documentsAfter(entries, stored, today)
  // A waiting document makes its kind required again.
  const notRequired = vehicle.notRequired.filter(
    (kind) => !documents.some((one) => one.waiting && one.kind === kind),
  )
  return (
    <>
      {documents.length + record.services.length > 0 && <ReminderOffer />}
      {documentStatusesOn(today, { documents, notRequired }).map((status) => {
        const key = documentKey(status)
        const alike = documents.filter((one) => documentKey(one) === key)
        const current = status.state === 'not_required' ? undefined : alike[0]
        return (
          <DocumentCard
            key={key}
            vehicle={vehicle}
            today={today}
            status={status}
            current={current}
            earlier={alike.filter((one) => one !== current)}
          />
        )
      })}
      <Button
        label="Add another document"
        icon="add"
        kind="secondary"
        onPress={() =>
          openFleetForm('document', { vehicleId: id, kind: 'other' })
        }
      />
    </>
  )
}

export function DocumentsTab(): ReactNode {
  return <TabBody>{(record) => <DocumentCards {...record} />}</TabBody>
}
