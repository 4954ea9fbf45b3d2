import { Redirect } from 'expo-router'
import { useRef, useState } from 'react'
import type { ReactNode } from 'react'
import type { TextInput } from 'react-native'

import { acceptanceSchema } from '@film-crew/domain/accounts/invitation'
import type { OpenedLink } from '@film-crew/domain/accounts/invitation'

import { Notice } from '@/components/data/notice.tsx'
import { Button } from '@/components/ui/button.tsx'
import { FieldError } from '@/components/ui/field.tsx'
import { PasswordField } from '@/components/ui/password-field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { errorsByField } from '@/lib/field-errors.ts'
import {
  readFirstRunForm,
  suggestTimeZone,
  typedCompanyOf,
} from '@/lib/people/company-form.ts'
import { sessionState } from '@/lib/session/session.ts'
import { CompanyFields } from './company-fields.tsx'
import { useJoin } from './use-join.ts'
import { WelcomePage } from './welcome-page.tsx'

interface Props<TKind> {
  serverUrl: string
  token: string
  link: Extract<OpenedLink, { kind: TKind }>
  back?: ReactNode
}

const NEW_PASSWORD = {
  label: 'Choose a password',
  hint: 'At least 8 characters',
  autoComplete: 'new-password',
  enterKeyHint: 'go',
} as const

function OtherUserNotice({ userId }: { userId?: string }): ReactNode {
  const [session] = useState(sessionState.get)
  if (session.phase !== 'signed-in' || session.stored.userId === userId)
    return null
  return (
    <Notice
      icon="swap-horizontal-outline"
      tone="warn"
      label="Someone else is signed in here"
      detail="Going on signs them out. Their unsent entries are kept for them."
    />
  )
}

export function InviteeForm({
  serverUrl,
  token,
  link,
  back,
}: Props<'person'>): ReactNode {
  const [password, setPassword] = useState('')
  const [tried, setTried] = useState(false)
  const { join, state, problem } = useJoin(serverUrl, '/auth/accept')
  const form = acceptanceSchema.safeParse({ token, password })

  function submit(): void {
    setTried(true)
    if (form.success) void join(link.email, form.data)
  }

  if (state === 'joined') return <Redirect href="/" />
  return (
    <WelcomePage
      title={`${link.hasPassword ? 'Welcome back' : 'Welcome'}, ${link.name}`}
      subtitle={link.companyName ?? undefined}
    >
      <OtherUserNotice userId={link.id} />
      {/* A field, so that a password manager stores it with the password. */}
      <TextField
        label="Your email"
        value={link.email}
        readOnly
        autoComplete="username"
      />
      <PasswordField
        {...NEW_PASSWORD}
        value={password}
        error={tried ? errorsByField(form.error).password : undefined}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      {problem ? <FieldError message={problem} /> : null}
      <Button
        label={state === 'busy' ? 'Signing in…' : 'Save and sign in'}
        disabled={state === 'busy'}
        onPress={submit}
      />
      {back}
    </WelcomePage>
  )
}

export function FirstRunForm({
  serverUrl,
  token,
  link,
  back,
}: Props<'first-run'>): ReactNode {
  const [company, setCompany] = useState(() =>
    typedCompanyOf({
      ...link.company,
      timeZone: suggestTimeZone(
        link.company.timeZone,
        Intl.DateTimeFormat().resolvedOptions().timeZone,
      ),
    }),
  )
  const [account, setAccount] = useState({ name: '', email: '', password: '' })
  const [tried, setTried] = useState(false)
  const { join, state, problem } = useJoin(serverUrl, '/auth/first-run')
  const nameInput = useRef<TextInput>(null)
  const emailInput = useRef<TextInput>(null)
  const passwordInput = useRef<TextInput>(null)
  const form = readFirstRunForm(token, account, company)
  const errors = tried ? form.errors : {}

  function submit(): void {
    setTried(true)
    if (form.firstRun) void join(form.firstRun.email, form.firstRun)
  }

  if (state === 'joined') return <Redirect href="/admin" withAnchor />
  return (
    <WelcomePage title="Set up your company">
      <OtherUserNotice />
      <CompanyFields
        typed={company}
        errors={tried ? form.companyErrors : {}}
        timeZones={link.timeZones}
        onChange={setCompany}
        onSubmit={() => nameInput.current?.focus()}
      />
      <TextField
        ref={nameInput}
        label="Your name"
        value={account.name}
        error={errors.name}
        onChangeText={(name) => setAccount({ ...account, name })}
        onSubmitEditing={() => emailInput.current?.focus()}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
      />
      <TextField
        ref={emailInput}
        label="Your email"
        value={account.email}
        error={errors.email}
        onChangeText={(email) => setAccount({ ...account, email })}
        onSubmitEditing={() => passwordInput.current?.focus()}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <PasswordField
        {...NEW_PASSWORD}
        ref={passwordInput}
        value={account.password}
        error={errors.password}
        onChangeText={(password) => setAccount({ ...account, password })}
        onSubmitEditing={submit}
      />
      {problem ? <FieldError message={problem} /> : null}
      <Button
        label={state === 'busy' ? 'Setting up…' : 'Start'}
        disabled={state === 'busy'}
        onPress={submit}
      />
      {back}
    </WelcomePage>
  )
}
