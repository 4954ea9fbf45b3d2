import { openSettings } from 'expo-linking'
import type { ReactNode } from 'react'

import { documentStatusesOn } from '@film-crew/domain/fleet/documents'

import { Notice } from '@/components/data/notice.tsx'
import { notifyPermission, turnOnReminders } from '@/lib/fleet/reminders.ts'
import { announceProblem } from '@/lib/prompts.ts'
import { useSignal } from '@/hooks/use-signal.ts'
import { useRead } from '@/hooks/use-read.ts'
import { DocumentCard } from './document-card.tsx'
import { useOpenRecord } from './record-context.ts'
import { TabBody } from './tab-body.tsx'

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
      detail="30 days and 1 day before a document expires"
      onPress={() => void turnOn().catch(announceProblem)}
    />
  )
}

export function DocumentsTab(): ReactNode {
  const { id } = useOpenRecord()
  const filed = useRead('vehicleDocuments', { id }).data?.documents ?? []
  return (
    <TabBody>
      {({ vehicle, documents, today }) => (
        <>
          {documents.length > 0 && <ReminderOffer />}
          {documentStatusesOn(today, vehicle).map(({ kind, state }) => {
            const current =
              state === 'not_required'
                ? undefined
                : documents.find((one) => one.kind === kind)
            return (
              <DocumentCard
                key={kind}
                vehicle={vehicle}
                today={today}
                kind={kind}
                state={state}
                current={current}
                earlier={filed.filter(
                  (one) => one.kind === kind && one.id !== current?.id,
                )}
              />
            )
          })}
        </>
      )}
    </TabBody>
  )
}
