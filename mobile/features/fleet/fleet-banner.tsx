import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { documentName, warningsOn } from '@film-crew/domain/fleet/documents'
import { counted } from '@film-crew/domain/text'

import { Notice } from '@/components/data/notice.tsx'
import { useReminders } from './use-reminders.ts'
import { useRead } from '@/hooks/use-read.ts'

const NAMED_DOCUMENTS = 3

/** Home stays mounted under every screen, so this also keeps the reminders in step with the fleet. */
export function FleetBanner(): ReactNode {
  const fleet = useRead('vehicles', {}, { forPicker: true }).data
  useReminders(fleet?.vehicles)

  const expired = (fleet?.vehicles ?? [])
    .filter(({ retired }) => !retired)
    .flatMap((vehicle) =>
      warningsOn(fleet?.today ?? '', vehicle)
        .filter(({ state }) => state === 'expired')
        .map((status) => ({ vehicle, status })),
    )
  const [onlyId, anotherId] = new Set(expired.map(({ vehicle }) => vehicle.id))
  if (!onlyId) return null

  const named = expired
    .slice(0, NAMED_DOCUMENTS)
    .map(
      ({ vehicle, status }) =>
        `${vehicle.plate} ${documentName(status).toLowerCase()}`,
    )
  const more = expired.length - named.length
  return (
    <Notice
      tone="urgent"
      icon="alert-circle-outline"
      label={`${counted(expired.length, 'vehicle document')} expired`}
      detail={named.join(', ') + (more > 0 ? ` and ${more} more` : '')}
      onPress={() =>
        router.push(
          anotherId ? '/fleet?show=expired' : `/fleet/${onlyId}/documents`,
        )
      }
    />
  )
}
