import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatMoment } from '@film-crew/domain/calendar'
import { baseOf } from '@film-crew/domain/corrections'
import { FAULT_RECORD } from '@film-crew/domain/faults/fault-contract'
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
import { ask } from '@/lib/prompts.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useQueued } from '@/hooks/use-queue.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { useRead } from '@/hooks/use-read.ts'
import {
  closingQuestion,
  faultsWithEntries,
} from '@/lib/warehouse/fault-entries.ts'
import { statusEntry } from '@/lib/warehouse/item-entries.ts'
import { saveOrAnnounce } from '@/lib/queue/save-entry.ts'
import { useItem } from '@/hooks/use-items.ts'
import { FAULT_STATE_LOOKS, REOPENED_LOOK } from './fault-looks.ts'
import { FaultTags } from './fault-rows.tsx'

function FaultDetails({ fault }: { fault: Fault }): ReactNode {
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
          const isReopened =
            state === 'open' && steps[index - 1]?.state === 'closed'
          const { icon, label } = isReopened
            ? REOPENED_LOOK
            : FAULT_STATE_LOOKS[state]
          return (
            <ListRow
              key={index}
              leading={<Icon name={icon} ink="muted" />}
              title={
                index === 0 ? 'Reported' : note ? `${label}: ${note}` : label
              }
              detail={`${userName} · ${formatMoment(at)}`}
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
  const { outbox } = useSignedIn()
  const retried = useRetriedEntry('fault.update')?.payload
  const earlierNote = retried?.note ?? ''
  const updates = useQueued('fault.update')
  const [note, setNote] = useState(earlierNote)
  const form = useEntryForm({ dirty: note !== earlierNote })
  const stored = reading.remembered?.fault
  const [fault] = faultsWithEntries(stored ? [stored] : [], updates)
  const state = fault?.state
  const target = useItem(
    fault?.targetType === 'item' ? fault.targetId : undefined,
  )

  const moveTo = (next: FaultState): Promise<boolean> =>
    form.submit({
      type: 'fault.update',
      payload: {
        id,
        state: next,
        note,
        at: new Date().toISOString(),
        base: retried?.base ?? (fault && baseOf(FAULT_RECORD, fault)),
      },
      about: fault && excerptOf(fault.text),
    })

  // The item's status is an entry of its own, so that a clash over it leaves the fault closed.
  async function close(): Promise<void> {
    const { item } = target
    const others = faultsWithEntries(
      target.reading.remembered?.openFaults ?? [],
      updates,
    ).filter((other) => other.id !== id && other.state !== 'closed')
    const answer = await ask(closingQuestion(item, others))
    if (!answer || !(await moveTo('closed'))) return
    if (item && answer === 'release')
      await saveOrAnnounce(outbox, statusEntry(item, 'available'))
  }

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
              {state === 'closed' ? (
                <Button
                  label="Reopen"
                  kind="secondary"
                  className="grow"
                  disabled={form.saving}
                  onPress={() => moveTo('open')}
                />
              ) : (
                <Button
                  label="Close fault"
                  className="grow"
                  disabled={form.saving}
                  onPress={close}
                />
              )}
            </View>
          </>
        )
      }
    >
      <WhenRead reading={reading}>
        {() => fault && <FaultDetails fault={fault} />}
      </WhenRead>
      <QueuedRows
        entries={updates.filter(({ payload }) => payload.id === id)}
      />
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
