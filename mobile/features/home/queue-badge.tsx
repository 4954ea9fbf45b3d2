import { router } from 'expo-router'
import { Pressable } from 'react-native'
import type { ReactNode } from 'react'

import { counted } from '@film-crew/domain/text'

import { Notice } from '@/components/data/notice.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { mayHaveArrived } from '@/lib/queue/queue-entry.ts'
import { isUnsent } from '@/lib/queue/entry-states.ts'
import { explainFailure } from '@/lib/queue/entry-texts.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'

const openQueue = (): void => router.push('/settings')

export function QueueBadge(): ReactNode {
  const count = useQueueContents().entries.filter(isUnsent).length
  if (count === 0) return null
  return (
    <Pressable
      role="button"
      aria-label={`${count} waiting to be sent`}
      onPress={openQueue}
      className="min-h-11 flex-row items-center gap-1.5 rounded-pill bg-accent-tint px-3 active:opacity-70"
    >
      <Icon name="cloud-upload-outline" ink="accent" />
      <Text kind="label" ink="accent" maxFontSizeMultiplier={1.5}>
        {count} waiting
      </Text>
    </Pressable>
  )
}

export function FailedNotice(): ReactNode {
  const { entries, unreadable } = useQueueContents()
  const setAside = entries.filter(mayHaveArrived).length
  const failed = entries.filter(
    (entry) => entry.state === 'failed' && !mayHaveArrived(entry),
  )
  const count = failed.length + unreadable.length
  const failure = failed[0]?.failure
  return (
    <>
      {count > 0 && (
        <Notice
          icon="warning-outline"
          tone="warn"
          label={`${counted(count, 'entry was', 'entries were')} not saved`}
          detail={failure ? explainFailure(failure) : undefined}
          onPress={openQueue}
        />
      )}
      {setAside > 0 && (
        <Notice
          icon="help-circle-outline"
          tone="warn"
          label={`${counted(setAside, 'entry was', 'entries were')} set aside, and may have arrived`}
          onPress={openQueue}
        />
      )}
    </>
  )
}
