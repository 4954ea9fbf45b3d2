import { useEffect, useRef, useState } from 'react'
import { Platform, View } from 'react-native'
import type { ReactNode } from 'react'
import type { TextInput } from 'react-native'

import { NoConnectionError } from '@film-crew/api-client'
import { credentialsSchema } from '@film-crew/domain/accounts/account-contract'

import { Notice } from '@/components/data/notice.tsx'
import { Button } from '@/components/ui/button.tsx'
import { FieldError } from '@/components/ui/field.tsx'
import { PasswordField } from '@/components/ui/password-field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import { errorsByField } from '@/lib/field-errors.ts'
import { findInvitation } from '@/lib/people/pasted-invitation.ts'
import { defaultServer } from '@/lib/session/default-server.ts'
import { watchOpenedLinks } from '@/lib/session/opened-link.ts'
import {
  explainUnreachable,
  readServerAddress,
} from '@/lib/session/server-address.ts'
import { sessionState, signInWith } from '@/lib/session/session.ts'
import { useSignal } from '@/hooks/use-signal.ts'
import { PasteInvitation } from './paste-invitation.tsx'
import { WelcomePage } from './welcome-page.tsx'

// No names: anyone can open this page.
const FORGOTTEN = {
  label: 'Ask your production office',
  detail: 'They can give you a link or a QR code to choose a new password.',
}

export function SignInScreen(): ReactNode {
  const session = useSignal(sessionState)
  const [email, setEmail] = useState('')
  const [password, setPassword] = useState('')
  const [server, setServer] = useState(
    () => session.stored?.serverUrl ?? defaultServer(),
  )
  const [showsServer, setShowsServer] = useState(server === '')
  const [hasForgotten, setHasForgotten] = useState(false)
  const [invitation, setInvitation] = useState<string | null>(null)
  const [errors, setErrors] = useState<Partial<Record<string, string>>>({})
  const [busy, setBusy] = useState(false)
  const passwordInput = useRef<TextInput>(null)
  // A browser's address bar already names the server.
  const isPageServer = Platform.OS === 'web' && server === defaultServer()
  useEffect(watchOpenedLinks, [])

  async function submit(): Promise<void> {
    const credentials = credentialsSchema.safeParse({ email, password })
    const serverUrl = readServerAddress(server)
    setErrors({
      ...errorsByField(credentials.error),
      server: serverUrl
        ? undefined
        : 'Enter the address that the office gave you',
    })
    if (busy || !credentials.success || !serverUrl) return
    setBusy(true)
    try {
      await signInWith(serverUrl, (api) => api.signIn(credentials.data))
    } catch (error) {
      const isUnreachable = error instanceof NoConnectionError
      const phone = { os: Platform.OS, isRelease: !__DEV__ }
      setErrors({
        form: (error as Error).message,
        cause: isUnreachable ? explainUnreachable(serverUrl, phone) : undefined,
      })
      setBusy(false)
    }
  }

  if (invitation !== null)
    return (
      <PasteInvitation pasted={invitation} onBack={() => setInvitation(null)} />
    )
  return (
    <WelcomePage title="Sign in">
      {session.phase === 'signed-out' && session.notice ? (
        <Notice
          icon="information-circle-outline"
          tone="accent"
          label={session.notice}
        />
      ) : null}
      <TextField
        label="Email"
        value={email}
        onChangeText={(text) =>
          findInvitation(text) ? setInvitation(text) : setEmail(text)
        }
        error={errors.email}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={errors.password}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {showsServer && (
        <TextField
          label="Server address"
          placeholder="crew.example.com"
          value={server}
          onChangeText={setServer}
          error={errors.server}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {errors.form ? <FieldError message={errors.form} /> : null}
      {errors.cause ? (
        <Text kind="small" ink="muted">
          {errors.cause}
        </Text>
      ) : null}
      <Button
        label={busy ? 'Signing in…' : 'Sign in'}
        disabled={busy}
        onPress={submit}
      />
      <Button
        kind="quiet"
        label="I have an invitation"
        onPress={() => setInvitation('')}
      />
      {hasForgotten ? (
        <View role="alert">
          <Notice icon="key-outline" tone="accent" {...FORGOTTEN} />
        </View>
      ) : (
        <Button
          kind="quiet"
          label="Forgot your password?"
          onPress={() => setHasForgotten(true)}
        />
      )}
      {!showsServer && !isPageServer && (
        <Button
          kind="quiet"
          icon="server-outline"
          label={server.replace(/^https?:\/\//, '')}
          spokenLabel={`Change server: ${server}`}
          onPress={() => setShowsServer(true)}
        />
      )}
    </WelcomePage>
  )
}
