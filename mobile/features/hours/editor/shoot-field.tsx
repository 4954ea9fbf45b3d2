import { useMemo, useState } from 'react'
import type { ReactNode } from 'react'

import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { ChipGroup } from '@/components/ui/chip.tsx'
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
  const open = useMemo(
    () =>
      shoots
        .filter(({ active }) => active)
        .map(({ id, name }) => ({ value: id, label: name })),
    [shoots],
  )
  const chips = recent
    .flatMap(({ id }) => open.filter(({ value }) => value === id))
    .slice(0, RECENT_CHIPS)
  // A closed shoot, or one that the server has yet to find, still has to show.
  const choices =
    choice && !open.some(({ value }) => value === choice.id)
      ? [{ value: shootKey(choice), label: choice.name }, ...open]
      : open

  function pick(value: string): void {
    const shoot = shoots.find(({ id }) => id === value)
    if (shoot) onChange({ kind: 'listed', id: shoot.id, name: shoot.name })
  }

  return (
    <SelectField
      label="Shoot"
      placeholder="Choose the shoot"
      choices={choices}
      value={choice && shootKey(choice)}
      error={error}
      onChange={pick}
    >
      {chips.length > 0 && (
        <ChipGroup
          label="Recent shoots"
          choices={chips}
          value={choice?.id}
          onChange={pick}
        />
      )}
    </SelectField>
  )
}

function UnlistedShoots({
  choice,
  recent,
  error,
  onChange,
  typing,
  onTyping,
}: Props & {
  typing: boolean
  onTyping: (typing: boolean) => void
}): ReactNode {
  const offered = [
    SAME_AS_LAST,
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
