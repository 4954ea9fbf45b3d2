import { memo, useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { foldText } from '@film-crew/domain/text'
import type { CrewMember } from '@film-crew/domain/calls/call-contract'

import { Field } from '@/components/ui/field.tsx'
import { TextBox } from '@/components/ui/text-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import { toggled } from '@/lib/calls/call-draft.ts'
import { departmentsOf } from '@/lib/calls/crew-week.ts'
import { CheckChip, checkStateOf } from '../check-chip.tsx'

const SEARCH_FROM = 16

interface Props {
  people: readonly CrewMember[]
  userIds: string[]
  error?: string
  onChange: (userIds: string[]) => void
}

/** Memoised, so that typing a time does not draw two hundred names again. */
export const CrewField = memo(function CrewField({
  people,
  userIds,
  error,
  onChange,
}: Props): ReactNode {
  const [search, setSearch] = useState('')
  // A leaver is offered only on a call that they are already on.
  const [firstIds] = useState(userIds)
  const offered = people.filter(
    ({ id, logsHours }) => logsHours || firstIds.includes(id),
  )
  const found = offered.filter(({ name, department }) =>
    foldText(`${name} ${department ?? ''}`).includes(foldText(search)),
  )
  const departments = departmentsOf(offered)
  const others =
    departments.length > 0 ? 'No department' : search ? 'All found' : 'Everyone'

  return (
    <Field label={`Crew: ${userIds.length} of ${offered.length}`} error={error}>
      {offered.length >= SEARCH_FROM && (
        <TextBox
          label="Find people"
          placeholder="Find people"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.length === 0 && (
        <Text ink="muted">
          {search
            ? 'No matches.'
            : 'Nobody may log hours yet. Add them in People.'}
        </Text>
      )}
      {[...departments, null].map((department) => {
        const members = found.filter((one) => one.department === department)
        const ids = members.map(({ id }) => id)
        if (ids.length === 0) return null
        return (
          <View key={department ?? ''}>
            <CheckChip
              isGroup
              label={department ?? others}
              checked={checkStateOf(ids.map((id) => userIds.includes(id)))}
              onPress={() => onChange(toggled(userIds, ids))}
            />
            <View className="flex-row flex-wrap gap-2">
              {members.map(({ id, name }) => (
                <CheckChip
                  key={id}
                  label={name}
                  checked={userIds.includes(id)}
                  onPress={() => onChange(toggled(userIds, [id]))}
                />
              ))}
            </View>
          </View>
        )
      })}
    </Field>
  )
})
