import { useColorScheme } from 'react-native'

import palette from '@/theme/palette.json'

export type Palette = typeof palette.light

/** For props that take a colour; everything else uses class names. */
export function usePalette(): Palette {
  return palette[useColorScheme() === 'dark' ? 'dark' : 'light']
}
