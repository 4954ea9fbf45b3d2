import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { openForRetry } from '@/lib/navigate.ts'
import { explainUnsent } from '@/lib/queue/entry-texts.ts'
import { describeEntry } from '@/lib/queue/queue-entry.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'
import { ListRow } from './list-row.tsx'

export function EntryTag({ entry }: { entry: QueueEntry }): ReactNode {
  const { entries } = useQueueContents()
  if (entry.state === 'waiting') return <StatusTag {...WAITING_LOOK} />
  return (
    <StatusTag
      icon={entry.failure ? 'warning-outline' : 'pause-outline'}
      tone="warn"
      label={explainUnsent(entry, entries)}
    />
  )
}

/** The user's own entries that the server does not have. A clash opens its choice, and any other the queue. */
export function QueuedRows({
  entries,
}: {
  entries: readonly QueueEntry[]
}): ReactNode {
  const unsent = entries.filter(({ state }) => state !== 'sent')
  if (unsent.length === 0) return null
  return (
    <View>
      {unsent.map((entry) => (
        <ListRow
          key={entry.slot}
          title={describeEntry(entry)}
          detail={entry.about}
          tags={<EntryTag entry={entry} />}
          onPress={() =>
            entry.failure?.clashes
              ? openForRetry(entry)
              : router.push('/settings')
          }
        />
      ))}
    </View>
  )
}
