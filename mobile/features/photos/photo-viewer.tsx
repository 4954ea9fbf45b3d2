import { useState } from 'react'
import { Modal, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ReactNode } from 'react'

import { IconButton } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { DraftPhoto } from '@/hooks/use-draft-photos.ts'
import { Photo } from './photo.tsx'

const ZOOM = 2.5

interface Props {
  photos: DraftPhoto[]
  first: number
  title: string
  onClose: () => void
}

/** Full screen, with a zoom that makes a document's small print readable at a roadside check. */
export function PhotoViewer({
  photos,
  first,
  title,
  onClose,
}: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets()
  const [index, setIndex] = useState(first)
  const [zoomed, setZoomed] = useState(false)
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const photo = photos[index]
  const scale = zoomed ? ZOOM : 1
  const place = `${index + 1} of ${photos.length}`
  const focusable = process.env.EXPO_OS === 'web' ? 0 : undefined
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-canvas"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <View className="min-h-14 flex-row items-center gap-1 px-1">
          <IconButton icon="close" label="Close" onPress={onClose} />
          <Text kind="strong" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <IconButton
            icon={zoomed ? 'contract-outline' : 'expand-outline'}
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setZoomed(!zoomed)}
          />
        </View>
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
        {photos.length > 1 && (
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
      </View>
    </Modal>
  )
}
