import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json'
import { Text } from 'react-native'
import type { ReactNode } from 'react'

import { usePalette } from '@/hooks/use-palette.ts'
import type { Ink } from './text.tsx'

/** Write a name out whole: the web build's font keeps only the icons that the source names. */
export type IconName = keyof typeof glyphs

/** Always beside text or inside a labelled control, so screen readers skip it. */
export function Icon({
  name,
  ink = 'ink',
  size = 20,
}: {
  name: IconName
  ink?: Ink
  size?: number
}): ReactNode {
  const color = usePalette()[ink]
  // Not the library's component, which would download the whole font in browsers.
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: 'ionicons', fontSize: size, color }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  )
}
