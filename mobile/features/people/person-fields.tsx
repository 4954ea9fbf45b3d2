import { useRef } from 'react'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'
import type { TextInput } from 'react-native'

import { PERMISSIONS } from '@film-crew/domain/access'
import { PERMISSION_NAMES } from '@film-crew/domain/accounts/person'
import type { Permission } from '@film-crew/domain/access'
import type { Account } from '@film-crew/domain/accounts/person'

import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { pressOnSpace } from '@/components/ui/press-keys.ts'
import { Text } from '@/components/ui/text.tsx'
import { departmentsLike } from '@/lib/people/person-form.ts'
import type { PersonForm, TypedPerson } from '@/lib/people/person-form.ts'

const DEPARTMENT_CHIPS = 6
const ALLOWS: Record<Permission, string> = {
  hours: 'Log their own hours',
  warehouse: 'Scan, search and measure gear',
  fleet: 'Take, book and look after vehicles',
  tech: 'Hand out phones and laptops',
  office: 'Everyone’s hours, accounts and exports',
}

function PermissionRow({
  permission,
  isHeld,
  onToggle,
}: {
  permission: Permission
  isHeld: boolean
  onToggle: () => void
}): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isHeld}
      onPress={onToggle}
      {...pressOnSpace(onToggle)}
      className="min-h-12 flex-row items-center gap-3 border-b border-hairline py-2 active:opacity-60"
    >
      <Icon
        name={isHeld ? 'checkbox' : 'square-outline'}
        ink={isHeld ? 'accent' : 'muted'}
        size={24}
      />
      <View className="flex-1">
        <Text kind="label">{PERMISSION_NAMES[permission]}</Text>
        <Text kind="small" ink="muted">
          {ALLOWS[permission]}
        </Text>
      </View>
    </Pressable>
  )
}

interface Props {
  typed: TypedPerson
  errors: PersonForm['errors']
  people: readonly Account[]
  autoFocus?: boolean
  onChange: (typed: TypedPerson) => void
  onSubmit: () => void
}

export function PersonFields({
  typed,
  errors,
  people,
  autoFocus,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const emailInput = useRef<TextInput>(null)
  const departments = departmentsLike(people, typed.department).slice(
    0,
    DEPARTMENT_CHIPS,
  )
  const bind = (name: Exclude<keyof TypedPerson, 'permissions'>): object => ({
    value: typed[name],
    error: errors[name],
    onChangeText: (text: string) => onChange({ ...typed, [name]: text }),
    onSubmitEditing: onSubmit,
    autoCorrect: false,
    // These are someone else's details.
    autoComplete: 'off',
  })

  function toggle(permission: Permission): void {
    const permissions = PERMISSIONS.filter(
      (one) => typed.permissions.includes(one) !== (one === permission),
    )
    onChange({ ...typed, permissions })
  }

  return (
    <View className="gap-4">
      <TextField
        label="Name"
        {...bind('name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      <TextField
        ref={emailInput}
        label="Email"
        {...bind('email')}
        inputMode="email"
        autoCapitalize="none"
      />
      <TextField label="Department (optional)" {...bind('department')} />
      {departments.length > 0 && (
        <ChipGroup
          label="In use"
          choices={departments.map((value) => ({ value, label: value }))}
          value={typed.department}
          onChange={(department) => onChange({ ...typed, department })}
        />
      )}
      <TextField
        label="Payroll or ID number (optional)"
        {...bind('payrollNumber')}
        autoCapitalize="characters"
      />
      <Field label="Permissions" error={errors.permissions}>
        <View role="group" aria-label="Permissions">
          {PERMISSIONS.map((permission) => (
            <PermissionRow
              key={permission}
              permission={permission}
              isHeld={typed.permissions.includes(permission)}
              onToggle={() => toggle(permission)}
            />
          ))}
        </View>
      </Field>
    </View>
  )
}
