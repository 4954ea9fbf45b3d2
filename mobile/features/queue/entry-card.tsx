import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatMoment } from '@film-crew/domain/calendar'
import { counted } from '@film-crew/domain/text'

import { EntryTag } from '@/components/data/queued-rows.tsx'
import { Card } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { announceProblem, askToConfirm } from '@/lib/prompts.ts'
import { countsAsState } from '@/lib/queue/entry-states.ts'
import { explainDiscard, listChanges } from '@/lib/queue/entry-texts.ts'
import { describeEntry, mayHaveArrived } from '@/lib/queue/queue-entry.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'

export function EntryCard({
  entry,
  children,
}: {
  entry: QueueEntry
  children?: ReactNode
}): ReactNode {
  const photos =
    entry.photos.length > 0 && counted(entry.photos.length, 'photo')
  const title = describeEntry(entry)
  const changes = listChanges(entry).filter((line) => !line.endsWith(title))
  return (
    <Card>
      <View className="gap-0.5">
        <Text kind="strong">{title}</Text>
        <Text kind="small" ink="muted">
          {[entry.about, photos, `Entered ${formatMoment(entry.createdAt)}`]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {changes.map((change) => (
          <Text key={change} kind="small">
            {change}
          </Text>
        ))}
      </View>
      <EntryTag entry={entry} />
      {children ? (
        <View className="flex-row flex-wrap items-center gap-2">
          {children}
        </View>
      ) : null}
    </Card>
  )
}

export function confirmDiscard(
  what: string,
  message: string,
): Promise<boolean> {
  return askToConfirm({
    title: `Discard ${what}?`,
    message,
    label: 'Discard entry',
    kind: 'danger',
  })
}

export function DiscardButton({ entry }: { entry: QueueEntry }): ReactNode {
  const { outbox } = useSignedIn()
  const [checking, setChecking] = useState(false)

  async function discard(): Promise<void> {
    if (mayHaveArrived(entry)) {
      setChecking(true)
      await outbox.sendNow()
      setChecking(false)
    }
    const { entries } = outbox.contents.get()
    const current = entries.find(({ opId }) => opId === entry.opId)
    if (!current || countsAsState(current)) return
    const message = explainDiscard(current, entries)
    if (await confirmDiscard(`“${describeEntry(current)}”`, message))
      await outbox.discard(current).catch(announceProblem)
  }

  return (
    <Button
      label={checking ? 'Checking…' : 'Discard'}
      kind="secondary"
      className="grow"
      disabled={checking}
      onPress={discard}
    />
  )
}
