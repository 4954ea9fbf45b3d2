import { router } from 'expo-router'
import { Fragment } from 'react'
import type { ReactNode } from 'react'

import { opDefinition } from '@film-crew/domain/ops'

import { Card, Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { requestPathOf, retryPathOf } from '@/lib/navigate.ts'
import { announceProblem } from '@/lib/prompts.ts'
import { canRetryAsItIs } from '@/lib/queue/queue-entry.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useMayAccess, useSignedIn } from '@/hooks/use-session.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'
import type { UnreadableEntry } from '@/lib/queue/queue-store.ts'
import { DiscardButton, EntryCard, confirmDiscard } from './entry-card.tsx'

export function FailedCard({
  entry,
  onOpen = (path) => router.push(path),
}: {
  entry: QueueEntry
  onOpen?: (path: string, entry: QueueEntry) => void
}): ReactNode {
  const { outbox } = useSignedIn()
  // Without the permission no form would open, and a retry's refusal says whom to ask.
  const [editPath, requestPath] = useMayAccess(opDefinition(entry.type).access)
    ? [retryPathOf(entry), requestPathOf(entry)]
    : []
  const editLabel = entry.failure?.clashes
    ? 'Choose what to keep'
    : 'Edit and retry'
  return (
    <EntryCard entry={entry}>
      <DiscardButton entry={entry} />
      <Button
        label={editPath ? editLabel : 'Retry'}
        kind={requestPath ? 'secondary' : 'primary'}
        className="grow"
        onPress={() =>
          editPath
            ? onOpen(editPath, entry)
            : outbox.retry([entry]).catch(announceProblem)
        }
      />
      {requestPath ? (
        <Button
          label="Ask the office"
          className="w-full"
          onPress={() => onOpen(requestPath, entry)}
        />
      ) : null}
    </EntryCard>
  )
}

/** Entries that failed for one cause. */
function FailedGroup({ entries }: { entries: QueueEntry[] }): ReactNode {
  const { outbox } = useSignedIn()
  return (
    <Fragment>
      {entries.length > 1 && entries.every(canRetryAsItIs) && (
        <Button
          label={`Retry these ${entries.length}`}
          icon="refresh-outline"
          kind="secondary"
          onPress={() => outbox.retry(entries).catch(announceProblem)}
        />
      )}
      {entries.map((entry) => (
        <FailedCard key={entry.slot} entry={entry} />
      ))}
    </Fragment>
  )
}

function UnreadableCard({ slot, text }: UnreadableEntry): ReactNode {
  const { outbox } = useSignedIn()
  async function discard(): Promise<void> {
    if (await confirmDiscard('this entry', 'It can’t be brought back.'))
      await outbox.discardUnreadable(slot).catch(announceProblem)
  }
  return (
    <Card>
      <Text kind="strong">An entry can’t be read</Text>
      <Text kind="small" ink="muted">
        It is kept as it is. Update the app, or show this to the office.
      </Text>
      <Text kind="caption" selectable>
        {text.slice(0, 2000)}
      </Text>
      <Button label="Discard" kind="secondary" onPress={discard} />
    </Card>
  )
}

export function FailedList(): ReactNode {
  const { entries, unreadable } = useQueueContents()
  const causes = new Set(entries.flatMap(({ failure }) => failure?.code ?? []))
  if (causes.size + unreadable.length === 0) return null
  return (
    <Section title="Failed" icon="warning-outline">
      {[...causes].map((code) => (
        <FailedGroup
          key={code}
          entries={entries.filter(({ failure }) => failure?.code === code)}
        />
      ))}
      {unreadable.map((entry) => (
        <UnreadableCard key={entry.slot} {...entry} />
      ))}
    </Section>
  )
}
