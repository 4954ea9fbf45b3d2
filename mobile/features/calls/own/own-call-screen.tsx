import { useLocalSearchParams } from 'expo-router'
import { Linking, Platform, View } from 'react-native'
import type { ReactNode } from 'react'

import { formatCall } from '@film-crew/domain/calls/call-rules'

import { FactRow } from '@/components/data/list-row.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { formatWhen } from '@/lib/calls/call-texts.ts'
import { mapLinkOf } from '@/lib/calls/map-link.ts'
import { callsToLog, hasBegun } from '@/lib/hours/day-calls.ts'
import { announceProblem } from '@/lib/prompts.ts'
import type { DayCall } from '@/lib/hours/day-calls.ts'
import { DeclineButton, logCall } from './call-actions.tsx'
import { ShortTurnaroundTag } from './call-card.tsx'
import { useOwnWork } from './use-own-work.ts'
import type { OwnWork } from './use-own-work.ts'

function openMap(place: string): Promise<void> {
  const isApple =
    Platform.OS === 'web'
      ? /iPhone|iPad|Macintosh/.test(navigator.userAgent)
      : Platform.OS === 'ios'
  return Linking.openURL(mapLinkOf(place, isApple)).catch(() =>
    announceProblem('This phone has no app for maps'),
  )
}

function CallDetails({
  call,
  work,
}: {
  call: DayCall
  work: OwnWork
}): ReactNode {
  const { startAt, endAt, mealMinutes, place, note } = call
  return (
    <>
      <View className="gap-3">
        <View>
          <FactRow label="Start" value={formatWhen(startAt, work.now)} />
          <FactRow
            label="Wrap"
            value={endAt ? formatWhen(endAt, work.now) : 'Not known yet'}
          />
          {mealMinutes !== null && (
            <FactRow label="Meal" value={`${mealMinutes} min`} />
          )}
        </View>
        <ShortTurnaroundTag call={call} work={work} />
      </View>
      {place !== '' && (
        <Section title="Place" icon="location-outline">
          <Text selectable>{place}</Text>
          <Button
            kind="secondary"
            icon="navigate-outline"
            label="Open in maps"
            onPress={() => openMap(place)}
          />
        </Section>
      )}
      {note !== '' && (
        <Section title="Note" icon="chatbox-outline">
          <Text selectable>{note}</Text>
        </Section>
      )}
    </>
  )
}

/** A call as its crew see it. */
export function OwnCallScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>()
  const work = useOwnWork()
  const { calls, days, now, reading } = work
  const call = calls.find((one) => one.id === id)
  const isToLog =
    call && hasBegun(call, now) && callsToLog([call], days).length > 0
  return (
    <Page
      title={reading.data && call ? call.shootName : 'Call'}
      onRefresh={reading.reload}
      footer={
        isToLog && (
          <>
            <Button
              icon="add"
              label={`Log ${formatCall(call)}`}
              onPress={() => logCall(call)}
            />
            <DeclineButton call={call} />
          </>
        )
      }
    >
      <WhenRead reading={reading}>
        {() =>
          call ? (
            <CallDetails call={call} work={work} />
          ) : (
            <NothingHere
              icon="close-circle-outline"
              message="This call was cancelled, or you are no longer on it."
            />
          )
        }
      </WhenRead>
    </Page>
  )
}
