import { router } from 'expo-router'
import type { ReactNode } from 'react'

import {
  differenceOf,
  formatDifference,
} from '@film-crew/domain/hours/differences'
import { excerptOf } from '@film-crew/domain/text'
import type {
  DayRequest,
  WaitingRequest,
} from '@film-crew/domain/closing/closing-contract'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Table } from '@/components/data/table.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { Section } from '@/components/layout/section.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import { useRead } from '@/hooks/use-read.ts'
import {
  formatAsk,
  formatClosedDay,
  formatDifferences,
} from '@/lib/closing/request-lines.ts'
import { BLOCKED_LOOK, REQUEST_LOOKS } from './closing-looks.ts'
import type { TableColumn } from '@/components/data/table.tsx'

type Row = DayRequest & Partial<WaitingRequest>

const tagOf = ({ problem, state }: Row): ReactNode => (
  <StatusTag {...(problem ? BLOCKED_LOOK : REQUEST_LOOKS[state])} />
)

const COLUMNS: TableColumn<Row>[] = [
  { title: 'Person', share: 2, cell: ({ userName }) => userName },
  { title: 'Day', share: 2, cell: ({ date }) => formatClosedDay(date) },
  { title: 'Asks to', share: 1.5, cell: formatAsk },
  { title: 'Reason', share: 4, cell: ({ reason }) => excerptOf(reason) },
  { title: 'State', share: 2, cell: tagOf },
  {
    title: 'Worked',
    isFigure: true,
    cell: ({ before, after }) =>
      formatDifference(differenceOf(before, after).workedMinutes),
  },
  {
    title: 'Overtime',
    isFigure: true,
    cell: ({ before, after }) =>
      formatDifference(differenceOf(before, after).overtimeMinutes),
  },
]

function RequestTable({
  label,
  rows,
}: {
  label: string
  rows: Row[]
}): ReactNode {
  return (
    <Table
      label={label}
      columns={COLUMNS}
      rows={rows}
      keyOf={({ id }) => id}
      asListRow={(row) => ({
        title: `${row.userName}, ${formatClosedDay(row.date)}`,
        detail: `${formatDifferences(differenceOf(row.before, row.after))}\n${formatAsk(row)}: ${excerptOf(row.reason)}`,
        tags: tagOf(row),
      })}
      onOpen={({ id }) => router.push(`/admin/requests/${id}`)}
    />
  )
}

export function RequestsScreen(): ReactNode {
  const reading = useRead('requests', {})
  return (
    <OfficePage title="Requests" onRefresh={reading.reload}>
      <WhenRead reading={reading}>
        {({ requests, decided }) => (
          <>
            {requests.length > 0 ? (
              <RequestTable label="Waiting requests" rows={requests} />
            ) : (
              <NothingHere
                icon="chatbox-outline"
                message="No request is waiting."
              />
            )}
            {decided.length > 0 && (
              <Section title="Recently decided">
                <RequestTable label="Decided requests" rows={decided} />
              </Section>
            )}
          </>
        )}
      </WhenRead>
    </OfficePage>
  )
}
