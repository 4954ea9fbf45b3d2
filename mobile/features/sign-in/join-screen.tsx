import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

import { createApiClient } from '@film-crew/api-client'
import { openedLinkSchema } from '@film-crew/domain/accounts/invitation'
import { RefusalError } from '@film-crew/domain/refusal'
import type { OpenedLink } from '@film-crew/domain/accounts/invitation'

import { Spinner } from '@/components/data/when-read.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useSignal } from '@/hooks/use-signal.ts'
import { defaultServer } from '@/lib/session/default-server.ts'
import { sessionState } from '@/lib/session/session.ts'
import { FirstRunForm, InviteeForm } from './join-forms.tsx'
import { WelcomePage } from './welcome-page.tsx'

function EndedLink(): ReactNode {
  const isSignedIn = useSignal(sessionState).phase === 'signed-in'
  return (
    <WelcomePage title="This link no longer works">
      <Text ink="muted">
        It has been used or replaced, or has expired. If you have chosen a
        password, sign in with it. If not, ask your production office for a new
        link.
      </Text>
      <Button
        label={isSignedIn ? 'Go to Home' : 'Go to sign-in'}
        onPress={() => router.replace(isSignedIn ? '/' : '/sign-in')}
      />
    </WelcomePage>
  )
}

/** What an invitation, or the link that `serve` prints, opens. */
export function JoinWithToken({ token }: { token: string }): ReactNode {
  const [serverUrl] = useState(
    () => defaultServer() || (sessionState.get().stored?.serverUrl ?? ''),
  )
  const [link, setLink] = useState<OpenedLink | Error>()
  useEffect(() => {
    if (link) return
    createApiClient({ baseUrl: serverUrl })
      .post('/auth/link', { token }, openedLinkSchema)
      .then(setLink, setLink)
  }, [link, serverUrl, token])

  if (!link)
    return (
      <WelcomePage title="Opening your link…">
        <Spinner />
      </WelcomePage>
    )
  if (link instanceof RefusalError && link.code === 'link_ended')
    return <EndedLink />
  if (link instanceof Error)
    return (
      <WelcomePage title="The link could not be opened" subtitle={link.message}>
        <Button label="Try again" onPress={() => setLink(undefined)} />
      </WelcomePage>
    )
  return link.kind === 'person' ? (
    <InviteeForm {...{ serverUrl, token, link }} />
  ) : (
    <FirstRunForm {...{ serverUrl, token, link }} />
  )
}

export function JoinScreen(): ReactNode {
  const token = useLocalSearchParams<{ '#'?: string }>()['#'] ?? ''
  return <JoinWithToken key={token} token={token} />
}
