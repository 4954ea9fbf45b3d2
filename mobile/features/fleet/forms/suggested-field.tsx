import { View } from 'react-native'
import type { ComponentProps, ReactNode } from 'react'

import { ChipGroup } from '@/components/ui/chip.tsx'
import { TextField } from '@/components/ui/text-field.tsx'

interface Props extends ComponentProps<typeof TextField> {
  suggestions?: string[]
  onChangeText: (text: string) => void
}

/** Free text, with the usual answers one tap away. */
export function SuggestedField({ suggestions, ...field }: Props): ReactNode {
  return (
    <View className="gap-2">
      <TextField {...field} />
      {suggestions && (
        <ChipGroup
          label="Usual answers"
          choices={suggestions.map((value) => ({ value, label: value }))}
          value={field.value}
          onChange={field.onChangeText}
        />
      )}
    </View>
  )
}
