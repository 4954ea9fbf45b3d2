import { useWindowDimensions } from 'react-native'

const WIDE_FROM = 900

/** Wide enough for the office's sidebar and tables. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM
}
