import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { clockOfStamp } from '@film-crew/domain/hours/stamp'

import { Icon } from '@/components/ui/icon.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import { explainShortTurnaround, formatWhen } from '@/lib/calls/call-texts.ts'
import { shortTurnaroundOf } from '@/lib/calls/own-calls.ts'
import { hasBegun } from '@/lib/hours/day-calls.ts'
import type { IconName } from '@/components/ui/icon.tsx'
import type { DayCall } from '@/lib/hours/day-calls.ts'
import { showCall } from './call-actions.tsx'
import type { OwnWork } from './use-own-work.ts'

interface Props {
  call: DayCall
  work: OwnWork
}

export function ShortTurnaroundTag({ call, work }: Props): ReactNode {
  const minutes = shortTurnaroundOf(call, work.calls, work.days)
  return (
    minutes !== null && (
      <StatusTag
        icon="alert-circle"
        tone="urgent"
        label={explainShortTurnaround(minutes, call)}
      />
    )
  )
}

function Line({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    text !== '' && (
      <View className="flex-row items-center gap-2">
        <Icon name={icon} ink="muted" size={16} />
        <Text kind="small" numberOfLines={1} className="flex-1">
          {text}
        </Text>
      </View>
    )
  )
}

export function CallCard({ call, work }: Props): ReactNode {
  const { shootName, startAt, endAt, place, note } = call
  return (
    <Pressable
      role="button"
      onPress={() => showCall(call)}
      className="gap-2 rounded-card border border-hairline bg-raised p-4 active:opacity-60"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text kind="label" ink="muted">
            {hasBegun(call, work.now) ? 'Current call' : 'Next call'}
          </Text>
          <Text kind="title">{formatWhen(startAt, work.now)}</Text>
          <Text kind="small" ink="muted">
            {endAt ? `${shootName} · wrap ${clockOfStamp(endAt)}` : shootName}
          </Text>
        </View>
        <Icon name="chevron-forward" ink="muted" size={18} />
      </View>
      <Line icon="location-outline" text={place} />
      <Line icon="chatbox-outline" text={note} />
      <ShortTurnaroundTag call={call} work={work} />
    </Pressable>
  )
}
