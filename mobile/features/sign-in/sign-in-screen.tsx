import { useEffect, useRef, useState } from 'react'
import { Platform } from 'react-native'
import type { ReactNode } from 'react'
import type { TextInput } from 'react-native'

import { NoConnectionError } from '@film-crew/api-client'
import { credentialsSchema } from '@film-crew/domain/accounts/account-contract'

import { Notice } from '@/components/data/notice.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { errorsByField } from '@/lib/field-errors.ts'
import { watchOpenedLinks } from '@/lib/session/opened-link.ts'
import { readServerAddress } from '@/lib/session/server-address.ts'
import { sessionState, signInAt } from '@/lib/session/session.ts'
import { useSignal } from '@/hooks/use-signal.ts'

function defaultServer(): string {
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    (Platform.OS === 'web' ? window.location.origin : '')
  )
}

export function SignInScreen(): ReactNode {
  const session = useSignal(sessionState)
  const [email, setEmail] = useState('')
  const [password, setPassword] = useState('')
  const [server, setServer] = useState(
    () => session.stored?.serverUrl ?? defaultServer(),
  )
  const [showsServer, setShowsServer] = useState(server === '')
  const [errors, setErrors] = useState<Partial<Record<string, string>>>({})
  const [busy, setBusy] = useState(false)
  const passwordInput = useRef<TextInput>(null)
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
      await signInAt(serverUrl, credentials.data)
    } catch (error) {
      setErrors({ form: (error as Error).message })
      if (error instanceof NoConnectionError) setShowsServer(true)
      setBusy(false)
    }
  }

  return (
    <FormPage
      title="Film Crew"
      subtitle="Hours, vans and gear"
      back={false}
      submitLabel={busy ? 'Signing in…' : 'Sign in'}
      saving={busy}
      problem={errors.form}
      onSubmit={submit}
    >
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
        onChangeText={setEmail}
        error={errors.email}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={errors.password}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {showsServer ? (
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
      ) : (
        <Button
          kind="quiet"
          icon="server-outline"
          label={server.replace(/^https?:\/\//, '')}
          spokenLabel={`Change server: ${server}`}
          onPress={() => setShowsServer(true)}
        />
      )}
    </FormPage>
  )
}
