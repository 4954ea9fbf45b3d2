import { clsx } from 'clsx'
import { memo, useMemo, useState } from 'react'
import { FlatList, View } from 'react-native'
import type { ReactElement, ReactNode } from 'react'

import { datesOfWeek, formatDate, formatDay } from '@film-crew/domain/calendar'
import { formatDuration } from '@film-crew/domain/hours/figures'

import { Text } from '@/components/ui/text.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { describeItem, pathOfItem } from '@/lib/calls/crew-week.ts'
import { tableKeys } from '@/lib/calls/table-keys'
import type { WeekRow } from '@/lib/calls/crew-week.ts'
import { MOST_TEXT_GROWTH, WeekCell } from './week-cell.tsx'

const FIRST_ROWS = 14
const NAME_COLUMN = 'flex-2 justify-center'
const TOTAL_COLUMN = 'flex-1 items-end justify-center'

function DateHeaders({
  week,
  today,
  isWide,
}: {
  week: string
  today: string
  isWide: boolean
}): ReactNode {
  const role = isWide ? 'columnheader' : undefined
  const heading = (title: string, className: string): ReactNode =>
    isWide && (
      <View role={role} className={className}>
        <Text kind="tag" ink="muted">
          {title}
        </Text>
      </View>
    )
  return (
    <View
      role={isWide ? 'row' : undefined}
      aria-rowindex={isWide ? 1 : undefined}
      className={clsx(
        'min-h-9 flex-row border-b border-hairline bg-canvas',
        isWide ? 'mx-4 gap-1' : 'px-1.5',
      )}
    >
      {heading('Person', NAME_COLUMN)}
      {datesOfWeek(week).map((date) => (
        <View
          key={date}
          role={role}
          className={clsx(
            'flex-1 items-center justify-center',
            date === today && 'border-b-2 border-accent',
          )}
        >
          <Text
            kind="tag"
            ink={date === today ? 'accent' : 'muted'}
            maxFontSizeMultiplier={MOST_TEXT_GROWTH}
            className="text-center"
          >
            {formatDate(date, 'EEE d')}
          </Text>
        </View>
      ))}
      {heading('Worked', TOTAL_COLUMN)}
      {heading('Overtime', TOTAL_COLUMN)}
    </View>
  )
}

interface RowProps {
  row: WeekRow
  index: number
  /** The week's dates in words, made once for all rows. */
  dayNames: string[]
  today: string
  isWide: boolean
}

const PersonRow = memo(function PersonRow({
  row,
  index,
  dayNames,
  today,
  isWide,
}: RowProps): ReactNode {
  const { person, workedMinutes, overtimeMinutes } = row
  const detail = [
    person.department,
    !person.logsHours && 'No longer logs hours',
  ]
    .filter(Boolean)
    .join(' · ')
  const name = (
    <>
      <Text kind="label">{person.name}</Text>
      {detail ? (
        <Text kind="caption" ink="muted">
          {detail}
        </Text>
      ) : null}
    </>
  )
  const cells = row.cells.map(({ date, items }, column) => (
    <View
      key={date}
      role={isWide ? 'cell' : undefined}
      className={clsx('flex-1 gap-0.5', !isWide && 'px-px')}
    >
      {items.map((item, place) => (
        <WeekCell
          key={place}
          item={item}
          isWide={isWide}
          label={describeItem(item, person.name, dayNames[column] ?? '')}
          path={pathOfItem(item, person.id, date, today)}
        />
      ))}
    </View>
  ))
  const worked = <Text kind="label">{formatDuration(workedMinutes)}</Text>

  if (isWide)
    return (
      <View
        role="row"
        aria-rowindex={index + 1}
        className="mx-4 flex-row gap-1 border-b border-hairline py-1"
      >
        <View role="rowheader" className={NAME_COLUMN}>
          {name}
        </View>
        {cells}
        <View role="cell" className={TOTAL_COLUMN}>
          {worked}
        </View>
        <View role="cell" className={TOTAL_COLUMN}>
          <Text kind="label" ink={overtimeMinutes > 0 ? 'warn' : 'muted'}>
            {overtimeMinutes > 0 ? formatDuration(overtimeMinutes) : '–'}
          </Text>
        </View>
      </View>
    )
  return (
    <View className="gap-1.5 border-b border-hairline py-2.5">
      <View className="flex-row items-baseline gap-2 px-4">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          {name}
        </View>
        {overtimeMinutes > 0 && (
          <Text kind="tag" ink="warn">
            +{formatDuration(overtimeMinutes)}
          </Text>
        )}
        {worked}
      </View>
      <View className="flex-row px-1.5">{cells}</View>
    </View>
  )
})

interface Props {
  week: string
  today: string
  rows: WeekRow[]
  /** Stays above a wide table, and scrolls away on a phone. */
  header: ReactElement
  onRefresh: () => Promise<unknown>
}

export function WeekTable({
  week,
  today,
  rows,
  header,
  onRefresh,
}: Props): ReactNode {
  const [refreshing, setRefreshing] = useState(false)
  const isWide = useIsWide()
  const dayNames = useMemo(() => datesOfWeek(week).map(formatDay), [week])
  const list = (
    <FlatList
      // Null stands for the dates, which stick to the top.
      data={rows.length > 0 ? [null, ...rows] : []}
      keyExtractor={(row) => row?.person.id ?? 'dates'}
      ListHeaderComponent={isWide ? undefined : header}
      stickyHeaderIndices={[isWide ? 0 : 1]}
      initialNumToRender={FIRST_ROWS}
      windowSize={5}
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true)
        void onRefresh().finally(() => setRefreshing(false))
      }}
      renderItem={({ item: row, index }) =>
        row ? (
          <PersonRow {...{ row, index, dayNames, today, isWide }} />
        ) : (
          <DateHeaders {...{ week, today, isWide }} />
        )
      }
    />
  )
  if (!isWide) return list
  return (
    <>
      {header}
      {rows.length > 0 && (
        <View
          role="table"
          aria-label="Everyone’s week"
          aria-rowcount={rows.length + 1}
          className="flex-1"
          {...tableKeys}
        >
          {list}
        </View>
      )}
    </>
  )
}
