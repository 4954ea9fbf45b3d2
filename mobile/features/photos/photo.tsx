import { Image } from 'expo-image'
import { memo, useEffect, useMemo, useState } from 'react'
import { View } from 'react-native'
import type { ImageSource } from 'expo-image'
import type { ReactNode } from 'react'

import type { PhotoSize } from '@film-crew/domain/photos/photo-contract'

import { Icon } from '@/components/ui/icon.tsx'
import { photoFileUri } from '@/lib/photos/photo-files'
import { useSignedIn } from '@/hooks/use-session.ts'

interface Props {
  id: string
  label: string
  held?: boolean
  size?: PhotoSize
  fit?: 'cover' | 'contain'
}

function usePhotoSource({ id, held, size }: Props): ImageSource | null {
  const { serverUrl, token } = useSignedIn().stored
  const [heldUri, setHeldUri] = useState<string | null>(null)
  useEffect(() => {
    if (held) photoFileUri(id).then(setHeldUri, () => setHeldUri(null))
  }, [id, held])
  return useMemo(() => {
    if (held) return heldUri ? { uri: heldUri } : null
    return {
      uri: `${serverUrl}/photos/${id}?size=${size ?? 'thumb'}`,
      headers: { Authorization: `Bearer ${token}` },
    }
  }, [id, held, heldUri, size, serverUrl, token])
}

/** Fills its parent. Memoised, since on the web each render of expo-image may fetch again. */
export const Photo = memo(function Photo(props: Props): ReactNode {
  const source = usePhotoSource(props)
  const [failedId, setFailedId] = useState<string>()
  return (
    <View
      accessible
      role="img"
      aria-label={props.label}
      className="size-full items-center justify-center"
    >
      {failedId === props.id ? (
        <Icon name="cloud-offline-outline" ink="muted" size={24} />
      ) : (
        <Image
          source={source}
          accessibilityLabel=""
          // The default would keep company photos on the phone's disk.
          cachePolicy="memory"
          contentFit={props.fit}
          recyclingKey={props.id}
          onError={() => setFailedId(props.id)}
          style={{ width: '100%', height: '100%' }}
        />
      )}
    </View>
  )
})
