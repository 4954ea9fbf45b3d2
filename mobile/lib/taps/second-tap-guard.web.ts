import type { ViewProps } from 'react-native'

import { createTapFilter } from './tap-filter.ts'

const filter = createTapFilter()
let isSwallowing = false

// In browsers a press is a click, which never asks the root view.
addEventListener(
  'pointerdown',
  ({ clientX: x, clientY: y, timeStamp: atMs, target }) => {
    isSwallowing = filter.begin({ x, y, atMs, target: target as Node })
  },
  true,
)
addEventListener('pointerup', ({ timeStamp }) => filter.end(timeStamp), true)
addEventListener('input', filter.forget, true)
for (const type of ['mousedown', 'click'] as const) {
  addEventListener(
    type,
    (event) => {
      // A click from the keyboard has no count.
      if (!isSwallowing || event.detail === 0) return
      event.preventDefault()
      event.stopPropagation()
    },
    true,
  )
}

export const secondTapGuard: ViewProps = {}
