import { useState } from 'react'
import type { ReactNode } from 'react'

import { formatDifference } from '@film-crew/domain/hours/differences'
import { excerptOf } from '@film-crew/domain/text'
import type { Adjustment } from '@film-crew/domain/periods/period'

import { Table } from '@/components/data/table.tsx'
import { Button } from '@/components/ui/button.tsx'
import {
  formatClosedDay,
  formatDifferences,
} from '@/lib/closing/request-lines.ts'
import type { TableColumn } from '@/components/data/table.tsx'

/** A recalculation can make thousands. */
const ROWS_AT_ONCE = 50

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
  const [shown, setShown] = useState(ROWS_AT_ONCE)
  const hidden = adjustments.length - shown
  return (
    <>
      <Table
        label="Adjustments"
        columns={COLUMNS}
        rows={adjustments.slice(0, shown)}
        keyOf={({ id }) => String(id)}
        asListRow={(one) => ({
          title: `${one.userName}, ${formatClosedDay(one.date)}`,
          detail: `${formatDifferences(one)}\n${authorOf(one)}: ${excerptOf(one.reason)}`,
        })}
      />
      {hidden > 0 && (
        <Button
          kind="quiet"
          label={`Show more (${hidden} left)`}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </>
  )
}
