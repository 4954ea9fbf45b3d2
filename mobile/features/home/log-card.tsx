import { router } from 'expo-router'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDay, localDateOf, shiftDate } from '@film-crew/domain/calendar'
import { formatCall, isCallOver } from '@film-crew/domain/calls/call-rules'
import {
  formatDuration,
  formatShift,
  workedIn,
} from '@film-crew/domain/hours/figures'

import { OFFLINE_MESSAGE } from '@/components/data/when-read.tsx'
import { Card } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { lastDayOf } from '@/lib/hours/logged-days.ts'
import type { HomeOffers } from '@/lib/calls/own-calls.ts'
import {
  DeclineButton,
  logCall,
  showCall,
  wrapNow,
} from '../calls/own/call-actions.tsx'
import type { OwnWork } from '../calls/own/use-own-work.ts'

interface Props {
  work: OwnWork
  offers: HomeOffers
}

interface HeadlineProps {
  label: string
  title: string
  detail: string
  onPress: () => void
}

function Headline({ label, title, detail, onPress }: HeadlineProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 active:opacity-60"
    >
      <View className="flex-1">
        <Text kind="label" ink="muted">
          {label}
        </Text>
        <Text kind="title" numberOfLines={1}>
          {title}
        </Text>
        {detail !== '' && (
          <Text kind="small" ink="muted" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" ink="muted" size={18} />
    </Pressable>
  )
}

/** The call that the button logs, or else the last day that was. */
function Summary({ work, offers: { main } }: Props): ReactNode {
  const { now, days, reading, isLoading } = work
  if (isLoading || !reading.data)
    return (
      <Text ink="muted">
        {isLoading ? 'Loading…' : (reading.refusal?.message ?? OFFLINE_MESSAGE)}
      </Text>
    )
  if (main)
    return (
      <Headline
        label={
          main.endAt && !isCallOver(main, now)
            ? 'Current call'
            : 'Not logged yet'
        }
        title={main.shootName}
        detail={[main.place, main.note].filter(Boolean).join(' · ')}
        onPress={() => showCall(main)}
      />
    )
  const last = lastDayOf(days)
  if (!last) return <Text ink="muted">Nothing is logged yet.</Text>
  return (
    <Headline
      label={`Last logged: ${formatDay(last.date)}`}
      title={formatShift(last)}
      detail={`${formatDuration(workedIn(last))} worked · ${last.shoot.name}`}
      onPress={() => router.push(`/hours/day?id=${last.id}&date=${last.date}`)}
    />
  )
}

const logToday = (): void => router.push('/hours/day')

export function LogCard({ work, offers }: Props): ReactNode {
  const { main, offersWrapNow, offersToday } = offers
  const offersYesterday = offers.offersYesterday && !work.isLoading
  const yesterday = shiftDate(localDateOf(work.now), -1)
  return (
    <Card tinted>
      {/* One height whatever it says, so that the button does not move under a thumb. */}
      <View className="min-h-18 justify-center">
        <Summary work={work} offers={offers} />
      </View>
      <Button
        icon="add"
        label={main ? `Log ${formatCall(main)}` : 'Log today'}
        onPress={() => (main ? logCall(main) : logToday())}
      />
      {main && offersWrapNow && (
        <Button
          kind="secondary"
          icon="stopwatch-outline"
          label="Wrap now"
          onPress={() => wrapNow(main)}
        />
      )}
      {(main ?? offersYesterday) && (
        <View className="-my-2 flex-row flex-wrap justify-around">
          {main && offersToday && (
            <Button kind="quiet" label="Log today" onPress={logToday} />
          )}
          {offersYesterday && (
            <Button
              kind="quiet"
              label="Log yesterday"
              onPress={() => router.push(`/hours/day?date=${yesterday}`)}
            />
          )}
          {main && <DeclineButton call={main} />}
        </View>
      )}
    </Card>
  )
}
