import { useState } from 'react'
import type { ReactNode } from 'react'

import { counted } from '@film-crew/domain/text'
import type { Match } from '@film-crew/domain/imports/import-contract'
import type {
  ImportCheck,
  RowChange,
} from '@film-crew/domain/imports/import-schemas'

import { Figure, FigureRow } from '@/components/data/figure.tsx'
import { Table } from '@/components/data/table.tsx'
import { Card, Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import { formatFields, headerOfProblem } from '@/lib/imports/import-form.ts'

const FIRST_ROWS = 10
const MORE_ROWS = 100

interface ListProps<TRow> {
  title: string
  rows: TRow[]
  /** How many there are, listed or not. */
  total: number
  children: (shown: TRow[]) => ReactNode
}

function ShortList<TRow>({
  title,
  rows,
  total,
  children,
}: ListProps<TRow>): ReactNode {
  const [count, setCount] = useState(FIRST_ROWS)
  if (rows.length === 0) return null
  return (
    <Section title={title}>
      {children(rows.slice(0, count))}
      {count < rows.length ? (
        <Button
          kind="quiet"
          label="Show more"
          spokenLabel={`Show more: ${title}`}
          onPress={() => setCount(count + MORE_ROWS)}
        />
      ) : (
        total > rows.length && (
          <Text kind="small" ink="muted">
            … and {counted(total - rows.length, 'more', 'more')}
          </Text>
        )
      )}
    </Section>
  )
}

export function CheckSummary({
  check,
  stored,
}: {
  check: ImportCheck
  stored: boolean
}): ReactNode {
  const figure = (count: number): string => count.toLocaleString('en')
  return (
    <Card tinted>
      <FigureRow>
        <Figure
          label={stored ? 'Added' : 'To add'}
          value={figure(check.added)}
        />
        <Figure
          label={stored ? 'Changed' : 'To change'}
          value={figure(check.changed)}
        />
        <Figure label="Unchanged" value={figure(check.unchanged)} />
        {check.problemCount > 0 && (
          <Figure
            label="Problems"
            value={figure(check.problemCount)}
            ink="urgent"
            icon="alert-circle-outline"
          />
        )}
      </FigureRow>
    </Card>
  )
}

function ChangeTag({ isNew }: RowChange): ReactNode {
  return isNew ? (
    <StatusTag icon="add" label="New" tone="good" />
  ) : (
    <StatusTag icon="create-outline" label="Changed" tone="accent" />
  )
}

export function CheckLists({
  check,
  headers,
}: {
  check: ImportCheck
  headers: Match[]
}): ReactNode {
  return (
    <>
      <ShortList
        title="Problems"
        rows={check.problems}
        total={check.problemCount}
      >
        {(rows) => (
          <Table
            label="Problems"
            rows={rows}
            keyOf={({ row, column }) => `${row} ${column}`}
            columns={[
              { title: 'Row', cell: ({ row }) => String(row) },
              {
                title: 'Column',
                share: 2,
                cell: (one) => headerOfProblem(one, headers),
              },
              { title: 'Problem', share: 6, cell: ({ message }) => message },
            ]}
            asListRow={(one) => ({
              title: [`Row ${one.row}`, headerOfProblem(one, headers)]
                .filter(Boolean)
                .join(' · '),
              detail: one.message,
            })}
          />
        )}
      </ShortList>
      <ShortList
        title="Left as it is"
        rows={check.notes}
        total={check.notes.length}
      >
        {(notes) =>
          notes.map((note) => (
            <Text key={note} kind="small">
              {note}
            </Text>
          ))
        }
      </ShortList>
      <ShortList
        title="Changes"
        rows={check.changes}
        total={check.added + check.changed}
      >
        {(rows) => (
          <Table
            label="Changes"
            rows={rows}
            keyOf={({ row }) => String(row)}
            columns={[
              { title: 'Record', share: 3, cell: ({ key }) => key },
              { title: 'Name', share: 3, cell: ({ name }) => name },
              {
                title: 'Change',
                share: 4,
                cell: (one) =>
                  one.isNew ? (
                    <ChangeTag {...one} />
                  ) : (
                    <Text kind="small" className="py-2">
                      {formatFields(one)}
                    </Text>
                  ),
              },
            ]}
            asListRow={(one) => ({
              title: one.key,
              detail: [one.name, formatFields(one)].filter(Boolean).join('\n'),
              tags: <ChangeTag {...one} />,
            })}
          />
        )}
      </ShortList>
    </>
  )
}
