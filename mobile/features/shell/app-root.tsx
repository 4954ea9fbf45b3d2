import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Announcer } from '@/components/layout/announcer.tsx'
import { QuestionSheet } from '@/components/layout/question-sheet.tsx'
import { usePalette } from '@/hooks/use-palette.ts'
import { whenConnectionMayBeBack } from '@/lib/session/connection.ts'
import {
  endLeftSessions,
  fallBackToPassword,
  resumeSession,
  sessionState,
} from '@/lib/session/session.ts'
import { forgetSharedFiles } from '@/lib/share-file'
import { useSignal } from '@/hooks/use-signal.ts'
import { followSystemZone } from '@/lib/system-zone'
import { secondTapGuard } from '@/lib/taps/second-tap-guard'
import { FONTS } from '@/theme/fonts.ts'
import { InstallFrame } from '../install/install-frame'
import { LockScreen } from '../sign-in/lock-screen.tsx'

void SplashScreen.preventAutoHideAsync()
followSystemZone()

export function AppRoot(): ReactNode {
  const { phase } = useSignal(sessionState)
  const { canvas } = usePalette()
  const [fontsLoaded, fontError] = useFonts(FONTS)
  const ready = phase !== 'starting' && (fontsLoaded || fontError !== null)

  useEffect(() => {
    forgetSharedFiles()
    resumeSession().then(endLeftSessions, () =>
      fallBackToPassword(
        'The phone’s storage could not be read. Sign in to try again.',
      ),
    )
    return whenConnectionMayBeBack(() => void endLeftSessions())
  }, [])
  useEffect(() => {
    if (ready) SplashScreen.hide()
  }, [ready])

  if (!ready) return null
  // In place of the stack, so that a link or a tapped reminder still opens after unlocking.
  if (phase === 'locked') return <LockScreen />
  return (
    <View className="flex-1 bg-canvas" {...secondTapGuard}>
      <InstallFrame>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: canvas },
          }}
        >
          <Stack.Protected guard={phase === 'signed-in'}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={phase === 'signed-out'}>
            <Stack.Screen name="(auth)/sign-in" />
          </Stack.Protected>
        </Stack>
      </InstallFrame>
      <Announcer />
      <QuestionSheet />
    </View>
  )
}
