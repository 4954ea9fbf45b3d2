import type { ReactNode, Ref } from 'react'
import type { TextInput } from 'react-native'

import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { TextBox } from '@/components/ui/text-field.tsx'

const USUAL_REASONS = {
  office: ['As asked', 'Not logged', 'From the call', 'A mistake'],
  request: ['I forgot', 'No signal', 'A mistake'],
}

interface Props {
  kind: keyof typeof USUAL_REASONS
  reason: string
  error: string | undefined
  boxRef?: Ref<TextInput>
  onChange: (reason: string) => void
  onSubmit?: () => void
}

export function ReasonField({
  kind,
  reason,
  error,
  boxRef,
  onChange,
  onSubmit,
}: Props): ReactNode {
  return (
    <Field label="Reason" error={error}>
      <ChipGroup
        label="Usual reasons"
        choices={USUAL_REASONS[kind].map((value) => ({ value, label: value }))}
        value={reason}
        onChange={onChange}
      />
      <TextBox
        ref={boxRef}
        label="Reason"
        placeholder="Or in your own words"
        value={reason}
        error={error}
        enterKeyHint="done"
        onChangeText={onChange}
        blurOnSubmit={!onSubmit}
        onSubmitEditing={onSubmit}
      />
    </Field>
  )
}
