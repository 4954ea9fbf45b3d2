import { clsx } from 'clsx'
import { router } from 'expo-router'
import { memo } from 'react'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDate, formatDay } from '@film-crew/domain/calendar'
import { formatDuration, formatShift } from '@film-crew/domain/hours/figures'
import {
  DAY_MINUTES,
  dateOfStamp,
  formatClock,
} from '@film-crew/domain/hours/stamp'

import { Icon } from '@/components/ui/icon.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import { barsOfDay, ticksOf } from '@/lib/hours/clock-axis.ts'
import { formatMeal } from '@/lib/hours/day-texts.ts'
import type { ClockSpan } from '@/lib/hours/clock-axis.ts'
import { CLOSED_LOOK } from './closed-look.ts'
import type { WeekDay } from './use-logged-days.ts'

function shareOf(axis: ClockSpan, minutes: number): `${number}%` {
  return `${(100 * minutes) / (axis.to - axis.from)}%`
}

function AxisLabels({ axis }: { axis: ClockSpan }): ReactNode {
  return (
    <View
      aria-hidden
      className="flex-row justify-between border-b border-hairline bg-canvas py-1 pl-14"
    >
      {ticksOf(axis).map((tick) => (
        <Text key={tick} kind="caption" ink="muted" maxFontSizeMultiplier={1.3}>
          {formatClock(tick === DAY_MINUTES ? tick : tick % DAY_MINUTES).slice(
            0,
            2,
          )}
        </Text>
      ))}
    </View>
  )
}

function ShiftBar({ day, axis }: { day: WeekDay; axis: ClockSpan }): ReactNode {
  return (
    <View className="h-3 overflow-hidden rounded-bar bg-sunken">
      {ticksOf(axis)
        .slice(1, -1)
        .map((tick) => (
          <View
            key={tick}
            className="absolute h-3 w-px bg-hairline"
            style={{ left: shareOf(axis, tick - axis.from) }}
          />
        ))}
      {barsOfDay(day, day.overtimeMinutes ?? 0).map(
        ({ from, to, overtime }) => (
          <View
            key={from}
            className="absolute h-3 min-w-1 flex-row gap-0.5 overflow-hidden rounded-bar"
            style={{
              left: shareOf(axis, from - axis.from),
              width: shareOf(axis, Math.max(0, to - from)),
            }}
          >
            <View
              className={
                day.waiting
                  ? 'rounded-bar border border-accent bg-accent-tint'
                  : 'bg-primary'
              }
              style={{ flex: Math.max(1, to - from - overtime) }}
            />
            {overtime > 0 && (
              <View className="bg-warn-fill" style={{ flex: overtime }} />
            )}
          </View>
        ),
      )}
    </View>
  )
}

function DateMark({
  date,
  isToday,
  inline,
}: {
  date: string
  isToday: boolean
  inline?: boolean
}): ReactNode {
  return (
    <View
      className={clsx(
        'min-w-12 items-start',
        inline && 'flex-row flex-wrap items-baseline gap-x-1',
      )}
    >
      <Text
        kind={isToday ? 'tag' : 'caption'}
        ink={isToday ? 'accent' : 'muted'}
        maxFontSizeMultiplier={1.3}
      >
        {isToday && !inline ? 'Today' : formatDate(date, 'EEE')}
      </Text>
      <Text
        kind={inline ? 'label' : 'title'}
        ink={isToday ? 'accent' : inline ? 'muted' : 'ink'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, 'd')}
      </Text>
    </View>
  )
}

export function formatChangedBy(
  verb: string,
  { name, reason }: NonNullable<WeekDay['changedBy']>,
): string {
  return `${verb} by ${name}: ${reason}`
}

