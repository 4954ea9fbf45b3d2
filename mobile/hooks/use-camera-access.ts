import { Camera } from 'expo-camera'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

export type CameraAccess = 'asking' | 'granted' | 'denied' | 'broken'

/** Asks for the camera, and looks again when the user comes back from the system's settings. `prepare` runs meanwhile. */
export function useCameraAccess(prepare?: () => Promise<void>): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking')

  useEffect(() => {
    Promise.all([Camera.requestCameraPermissionsAsync(), prepare?.()])
      .then(([{ granted }]) => setAccess(granted ? 'granted' : 'denied'))
      .catch(() => setAccess('broken'))
  }, [prepare])

  useEffect(() => {
    if (access !== 'denied') return
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return
      Camera.getCameraPermissionsAsync()
        .then(({ granted }) => granted && setAccess('granted'))
        .catch(() => setAccess('broken'))
    })
    return () => foreground.remove()
  }, [access])

  return access
}
