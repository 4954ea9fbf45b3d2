import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { announcement } from '@/lib/prompts.ts'
import { useSignal } from '@/hooks/use-signal.ts'
import { createSignal } from '@/lib/signal.ts'

const SHOWN_MS = 5000
const MARGIN = 12

/** Of the page in front. An announcement sits above it, clear of its figures and buttons. */
export const footerHeight = createSignal(0)

/** Shows what `announce` says. Taps pass through it. */
export function Announcer(): ReactNode {
  const shown = useSignal(announcement)
  const footer = useSignal(footerHeight)
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (!shown) return
    AccessibilityInfo.announceForAccessibility(shown.text)
    const timer = setTimeout(() => announcement.set(null), SHOWN_MS)
    return () => clearTimeout(timer)
  }, [shown])

  return (
    <View
      role="status"
      className="absolute right-4 left-4 items-center"
      style={{ bottom: bottom + footer + MARGIN, pointerEvents: 'none' }}
    >
      {shown && (
        <View className="w-full max-w-152 flex-row items-center gap-2 rounded-control bg-ink px-4 py-3">
          <Icon
            name={
              shown.isProblem
                ? 'alert-circle-outline'
                : 'checkmark-circle-outline'
            }
            ink="canvas"
          />
          <Text kind="label" ink="canvas" className="flex-1">
            {shown.text}
          </Text>
        </View>
      )}
    </View>
  )
}
