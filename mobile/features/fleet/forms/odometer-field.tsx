import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatKm } from '@film-crew/domain/fleet/odometer'

import { Chip } from '@/components/ui/chip.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { openFleetForm } from '../fleet-routes.ts'
import type { Odometer } from './use-odometer.ts'

interface Props {
  odometer: Odometer
  vehicleId: string | undefined
  showError: boolean
  /** A van that has stood still shows its last reading, so taking it needs no typing. */
  offerLast?: boolean
  /** A reading that is too low leads to Log mileage, where a new odometer is entered. */
  offerReplacement?: boolean
}

export function OdometerField({
  odometer,
  vehicleId,
  showError,
  offerLast,
  offerReplacement,
}: Props): ReactNode {
  const { typed, setTyped, km = 0, lastKm, error, isTooLow } = odometer
  const hint =
    lastKm === undefined
      ? undefined
      : km > lastKm
        ? `${formatKm(km - lastKm)} since the last reading, ${formatKm(lastKm)}`
        : `Last reading ${formatKm(lastKm)}`
  const offersLast = offerLast && lastKm !== undefined && !typed
  return (
    <View className="items-start gap-2">
      <TextField
        large
        label="Odometer (km)"
        className="w-full"
        inputMode="numeric"
        autoFocus={!offerLast && vehicleId !== undefined}
        maxLength={12}
        value={typed}
        onChangeText={setTyped}
        hint={offersLast ? undefined : hint}
        error={showError ? error : undefined}
      />
      {offersLast && (
        <Chip
          icon="speedometer-outline"
          label={`Still ${formatKm(lastKm)}`}
          onPress={() => setTyped(String(lastKm))}
        />
      )}
      {showError && isTooLow && (
        <>
          <Chip
            icon="time-outline"
            label="Correct a wrong reading in History"
            onPress={() => router.push(`/fleet/${vehicleId}/history`)}
          />
          {offerReplacement && (
            <Chip
              icon="swap-horizontal-outline"
              label="The odometer was replaced"
              onPress={() =>
                openFleetForm('mileage', { vehicleId, replaced: 'yes' })
              }
            />
          )}
        </>
      )}
    </View>
  )
}
