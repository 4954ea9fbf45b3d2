import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { formatWhen } from '@/lib/calls/call-texts.ts'
import { offersAt } from '@/lib/calls/own-calls.ts'
import { lastDayOf, turnaroundEndsAt } from '@/lib/hours/logged-days.ts'
import { CallCard } from '../calls/own/call-card.tsx'
import { UnloggedCalls } from '../calls/own/unlogged-calls.tsx'
import { useOwnWork } from '../calls/own/use-own-work.ts'
import type { OwnWork } from '../calls/own/use-own-work.ts'
import { LogCard } from './log-card.tsx'

/** For someone with no call to come, whose card would tell of a short turnaround. */
function TurnaroundEnd({ days, now }: OwnWork): ReactNode {
  const endsAt = turnaroundEndsAt(lastDayOf(days))
  if (!endsAt || Date.parse(endsAt) <= now.getTime()) return null
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="bed-outline" ink="muted" size={18} />
      <Text kind="small" ink="muted" className="flex-1">
        Turnaround ends: {formatWhen(endsAt, now)}
      </Text>
    </View>
  )
}

/** What a person has to log, and their next call. The children go under the main button, which no late banner may move. */
export function WorkOverview({ children }: { children: ReactNode }): ReactNode {
  const work = useOwnWork()
  const offers = offersAt(work.now, work.calls, work.days)
  const { main, coming, others } = offers
  const isRead = work.reading.data !== undefined
  return (
    <>
      <LogCard work={work} offers={offers} />
      {children}
      <UnloggedCalls calls={others} />
      {isRead &&
        coming.map((call) => (
          <CallCard key={call.id} call={call} work={work} />
        ))}
      {isRead && !main && coming.length === 0 && <TurnaroundEnd {...work} />}
    </>
  )
}
