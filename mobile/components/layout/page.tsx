import { clsx } from 'clsx'
import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ReactNode, Ref } from 'react'

import { Button, IconButton } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { leaveScreen } from '@/lib/navigate.ts'
import { footerHeight } from './announcer.tsx'

export interface PageProps {
  title: string
  subtitle?: string
  /** Entry forms have the blue header. */
  blue?: boolean
  /** False on the screens that the app starts on. */
  back?: boolean
  /** Fills a wide window, where other pages keep to a column. */
  wide?: boolean
  /** Icon buttons at the header's end. */
  actions?: ReactNode
  /** Stays put under the header: tabs, a search box. */
  pinned?: ReactNode
  /** Stays put above the keyboard. */
  footer?: ReactNode
  /** The + button. It sits in the footer, where it covers nothing. */
  add?: { label: string; onPress: () => void }
  /** False when the children bring their own list or fill the screen. */
  scroll?: boolean
  scrollRef?: Ref<ScrollView>
  onRefresh?: () => Promise<unknown>
  children: ReactNode
}

function PageStatusBar({ blue }: Pick<PageProps, 'blue'>): ReactNode {
  return useIsFocused() && <StatusBar style={blue ? 'light' : 'auto'} />
}

function PageHeader({
  title,
  subtitle,
  blue,
  back = true,
  actions,
}: PageProps): ReactNode {
  const ink = blue ? 'on-primary' : 'ink'
  return (
    <View
      className={blue ? 'bg-primary' : 'bg-canvas'}
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <PageStatusBar blue={blue} />
      <View
        className={clsx(
          'min-h-16 flex-row items-center gap-1 py-2 pr-2',
          back ? 'pl-1' : 'pl-4',
        )}
      >
        {back && (
          <IconButton
            icon="chevron-back"
            label="Back"
            ink={ink}
            onPress={leaveScreen}
          />
        )}
        <View className="flex-1">
          <Text
            role="heading"
            kind="title"
            ink={ink}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              kind="small"
              ink={blue ? 'on-primary' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  )
}

interface PageScrollProps extends Pick<
  PageProps,
  'scrollRef' | 'onRefresh' | 'children'
> {
  /** The child that stays at the top once it gets there. */
  stickyIndex?: number
}

/** A page's scrolling body. Page makes one itself, unless `scroll` is false. */
export function PageScroll({
  scrollRef,
  onRefresh,
  stickyIndex,
  children,
}: PageScrollProps): ReactNode {
  const [refreshing, setRefreshing] = useState(false)
  const { bottom } = useSafeAreaInsets()

  function refresh(): void {
    setRefreshing(true)
    void onRefresh?.().finally(() => setRefreshing(false))
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
      stickyHeaderIndices={
        stickyIndex === undefined ? undefined : [stickyIndex]
      }
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refreshing} onRefresh={refresh} />
        )
      }
      contentContainerStyle={{
        flexGrow: 1,
        gap: 24,
        padding: 16,
        paddingBottom: bottom + 24,
      }}
    >
      {children}
    </ScrollView>
  )
}

function PageFooter({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const [height, setHeight] = useState(0)
  useEffect(() => {
    if (!isFocused) return
    footerHeight.set(height)
    return () => footerHeight.set(0)
  }, [isFocused, height])
  return (
    <View
      className="border-t border-hairline bg-canvas"
      style={{ paddingBottom: bottom }}
    >
      <View
        className="gap-3 px-4 py-3"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  )
}

export function Page(props: PageProps): ReactNode {
  const { pinned, footer, add, wide, scroll = true, children } = props
  const { bottom } = useSafeAreaInsets()
  return (
    // Padding on Android too, where an edge-to-edge window no longer shrinks for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      <View
        className={clsx(
          'w-full flex-1 self-center bg-canvas',
          !wide && 'max-w-160',
        )}
      >
        <PageHeader {...props} />
        {pinned ? <View className="gap-3 px-4 pb-2">{pinned}</View> : null}
        <View className="flex-1">
          {scroll ? <PageScroll {...props} /> : children}
        </View>
        {footer || add ? (
          <PageFooter>
            {footer}
            {add && <Button icon="add" {...add} />}
          </PageFooter>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  )
}
