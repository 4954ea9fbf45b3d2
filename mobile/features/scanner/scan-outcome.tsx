import { router } from 'expo-router'
import { ScrollView } from 'react-native'
import type { ReactNode } from 'react'

import { codesInUrl } from '@film-crew/domain/warehouse/scans'

import { ListRow } from '@/components/data/list-row.tsx'
import { Notice } from '@/components/data/notice.tsx'
import { OFFLINE_MESSAGE } from '@/components/data/when-read.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openMatch } from './use-scan.ts'
import type { Scan } from './use-scan.ts'

const TYPE_NAMES = { item: 'Item', device: 'Device', vehicle: 'Vehicle' }
const SHOWN_CHARACTERS = 80
const CHOICES_HEIGHT = 240

export function ManualSearchButton({ q = '' }: { q?: string }): ReactNode {
  return (
    <Button
      label="Search manually"
      icon="search-outline"
      kind="secondary"
      onPress={() => router.push({ pathname: '/inventory', params: { q } })}
    />
  )
}

export function ScanOutcome({
  scan,
  onRetry,
}: {
  scan: Scan
  onRetry: () => Promise<void>
}): ReactNode {
  const detail = scan.code.slice(0, SHOWN_CHARACTERS)
  switch (scan.state) {
    case 'looking':
      return (
        <Notice
          icon="scan-outline"
          tone="accent"
          label="Looking up"
          detail={detail}
        />
      )
    case 'unknown':
      return (
        <>
          <Notice
            icon="help-circle-outline"
            tone="warn"
            label="Not found"
            detail={detail}
          />
          <ManualSearchButton
            q={codesInUrl(scan.code).at(-1) ?? scan.code.trim()}
          />
        </>
      )
    case 'refused':
      return (
        <Notice
          icon="lock-closed-outline"
          tone="warn"
          label={scan.message}
          detail={detail}
        />
      )
    case 'offline':
      return (
        <>
          <Notice
            icon="cloud-offline-outline"
            tone="neutral"
            label={OFFLINE_MESSAGE}
            detail={detail}
          />
          <Button label="Try again" kind="secondary" onPress={onRetry} />
        </>
      )
    case 'found':
      return (
        <ScrollView style={{ maxHeight: CHOICES_HEIGHT }}>
          <Text kind="label" ink="muted">
            {scan.matches.length > 1 ? 'Which one is it?' : 'Last scanned'}
          </Text>
          {scan.matches.map((match) => (
            <ListRow
              key={match.targetId}
              title={match.name}
              detail={`${TYPE_NAMES[match.targetType]} · ${match.code}`}
              onPress={() => openMatch(match)}
            />
          ))}
        </ScrollView>
      )
  }
}
