import { Modal, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ReactNode } from 'react'

import { IconButton } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'

interface Props {
  title: string
  onClose: () => void
  actions?: ReactNode
  children: ReactNode
}

/** Covers the screen beneath, which keeps its state. */
export function FullScreen({
  title,
  onClose,
  actions,
  children,
}: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-canvas"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <View className="min-h-14 flex-row items-center gap-1 px-1">
          <IconButton icon="close" label="Close" onPress={onClose} />
          <Text kind="strong" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          {actions}
        </View>
        {children}
      </View>
    </Modal>
  )
}
