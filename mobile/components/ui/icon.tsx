import { Text } from 'react-native'
import type Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactNode } from 'react'

import { usePalette } from '@/hooks/use-palette.ts'
import { GLYPHS } from '@/theme/fonts.ts'
import type { Ink } from './text.tsx'

/** Write a name out whole: the web build's font keeps only the icons that the code names. */
export type IconName = keyof typeof Ionicons.glyphMap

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
  const glyph = GLYPHS[name]
  // Not the library's component, which would download the whole font in browsers.
  return (
    <Text
      {...{ dataSet: { icon: name } }}
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: 'ionicons', fontSize: size, color }}
    >
      {glyph ? String.fromCodePoint(glyph) : null}
    </Text>
  )
}
