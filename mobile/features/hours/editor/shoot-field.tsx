import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { Chip, ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { SelectField } from '@/components/ui/select-field.tsx'
import { TextBox } from '@/components/ui/text-field.tsx'
import { SAME_AS_LAST, shootKey } from '@/lib/hours/logged-days.ts'
import type { ShootChoice } from '@/lib/hours/logged-days.ts'

const RECENT_CHIPS = 3
const TYPED = 'typed'

interface Props {
  choice: ShootChoice | null
  shoots: readonly Shoot[] | undefined
  /** Latest first. */
  recent: readonly ShootChoice[]
  /** With no list: whether "Same shoot as my last day" is a choice. */
  offersSameShoot: boolean
  error?: string
  onChange: (choice: ShootChoice) => void
}

function ListedShoots({
  choice,
  shoots = [],
  recent,
  error,
  onChange,
}: Props): ReactNode {
  // A closed shoot stays for those who worked on it lately.
  const isRecent = (id: string): boolean =>
    recent.some((shoot) => shoot.id === id)
  const listed = shoots
    .filter(({ id, active }) => active || isRecent(id))
    .map(({ id, name, active }) => ({
      value: id,
      label: active ? name : `${name} (closed)`,
    }))
  const chips = recent
    .flatMap(({ id }) => listed.filter(({ value }) => value === id))
    .slice(0, RECENT_CHIPS)
  const chosen = choice && shootKey(choice)
  // An older shoot, or one that the server has yet to find, still has to show.
  const withChosen = (choices: typeof listed): typeof listed =>
    choice && !choices.some(({ value }) => value === chosen)
      ? [...choices, { value: shootKey(choice), label: choice.name }]
      : choices

  function pick(value: string): void {
    const shoot = shoots.find(({ id }) => id === value)
    if (shoot) onChange({ kind: 'listed', id: shoot.id, name: shoot.name })
  }

  const chipsWithOther = (openList: () => void): ReactNode => (
    <View className="flex-row flex-wrap gap-2">
      <View className="max-w-full">
        <ChipGroup
          label="Recent shoots"
          choices={withChosen(chips)}
          value={chosen}
          onChange={pick}
        />
      </View>
      <Chip icon="chevron-down" label="Other shoot" onPress={openList} />
    </View>
  )
  return (
    <SelectField
      label="Shoot"
      placeholder="None yet"
      choices={withChosen(listed)}
      value={chosen}
      error={error}
      onChange={pick}
      trigger={chips.length > 0 ? chipsWithOther : undefined}
    />
  )
}

function UnlistedShoots({
  choice,
  recent,
  offersSameShoot,
  error,
  onChange,
  typing,
  onTyping,
}: Props & {
  typing: boolean
  onTyping: (typing: boolean) => void
}): ReactNode {
  const offered = [
    ...(offersSameShoot ? [SAME_AS_LAST] : []),
    ...recent.filter(({ kind }) => kind !== 'last'),
  ]
  const isTyped =
    typing ||
    (choice !== null &&
      !offered.some((one) => shootKey(one) === shootKey(choice)))
  return (
    <Field label="Shoot" error={error}>
      <ChipGroup
        label="Shoot"
        choices={[
          ...offered.map((one) => ({ value: shootKey(one), label: one.name })),
          { value: TYPED, label: 'Type its name' },
        ]}
        value={isTyped ? TYPED : choice && shootKey(choice)}
        onChange={(value) => {
          onTyping(value === TYPED)
          onChange(
            offered.find((one) => shootKey(one) === value) ?? {
              kind: 'typed',
              name: isTyped ? (choice?.name ?? '') : '',
            },
          )
        }}
      />
      {isTyped && (
        <TextBox
          label="Shoot name"
          value={choice?.name}
          error={error}
          autoFocus={typing}
          autoCorrect={false}
          onChangeText={(name) => {
            onTyping(true)
            onChange({ kind: 'typed', name })
          }}
        />
      )}
    </Field>
  )
}

export function ShootField(props: Props): ReactNode {
  // The signal may return in mid-word, and must not take the box away.
  const [typing, setTyping] = useState(false)
  return props.shoots && !typing ? (
    <ListedShoots {...props} />
  ) : (
    <UnlistedShoots {...props} typing={typing} onTyping={setTyping} />
  )
}
