import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatMoment } from '@film-crew/domain/calendar'
import type { OpenTrip, Vehicle } from '@film-crew/domain/fleet/vehicle'

import { Button } from '@/components/ui/button.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import { vehicleUseAfter } from '@/lib/fleet/vehicle-entries.ts'
import { askToConfirm } from '@/lib/prompts.ts'
import { isWaiting } from '@/lib/queue/entry-states.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { formatAvailability, statusLook } from '../fleet-looks.ts'
import { openFleetForm } from '../fleet-routes.ts'
import { useOpenRecord } from './record-context.ts'

async function closeForgottenTrip(
  vehicleId: string,
  { id, driverName, takenAt, shootName }: OpenTrip,
): Promise<void> {
  const confirmed = await askToConfirm({
    title: `Close ${driverName}’s trip?`,
    message: `Taken ${formatMoment(takenAt)}${shootName ? ` for ${shootName}` : ''}. Close it only if the vehicle is back.`,
    label: 'Close their trip',
  })
  if (confirmed) openFleetForm('return', { vehicleId, tripId: id })
}

interface Props {
  shown: Vehicle | undefined
  /** As last read. It picks the action with no signal too. */
  known: Vehicle | undefined
}

/** Where the vehicle is now, and the one action that fits. */
export function RecordStatus({ shown, known }: Props): ReactNode {
  const { id: vehicleId, entries, reading } = useOpenRecord()
  const { driver } = vehicleUseAfter(
    entries,
    known,
    useSignedIn().stored.userId,
  )
  const today = reading.data?.today
  const detail = shown && today ? formatAvailability(today, shown) : ''
  const trip = known?.trip
  const inWorkshop = shown?.status === 'workshop'
  const offersBoth = driver === 'unknown' && reading.state === 'offline'

  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-3 gap-y-2">
      {!offersBoth && (
        <View className="grow basis-30 gap-1">
          <View className="flex-row flex-wrap gap-1.5">
            {shown && <StatusTag {...statusLook(shown)} />}
            {entries.some(isWaiting) && <StatusTag {...WAITING_LOOK} />}
          </View>
          {detail ? (
            <Text
              kind="small"
              ink="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {detail}
            </Text>
          ) : null}
        </View>
      )}
      {(driver === 'me' || offersBoth) && (
        <Button
          label="Return vehicle"
          className={offersBoth ? 'grow' : undefined}
          onPress={() => openFleetForm('return', { vehicleId })}
        />
      )}
      {driver === 'someone' && trip && (
        <Button
          label="Close trip"
          kind="secondary"
          onPress={() => closeForgottenTrip(vehicleId, trip)}
        />
      )}
      {((driver === 'nobody' && !known?.retired && !inWorkshop) ||
        offersBoth) && (
        <Button
          label="Take vehicle"
          className={offersBoth ? 'grow' : undefined}
          onPress={() => openFleetForm('take', { vehicleId })}
        />
      )}
      {driver === 'nobody' && inWorkshop && (
        <Button
          label="See bookings"
          kind="secondary"
          onPress={() => router.push('/fleet/calendar')}
        />
      )}
    </View>
  )
}
