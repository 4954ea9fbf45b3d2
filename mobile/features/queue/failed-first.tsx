import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import type { ComponentType, ReactNode } from 'react'

import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { countsAsState, recordIdOf } from '@/lib/queue/entry-states.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'
import { FailedCard } from './failed-list.tsx'
import { HeldCard } from './waiting-list.tsx'

type Params = Partial<Record<string, string>>

interface Props {
  isAbout: (entry: QueueEntry) => boolean
  children: ReactNode
}

/** Its form would be the one beneath this page, so it takes this page's place. */
function openEntry(path: string, { failure }: QueueEntry): void {
  if (failure?.clashes) router.push(path)
  else router.replace(path)
}

function StoppedEntries({
  isAbout,
  onPass,
}: Pick<Props, 'isAbout'> & { onPass: () => void }): ReactNode {
  const stopped = useQueueContents().entries.filter(
    (entry) => !countsAsState(entry) && isAbout(entry),
  )
  useEffect(() => {
    if (stopped.length === 0) onPass()
  })
  return (
    <Page
      blue
      title="Your last change was not saved"
      footer={
        <Button kind="secondary" label="Leave it for later" onPress={onPass} />
      }
    >
      {stopped.map((entry) =>
        entry.failure ? (
          <FailedCard key={entry.slot} entry={entry} onOpen={openEntry} />
        ) : (
          <HeldCard key={entry.slot} entry={entry} />
        ),
      )}
    </Page>
  )
}

/** Shows a record's failed and held entries before its form, which would otherwise look as if they had never been made. */
export function FailedFirst({ isAbout, children }: Props): ReactNode {
  const { retry } = useLocalSearchParams<{ retry?: string }>()
  const { contents } = useSignedIn().outbox
  const [hasPassed, setHasPassed] = useState(
    () =>
      retry !== undefined ||
      contents.get().entries.filter(isAbout).every(countsAsState),
  )
  return hasPassed ? (
    children
  ) : (
    <StoppedEntries isAbout={isAbout} onPass={() => setHasPassed(true)} />
  )
}

/** For a form that corrects the record which its link names. */
export function withFailedFirst(
  Form: ComponentType,
  idIn: (params: Params) => string | undefined,
): () => ReactNode {
  return function FormAfterFailed(): ReactNode {
    const id = idIn(useLocalSearchParams<Record<string, string>>())
    return (
      <FailedFirst isAbout={(entry) => recordIdOf(entry) === id}>
        <Form />
      </FailedFirst>
    )
  }
}
