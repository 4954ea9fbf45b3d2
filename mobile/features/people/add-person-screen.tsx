import { useState } from 'react'
import type { ReactNode } from 'react'

import type { Invitation } from '@film-crew/domain/accounts/invitation'

import { FormPage } from '@/components/layout/form-page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { useDirectOp } from '@/hooks/use-direct-op.ts'
import { useLeaveGuard } from '@/hooks/use-leave-guard.ts'
import { leaveScreen } from '@/lib/navigate.ts'
import { newId } from '@/lib/new-id'
import { readPersonForm, typedPersonOf } from '@/lib/people/person-form.ts'
import { InvitationPage } from './invitation-page.tsx'
import { PersonFields } from './person-fields.tsx'
import { useInvite, usePeople } from './use-people.ts'

interface Added {
  name: string
  invitation: Invitation
}

// Not queued, since the link can be made only once the server has the person.
function AddPersonForm({
  onAdded,
}: {
  onAdded: (added: Added) => void
}): ReactNode {
  const { people } = usePeople()
  const [blank] = useState(() => typedPersonOf({ id: newId() }))
  const [typed, setTyped] = useState(blank)
  const [tried, setTried] = useState(false)
  const op = useDirectOp()
  const link = useInvite()
  const busy = op.sending || link.inviting
  const { details, errors } = readPersonForm(typed, people)
  useLeaveGuard(typed !== blank)

  async function save(): Promise<void> {
    setTried(true)
    if (busy || !details || !(await op.send('person.save', details))) return
    const invitation = await link.invite(details.id)
    if (invitation) onAdded({ name: details.name, invitation })
  }

  return (
    <FormPage
      title="Add a person"
      submitLabel={busy ? 'Adding…' : 'Add and invite'}
      saving={busy}
      problem={
        op.problem ??
        link.problem ??
        (tried
          ? Object.values(errors)[0] && 'Check the marked fields'
          : undefined)
      }
      onSubmit={save}
    >
      <PersonFields
        autoFocus
        typed={typed}
        errors={tried ? errors : {}}
        people={people}
        onChange={setTyped}
        onSubmit={() => void save()}
      />
    </FormPage>
  )
}

export function AddPersonScreen(): ReactNode {
  const [added, setAdded] = useState<Added>()
  if (!added) return <AddPersonForm onAdded={setAdded} />
  return (
    <InvitationPage
      {...added}
      footer={
        <>
          <Button
            label="Add another"
            kind="quiet"
            onPress={() => setAdded(undefined)}
          />
          <Button label="Done" onPress={leaveScreen} />
        </>
      }
    />
  )
}
