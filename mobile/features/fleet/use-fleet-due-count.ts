import { warningsOn } from '@film-crew/domain/fleet/documents'

import { useRead } from '@/hooks/use-read.ts'

/** How many things are due soon in the fleet. Expired documents have the red banner instead. */
export function useFleetDueCount(): number {
  const fleet = useRead('vehicles', {}, { forPicker: true }).data
  if (!fleet) return 0
  return fleet.vehicles
    .filter(({ retired }) => !retired)
    .flatMap((vehicle) => warningsOn(fleet.today, vehicle))
    .filter(({ state }) => state === 'soon').length
}
