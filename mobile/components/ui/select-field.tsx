import { useMemo, useRef, useState } from 'react'
import { AccessibilityInfo, Platform, Pressable, View } from 'react-native'
import { Dropdown } from 'react-native-element-dropdown'
import type { ReactNode } from 'react'
import type { IDropdownRef } from 'react-native-element-dropdown'

import { foldText } from '@film-crew/domain/text'

import { usePalette } from '@/hooks/use-palette.ts'
import { ask } from '@/lib/prompts.ts'
import { Field } from './field.tsx'
import { Icon } from './icon.tsx'
import { PickerTrigger } from './picker-trigger.tsx'
import { TextBox } from './text-field.tsx'
import { Text } from './text.tsx'
import type { Choice, ChooserProps } from './chip.tsx'
import type { FieldProps } from './field.tsx'

const SEARCH_FROM = 9

interface Props<TValue extends string>
  extends FieldProps, ChooserProps<TValue> {
  placeholder?: string
  /** Quick choices, shown under the control. */
  children?: ReactNode
  /** Stands in for the usual control, and opens the list. */
  trigger?: (openList: () => void) => ReactNode
}

/** The dropdown's own trigger and rows have no roles and ignore the theme, so it lies unseen under ours and only opens its list. */
export function SelectField<TValue extends string>({
  choices,
  value,
  onChange,
  placeholder = 'Choose',
  children,
  trigger,
  ...field
}: Props<TValue>): ReactNode {
  const palette = usePalette()
  const dropdown = useRef<IDropdownRef>(null)
  const [search, setSearch] = useState('')
  // Copies, since the dropdown writes into its items.
  const items = useMemo(
    () => choices.map((choice) => ({ ...choice })),
    [choices],
  )

  function pick(choice: Choice<TValue>): void {
    dropdown.current?.close()
    onChange(choice.value)
  }

  async function open(): Promise<void> {
    // VoiceOver would read the dropdown's whole list as one button.
    if (
      Platform.OS !== 'ios' ||
      !(await AccessibilityInfo.isScreenReaderEnabled())
    )
      return dropdown.current?.open()
    const answers = choices.map((choice) => ({
      ...choice,
      kind: 'secondary' as const,
    }))
    const picked = await ask({ title: field.label, answers })
    if (picked !== null) onChange(picked)
  }

  return (
    <Field {...field}>
      <View>
        <View aria-hidden className="absolute inset-0">
          <Dropdown
            ref={dropdown}
            data={items}
            labelField="label"
            valueField="value"
            placeholder=""
            onChange={pick}
            onBlur={() => setSearch('')}

            autoScroll={false}
            inverted={false}
            mode="modal"
            search={choices.length >= SEARCH_FROM}
            searchQuery={(typed, label) =>
              foldText(label).includes(foldText(typed))
            }
            accessibilityLabel={field.label}
            backgroundColor={palette.scrim}
            style={{ opacity: 0, height: 44 }}
            containerStyle={{
              backgroundColor: palette.raised,
              borderColor: palette.hairline,
              borderRadius: 12,
              overflow: 'hidden',
              maxHeight: '70%',
            }}
            renderInputSearch={(filter) => (
              <View className="p-2">
                <TextBox
                  label="Search"
                  placeholder="Search"
                  value={search}
                  onChangeText={(typed) => {
                    setSearch(typed)
                    filter(typed)
                  }}
                />
              </View>
            )}
            flatListProps={{
              ListEmptyComponent: (
                <Text ink="muted" className="p-4">
                  No matches.
                </Text>
              ),
            }}
            renderItem={(choice: Choice<TValue>) => (
              <Pressable
                role="button"
                onPress={() => pick(choice)}
                className="min-h-12 flex-row items-center gap-2 border-b border-hairline bg-raised px-4 py-2 active:bg-sunken"
              >
                <Text
                  kind={choice.value === value ? 'strong' : 'body'}
                  className="flex-1"
                >
                  {choice.label}
                </Text>
                {choice.value === value && (
                  <Icon name="checkmark" ink="accent" />
                )}
              </Pressable>
            )}
          />
        </View>
        {trigger?.(() => void open()) ?? (
          <PickerTrigger
            label={field.label}
            shown={choices.find((choice) => choice.value === value)?.label}
            placeholder={placeholder}
            icon="chevron-down"
            error={field.error}
            onPress={() => void open()}
          />
        )}
      </View>
      {children}
    </Field>
  )
}
