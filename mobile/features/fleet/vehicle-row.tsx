import { router } from 'expo-router'
import { memo } from 'react'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { warningsOn } from '@film-crew/domain/fleet/documents'
import { FAULT_COUNT_LIMIT } from '@film-crew/domain/fleet/vehicle'
import { counted } from '@film-crew/domain/text'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { Icon } from '@/components/ui/icon.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { StatusLook } from '@/components/ui/status-tag.tsx'
import { Photo } from '@/features/photos/photo.tsx'
import {
  URGENT_FAULT_LOOK,
  missingLook,
  formatAvailability,
  serviceLook,
  statusLook,
  warningLook,
} from './fleet-looks.ts'

interface Props {
  vehicle: Vehicle
  today: string
  waiting: boolean
}

function alertLooks(today: string, vehicle: Vehicle): StatusLook[] {
  const { hasUrgentFault, openFaultCount } = vehicle
  const warnings = warningsOn(today, vehicle)
  const faults =
    openFaultCount < FAULT_COUNT_LIMIT
      ? counted(openFaultCount, 'open fault')
      : `${FAULT_COUNT_LIMIT}+ open faults`
  const looks: (StatusLook | undefined)[] = [
    hasUrgentFault ? URGENT_FAULT_LOOK : undefined,
    ...warnings.filter(({ state }) => state !== 'missing').map(warningLook),
    ...vehicle.services
      .filter(({ state }) => state !== 'valid')
      .map(serviceLook),
    missingLook(warnings),
    openFaultCount > 0 && !hasUrgentFault
      ? { icon: 'warning-outline', label: faults, tone: 'neutral' }
      : undefined,
  ]
  return looks.filter((look) => look !== undefined)
}

export const VehicleRow = memo(function VehicleRow({
  vehicle,
  today,
  waiting,
}: Props): ReactNode {
  const { id, plate, model, photoId, retired } = vehicle
  const availability = formatAvailability(today, vehicle)
  const looks = [
    ...(retired ? [] : alertLooks(today, vehicle)),
    ...(waiting ? [WAITING_LOOK] : []),
  ]
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/fleet/${id}`)}
      className="flex-row gap-3 border-b border-hairline py-3 active:opacity-60"
    >
      <View
        aria-hidden
        className="h-14 w-18 items-center justify-center overflow-hidden rounded-control bg-sunken"
      >
        {photoId ? (
          <Photo id={photoId} label={model} />
        ) : (
          <Icon name="bus-outline" ink="muted" size={26} />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text kind="strong">{plate}</Text>
          <StatusTag {...statusLook(vehicle)} />
        </View>
        <Text kind="small" numberOfLines={2}>
          {model}
        </Text>
        {availability ? (
          <Text kind="small" ink="muted" numberOfLines={2}>
            {availability}
          </Text>
        ) : null}
        {looks.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            {looks.map((look) => (
              <StatusTag key={look.label} {...look} />
            ))}
          </View>
        )}
      </View>
    </Pressable>
  )
})
