import { CameraView } from 'expo-camera'
import { useRef, useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Button, IconButton } from '@/components/ui/button.tsx'
import { useCameraAccess } from '@/hooks/use-camera-access.ts'
import {
  CAMERA_REMEDY,
  openCameraSettings,
  raiseResolution,
} from '@/lib/camera/camera-platform'
import { FullScreen } from './full-screen.tsx'

interface Props {
  onShot: (uri: string) => unknown
  onClose: () => void
}

function NoCamera({ isDenied }: { isDenied: boolean }): ReactNode {
  const message = isDenied
    ? `Film Crew can’t use the camera. ${CAMERA_REMEDY} Or close this and choose a photo.`
    : 'The camera is not working. Close this, and try again or choose a photo.'
  return (
    <NothingHere icon="videocam-off-outline" message={message}>
      {isDenied && openCameraSettings && (
        <Button label="Open settings" onPress={openCameraSettings} />
      )}
    </NothingHere>
  )
}

/** Inside the app, since Android may kill an app behind the system's camera, and its form with it. */
export function PhotoCamera({ onShot, onClose }: Props): ReactNode {
  const access = useCameraAccess()
  const camera = useRef<CameraView>(null)
  const [phase, setPhase] = useState<
    'starting' | 'ready' | 'shooting' | 'broken'
  >('starting')
  const [torch, setTorch] = useState(false)
  const isLive = access === 'granted' && phase !== 'broken'

  async function getReady(): Promise<void> {
    await raiseResolution()
    // On the web, a camera that failed to start is called ready too.
    setPhase((now) => (now === 'starting' ? 'ready' : now))
  }

  async function shoot(): Promise<void> {
    setPhase('shooting')
    const shot = await camera.current
      ?.takePictureAsync({ imageType: 'jpg' })
      .catch(() => null)
    if (!shot) return setPhase('broken')
    onClose()
    onShot(shot.uri)
  }

  return (
    <FullScreen
      title="Camera"
      onClose={onClose}
      actions={
        isLive && (
          <IconButton
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            label={torch ? 'Turn the light off' : 'Turn the light on'}
            onPress={() => setTorch(!torch)}
          />
        )
      }
    >
      {isLive && (
        <>
          <CameraView
            ref={camera}
            style={{ flex: 1 }}
            enableTorch={torch}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => void getReady()}
            onMountError={() => setPhase('broken')}
          />
          <View className="p-4">
            <Button
              label="Take it"
              icon="camera-outline"
              disabled={phase !== 'ready'}
              onPress={shoot}
            />
          </View>
        </>
      )}
      {!isLive && access !== 'asking' && (
        <View className="p-4">
          <NoCamera isDenied={access === 'denied'} />
        </View>
      )}
    </FullScreen>
  )
}
