import { useState } from 'react'
import { Platform } from 'react-native'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import {
  findInvitation,
  readPastedInvitation,
} from '@/lib/people/pasted-invitation.ts'
import { defaultServer } from '@/lib/session/default-server.ts'
import { JoinWithToken } from './join-screen.tsx'
import { WelcomePage } from './welcome-page.tsx'

interface Props {
  /** What was pasted into Sign-in's own field, if anything. */
  pasted: string
  onBack: () => void
}

/** For where no link opens: an iPhone's Home Screen app, and native builds. */
export function PasteInvitation({ pasted, onBack }: Props): ReactNode {
  const [text, setText] = useState(pasted)
  const [tried, setTried] = useState(false)
  const read = readPastedInvitation(
    text,
    Platform.OS === 'web' ? defaultServer() : undefined,
  )
  const back = <Button kind="quiet" label="Back to sign-in" onPress={onBack} />

  if ('token' in read) return <JoinWithToken {...read} back={back} />
  return (
    <WelcomePage title="Your invitation">
      <TextField
        label="Invitation link"
        placeholder="Paste it here"
        value={text}
        onChangeText={setText}
        error={tried || findInvitation(text) ? read.problem : undefined}
        inputMode="url"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => setTried(true)}
      />
      <Button label="Continue" onPress={() => setTried(true)} />
      {back}
    </WelcomePage>
  )
}
