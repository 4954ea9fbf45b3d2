import { clsx } from 'clsx'
import { StatusBar } from 'expo-status-bar'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ReactNode } from 'react'

import { Text } from '@/components/ui/text.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { AppMark } from './app-mark.tsx'

interface Props {
  title: string
  subtitle?: string
  children: ReactNode
}

function Banner({ isWide }: { isWide: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'items-center justify-center bg-primary px-4',
        isWide ? 'w-2/5 gap-6' : 'flex-row flex-wrap gap-4 py-9',
      )}
    >
      <AppMark size={isWide ? 144 : 60} />
      <View className={clsx(isWide && 'items-center')}>
        <Text kind="figure" ink="on-primary" maxFontSizeMultiplier={1.5}>
          Film Crew
        </Text>
        <Text ink="on-primary" maxFontSizeMultiplier={1.5}>
          Hours, vans and gear
        </Text>
      </View>
    </View>
  )
}

/** The frame of the pages that come before Home. */
export function WelcomePage({ title, subtitle, children }: Props): ReactNode {
  const isWide = useIsWide()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <StatusBar style="light" />
      <View className="bg-primary" style={{ height: top }} />
      <View className="flex-1 flex-row bg-canvas">
        {isWide && <Banner isWide />}
        <ScrollView
          tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            flexGrow: 1,
            justifyContent: isWide ? 'center' : 'flex-start',
            paddingBottom: bottom,
          }}
        >
          {!isWide && <Banner isWide={false} />}
          <View className="w-full max-w-108 gap-4 self-center px-4 py-6">
            <View>
              <Text role="heading" kind="title">
                {title}
              </Text>
              {subtitle ? <Text ink="muted">{subtitle}</Text> : null}
            </View>
            {children}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  )
}
