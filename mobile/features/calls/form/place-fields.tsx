import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Chip } from '@/components/ui/chip.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import type { CallFormState } from './use-call-form.ts'

const PLACE_CHIPS = 3

export function PlaceFields({
  draft,
  errors,
  edit,
  recentPlaces,
}: CallFormState & { recentPlaces: readonly string[] }): ReactNode {
  return (
    <>
      <View className="gap-2">
        <TextField
          label="Place"
          placeholder="An address, or a link to a map"
          value={draft.place}
          error={errors.place}
          onChangeText={(place) => edit({ place })}
        />
        {draft.place === '' && recentPlaces.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {recentPlaces.slice(0, PLACE_CHIPS).map((place) => (
              <Chip
                key={place}
                icon="location-outline"
                label={place}
                onPress={() => edit({ place })}
              />
            ))}
          </View>
        )}
      </View>
      <TextField
        label="Note for the crew"
        placeholder="Optional"
        multiline
        value={draft.note}
        error={errors.note}
        onChangeText={(note) => edit({ note })}
      />
    </>
  )
}
