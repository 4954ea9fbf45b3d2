import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button.tsx'
import { Field } from '@/components/ui/field.tsx'
import type { DraftPhotos } from '@/hooks/use-draft-photos.ts'
import { PhotoCamera } from './photo-camera.tsx'
import { FileStrip } from './photo-strip.tsx'

const PROBLEMS = {
  not_a_pdf: 'That file is not a PDF.',
  pdf_too_large: 'A PDF can be at most 20 MB.',
  unusable:
    'That could not be added. It may not be a photo, or the phone may be full.',
  too_many: 'There was no room for all of them.',
}

interface Props {
  draft: DraftPhotos
  label?: string
  error?: string
  takesPdfs?: boolean
}

export function PhotoField({
  draft,
  label = 'Photos',
  error,
  takesPdfs,
}: Props): ReactNode {
  const { photos, pdfNames, room, busy, problem, remove } = draft
  const [isShooting, setIsShooting] = useState(false)
  return (
    <Field
      label={label}
      error={problem ? PROBLEMS[problem] : error}
      hint={busy ? 'Adding it…' : undefined}
    >
      <FileStrip
        inForm
        photos={photos}
        pdfNames={pdfNames}
        title={label}
        onRemove={remove}
      />
      {room > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Take photo"
            icon="camera-outline"
            kind="secondary"
            className="grow"
            disabled={busy}
            onPress={() => setIsShooting(true)}
          />
          <Button
            label="Choose"
            spokenLabel="Choose photo"
            icon="images-outline"
            kind="secondary"
            className="grow"
            disabled={busy}
            onPress={draft.choose}
          />
          {takesPdfs && (
            <Button
              label="Add PDF"
              icon="document-text-outline"
              kind="secondary"
              className="grow"
              disabled={busy}
              onPress={draft.addPdf}
            />
          )}
        </View>
      )}
      {isShooting && (
        <PhotoCamera
          onShot={draft.addShot}
          onClose={() => setIsShooting(false)}
        />
      )}
    </Field>
  )
}
