import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDuration } from '@film-crew/domain/hours/figures'
import { counted } from '@film-crew/domain/text'
import {
  formatAdjustment,
  formatMinutes,
  sumTotals,
  totalOvertime,
  totalWorked,
} from '@film-crew/domain/timesheets/person-totals'
import type {
  ExportFilter,
  PersonTotals,
} from '@film-crew/domain/timesheets/timesheet-contract'

import { Figure, FigureRow } from '@/components/data/figure.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Table } from '@/components/data/table.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Card, Section } from '@/components/layout/section.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useRead } from '@/hooks/use-read.ts'
import type { TableColumn } from '@/components/data/table.tsx'
import type { ListRowProps } from '@/components/data/list-row.tsx'

const NONE_LOGGED = (
  <View>
    <StatusTag icon="alert-circle-outline" label="None logged" tone="warn" />
  </View>
)

const figure = (
  title: string,
  cell: (one: PersonTotals) => ReactNode,
): TableColumn<PersonTotals> => ({ title, cell, isFigure: true })

const COLUMNS: TableColumn<PersonTotals>[] = [
  { title: 'Person', cell: (one) => one.name, share: 2 },
  { title: 'Department', cell: (one) => one.department ?? '' },
  figure('Days', (one) => (one.dayCount ? String(one.dayCount) : NONE_LOGGED)),
  figure('Worked', (one) => formatDuration(one.workedMinutes)),
  figure('Overtime', (one) => formatDuration(one.overtimeMinutes)),
  figure('Worked adjustment', (one) =>
    formatAdjustment(one.workedAdjustmentMinutes),
  ),
  figure('Overtime adjustment', (one) =>
    formatAdjustment(one.overtimeAdjustmentMinutes),
  ),
]

function asListRow(one: PersonTotals): ListRowProps {
  const adjusted = formatAdjustment(one.workedAdjustmentMinutes)
  return {
    title: one.name,
    detail: [
      one.dayCount > 0 && counted(one.dayCount, 'day'),
      totalOvertime(one) !== 0 &&
        `${formatMinutes(totalOvertime(one))} overtime`,
      adjusted && `includes ${adjusted} adjusted`,
    ]
      .filter(Boolean)
      .join(' · '),
    tags: one.dayCount === 0 && NONE_LOGGED,
    trailing: <Text kind="strong">{formatMinutes(totalWorked(one))}</Text>,
  }
}

/** What the files will hold, to check before they go to payroll. */
export function TotalsPreview({ filter }: { filter: ExportFilter }): ReactNode {
  return (
    <WhenRead reading={useRead('exportTotals', filter)}>
      {({ isClosed, people }) => {
        const all = sumTotals(people)
        const blanks = people.filter(({ dayCount }) => dayCount === 0).length
        return (
          <Section
            title="Totals per person"
            action={
              isClosed ? (
                <StatusTag
                  icon="lock-closed-outline"
                  label="As closed"
                  tone="good"
                />
              ) : (
                <StatusTag
                  icon="lock-open-outline"
                  label="As they stand"
                  tone="neutral"
                />
              )
            }
          >
            {people.length === 0 ? (
              <NothingHere
                icon="time-outline"
                message="No days logged on these dates."
              />
            ) : (
              <>
                <Card tinted>
                  <FigureRow>
                    <Figure
                      label="Total worked"
                      value={formatMinutes(totalWorked(all))}
                    />
                    <Figure
                      label="Total overtime"
                      value={formatMinutes(totalOvertime(all))}
                    />
                    <Figure
                      label="People with days"
                      value={`${people.length - blanks} of ${people.length}`}
                    />
                  </FigureRow>
                </Card>
                <Table
                  label="Totals per person"
                  columns={COLUMNS}
                  rows={people}
                  keyOf={({ id }) => id}
                  asListRow={asListRow}
                />
              </>
            )}
          </Section>
        )
      }}
    </WhenRead>
  )
}
