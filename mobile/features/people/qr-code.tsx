import { useMemo } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { qrBarsOf } from '@/lib/people/qr-bars.ts'

const LARGEST_SIDE = 288

/** Black on white in both themes, since not every camera reads it inverted. */
export function QrCode({
  text,
  label,
}: {
  text: string
  label: string
}): ReactNode {
  const { size, bars } = useMemo(() => qrBarsOf(text), [text])
  // Whole pixels, or seams would show between the rows.
  const unit = Math.floor(LARGEST_SIDE / size)
  return (
    <View
      role="img"
      accessible
      aria-label={label}
      className="self-center rounded-card"
      style={{
        width: size * unit,
        height: size * unit,
        backgroundColor: 'white',
      }}
    >
      {bars.map(({ x, y, length }) => (
        <View
          key={`${x} ${y}`}
          style={{
            position: 'absolute',
            left: x * unit,
            top: y * unit,
            width: length * unit,
            height: unit,
            backgroundColor: 'black',
          }}
        />
      ))}
    </View>
  )
}
