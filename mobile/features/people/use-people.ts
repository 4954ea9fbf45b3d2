import { useMemo, useRef, useState } from 'react'

import { NoConnectionError } from '@film-crew/api-client'
import { invitationSchema } from '@film-crew/domain/accounts/invitation'
import type { Invitation } from '@film-crew/domain/accounts/invitation'
import type { Account } from '@film-crew/domain/accounts/person'

import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { peopleWithEntries } from '@/lib/people/people-list.ts'
import type { Reading } from '@/hooks/use-read.ts'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'

/** The people as last read, waiting entries included. */
export function usePeople(): {
  reading: Reading<unknown>
  people: Shown<Account>[]
  entries: QueueEntry[]
} {
  const reading = useRead('accounts', {})
  const entries = useQueued('person.save')
  const stored = reading.remembered?.people
  const people = useMemo(
    () => peopleWithEntries(stored ?? [], entries),
    [stored, entries],
  )
  return { reading, people, entries }
}

/** `invite` gives null when no link was made; `problem` then says why. */
export function useInvite(): {
  invite: (userId: string) => Promise<Invitation | null>
  inviting: boolean
  problem: string | undefined
} {
  const { api, queries } = useSignedIn()
  const [inviting, setInviting] = useState(false)
  const [problem, setProblem] = useState<string>()
  // A second link would end the one that is about to be shown.
  const underWay = useRef<Promise<Invitation | null>>(undefined)

  async function request(userId: string): Promise<Invitation | null> {
    setProblem(undefined)
    setInviting(true)
    try {
      return await api.post('/office/invitations', { userId }, invitationSchema)
    } catch (error) {
      setProblem(
        error instanceof NoConnectionError
          ? 'No connection. Only the server can make a link, so try again with a signal.'
          : (error as Error).message,
      )
      return null
    } finally {
      underWay.current = undefined
      setInviting(false)
      void queries.invalidateQueries()
    }
  }
  return {
    invite: (userId) => (underWay.current ??= request(userId)),
    inviting,
    problem,
  }
}