function DayTags({
  day,
  isClosed,
}: {
  day: WeekDay
  isClosed: boolean
}): ReactNode {
  const { overtimeMinutes, turnaroundMinutes, turnaroundShort } = day
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {day.waiting && <StatusTag {...WAITING_LOOK} />}
      {day.date !== dateOfStamp(day.startAt) && (
        <StatusTag
          icon="moon-outline"
          tone="accent"
          label={`Starts ${formatDate(dateOfStamp(day.startAt), 'EEE d')}, counts for the day before`}
        />
      )}
      {overtimeMinutes === undefined && (
        <StatusTag
          icon="hourglass-outline"
          tone="neutral"
          label="Overtime when sent"
        />
      )}
      {overtimeMinutes ? (
        <StatusTag
          icon="trending-up-outline"
          tone="warn"
          label={`Overtime ${formatDuration(overtimeMinutes)}`}
        />
      ) : null}
      {turnaroundShort && (
        <StatusTag
          icon="alert-circle"
          tone="urgent"
          label={`Short turnaround ${formatDuration(turnaroundMinutes ?? 0)}`}
        />
      )}
      {isClosed && <StatusTag {...CLOSED_LOOK} />}
      {day.changedBy ? (
        <StatusTag
          icon="briefcase-outline"
          tone="accent"
          label={formatChangedBy(
            day.corrected ? 'Corrected' : 'Logged',
            day.changedBy,
          )}
        />
      ) : (
        day.corrected && (
          <StatusTag icon="create-outline" tone="neutral" label="Corrected" />
        )
      )}
    </View>
  )
}

/** A short turnaround has a tag instead. */
function formatDetails(day: WeekDay): string {
  const { turnaroundMinutes: minutes, turnaroundShort } = day
  const turnaround =
    typeof minutes === 'number' &&
    !turnaroundShort &&
    `Turnaround\u00a0${formatDuration(minutes)}`
  return [formatShift(day), formatMeal(day.mealMinutes), turnaround]
    .filter(Boolean)
    .join(' · ')
}

function LoggedDayRow({
  day,
  axis,
  today,
  isClosed,
}: {
  day: WeekDay
  axis: ClockSpan
  today: string
  isClosed: boolean
}): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/hours/day?id=${day.id}&date=${day.date}`)}
      className="flex-row gap-2 border-b border-hairline py-3 active:opacity-60"
    >
      <DateMark date={day.date} isToday={day.date === today} />
      <View className="flex-1 gap-2">
        <View>
          <View className="flex-row items-baseline gap-3">
            <Text kind="strong" numberOfLines={2} className="flex-1">
              {day.shoot.name}
            </Text>
            <Text kind="title">{formatDuration(day.workedMinutes)}</Text>
          </View>
          <Text kind="small" ink="muted">
            {formatDetails(day)}
          </Text>
          {day.note ? (
            <Text kind="small" numberOfLines={2}>
              {day.note}
            </Text>
          ) : null}
        </View>
        <ShiftBar day={day} axis={axis} />
        <DayTags day={day} isClosed={isClosed} />
      </View>
    </Pressable>
  )
}

function LogDayRow({
  date,
  today,
  isClosed,
}: {
  date: string
  today: string
  isClosed: boolean
}): ReactNode {
  const ink = isClosed ? 'muted' : 'accent'
  return (
    <Pressable
      role="button"
      aria-label={
        isClosed
          ? `Closed. Ask to log ${formatDay(date)}`
          : `Log ${formatDay(date)}`
      }
      onPress={() => router.push(`/hours/day?date=${date}`)}
      className="min-h-11 flex-row items-center gap-2 border-b border-hairline active:opacity-60"
    >
      <DateMark date={date} isToday={date === today} inline />
      <Icon name={isClosed ? CLOSED_LOOK.icon : 'add'} ink={ink} size={18} />
      <Text kind="label" ink={ink}>
        {isClosed ? 'Closed' : date === today ? 'Log today' : 'Log'}
      </Text>
    </Pressable>
  )
}

// The week is worked out afresh with each entry, and most of it comes out the same.
const readsTheSame = (was: object, now: object): boolean =>
  JSON.stringify(was) === JSON.stringify(now)
export const ClockAxis = memo(AxisLabels, readsTheSame)
export const DayRow = memo(LoggedDayRow, readsTheSame)
export const FreeDayRow = memo(LogDayRow)
