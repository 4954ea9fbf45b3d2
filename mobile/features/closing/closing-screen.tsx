import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDate, formatMoment } from '@film-crew/domain/calendar'
import { formatPeriod } from '@film-crew/domain/periods/period'
import type { Period } from '@film-crew/domain/periods/period'
import type { ReadReply } from '@film-crew/domain/reads'

import { ListRow } from '@/components/data/list-row.tsx'
import { Table } from '@/components/data/table.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { Section } from '@/components/layout/section.tsx'
import { useRead } from '@/hooks/use-read.ts'
import { AdjustmentTable } from './adjustment-table.tsx'
import { CloseCard } from './close-card.tsx'
import { formatClosedBy } from './closing-looks.ts'
import type { TableColumn } from '@/components/data/table.tsx'

const COLUMNS: TableColumn<Period>[] = [
  { title: 'Period', cell: formatPeriod },
  { title: 'Closed by', cell: ({ closedByName }) => closedByName },
  { title: 'Closed on', cell: ({ closedAt }) => formatMoment(closedAt) },
]

function Reopenings({ periods }: { periods: Period[] }): ReactNode {
  const rows = periods.flatMap(({ reopened, ...period }) =>
    reopened ? (
      <ListRow
        key={period.id}
        title={formatPeriod(period)}
        detail={`${formatClosedBy(period)}\nReopened by ${reopened.byName}, ${formatMoment(reopened.at)}: ${reopened.reason}`}
      />
    ) : (
      []
    ),
  )
  if (rows.length === 0) return null
  return (
    <Section title="Reopened">
      <View>{rows}</View>
    </Section>
  )
}

function Periods({
  periods,
  adjustments,
  ...state
}: ReadReply<'periods'>): ReactNode {
  const closed = periods.filter(({ reopened }) => !reopened)
  return (
    <>
      <CloseCard
        key={`${periods.length} ${state.closedThrough}`}
        state={state}
      />
      {adjustments.length > 0 && (
        <Section title="Adjustments for the next period">
          <AdjustmentTable adjustments={adjustments} />
        </Section>
      )}
      {closed.length > 0 && (
        <Section title="Closed periods">
          <Table
            label="Closed periods"
            columns={COLUMNS}
            rows={closed}
            keyOf={({ id }) => id}
            asListRow={(period) => ({
              title: formatPeriod(period),
              detail: formatClosedBy(period),
            })}
            onOpen={({ id }) => router.push(`/admin/closing/${id}`)}
          />
        </Section>
      )}
      <Reopenings periods={periods} />
    </>
  )
}

export function ClosingScreen(): ReactNode {
  const reading = useRead('periods', {})
  const closedThrough = reading.data?.closedThrough
  return (
    <OfficePage
      title="Closing"
      subtitle={
        closedThrough
          ? `Closed through ${formatDate(closedThrough)}`
          : reading.data && 'Nothing is closed yet'
      }
      onRefresh={reading.reload}
    >
      <WhenRead reading={reading}>{(data) => <Periods {...data} />}</WhenRead>
    </OfficePage>
  )
}
