import { warningsOn } from '@film-crew/domain/fleet/documents'

import { useRead } from '@/hooks/use-read.ts'

/** How many documents expire soon, and how many services are due or nearly so. Expired documents have the red banner instead. */
export function useFleetDueCount(): number {
  const fleet = useRead('vehicles', {}, { forPicker: true }).data
  if (!fleet) return 0
  return fleet.vehicles
    .filter(({ retired }) => !retired)
    .flatMap((vehicle) => [
      ...warningsOn(fleet.today, vehicle),
      ...vehicle.services,
    ])
    .filter(({ state }) => state === 'soon' || state === 'due').length
}
