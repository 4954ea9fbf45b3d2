import type { ReactNode } from 'react'

import { formatDifference } from '@film-crew/domain/hours/differences'
import { excerptOf } from '@film-crew/domain/text'
import type { Adjustment } from '@film-crew/domain/periods/period'

import { Table } from '@/components/data/table.tsx'
import {
  formatClosedDay,
  formatDifferences,
} from '@/lib/closing/request-lines.ts'
import type { TableColumn } from '@/components/data/table.tsx'

const authorOf = ({ byName }: Adjustment): string => byName ?? 'The office'

const COLUMNS: TableColumn<Adjustment>[] = [
  { title: 'Person', share: 2, cell: ({ userName }) => userName },
  { title: 'Day', share: 2, cell: ({ date }) => formatClosedDay(date) },
  { title: 'Shoot', share: 2, cell: ({ shootName }) => shootName },
  { title: 'Reason', share: 4, cell: ({ reason }) => excerptOf(reason) },
  { title: 'By', share: 2, cell: authorOf },
  {
    title: 'Worked',
    isFigure: true,
    cell: ({ workedMinutes }) => formatDifference(workedMinutes),
  },
  {
    title: 'Overtime',
    isFigure: true,
    cell: ({ overtimeMinutes }) => formatDifference(overtimeMinutes),
  },
]

export function AdjustmentTable({
  adjustments,
}: {
  adjustments: Adjustment[]
}): ReactNode {
  return (
    <Table
      label="Adjustments"
      columns={COLUMNS}
      rows={adjustments}
      keyOf={({ id }) => String(id)}
      asListRow={(one) => ({
        title: `${one.userName}, ${formatClosedDay(one.date)}`,
        detail: `${formatDifferences(one)}\n${authorOf(one)}: ${excerptOf(one.reason)}`,
      })}
    />
  )
}
