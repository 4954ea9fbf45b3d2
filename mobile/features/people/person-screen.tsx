import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import {
  PERSON_RECORD,
  formatPermissions,
} from '@film-crew/domain/accounts/person'
import { formatMoment } from '@film-crew/domain/calendar'
import { baseOf } from '@film-crew/domain/corrections'
import type { Invitation } from '@film-crew/domain/accounts/invitation'
import type { Account } from '@film-crew/domain/accounts/person'

import { FactRow } from '@/components/data/list-row.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { FieldError } from '@/components/ui/field.tsx'
import { useDirectOp } from '@/hooks/use-direct-op.ts'
import { askToConfirm } from '@/lib/prompts.ts'
import { AccountTags } from './account-tags.tsx'
import { ActionHistory } from './action-history.tsx'
import { InvitationPage } from './invitation-page.tsx'
import { MissingRecord } from './missing-record.tsx'
import { useInvite, usePeople } from './use-people.ts'

function PersonFacts({ person }: { person: Account }): ReactNode {
  const facts = {
    Email: person.email,
    Department: person.department,
    'Payroll or ID number': person.payrollNumber,
    Permissions: formatPermissions(person.permissions),
    'Link works until':
      person.linkExpiresAt && formatMoment(person.linkExpiresAt),
  }
  return (
    <View>
      <AccountTags person={person} />
      {Object.entries(facts).map(([label, value]) =>
        value ? <FactRow key={label} label={label} value={value} /> : null,
      )}
    </View>
  )
}

// Not queued: whoever reports a lost phone must know that it is signed out.
function DisableButton({ person }: { person: Account }): ReactNode {
  const { send, sending, problem } = useDirectOp()

  async function toggle(): Promise<void> {
    const { id, name, email, permissions, disabled } = person
    const isWanted =
      disabled ||
      (await askToConfirm({
        title: `Disable ${name}?`,
        message:
          'They are signed out everywhere, and their link stops working. Their hours stay.',
        label: 'Disable',
        kind: 'danger',
      }))
    const base = baseOf(PERSON_RECORD, person)
    if (isWanted)
      await send('person.save', {
        id,
        name,
        email,
        permissions,
        disabled: !disabled,
        base,
      })
  }

  return (
    <>
      <Button
        label={person.disabled ? 'Enable account' : 'Disable account'}
        kind={person.disabled ? 'secondary' : 'danger'}
        disabled={sending}
        onPress={toggle}
      />
      {problem ? <FieldError message={problem} /> : null}
    </>
  )
}

function InviteButton({
  person,
  onInvited,
}: {
  person: Account
  onInvited: (invitation: Invitation) => void
}): ReactNode {
  const { invite, inviting, problem } = useInvite()

  async function makeLink(): Promise<void> {
    const isWanted =
      !person.linkExpiresAt ||
      (await askToConfirm({
        title: 'Make a new link?',
        message: `The link that ${person.name} has now stops working.`,
        label: 'Make a new link',
      }))
    const invitation = isWanted && (await invite(person.id))
    if (invitation) onInvited(invitation)
  }

  return (
    <>
      <Button
        label={person.hasPassword ? 'Reset password' : 'Invite'}
        icon="qr-code-outline"
        kind={person.hasPassword ? 'secondary' : 'primary'}
        disabled={inviting}
        onPress={makeLink}
      />
      {problem ? <FieldError message={problem} /> : null}
    </>
  )
}

export function PersonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { reading, people } = usePeople()
  const [invitation, setInvitation] = useState<Invitation>()
  const person = people.find((one) => one.id === id)

  if (person && invitation)
    return (
      <InvitationPage
        name={person.name}
        invitation={invitation}
        footer={
          <Button label="Done" onPress={() => setInvitation(undefined)} />
        }
      />
    )
  if (!person || !reading.data)
    return <MissingRecord what="Person" reading={reading} />
  return (
    <Page title={person.name} onRefresh={reading.reload}>
      <PersonFacts person={person} />
      <View className="gap-3">
        {!person.disabled && (
          <InviteButton person={person} onInvited={setInvitation} />
        )}
        <Button
          label="Edit details"
          icon="create-outline"
          kind="secondary"
          onPress={() => router.push(`/admin/people/edit?id=${id}`)}
        />
        <DisableButton person={person} />
      </View>
      <ActionHistory id={id} />
    </Page>
  )
}
