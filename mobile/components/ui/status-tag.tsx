import { clsx } from 'clsx'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from './icon.tsx'
import { Text } from './text.tsx'
import { TONES } from './tones.ts'
import type { IconName } from './icon.tsx'
import type { Tone } from './tones.ts'

export interface StatusLook {
  icon: IconName
  label: string
  tone: Tone
}

export const WAITING_LOOK: StatusLook = {
  icon: 'cloud-upload-outline',
  label: 'Waiting',
  tone: 'accent',
}

export function StatusTag({ icon, label, tone }: StatusLook): ReactNode {
  const { ground, ink } = TONES[tone]
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 self-start rounded-control px-2 py-1',
        ground,
      )}
    >
      <Icon name={icon} ink={ink} size={14} />
      <Text kind="tag" ink={ink} className="shrink">
        {label}
      </Text>
    </View>
  )
}
