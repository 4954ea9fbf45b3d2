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
import type { JoinLink } from '@/lib/people/pasted-invitation.ts'
import { FirstRunForm, InviteeForm } from './join-forms.tsx'
import { WelcomePage } from './welcome-page.tsx'

interface Props extends JoinLink {
  /** The way out, for a link that was pasted rather than opened. */
  back?: ReactNode
}

function EndedLink({ back }: Pick<Props, 'back'>): ReactNode {
  const isSignedIn = useSignal(sessionState).phase === 'signed-in'
  return (
    <WelcomePage title="This link no longer works">
      <Text ink="muted">
        It has been used or replaced, or has expired. If you have chosen a
        password, sign in with it. If not, ask your production office for a new
        link.
      </Text>
      {back ?? (
        <Button
          label={isSignedIn ? 'Go to Home' : 'Go to sign-in'}
          onPress={() => router.replace(isSignedIn ? '/' : '/sign-in')}
        />
      )}
    </WelcomePage>
  )
}

/** What an invitation, or the link that `serve` prints, opens. */
export function JoinWithToken({ serverUrl, token, back }: Props): ReactNode {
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
    return <EndedLink back={back} />
  if (link instanceof Error)
    return (
      <WelcomePage title="The link could not be opened" subtitle={link.message}>
        <Button label="Try again" onPress={() => setLink(undefined)} />
        {back}
      </WelcomePage>
    )
  return link.kind === 'person' ? (
    <InviteeForm {...{ serverUrl, token, link, back }} />
  ) : (
    <FirstRunForm {...{ serverUrl, token, link, back }} />
  )
}

export function JoinScreen(): ReactNode {
  const token = useLocalSearchParams<{ '#'?: string }>()['#'] ?? ''
  const [serverUrl] = useState(
    () => defaultServer() || (sessionState.get().stored?.serverUrl ?? ''),
  )
  return <JoinWithToken key={token} serverUrl={serverUrl} token={token} />
}
