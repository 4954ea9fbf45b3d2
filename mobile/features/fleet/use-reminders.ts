import { router } from 'expo-router'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { useSignal } from '@/hooks/use-signal.ts'
import { onNotificationTap } from '@/lib/fleet/notifier'
import {
  notifyPermission,
  rebuildReminders,
  refreshPermission,
} from '@/lib/fleet/reminders.ts'

/** Rebuilds the reminders whenever the fleet is read, and opens the vehicle of a tapped one. */
export function useReminders(vehicles: readonly Vehicle[] | undefined): void {
  const isGranted = useSignal(notifyPermission) === 'granted'

  useEffect(() => {
    void refreshPermission()
    // It can be changed in the system's settings.
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void refreshPermission(),
    )
    const stopListening = onNotificationTap((vehicleId, tab) =>
      router.push(vehicleId ? `/fleet/${vehicleId}/${tab}` : '/fleet'),
    )
    return () => {
      foreground.remove()
      stopListening()
    }
  }, [])

  useEffect(() => {
    if (vehicles && isGranted) rebuildReminders(vehicles)
  }, [vehicles, isGranted])
}
