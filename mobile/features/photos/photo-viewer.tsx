import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import type { ReactNode } from 'react'

import { Button, IconButton } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { DraftPhoto } from '@/hooks/use-draft-photos.ts'
import { FullScreen } from './full-screen.tsx'
import { Photo } from './photo.tsx'

const ZOOM = 2.5

interface Props {
  photos: DraftPhoto[]
  first: number
  title: string
  onClose: () => void
  onRemove?: (id: string) => unknown
}

/** Full screen, with a zoom that makes a document's small print readable at a roadside check. */
export function PhotoViewer({
  photos,
  first,
  title,
  onClose,
  onRemove,
}: Props): ReactNode {
  // Asked here, since iOS can't show the question sheet above another modal.
  const [isAsking, setIsAsking] = useState(false)
  const [index, setIndex] = useState(first)
  const [zoomed, setZoomed] = useState(false)
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const photo = photos[index]
  const scale = zoomed ? ZOOM : 1
  const place = `${index + 1} of ${photos.length}`
  const focusable = process.env.EXPO_OS === 'web' ? 0 : undefined
  return (
    <FullScreen
      title={title}
      onClose={onClose}
      actions={
        <>
          {onRemove && (
            <IconButton
              icon="trash-outline"
              label="Remove this photo"
              onPress={() => setIsAsking(true)}
            />
          )}
          <IconButton
            icon={zoomed ? 'contract-outline' : 'expand-outline'}
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setZoomed(!zoomed)}
          />
        </>
      }
    >
      <View
        className="flex-1 bg-sunken"
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <ScrollView tabIndex={focusable} maximumZoomScale={4}>
          <ScrollView tabIndex={focusable} horizontal nestedScrollEnabled>
            <View
              style={{
                width: frame.width * scale,
                height: frame.height * scale,
              }}
            >
              {photo && (
                <Photo
                  {...photo}
                  key={photo.id}
                  label={`${title}, ${place}`}
                  size="full"
                  fit="contain"
                />
              )}
            </View>
          </ScrollView>
        </ScrollView>
      </View>
      {isAsking && photo && (
        <View className="flex-row flex-wrap gap-2 p-4">
          <Button
            label="Keep it"
            kind="secondary"
            className="grow"
            onPress={() => setIsAsking(false)}
          />
          <Button
            label="Remove photo"
            kind="danger"
            className="grow"
            onPress={() => {
              onClose()
              onRemove?.(photo.id)
            }}
          />
        </View>
      )}
      {!isAsking && photos.length > 1 && (
        <View className="min-h-14 flex-row items-center justify-center gap-6">
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text kind="label">{place}</Text>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </FullScreen>
  )
}
