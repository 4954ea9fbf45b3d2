import { ScrollView, View } from 'react-native'
import type { ReactNode } from 'react'

import { Chip } from '@/components/ui/chip.tsx'
import type { ChooserProps } from '@/components/ui/chip.tsx'

/** One line of chips that runs to the screen's edges and scrolls sideways. Children come first. */
export function FilterChips<TValue extends string>({
  label,
  choices,
  value,
  onChange,
  children,
}: ChooserProps<TValue> & { children?: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: 8,
          paddingHorizontal: 16,
          paddingVertical: 8,
        }}
      >
        {children}
        <View role="radiogroup" aria-label={label} className="flex-row gap-2">
          {choices.map((choice) => (
            <View key={choice.value}>
              <Chip
                label={choice.label}
                selected={choice.value === value}
                onPress={() => onChange(choice.value)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  )
}
