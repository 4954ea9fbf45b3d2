import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { PERSON_RECORD } from '@film-crew/domain/accounts/person'
import { baseOf } from '@film-crew/domain/corrections'
import type { Account } from '@film-crew/domain/accounts/person'
import type { OpPayload } from '@film-crew/domain/ops'

import { FormPage } from '@/components/layout/form-page.tsx'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { readPersonForm, typedPersonOf } from '@/lib/people/person-form.ts'
import { withFailedFirst } from '../queue/failed-first.tsx'
import { MissingRecord } from './missing-record.tsx'
import { PersonFields } from './person-fields.tsx'
import { usePeople } from './use-people.ts'

interface FormProps {
  opened: OpPayload<'person.save'>
  people: Account[]
}

function EditPersonForm({ opened, people }: FormProps): ReactNode {
  const [{ initial, base }] = useState(() => ({
    initial: typedPersonOf(opened),
    base: opened.base,
  }))
  const [typed, setTyped] = useState(initial)
  const [tried, setTried] = useState(false)
  const { submit, saving, problem } = useEntryForm({ dirty: typed !== initial })
  const { details, errors } = readPersonForm(typed, people)

  async function save(): Promise<void> {
    setTried(true)
    if (details)
      await submit({ type: 'person.save', payload: { ...details, base } })
  }

  return (
    <FormPage
      title="Edit details"
      subtitle={initial.name}
      saving={saving}
      problem={tried && !details ? 'Check the marked fields' : problem}
      onSubmit={save}
    >
      <PersonFields
        typed={typed}
        errors={tried ? errors : {}}
        people={people}
        onChange={setTyped}
        onSubmit={() => void save()}
      />
    </FormPage>
  )
}

function EditPerson(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>()
  const retried = useRetriedEntry('person.save')?.payload
  const { reading, people } = usePeople()
  const person = people.find((one) => one.id === id)
  const opened =
    retried ?? (person && { ...person, base: baseOf(PERSON_RECORD, person) })
  if (!opened) return <MissingRecord what="Person" reading={reading} />
  return <EditPersonForm opened={opened} people={people} />
}

export const EditPersonScreen = withFailedFirst(EditPerson, ({ id }) => id)
