import { useRef, useState } from 'react'

import { NoConnectionError } from '@film-crew/api-client'
import { signedInSchema } from '@film-crew/domain/accounts/account-contract'
import type { Acceptance } from '@film-crew/domain/accounts/invitation'

import { signInWith } from '@/lib/session/session.ts'

export interface Joining {
  join: (email: string, body: Acceptance) => Promise<void>
  state: 'idle' | 'busy' | 'joined'
  problem: string | undefined
}

/** Uses a link, and signs in whoever it is for. */
export function useJoin(
  serverUrl: string,
  path: '/auth/accept' | '/auth/first-run',
): Joining {
  const [state, setState] = useState<Joining['state']>('idle')
  const [problem, setProblem] = useState<string>()
  const mayHaveArrived = useRef(false)

  async function join(email: string, body: Acceptance): Promise<void> {
    if (state !== 'idle') return
    setState('busy')
    setProblem(undefined)
    try {
      await signInWith(serverUrl, (api) =>
        api.post(path, body, signedInSchema).catch((error: unknown) => {
          if (!mayHaveArrived.current) throw error
          // A try whose answer was lost may have used the link, and set this password.
          return api
            .signIn({ email, password: body.password })
            .catch(() => Promise.reject(error as Error))
        }),
      )
      setState('joined')
    } catch (error) {
      if (error instanceof NoConnectionError) mayHaveArrived.current = true
      setProblem((error as Error).message)
      setState('idle')
    }
  }
  return { join, state, problem }
}
