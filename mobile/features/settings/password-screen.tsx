import { useState } from 'react'
import type { ReactNode } from 'react'

import { NoConnectionError } from '@film-crew/api-client'
import { passwordChangeSchema } from '@film-crew/domain/accounts/account-contract'

import { FormPage } from '@/components/layout/form-page.tsx'
import { PasswordField } from '@/components/ui/password-field.tsx'
import { errorsByField } from '@/lib/field-errors.ts'
import { leaveScreen } from '@/lib/navigate.ts'
import { announce } from '@/lib/prompts.ts'
import { useSignedIn } from '@/hooks/use-session.ts'

const FIELDS = [
  {
    name: 'currentPassword',
    label: 'Current password',
    autoComplete: 'current-password',
  },
  { name: 'newPassword', label: 'New password', autoComplete: 'new-password' },
  {
    name: 'repeated',
    label: 'Repeat new password',
    autoComplete: 'new-password',
  },
] as const

// Not queued like other writes: a password must never be written to the phone.
export function PasswordScreen(): ReactNode {
  const { api } = useSignedIn()
  const [typed, setTyped] = useState({
    currentPassword: '',
    newPassword: '',
    repeated: '',
  })
  const [errors, setErrors] = useState<Partial<Record<string, string>>>({})
  const [busy, setBusy] = useState(false)

  async function submit(): Promise<void> {
    const change = passwordChangeSchema.safeParse(typed)
    const matches = typed.repeated === typed.newPassword
    setErrors({
      ...errorsByField(change.error),
      repeated: matches ? undefined : 'The two don’t match',
    })
    if (busy || !change.success || !matches) return
    setBusy(true)
    try {
      await api.changePassword(change.data)
      announce('Password changed. Your other phones are signed out.')
      leaveScreen()
    } catch (error) {
      const form =
        error instanceof NoConnectionError
          ? 'No answer came, so the password may have changed. If the old one is refused, use the new one.'
          : (error as Error).message
      setErrors({ form })
      setBusy(false)
    }
  }

  return (
    <FormPage
      title="Change password"
      submitLabel={busy ? 'Saving…' : 'Save'}
      saving={busy}
      problem={errors.form}
      onSubmit={submit}
    >
      {FIELDS.map(({ name, ...field }) => (
        <PasswordField
          key={name}
          {...field}
          onSubmitEditing={() => void submit()}
          value={typed[name]}
          error={errors[name]}
          onChangeText={(text) => setTyped({ ...typed, [name]: text })}
        />
      ))}
    </FormPage>
  )
}
