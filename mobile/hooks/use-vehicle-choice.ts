import { useState } from 'react'

import { foldPlate, plateField } from '@film-crew/domain/codes/plate'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { useKnownFleet } from './use-fleet.ts'
import type { KnownFleet } from './use-fleet.ts'

interface Reference {
  vehicleId?: string | null
  plate?: string | null
}

export interface VehicleChoice {
  fleet: KnownFleet
  vehicle: Vehicle | undefined
  /** What an op names the vehicle by: one of the two, or neither while there is an error. */
  vehicleId: string | undefined
  plate: string | undefined
  typedPlate: string
  /** The form was opened for one vehicle. */
  fixed: boolean
  error: string | undefined
  choose: (reference: Reference) => void
}

/** Picked from the list in memory, or with no list typed as a plate. */
export function useVehicleChoice(
  givenId: string | undefined,
  retried: Reference = {},
): VehicleChoice {
  const fleet = useKnownFleet()
  const [chosen, choose] = useState<Reference>({
    vehicleId: givenId ?? retried.vehicleId,
    plate: retried.plate,
  })
  const typedPlate = chosen.plate ?? ''
  const vehicle = fleet.vehicles?.find(({ id, plate }) =>
    chosen.vehicleId
      ? id === chosen.vehicleId
      : foldPlate(plate) === foldPlate(typedPlate),
  )
  const vehicleId = vehicle?.id ?? chosen.vehicleId ?? undefined
  const plate =
    vehicleId || fleet.vehicles
      ? undefined
      : plateField.safeParse(typedPlate).data
  const missing = fleet.vehicles ? 'Choose the vehicle' : 'Type the plate'
  return {
    fleet,
    vehicle,
    vehicleId,
    plate,
    typedPlate,
    fixed: Boolean(givenId),
    error: (vehicleId ?? plate) ? undefined : missing,
    choose,
  }
}
