import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { describeEntry } from '@/lib/queue/queue-entry.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'
import { ListRow } from './list-row.tsx'

export function EntryTag({ entry }: { entry: QueueEntry }): ReactNode {
  if (entry.failure)
    return (
      <StatusTag
        icon="warning-outline"
        tone="warn"
        label={`Not saved: ${entry.failure.message}`}
      />
    )
  return (
    <StatusTag
      {...WAITING_LOOK}
      label={entry.state === 'held' ? 'Waiting for a failed entry' : 'Waiting'}
    />
  )
}

/** The user's own entries that the server does not have. Each leads to the queue. */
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
          onPress={() => router.push('/settings')}
        />
      ))}
    </View>
  )
}
