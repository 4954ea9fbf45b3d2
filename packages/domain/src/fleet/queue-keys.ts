export const vehicleKey = (id: string): string => `vehicle:${id}`

export function needsVehicle({
  vehicleId,
}: {
  vehicleId?: string | null
}): string[] {
  return vehicleId ? [vehicleKey(vehicleId)] : []
}
