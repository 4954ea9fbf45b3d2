import { router } from 'expo-router'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { localDateOf, formatDate } from '@film-crew/domain/calendar'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Page } from '@/components/layout/page.tsx'
import { IconButton } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { SECTIONS } from '@/lib/sections.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { useNow } from '@/hooks/use-now.ts'
import { useRead } from '@/hooks/use-read.ts'
import { FleetBanner } from '../fleet/fleet-banner.tsx'
import { HoursCard } from '../hours/hours-card.tsx'
import { useBiometricOffer } from '../sign-in/use-biometric-offer.ts'
import { FailedNotice, QueueBadge } from './queue-badge.tsx'

function SectionTile({
  path,
  label,
  icon,
}: (typeof SECTIONS)[number]): ReactNode {
  return (
    <View className="min-w-1/3 p-1">
      <Pressable
        role="link"
        onPress={() => router.push(`/${path}`)}
        className="items-center gap-2 rounded-card border border-hairline bg-raised px-2 py-4 active:opacity-60"
      >
        <View className="size-12 items-center justify-center rounded-control bg-accent-tint">
          <Icon name={icon} ink="accent" size={26} />
        </View>
        <Text kind="label">{label}</Text>
      </Pressable>
    </View>
  )
}

export function HomeScreen(): ReactNode {
  const { stored, queries } = useSignedIn()
  const name = useRead('me', {}).data?.user.name
  const sections = SECTIONS.filter(({ permission }) =>
    stored.permissions.includes(permission),
  )
  useBiometricOffer()

  return (
    <Page
      title={name ?? 'Film Crew'}
      subtitle={formatDate(localDateOf(useNow()), 'EEEE d MMMM')}
      back={false}
      onRefresh={() => queries.invalidateQueries()}
      actions={
        <>
          <QueueBadge />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.push('/settings')}
          />
        </>
      }
    >
      {stored.permissions.includes('fleet') && <FleetBanner />}
      <FailedNotice />
      {stored.permissions.includes('hours') && <HoursCard />}
      {sections.length > 0 ? (
        <View className="-m-1 flex-row flex-wrap">
          {sections.map((section) => (
            <SectionTile key={section.path} {...section} />
          ))}
        </View>
      ) : (
        <NothingHere
          icon="lock-closed-outline"
          message="Your account has no sections yet. Ask the office."
        />
      )}
    </Page>
  )
}
