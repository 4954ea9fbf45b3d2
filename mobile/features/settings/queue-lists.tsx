import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { spellMoment } from '@film-crew/domain/calendar'
import { counted } from '@film-crew/domain/text'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { EntryTag } from '@/components/data/queued-rows.tsx'
import { Card, Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openForRetry } from '@/lib/navigate.ts'
import { announceProblem, askToConfirm } from '@/lib/prompts.ts'
import { describeEntry } from '@/lib/queue/queue-entry.ts'
import { isUnsent, useQueueContents } from '@/lib/queue/use-queue.ts'
import { useSignedIn } from '@/lib/session/use-session.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'

function EntryCard({
  entry,
  children,
}: {
  entry: QueueEntry
  children?: ReactNode
}): ReactNode {
  const photos =
    entry.photos.length > 0 && counted(entry.photos.length, 'photo')
  return (
    <Card>
      <View className="gap-0.5">
        <Text kind="strong">{describeEntry(entry)}</Text>
        <Text kind="small" ink="muted">
          {[entry.about, photos, `Entered ${spellMoment(entry.createdAt)}`]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <EntryTag entry={entry} />
      {children}
    </Card>
  )
}

function DiscardButton({ slot }: { slot: string }): ReactNode {
  const { outbox } = useSignedIn()
  async function discard(): Promise<void> {
    const question = {
      title: 'Discard this entry?',
      message: 'It will not be sent, and can’t be brought back.',
    }
    if (
      await askToConfirm({
        ...question,
        label: 'Discard entry',
        kind: 'danger',
      })
    )
      await outbox.discardUnreadable(slot).catch(announceProblem)
  }
  return (
    <Button
      label="Discard"
      kind="secondary"
      className="grow"
      onPress={discard}
    />
  )
}

export function FailedList(): ReactNode {
  const { outbox } = useSignedIn()
  const { entries, unreadable } = useQueueContents()
  const failed = entries.filter(({ state }) => state === 'failed')
  if (failed.length + unreadable.length === 0) return null
  return (
    <Section title="Failed" icon="warning-outline">
      {failed.map((entry) => (
        <EntryCard key={entry.slot} entry={entry}>
          <View className="flex-row flex-wrap gap-2">
            <DiscardButton slot={entry.slot} />
            {entry.formPath ? (
              <Button
                label="Edit and retry"
                className="grow"
                onPress={() => openForRetry(entry)}
              />
            ) : (
              <Button
                label="Retry"
                className="grow"
                onPress={() => outbox.retry([entry]).catch(announceProblem)}
              />
            )}
          </View>
        </EntryCard>
      ))}
      {unreadable.map(({ slot, text }) => (
        <Card key={slot}>
          <Text kind="strong">An entry can’t be read</Text>
          <Text kind="small" ink="muted">
            It is kept as it is. Update the app, or show this to the office.
          </Text>
          <Text kind="caption" selectable>
            {text.slice(0, 2000)}
          </Text>
          <DiscardButton slot={slot} />
        </Card>
      ))}
    </Section>
  )
}

export function WaitingList(): ReactNode {
  const { outbox } = useSignedIn()
  const waiting = useQueueContents().entries.filter(isUnsent)
  const [sending, setSending] = useState(false)

  async function sendNow(): Promise<void> {
    setSending(true)
    await outbox.sendNow()
    setSending(false)
  }

  return (
    <Section title="Waiting to be sent" icon="cloud-upload-outline">
      {waiting.length === 0 ? (
        <NothingHere icon="cloud-done-outline" message="Nothing is waiting." />
      ) : (
        <Button
          label={sending ? 'Sending…' : 'Send now'}
          disabled={sending}
          onPress={sendNow}
        />
      )}
      {waiting.map((entry) => (
        <EntryCard key={entry.slot} entry={entry}>
          {entry.lastError ? (
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <Text kind="small" ink="muted" className="shrink">
                {entry.lastError} · {counted(entry.attempts, 'try', 'tries')}
              </Text>
              <Button
                label="Set aside"
                kind="secondary"
                onPress={() => outbox.setAside(entry).catch(announceProblem)}
              />
            </View>
          ) : null}
        </EntryCard>
      ))}
    </Section>
  )
}
