import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import type { OpPayload } from '@film-crew/domain/ops'
import type { Subproject } from '@film-crew/domain/shoots/shoot-contract'

import { FormPage } from '@/components/layout/form-page.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { newId } from '@/lib/new-id'
import { nameProblem } from '@/lib/shoots/shoot-form.ts'
import { MissingRecord } from '../people/missing-record.tsx'
import { withFailedFirst } from '../queue/failed-first.tsx'
import { useSubprojects } from './use-shoots.ts'

interface FormProps {
  opened: OpPayload<'subproject.save'>
  subprojects: Subproject[]
}

function SubprojectForm({ opened, subprojects }: FormProps): ReactNode {
  const [initial] = useState(opened)
  const [name, setName] = useState(initial.name)
  const [tried, setTried] = useState(false)
  const { submit, saving, problem } = useEntryForm({
    dirty: name !== initial.name,
  })
  const payload = { ...initial, name }
  const error = nameProblem(payload, subprojects)

  async function save(): Promise<void> {
    setTried(true)
    if (!error) await submit({ type: 'subproject.save', payload })
  }

  return (
    <FormPage
      title={initial.base ? 'Rename subproject' : 'Add a subproject'}
      saving={saving}
      problem={problem}
      onSubmit={save}
    >
      <TextField
        label="Name"
        placeholder="Second unit"
        value={name}
        error={tried ? error : undefined}
        onChangeText={setName}
        onSubmitEditing={() => void save()}
        autoFocus
      />
    </FormPage>
  )
}

function EditSubproject(): ReactNode {
  const { shootId, id } = useLocalSearchParams<{
    shootId: string
    id?: string
  }>()
  const retried = useRetriedEntry('subproject.save')?.payload
  const { reading, subprojects } = useSubprojects(shootId)
  const [blank] = useState(() => ({ id: newId(), shootId, name: '' }))
  const stored = subprojects.find((one) => one.id === id)
  const opened =
    retried ??
    (id ? stored && { ...stored, base: { name: stored.name } } : blank)
  if (!opened) return <MissingRecord what="Subproject" reading={reading} />
  return <SubprojectForm opened={opened} subprojects={subprojects} />
}

export const SubprojectScreen = withFailedFirst(EditSubproject, ({ id }) => id)
