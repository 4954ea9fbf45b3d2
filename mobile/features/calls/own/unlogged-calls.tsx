import { useState } from 'react'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDay } from '@film-crew/domain/calendar'
import { formatCall } from '@film-crew/domain/calls/call-rules'
import { counted } from '@film-crew/domain/text'

import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { DayCall } from '@/lib/hours/day-calls.ts'
import { DeclineButton, logCall, showCall } from './call-actions.tsx'

const FIRST_ROWS = 2

function UnloggedRow({ call }: { call: DayCall }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end border-b border-hairline py-2">
      <Pressable
        role="button"
        onPress={() => showCall(call)}
        className="min-h-11 grow basis-36 justify-center active:opacity-60"
      >
        <Text kind="label">{formatCall(call)}</Text>
        <Text kind="small" ink="muted">
          {call.shootName}
        </Text>
      </Pressable>
      <View className="flex-row">
        <DeclineButton call={call} />
        <Button
          kind="secondary"
          label="Log"
          spokenLabel={`Log it: ${formatDay(call.date)}`}
          onPress={() => logCall(call)}
        />
      </View>
    </View>
  )
}

export function UnloggedCalls({ calls }: { calls: DayCall[] }): ReactNode {
  const [showsAll, setShowsAll] = useState(false)
  const shown = showsAll ? calls : calls.slice(0, FIRST_ROWS)
  if (calls.length === 0) return null
  return (
    <Section
      title={`${counted(calls.length, 'day')} not logged`}
      icon="alert-circle-outline"
    >
      <View className="-mt-2">
        {shown.map((call) => (
          <UnloggedRow key={call.id} call={call} />
        ))}
        {shown.length < calls.length && (
          <Button
            kind="quiet"
            label={`Show ${calls.length - shown.length} more`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </View>
    </Section>
  )
}
