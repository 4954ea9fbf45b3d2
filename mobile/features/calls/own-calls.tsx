import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { daysFrom, formatDay, localDateOf } from '@film-crew/domain/calendar'
import { formatCall } from '@film-crew/domain/calls/call-rules'
import { formatDuration } from '@film-crew/domain/hours/figures'
import {
  clockOfStamp,
  dateOfStamp,
  deviceOffsetAt,
  formatOffset,
  offsetOf,
} from '@film-crew/domain/hours/stamp'
import { counted } from '@film-crew/domain/text'
import type { OwnCall } from '@film-crew/domain/calls/call-contract'

import { Card, Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useSaveEntry } from '@/hooks/use-queue.ts'
import { askToConfirm } from '@/lib/prompts.ts'
import type { OwnCallsNow, ShownCall } from '@/lib/calls/own-calls.ts'

const FIRST_MISSING = 3

/** By the date that it starts on, which is what an alarm is set by. */
function formatStartDay({ startAt }: OwnCall, now: Date): string {
  const date = dateOfStamp(startAt)
  return (
    ['Today', 'Tomorrow'][daysFrom(localDateOf(now), date)] ?? formatDay(date)
  )
}

function CallCard({
  call,
  turnaround,
  now,
}: ShownCall & { now: Date }): ReactNode {
  const { shootName, startAt, endAt, minTurnaroundMinutes } = call
  const isElsewhere = offsetOf(startAt) !== deviceOffsetAt(Date.parse(startAt))
  const details = [
    shootName,
    endAt && `wrap ${clockOfStamp(endAt)}`,
    isElsewhere && `UTC${formatOffset(offsetOf(startAt))}`,
  ]
  return (
    <Card>
      <View>
        <Text role="heading" aria-level={2} kind="label" ink="muted">
          {Date.parse(startAt) > now.getTime() ? 'Next call' : 'Current call'}
        </Text>
        <Text kind="title">
          {formatStartDay(call, now)} at {clockOfStamp(startAt)}
        </Text>
        <Text kind="small" ink="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {turnaround !== null && (
        <StatusTag
          icon="alert-circle"
          tone="urgent"
          label={
            turnaround < 0
              ? 'Starts before your earlier work ends'
              : `Short turnaround: ${formatDuration(turnaround)} of ${formatDuration(minTurnaroundMinutes)}`
          }
        />
      )}
    </Card>
  )
}

function MissingRow({ call }: { call: OwnCall }): ReactNode {
  const saveEntry = useSaveEntry()
  const { id, date, shootName } = call
  const day = formatDay(date)

  async function decline(): Promise<void> {
    const isSure = await askToConfirm({
      title: `You didn’t work on ${day}?`,
      message: `The office will see no hours of yours for ${shootName} that day.`,
      label: 'I didn’t work',
    })
    if (isSure)
      await saveEntry({
        type: 'call.decline',
        payload: { id, date },
        about: shootName,
      })
  }

  return (
    <View className="gap-3 rounded-card bg-warn-tint p-4">
      <View>
        <Text kind="strong">{formatCall(call)}</Text>
        <Text kind="small" ink="warn">
          {shootName}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          label="I didn’t work"
          spokenLabel={`I didn’t work on ${day}`}
          className="grow"
          onPress={decline}
        />
        <Button
          kind="secondary"
          icon="add"
          label="Log it"
          spokenLabel={`Log it: ${day}`}
          className="grow"
          onPress={() => router.push(`/hours/day?call=${id}&date=${date}`)}
        />
      </View>
    </View>
  )
}

export function OwnCalls({
  next,
  missing,
  now,
}: OwnCallsNow & { now: Date }): ReactNode {
  const [showsAll, setShowsAll] = useState(false)
  const shown = showsAll ? missing : missing.slice(0, FIRST_MISSING)
  return (
    <>
      {next.length > 0 && (
        <View className="gap-3">
          {next.map((one) => (
            <CallCard key={one.call.id} {...one} now={now} />
          ))}
        </View>
      )}
      {missing.length > 0 && (
        <Section
          title={`${counted(missing.length, 'day')} not logged`}
          icon="alert-circle-outline"
        >
          {shown.map((call) => (
            <MissingRow key={call.id} call={call} />
          ))}
          {shown.length < missing.length && (
            <Button
              kind="quiet"
              label={`Show ${missing.length - shown.length} more`}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Section>
      )}
    </>
  )
}
