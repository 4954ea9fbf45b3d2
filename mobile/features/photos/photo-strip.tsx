import { useState } from 'react'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import type { DraftPhoto } from '@/hooks/use-draft-photos.ts'
import { PhotoViewer } from './photo-viewer.tsx'
import { Photo } from './photo.tsx'

interface Props {
  /** Ids of photos on the server, or a form's own. */
  photos: readonly (string | DraftPhoto)[]
  /** What they show, such as "Insurance". */
  title: string
  /** One photo across the page, in place of thumbnails. */
  wide?: boolean
  beneath?: (id: string, index: number) => ReactNode
}

/** Thumbnails that open full screen. */
export function PhotoStrip({
  title,
  wide,
  beneath,
  ...given
}: Props): ReactNode {
  const [opened, setOpened] = useState<number | null>(null)
  const photos = given.photos.map((photo) =>
    typeof photo === 'string' ? { id: photo, held: false } : photo,
  )
  if (photos.length === 0) return null
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.slice(0, wide ? 1 : undefined).map((photo, index) => (
        <View key={photo.id} className={wide ? 'w-full' : 'items-center'}>
          <Pressable
            role="button"
            aria-label={`Open photo ${index + 1}: ${title}`}
            onPress={() => setOpened(index)}
            className={`overflow-hidden bg-sunken active:opacity-70 ${wide ? 'h-44 rounded-card' : 'size-20 rounded-control'}`}
          >
            <Photo {...photo} label={title} size={wide ? 'full' : 'thumb'} />
          </Pressable>
          {beneath?.(photo.id, index)}
        </View>
      ))}
      {opened !== null && (
        <PhotoViewer
          photos={photos}
          first={opened}
          title={title}
          onClose={() => setOpened(null)}
        />
      )}
    </View>
  )
}
