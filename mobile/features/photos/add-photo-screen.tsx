import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { TEXT_LIMIT } from '@film-crew/domain/fields'
import type { OwnerType } from '@film-crew/domain/photos/photo-contract'

import { FormPage } from '@/components/layout/form-page.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { useDraftPhotos } from '@/hooks/use-draft-photos.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { PhotoField } from './photo-field.tsx'

export function AddPhotoScreen(): ReactNode {
  const { targetType, targetId, name, portrait } = useLocalSearchParams<{
    targetType: OwnerType
    targetId: string
    name?: string
    portrait?: string
  }>()
  const retried = useRetriedEntry('photo.add')
  const earlier = retried?.payload
  const [caption, setCaption] = useState(earlier?.caption ?? '')
  const [tried, setTried] = useState(false)
  const photos = useDraftPhotos({
    ids: earlier?.photoIds,
    held: retried?.photos,
    limit: portrait ? 1 : undefined,
  })
  const form = useEntryForm({
    dirty: photos.changed || caption !== (earlier?.caption ?? ''),
  })
  const isEmpty = photos.ids.length === 0

  async function save(): Promise<void> {
    setTried(true)
    if (isEmpty) return
    await form.submit({
      type: 'photo.add',
      payload: {
        ownerType: targetType,
        ownerId: targetId,
        photoIds: photos.ids,
        caption,
        asPortrait: Boolean(portrait),
        at: earlier?.at ?? new Date().toISOString(),
      },
      about: name,
      photos: photos.queuedFor(targetType, targetId),
    })
  }

  return (
    <FormPage
      title={portrait ? 'Vehicle photo' : 'Add photo'}
      subtitle={name}
      onSubmit={save}
      saving={form.saving || photos.busy}
      problem={form.problem}
    >
      <PhotoField
        draft={photos}
        error={tried && isEmpty ? 'Add a photo' : undefined}
      />
      {targetType === 'vehicle' && !portrait && (
        <TextField
          label="Caption"
          maxLength={TEXT_LIMIT}
          value={caption}
          onChangeText={setCaption}
        />
      )}
    </FormPage>
  )
}
