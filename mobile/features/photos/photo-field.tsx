import { openSettings } from 'expo-linking'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Button, IconButton } from '@/components/ui/button.tsx'
import { Field } from '@/components/ui/field.tsx'
import type { DraftPhotos } from '@/hooks/use-draft-photos.ts'
import { PhotoStrip } from './photo-strip.tsx'

const PROBLEMS = {
  camera_denied: 'Film Crew is not allowed to use the camera.',
  unusable:
    'That photo could not be added. Try another, or free some space on the phone.',
  too_many: 'There was no room for all of them.',
}

interface Props {
  draft: DraftPhotos
  label?: string
  error?: string
}

export function PhotoField({
  draft,
  label = 'Photos',
  error,
}: Props): ReactNode {
  const { photos, room, busy, problem, add, remove } = draft
  return (
    <Field
      label={label}
      error={problem ? PROBLEMS[problem] : error}
      hint={busy ? 'Preparing the photo…' : undefined}
    >
      <PhotoStrip
        photos={photos}
        title={label}
        beneath={(id, index) => (
          <IconButton
            icon="trash-outline"
            ink="muted"
            label={`Remove photo ${index + 1}`}
            onPress={() => remove(id)}
          />
        )}
      />
      {room > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Take photo"
            icon="camera-outline"
            kind="secondary"
            className="grow"
            disabled={busy}
            onPress={() => add('camera')}
          />
          <Button
            label="Choose"
            spokenLabel="Choose photo"
            icon="images-outline"
            kind="secondary"
            className="grow"
            disabled={busy}
            onPress={() => add('library')}
          />
        </View>
      )}
      {problem === 'camera_denied' && (
        <Button label="Open settings" kind="quiet" onPress={openSettings} />
      )}
    </Field>
  )
}
