import type { ReactNode } from 'react'

import { SelectField } from './select-field.tsx'
import { TextField } from './text-field.tsx'
import type { VehicleChoice } from '@/hooks/use-vehicle-choice.ts'

interface Props {
  choice: VehicleChoice
  showError: boolean
}

export function VehicleField({ choice, showError }: Props): ReactNode {
  const { fleet, fixed, vehicleId, typedPlate, choose } = choice
  const error = showError ? choice.error : undefined
  if (fixed) return null
  if (!fleet.vehicles) {
    return (
      <TextField
        label="Plate"
        value={typedPlate}
        onChangeText={(plate) => choose({ plate })}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={20}
        error={error}
      />
    )
  }
  return (
    <SelectField
      label="Vehicle"
      choices={fleet.vehicles
        .filter(({ id, retired }) => !retired || id === vehicleId)
        .map(({ id, plate, model }) => ({
          value: id,
          label: `${plate} · ${model}`,
        }))}
      value={vehicleId}
      onChange={(id) => choose({ vehicleId: id })}
      error={error}
    />
  )
}
