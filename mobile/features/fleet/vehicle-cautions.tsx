import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDate } from '@film-crew/domain/calendar'
import { excerptOf } from '@film-crew/domain/text'
import {
  documentKey,
  documentName,
  warningsOn,
} from '@film-crew/domain/fleet/documents'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { Notice } from '@/components/data/notice.tsx'
import { URGENT_FAULT_LOOK, warningLook } from './fleet-looks.ts'

interface Props {
  vehicle: Vehicle
  today: string
  /** The day that it would be driven. */
  date: string
  urgentFault?: string
}

/** What someone must know before taking or booking a vehicle. */
export function VehicleCautions({
  vehicle,
  today,
  date,
  urgentFault,
}: Props): ReactNode {
  const expired = warningsOn(date, vehicle).filter(
    ({ state }) => state === 'expired',
  )
  if (expired.length === 0 && !vehicle.hasUrgentFault) return null
  return (
    <View className="gap-2">
      {expired.map((status) => {
        const expiresOn = status.expiresOn ?? today
        const hasExpired = expiresOn < today
        return (
          <Notice
            key={documentKey(status)}
            {...warningLook(status)}
            label={`${documentName(status)} ${hasExpired ? 'expired' : 'will have expired'}`}
            detail={`${hasExpired ? 'Was valid' : 'Valid'} until ${formatDate(expiresOn)}`}
            onPress={() => router.navigate(`/fleet/${vehicle.id}/documents`)}
          />
        )
      })}
      {vehicle.hasUrgentFault && (
        <Notice
          {...URGENT_FAULT_LOOK}
          detail={urgentFault && excerptOf(urgentFault)}
          onPress={() => router.navigate(`/fleet/${vehicle.id}/history`)}
        />
      )}
    </View>
  )
}
