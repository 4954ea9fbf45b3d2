import type { TextInputProps } from 'react-native'

/** The props that make typing replace what a field holds. */
export function selectOnFocus(
  onFocus: TextInputProps['onFocus'],
): TextInputProps {
  return { onFocus, selectTextOnFocus: true }
}
