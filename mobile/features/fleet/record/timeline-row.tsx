import { clsx } from 'clsx'
import { memo } from 'react'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDate } from '@film-crew/domain/calendar'
import { excerptOf } from '@film-crew/domain/text'
import type { HistoryEntry } from '@film-crew/domain/fleet/history'

import { Icon } from '@/components/ui/icon.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import { TONES } from '@/components/ui/tones.ts'
import { FaultTags, openFault } from '@/features/faults/fault-rows.tsx'
import { PhotoStrip } from '@/features/photos/photo-strip.tsx'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import { clockOf, dayOf, displayEntry } from './entry-display.ts'
import { useMending } from './use-mending.ts'

interface Props {
  entry: Shown<HistoryEntry>
  vehicleId: string
  plate: string
  startsDay: boolean
  endsDay: boolean
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  vehicleId,
  plate,
  startsDay,
  endsDay,
}: Props): ReactNode {
  const display = displayEntry(entry)
  const { faultId, lines = [] } = display
  const { ground, ink } = TONES[display.tone ?? 'neutral']
  const mend = useMending(entry, vehicleId, plate)
  const open = faultId ? () => openFault(faultId, 'vehicle') : mend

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
      {entry.waiting && <StatusTag {...WAITING_LOOK} />}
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
              onPress={() => void open()}
              className="min-h-11 gap-0.5 active:opacity-60"
            >
              {words}
            </Pressable>
          ) : (
            <View accessible className="gap-0.5">
              {words}
            </View>
          )}
          {'photoIds' in entry && !display.struck && (
            <PhotoStrip
              photos={entry.photoIds}
              pdfNames={'pdfNames' in entry ? entry.pdfNames : undefined}
              title={excerptOf(display.title)}
            />
          )}
        </View>
      </View>
    </View>
  )
})
