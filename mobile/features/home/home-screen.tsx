import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { localDateOf, formatDate } from '@film-crew/domain/calendar'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Page } from '@/components/layout/page.tsx'
import { IconButton } from '@/components/ui/button.tsx'
import { SECTIONS } from '@/lib/sections.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { useNow } from '@/hooks/use-now.ts'
import { useRead } from '@/hooks/use-read.ts'
import { FleetBanner } from '../fleet/fleet-banner.tsx'
import { useBiometricOffer } from '../sign-in/use-biometric-offer.ts'
import { FailedNotice, QueueBadge } from './queue-badge.tsx'
import { SectionTiles } from './section-tiles.tsx'
import { WorkOverview } from './work-overview.tsx'

export function HomeScreen(): ReactNode {
  const { stored, queries } = useSignedIn()
  const name = useRead('me', {}).data?.user.name
  const sections = SECTIONS.filter(({ permission }) =>
    stored.permissions.includes(permission),
  )
  const logsHours = stored.permissions.includes('hours')
  const banners = (
    <>
      {stored.permissions.includes('fleet') && <FleetBanner />}
      <FailedNotice />
    </>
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
      {logsHours ? <WorkOverview>{banners}</WorkOverview> : banners}
      {sections.length > 0 ? (
        <SectionTiles sections={sections} />
      ) : (
        <NothingHere
          icon="lock-closed-outline"
          message="Your account has no sections yet. Ask the office."
        />
      )}
    </Page>
  )
}
