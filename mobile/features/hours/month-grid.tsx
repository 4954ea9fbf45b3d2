import { clsx } from 'clsx'
import { router } from 'expo-router'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import {
  datesOfWeek,
  formatDate,
  formatDay,
  weeksOfRange,
} from '@film-crew/domain/calendar'
import { formatDuration } from '@film-crew/domain/hours/figures'
import { isClosed } from '@film-crew/domain/periods/period'
import type { DateRange } from '@film-crew/domain/calendar'
import type { DateTotal } from '@film-crew/domain/hours/hours-contract'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { datesOfEntry } from '@/lib/hours/unsent-days.ts'
import { countsAsState } from '@/lib/queue/entry-states.ts'
import type { DayEntry } from '@/lib/hours/logged-days.ts'
import { CLOSED_LOOK } from './closed-look.ts'

/** Seven columns leave no room for larger text; the week list has it. */
const CELL_TEXT = {
  maxFontSizeMultiplier: 1.1,
  numberOfLines: 1,
  style: { fontSize: 13, lineHeight: 18 },
}

interface CellProps {
  date: string
  today: string
  closedThrough: string | null | undefined
  total: DateTotal | undefined
  entry: DayEntry | undefined
  onOpenWeek: (date: string) => void
}

function describeCell({
  date,
  total,
  entry,
  closedThrough,
}: CellProps): string {
  const closed = isClosed(date, closedThrough)
  if (!total && !entry && !closed) return `Log ${formatDay(date)}`
  return [
    formatDay(date),
    total && `${formatDuration(total.workedMinutes)} worked`,
    total?.overtimeMinutes &&
      `${formatDuration(total.overtimeMinutes)} overtime`,
    entry &&
      (countsAsState(entry) ? 'an entry is waiting' : 'an entry has failed'),
    closed && 'closed',
  ]
    .filter(Boolean)
    .join(', ')
}

function DateCell(props: CellProps): ReactNode {
  const { date, today, total, entry, closedThrough, onOpenWeek } = props
  const isFree = !total && !entry
  const isAhead = isFree && date > today
  const hasOvertime = Boolean(total?.overtimeMinutes)
  return (
    <Pressable
      role="button"
      aria-label={describeCell(props)}
      disabled={isAhead}
      onPress={() =>
        isFree ? router.push(`/hours/day?date=${date}`) : onOpenWeek(date)
      }
      className="flex-1 p-0.5 active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-13 items-center rounded-bar border py-1',
          total && (hasOvertime ? 'bg-warn-tint' : 'bg-accent-tint'),
          date === today
            ? 'border-accent'
            : isFree && !isAhead
              ? 'border-hairline'
              : 'border-transparent',
        )}
      >
        <View className="flex-row items-center gap-0.5">
          <Text kind="caption" ink={total ? 'ink' : 'muted'} {...CELL_TEXT}>
            {formatDate(date, 'd')}
          </Text>
          {hasOvertime && (
            <Icon name="trending-up-outline" ink="warn" size={12} />
          )}
        </View>
        {entry ? (
          <Icon
            name={
              countsAsState(entry) ? 'cloud-upload-outline' : 'warning-outline'
            }
            ink={countsAsState(entry) ? 'accent' : 'warn'}
            size={18}
          />
        ) : total ? (
          <Text kind="tag" ink={hasOvertime ? 'warn' : 'accent'} {...CELL_TEXT}>
            {formatDuration(total.workedMinutes)}
          </Text>
        ) : (
          !isAhead && (
            <Icon
              name={isClosed(date, closedThrough) ? CLOSED_LOOK.icon : 'add'}
              ink="muted"
              size={16}
            />
          )
        )}
      </View>
    </Pressable>
  )
}

/** A month's dates with the hours worked on each, so that a gap stands out. */
export function MonthGrid({
  range,
  dates,
  unsent,
  ...cell
}: Pick<CellProps, 'today' | 'closedThrough' | 'onOpenWeek'> & {
  range: DateRange
  dates: readonly DateTotal[]
  unsent: readonly DayEntry[]
}): ReactNode {
  const weeks = weeksOfRange(range).map(datesOfWeek)
  return (
    // Wider than the page, so that each date is 44 wide on the narrowest phone.
    <View className="-mx-3">
      <View aria-hidden className="flex-row pb-1">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            kind="caption"
            ink="muted"
            className="flex-1 text-center"
            {...CELL_TEXT}
          >
            {formatDate(date, 'EEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) =>
            date < range.from || date > range.to ? (
              <View key={date} className="flex-1 p-0.5" />
            ) : (
              <DateCell
                key={date}
                date={date}
                total={dates.find((total) => total.date === date)}
                entry={unsent.find((entry) =>
                  datesOfEntry(entry).includes(date),
                )}
                {...cell}
              />
            ),
          )}
        </View>
      ))}
    </View>
  )
}
