import { View } from 'react-native'
import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'

const STRIPES = [17, 42, 67]

/** The icon's clapperboard and clock, for a blue ground. Its parts are measured in hundredths of its width. */
export function AppMark({ size }: { size: number }): ReactNode {
  const unit = size / 100
  const box = (
    left: number,
    top: number,
    width: number,
    height: number,
    radius = 0,
  ): ViewStyle => ({
    position: 'absolute',
    left: left * unit,
    top: top * unit,
    width: width * unit,
    height: height * unit,
    borderRadius: radius * unit,
  })
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View
        className="bg-on-primary"
        style={[box(-2, 10, 100, 20, 4), { transform: [{ rotate: '-12deg' }] }]}
      >
        {STRIPES.map((left) => (
          <View
            key={left}
            className="bg-primary"
            style={[
              box(left, -4, 10, 28),
              { transform: [{ rotate: '25deg' }] },
            ]}
          />
        ))}
      </View>
      <View className="bg-on-primary" style={box(0, 45, 100, 20)} />
      <View className="bg-on-primary" style={box(0, 45, 100, 55, 8)} />
      <View className="bg-primary" style={box(31, 53.5, 38, 38, 19)} />
      <View className="bg-on-primary" style={box(35.5, 58, 29, 29, 15)} />
      <View className="bg-primary" style={box(47.7, 61.5, 4.6, 13.5, 3)} />
      <View
        className="bg-primary"
        style={[
          box(47, 72.5, 12.5, 4.6, 3),
          { transform: [{ rotate: '33deg' }] },
        ]}
      />
    </View>
  )
}
