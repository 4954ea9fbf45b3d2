import { useState } from 'react'
import { Pressable, View } from 'react-native'
import type { ComponentProps, ReactNode } from 'react'

import { Field } from './field.tsx'
import { TextBox } from './text-field.tsx'
import { Text } from './text.tsx'
import type { FieldProps } from './field.tsx'

export function PasswordField({
  hint,
  ...box
}: FieldProps & ComponentProps<typeof TextBox>): ReactNode {
  const [isShown, setIsShown] = useState(false)
  return (
    <Field label={box.label} error={box.error} hint={hint}>
      <View>
        <TextBox
          {...box}
          secureTextEntry={!isShown}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          style={{ paddingRight: 88 }}
        />
        <Pressable
          role="button"
          accessibilityHint={box.label}
          onPress={() => setIsShown(!isShown)}
          className="absolute top-0 right-0 bottom-0 min-w-11 justify-center rounded-control px-3 active:opacity-60"
        >
          <Text kind="label" ink="accent">
            {isShown ? 'Hide' : 'Show'}
          </Text>
        </Pressable>
      </View>
    </Field>
  )
}
