import { StatusBar } from 'expo-status-bar'
import { useCallback, useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { checkBiometrics } from '@/lib/biometrics'
import { fallBackToPassword, unlockSession } from '@/lib/session/session.ts'

const FAILURES_ALLOWED = 3

export function LockScreen(): ReactNode {
  const failures = useRef(0)
  const checking = useRef(false)
  const [notRecognised, setNotRecognised] = useState(false)

  const unlock = useCallback(async (): Promise<void> => {
    if (checking.current) return
    checking.current = true
    const outcome = await checkBiometrics().catch(() => 'unusable')
    if (outcome === 'passed') return unlockSession()
    checking.current = false
    if (outcome === 'failed') failures.current += 1
    setNotRecognised(outcome === 'failed')
    if (outcome === 'unusable' || failures.current >= FAILURES_ALLOWED) {
      fallBackToPassword('Biometric sign-in did not work. Use your password.')
    }
  }, [])
  useEffect(() => void unlock(), [unlock])

  return (
    <View className="flex-1 justify-center gap-3 bg-canvas p-4">
      <StatusBar style="auto" />
      <View className="items-center gap-3 pb-6">
        <Icon name="finger-print-outline" ink="accent" size={56} />
        <Text role="heading" kind="title">
          Film Crew
        </Text>
        {notRecognised && (
          <Text role="alert" ink="muted">
            Not recognised. Try again.
          </Text>
        )}
      </View>
      <Button label="Unlock" onPress={unlock} />
      <Button
        label="Use password"
        kind="quiet"
        onPress={() => fallBackToPassword()}
      />
    </View>
  )
}
