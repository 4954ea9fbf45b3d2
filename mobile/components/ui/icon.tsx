import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactNode } from 'react'

import { usePalette } from '@/hooks/use-palette.ts'
import type { Ink } from './text.tsx'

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
  return (
    <Ionicons name={name} size={size} color={usePalette()[ink]} aria-hidden />
  )
}
