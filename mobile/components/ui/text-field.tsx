import { clsx } from 'clsx'
import { TextInput } from 'react-native'
import type { ReactNode, Ref } from 'react'
import type { TextInputProps } from 'react-native'

import { usePalette } from '@/hooks/use-palette.ts'
import { Field, controlFrame } from './field.tsx'
import { selectOnFocus } from './select-on-focus'
import type { FieldProps } from './field.tsx'

interface BoxProps extends TextInputProps {
  label: string
  error?: string
  large?: boolean
  ref?: Ref<TextInput>
}

const GROWING = {
  minHeight: 96,
  ...(process.env.EXPO_OS === 'web' && { fieldSizing: 'content' }),
}

/** The input alone; its label is only spoken. */
export function TextBox({
  label,
  error,
  large,
  className,
  selectTextOnFocus,
  ...input
}: BoxProps): ReactNode {
  const palette = usePalette()
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      placeholderTextColor={palette.muted}
      textAlignVertical={input.multiline ? 'top' : 'center'}
      // It grows instead: iOS keeps only a field that doesn't scroll above the keyboard.
      scrollEnabled={input.multiline ? false : undefined}
      {...input}
      {...(selectTextOnFocus && selectOnFocus(input.onFocus))}
      style={[input.multiline && GROWING, input.style]}
      className={clsx(
        controlFrame(error),
        'w-full text-ink',
        large ? 'font-strong text-figure' : 'font-regular text-body',
        className,
      )}
    />
  )
}

export function TextField({
  hint,
  className,
  ...box
}: FieldProps & BoxProps): ReactNode {
  return (
    <Field
      label={box.label}
      error={box.error}
      hint={hint}
      className={className}
    >
      <TextBox {...box} />
    </Field>
  )
}
