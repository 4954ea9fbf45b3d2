import { clsx } from 'clsx'
import { memo } from 'react'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDate } from '@film-crew/domain/calendar'
import { excerptOf } from '@film-crew/domain/text'
import { formatKm } from '@film-crew/domain/fleet/odometer'
import type { HistoryEntry, Reading } from '@film-crew/domain/fleet/history'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { TONES } from '@/components/ui/tones.ts'
import { FaultTags, openFault } from '@/features/faults/fault-rows.tsx'
import { PhotoStrip } from '@/features/photos/photo-strip.tsx'
import { ask } from '@/lib/prompts.ts'
import { openFleetForm } from '../fleet-routes.ts'
import { clockOf, dayOf, displayEntry } from './entry-display.ts'

interface Props {
  entry: HistoryEntry
  plate: string
  startsDay: boolean
  endsDay: boolean
}

async function offerToVoid(readings: Reading[], plate: string): Promise<void> {
  const chosenId = await ask({
    title: 'Is a reading wrong?',
    answers: readings.map(({ id, km }) => ({
      value: id,
      label: `Void ${formatKm(km)}`,
      kind: 'secondary',
    })),
  })
  const chosen = readings.find(({ id }) => id === chosenId)
  if (chosen)
    openFleetForm('void', { readingId: chosen.id, km: chosen.km, plate })
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  plate,
  startsDay,
  endsDay,
}: Props): ReactNode {
  const display = displayEntry(entry)
  const { faultId, readings = [], lines = [] } = display
  const { ground, ink } = TONES[display.tone ?? 'neutral']
  const open = faultId
    ? () => openFault(faultId, 'vehicle')
    : readings.length > 0
      ? () => void offerToVoid(readings, plate)
      : undefined

  const words = (
    <>
      <View className="flex-row justify-between gap-3">
        <Text
          kind="strong"
          ink={display.struck ? 'muted' : 'ink'}
          numberOfLines={3}
          className={clsx('shrink', display.struck && 'line-through')}
        >
          {display.title}
        </Text>
        {display.figure ? (
          <Text kind="strong" className="shrink-0">
            {display.figure}
          </Text>
        ) : null}
      </View>
      <Text kind="small">
        {entry.userName ?? 'The office'} · {display.when ?? clockOf(entry.at)}
      </Text>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} kind="small" ink="muted">
          {line}
        </Text>
      ))}
      {entry.kind === 'fault' && (
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          <FaultTags {...entry} />
        </View>
      )}
    </>
  )

  return (
    <View>
      {startsDay && (
        <Text
          role="heading"
          aria-level={3}
          kind="label"
          ink="muted"
          className="pt-2 pb-3"
        >
          {formatDate(dayOf(entry.at), 'EEE d MMM yyyy')}
        </Text>
      )}
      <View className="flex-row gap-3">
        <View className="items-center">
          <View
            className={clsx(
              'size-9 items-center justify-center rounded-pill',
              ground,
            )}
          >
            <Icon name={display.icon} ink={ink} size={18} />
          </View>
          {!endsDay && <View className="w-0.5 flex-1 bg-hairline" />}
        </View>
        <View className="flex-1 gap-2 pb-4">
          {open ? (
            <Pressable
              role="button"
              onPress={open}
              className="min-h-11 gap-0.5 active:opacity-60"
            >
              {words}
            </Pressable>
          ) : (
            <View accessible className="gap-0.5">
              {words}
            </View>
          )}
          {'photoIds' in entry && (
            <PhotoStrip
              photos={entry.photoIds}
              title={excerptOf(display.title)}
            />
          )}
        </View>
      </View>
    </View>
  )
})
