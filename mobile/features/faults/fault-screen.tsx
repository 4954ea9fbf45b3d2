import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { spellMoment } from '@film-crew/domain/calendar'
import { excerptOf } from '@film-crew/domain/text'
import { TEXT_LIMIT } from '@film-crew/domain/fields'
import type { Fault, FaultState } from '@film-crew/domain/faults/fault-contract'

import { ListRow } from '@/components/data/list-row.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { FieldError } from '@/components/ui/field.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import { PhotoStrip } from '@/features/photos/photo-strip.tsx'
import { useEntryForm, useRetriedEntry } from '@/lib/queue/use-entry-form.ts'
import { isUnsent, useQueued } from '@/lib/queue/use-queue.ts'
import { useRead } from '@/lib/use-read.ts'
import { FAULT_STATE_LOOKS } from './fault-looks.ts'
import { FaultTags } from './fault-rows.tsx'

function FaultStory({ fault }: { fault: Fault }): ReactNode {
  const steps = [
    {
      state: 'open',
      note: '',
      at: fault.createdAt,
      userName: fault.reporterName,
    } as const,
    ...fault.changes,
  ]
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-1.5">
        <FaultTags {...fault} />
      </View>
      <Text selectable kind={fault.text.length > 120 ? 'body' : 'title'}>
        {fault.text}
      </Text>
      <PhotoStrip photos={fault.photoIds} title="Fault" />
      <View>
        {steps.map(({ state, note, at, userName }, index) => {
          const { icon, label } = FAULT_STATE_LOOKS[state]
          return (
            <ListRow
              key={index}
              leading={<Icon name={icon} ink="muted" />}
              title={
                index === 0 ? 'Reported' : note ? `${label}: ${note}` : label
              }
              detail={`${userName} · ${spellMoment(at)}`}
            />
          )
        })}
      </View>
    </View>
  )
}

export function FaultScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const reading = useRead('fault', { id })
  const earlierNote = useRetriedEntry('fault.update')?.payload.note ?? ''
  const queued = useQueued('fault.update').filter(
    ({ payload }) => payload.id === id,
  )
  const [note, setNote] = useState(earlierNote)
  const form = useEntryForm({ dirty: note !== earlierNote })
  const fault = reading.remembered?.fault
  const state = queued.filter(isUnsent).at(-1)?.payload.state ?? fault?.state

  const moveTo = (next: FaultState): Promise<boolean> =>
    form.submit({
      type: 'fault.update',
      payload: { id, state: next, note, at: new Date().toISOString() },
      about: fault && excerptOf(fault.text),
    })

  return (
    <Page
      title="Fault"
      footer={
        state && (
          <>
            {form.problem ? <FieldError message={form.problem} /> : null}
            <View className="flex-row flex-wrap gap-2">
              <Button
                label={state === 'open' ? 'Mark as fixing' : 'Add note'}
                kind="secondary"
                className="grow"
                disabled={form.saving || (state !== 'open' && !note.trim())}
                onPress={() => moveTo(state === 'open' ? 'fixing' : state)}
              />
              {state !== 'closed' && (
                <Button
                  label="Close fault"
                  className="grow"
                  disabled={form.saving}
                  onPress={() => moveTo('closed')}
                />
              )}
            </View>
          </>
        )
      }
    >
      <WhenRead reading={reading}>
        {(data) => <FaultStory fault={data.fault} />}
      </WhenRead>
      <QueuedRows entries={queued} />
      {state && (
        <TextField
          label="Note"
          multiline
          maxLength={TEXT_LIMIT}
          value={note}
          onChangeText={setNote}
        />
      )}
    </Page>
  )
}
