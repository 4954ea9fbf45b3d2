import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatLeft, formatNextDue } from '@film-crew/domain/fleet/events'
import type { Service } from '@film-crew/domain/fleet/events'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { Notice } from '@/components/data/notice.tsx'
import { serviceLook } from '../fleet-looks.ts'
import { openFleetForm } from '../fleet-routes.ts'

interface Props {
  vehicle: Vehicle
  today: string
  services: Service[]
}

/** Each opens the form that logs it as done. */
export function NextServices({ vehicle, today, services }: Props): ReactNode {
  if (vehicle.retired || services.length === 0) return null
  return (
    <View className="gap-2">
      {services.map((service) => (
        <Notice
          key={service.text}
          {...serviceLook(service)}
          detail={`Next ${formatNextDue(service)}\n${formatLeft(today, vehicle.odometerKm, service)}`}
          onPress={() =>
            openFleetForm('event', {
              vehicleId: vehicle.id,
              text: service.text,
            })
          }
        />
      ))}
    </View>
  )
}
