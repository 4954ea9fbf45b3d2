import type { ViewProps } from 'react-native'

import { createTapFilter } from './tap-filter.ts'

const filter = createTapFilter()

/** For the root view, which takes a stray second tap before any button can. */
export const secondTapGuard: ViewProps = {
  onStartShouldSetResponderCapture: ({ nativeEvent, target }) =>
    filter.begin({
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
      atMs: nativeEvent.timestamp,
      target,
    }),
  onTouchEndCapture: ({ nativeEvent }) => filter.end(nativeEvent.timestamp),
}
