import { clsx } from 'clsx'
import { router } from 'expo-router'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { datesOfWeek, formatDate, formatDay } from '@film-crew/domain/calendar'
import { formatDuration, sumOf } from '@film-crew/domain/hours/figures'
import { clockOfStamp } from '@film-crew/domain/hours/stamp'
import type { OwnCall } from '@film-crew/domain/calls/call-contract'

import { Section } from '@/components/layout/section.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { WeekDay } from '../hours/use-logged-days.ts'

const BAR_HEIGHT = 112
const FULL_BAR_MINUTES = 12 * 60
const MOST_TEXT_GROWTH = 1.2

interface DateProps {
  date: string
  today: string
  days: WeekDay[]
  /** One that is still to be answered. */
  call: OwnCall | undefined
  isMissing: boolean
  fullMinutes: number
}

function pathOf({ date, today, days, call }: DateProps): string | undefined {
  const [day, another] = days
  if (day) return another ? '/hours' : `/hours/day?id=${day.id}&date=${date}`
  if (date > today) return undefined
  return call
    ? `/hours/day?call=${call.id}&date=${date}`
    : `/hours/day?date=${date}`
}

function stateOf({ date, today, days, call, isMissing }: DateProps): string {
  if (days.length > 0) {
    const overtime = sumOf(days, 'overtimeMinutes')
    const worked = `${formatDuration(sumOf(days, 'workedMinutes'))} worked`
    return overtime > 0 ? `${worked}, ${formatDuration(overtime)} over` : worked
  }
  if (isMissing) return 'missing'
  if (call) return `called for ${clockOfStamp(call.startAt)}`
  return date > today ? 'to come' : 'no hours'
}

function Bar({
  date,
  today,
  days,
  call,
  isMissing,
  fullMinutes,
}: DateProps): ReactNode {
  const [worked, overtime] = [
    sumOf(days, 'workedMinutes'),
    sumOf(days, 'overtimeMinutes'),
  ]
  const heightOf = (minutes: number): { height: number } => ({
    height: (BAR_HEIGHT * minutes) / fullMinutes,
  })
  if (days.length > 0)
    return (
      <View className="overflow-hidden rounded-bar">
        <View className="bg-warn" style={heightOf(overtime)} />
        <View className="bg-accent" style={heightOf(worked - overtime)} />
      </View>
    )
  const icon = isMissing
    ? 'alert-circle-outline'
    : date <= today
      ? 'add'
      : call && 'megaphone-outline'
  return (
    <View
      className={clsx(
        'flex-1 items-center justify-center rounded-bar',
        isMissing && 'bg-warn-tint',
      )}
    >
      {icon && (
        <Icon
          name={icon}
          ink={isMissing ? 'warn' : date <= today ? 'accent' : 'muted'}
        />
      )}
    </View>
  )
}

function DateColumn(props: DateProps): ReactNode {
  const { date, today, days } = props
  const path = pathOf(props)
  return (
    <Pressable
      role="button"
      aria-label={`${formatDay(date)}: ${stateOf(props)}`}
      disabled={!path}
      onPress={() => path && router.push(path)}
      className="flex-1 gap-1 active:opacity-60"
    >
      <Text
        kind={date === today ? 'tag' : 'caption'}
        ink={date === today ? 'accent' : 'muted'}
        maxFontSizeMultiplier={MOST_TEXT_GROWTH}
        className="text-center"
      >
        {formatDate(date, 'EEE')}
      </Text>
      <View
        className="mx-2.5 justify-end rounded-bar bg-sunken"
        style={{ height: BAR_HEIGHT }}
      >
        <Bar {...props} />
      </View>
      <Text
        kind="tag"
        maxFontSizeMultiplier={MOST_TEXT_GROWTH}
        className="text-center"
      >
        {days.length > 0 ? formatDuration(sumOf(days, 'workedMinutes')) : ' '}
      </Text>
    </Pressable>
  )
}

interface Props {
  week: string
  today: string
  days: WeekDay[]
  calls: readonly OwnCall[]
  missing: readonly OwnCall[]
}

export function WeekStrip({
  week,
  today,
  days,
  calls,
  missing,
}: Props): ReactNode {
  const dates = datesOfWeek(week).map((date) => ({
    date,
    days: days.filter((day) => day.date === date),
    call: [...missing, ...calls.filter(({ state }) => state === 'open')].find(
      (call) => call.date === date,
    ),
    isMissing: missing.some((call) => call.date === date),
  }))
  const fullMinutes = Math.max(
    FULL_BAR_MINUTES,
    ...dates.map((one) => sumOf(one.days, 'workedMinutes')),
  )
  return (
    <Section title="Day by day">
      <View className="-mx-2.5 flex-row">
        {dates.map((one) => (
          <DateColumn key={one.date} {...one} {...{ today, fullMinutes }} />
        ))}
      </View>
    </Section>
  )
}
