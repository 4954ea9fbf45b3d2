import { View } from 'react-native'
import type { ReactNode } from 'react'

import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import type { Shown } from '@/lib/queue/apply-entries.ts'

export function ShootTags({ shoot }: { shoot: Shown<Shoot> }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {shoot.active ? (
        <StatusTag icon="film-outline" label="Open" tone="good" />
      ) : (
        <StatusTag icon="archive-outline" label="Closed" tone="neutral" />
      )}
      {shoot.waiting && <StatusTag {...WAITING_LOOK} />}
    </View>
  )
}
