import { clsx } from 'clsx'
import { Stack, router, useFocusEffect, usePathname } from 'expo-router'
import { useNavigationState } from 'expo-router/react-navigation'
import { useCallback } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/icon.tsx'
import { pressOnEnter } from '@/components/ui/press-keys.ts'
import { Text } from '@/components/ui/text.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { usePalette } from '@/hooks/use-palette.ts'
import { pathAbove } from '@/lib/navigate.ts'
import {
  OFFICE_PAGES,
  officePageOf,
  officePathAbove,
} from '@/lib/office-pages.ts'
import type { IconName } from '@/components/ui/icon.tsx'

interface LinkProps {
  label: string
  icon: IconName
  isCurrent?: boolean
  onPress: () => void
}

function SidebarLink({
  label,
  icon,
  isCurrent,
  onPress,
}: LinkProps): ReactNode {
  return (
    <Pressable
      role="link"
      aria-current={isCurrent ? 'page' : undefined}
      {...pressOnEnter(onPress)}
      onPress={onPress}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 rounded-control px-3 active:opacity-70',
        isCurrent ? 'bg-accent-tint' : 'hover:bg-canvas',
      )}
    >
      <Icon name={icon} ink={isCurrent ? 'accent' : 'muted'} />
      <Text kind="label" ink={isCurrent ? 'accent' : 'ink'}>
        {label}
      </Text>
    </Pressable>
  )
}

function Sidebar(): ReactNode {
  const current = officePageOf(usePathname())
  return (
    <View
      role="navigation"
      aria-label="Office"
      className="w-56 border-r border-hairline bg-sunken"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <ScrollView contentContainerStyle={{ gap: 2, padding: 10 }}>
        <SidebarLink
          label="Home"
          icon="chevron-back"
          onPress={() => router.dismissTo('/')}
        />
        <View className="my-2 border-b border-hairline" />
        {OFFICE_PAGES.map((page) => (
          <SidebarLink
            key={page.path}
            {...page}
            isCurrent={page === current}
            onPress={() => router.dismissTo(page.path)}
          />
        ))}
      </ScrollView>
    </View>
  )
}

/** After a reload, Back and Save would otherwise leave the office for Home. */
function useWayUp(): void {
  const pathname = usePathname()
  // Only Home, which lies under every link, is beneath this screen.
  const isAlone = useNavigationState(
    ({ routes }) =>
      routes.length <= 2 && (routes.at(-1)?.state?.routes.length ?? 1) === 1,
  )
  useFocusEffect(
    useCallback(() => {
      if (isAlone) pathAbove.set(officePathAbove(pathname))
      return () => pathAbove.set(undefined)
    }, [isAlone, pathname]),
  )
}

export function OfficeLayout(): ReactNode {
  useWayUp()
  const { canvas } = usePalette()
  return (
    <View className="flex-1 flex-row">
      {useIsWide() && <Sidebar />}
      <View className="flex-1">
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: canvas },
          }}
        />
      </View>
    </View>
  )
}
