import { router, useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDifference } from '@film-crew/domain/hours/differences'
import { formatDuration, sumOf } from '@film-crew/domain/hours/figures'
import { formatPeriod } from '@film-crew/domain/periods/period'
import { counted } from '@film-crew/domain/text'
import type { ReadReply } from '@film-crew/domain/reads'

import { ExportButtons } from '@/components/data/export-buttons.tsx'
import { Figure, FigureRow } from '@/components/data/figure.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Table } from '@/components/data/table.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Card, Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { useRead } from '@/hooks/use-read.ts'
import { periodLines } from '@/lib/closing/period-lines.ts'
import { AdjustmentTable } from './adjustment-table.tsx'
import { formatClosedBy } from './closing-looks.ts'
import type { TableColumn } from '@/components/data/table.tsx'
import type { PeriodLine } from '@/lib/closing/period-lines.ts'

const figure = (
  title: string,
  cell: (line: PeriodLine) => string,
): TableColumn<PeriodLine> => ({ title, cell, isFigure: true })
const unlessZero = (minutes: number): string =>
  minutes === 0 ? '' : formatDifference(minutes)

const COLUMNS: TableColumn<PeriodLine>[] = [
  { title: 'Person', share: 2, cell: ({ userName }) => userName },
  figure('Days', (line) => String(line.dayCount)),
  figure('Worked', (line) => formatDuration(line.workedMinutes)),
  figure('Overtime', (line) => formatDuration(line.overtimeMinutes)),
]
const ADJUSTMENT_COLUMNS = [
  figure('Worked adjustment', (line) => unlessZero(line.adjustedWorked)),
  figure('Overtime adjustment', (line) => unlessZero(line.adjustedOvertime)),
]

/** "12:00", or "12:00 +1:30" with an adjustment. */
const withAdjustment = (minutes: number, adjustment: number): string =>
  `${formatDuration(minutes)} ${unlessZero(adjustment)}`.trim()

function Totals({ totals, adjustments }: ReadReply<'period'>): ReactNode {
  const lines = periodLines(totals, adjustments)
  if (lines.length === 0)
    return (
      <NothingHere icon="time-outline" message="No hours in this period." />
    )
  return (
    <Table
      label="Totals per person"
      columns={[
        ...COLUMNS,
        ...(adjustments.length > 0 ? ADJUSTMENT_COLUMNS : []),
      ]}
      rows={lines}
      keyOf={({ userId }) => userId}
      asListRow={(line) => ({
        title: line.userName,
        detail: [
          counted(line.dayCount, 'day'),
          `worked ${withAdjustment(line.workedMinutes, line.adjustedWorked)}`,
          `overtime ${withAdjustment(line.overtimeMinutes, line.adjustedOvertime)}`,
        ].join(', '),
      })}
    />
  )
}

function PeriodBody({ period }: { period: ReadReply<'period'> }): ReactNode {
  const { id, from, through, isLatest, totals, adjustments } = period
  return (
    <>
      <Card tinted>
        <FigureRow>
          <Figure label="People" value={String(totals.length)} />
          <Figure
            label="Worked"
            value={formatDuration(sumOf(totals, 'workedMinutes'))}
          />
          <Figure
            label="Overtime"
            value={formatDuration(sumOf(totals, 'overtimeMinutes'))}
          />
          <Figure label="Adjustments" value={String(adjustments.length)} />
        </FigureRow>
      </Card>
      <ExportButtons periodId={id} from={from} to={through} />
      <Section title="Totals per person">
        <Totals {...period} />
      </Section>
      {adjustments.length > 0 && (
        <Section title="Adjustments to earlier periods">
          <AdjustmentTable adjustments={adjustments} />
        </Section>
      )}
      {isLatest && (
        <View className="items-start">
          <Button
            kind="secondary"
            icon="lock-open-outline"
            label="Reopen"
            onPress={() => router.push(`/admin/closing/reopen?id=${id}`)}
          />
        </View>
      )}
    </>
  )
}

export function PeriodScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const reading = useRead('period', { id })
  const { data } = reading
  return (
    <Page
      wide={useIsWide()}
      title={data ? formatPeriod(data) : 'Period'}
      subtitle={data && formatClosedBy(data)}
      onRefresh={reading.reload}
    >
      <WhenRead reading={reading}>
        {(period) => <PeriodBody period={period} />}
      </WhenRead>
    </Page>
  )
}
