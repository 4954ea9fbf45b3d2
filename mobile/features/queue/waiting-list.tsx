import { useState } from 'react'
import type { ReactNode } from 'react'

import { counted } from '@film-crew/domain/text'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openForRetry, retryPathOf } from '@/lib/navigate.ts'
import { announceProblem } from '@/lib/prompts.ts'
import { blockerOf, isUnsent, isWaiting } from '@/lib/queue/entry-states.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'
import { DiscardButton, EntryCard } from './entry-card.tsx'

export function HeldCard({ entry }: { entry: QueueEntry }): ReactNode {
  const blocker = blockerOf(entry, useQueueContents().entries)
  return (
    <EntryCard entry={entry}>
      <DiscardButton entry={entry} />
      {blocker && retryPathOf(blocker) ? (
        <Button
          label="Open that entry"
          kind="secondary"
          className="grow"
          onPress={() => openForRetry(blocker)}
        />
      ) : null}
    </EntryCard>
  )
}

function WaitingCard({ entry }: { entry: QueueEntry }): ReactNode {
  const { outbox } = useSignedIn()
  return (
    <EntryCard entry={entry}>
      {entry.lastError ? (
        <>
          <Text kind="small" ink="muted" className="shrink grow">
            {entry.lastError} · {counted(entry.attempts, 'try', 'tries')}
          </Text>
          <Button
            label="Set aside"
            kind="secondary"
            onPress={() => outbox.setAside(entry).catch(announceProblem)}
          />
        </>
      ) : null}
    </EntryCard>
  )
}

export function WaitingList(): ReactNode {
  const { outbox } = useSignedIn()
  const unsent = useQueueContents().entries.filter(isUnsent)
  const [sending, setSending] = useState(false)

  async function sendNow(): Promise<void> {
    setSending(true)
    await outbox.sendNow()
    setSending(false)
  }

  return (
    <Section title="Waiting to be sent" icon="cloud-upload-outline">
      {unsent.length === 0 && (
        <NothingHere icon="cloud-done-outline" message="Nothing is waiting." />
      )}
      {unsent.some(isWaiting) && (
        <Button
          label={sending ? 'Sending…' : 'Send now'}
          disabled={sending}
          onPress={sendNow}
        />
      )}
      {unsent.map((entry) =>
        isWaiting(entry) ? (
          <WaitingCard key={entry.slot} entry={entry} />
        ) : (
          <HeldCard key={entry.slot} entry={entry} />
        ),
      )}
    </Section>
  )
}
