import { clsx } from 'clsx'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { Text } from '@/components/ui/text.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { ListRow } from './list-row.tsx'
import type { ListRowProps } from './list-row.tsx'

export interface TableColumn<TRow> {
  title: string
  /** A string is set as text. */
  cell: (row: TRow) => ReactNode
  /** Its share of the width; 1 by default. */
  share?: number
  isFigure?: boolean
}

interface Props<TRow> {
  label: string
  columns: readonly TableColumn<TRow>[]
  rows: readonly TRow[]
  keyOf: (row: TRow) => string
  /** The same row on a phone. */
  asListRow: (row: TRow) => Omit<ListRowProps, 'onPress'>
  onOpen?: (row: TRow) => void
}

const ROW = 'flex-row items-center gap-4 border-b border-hairline px-2'

function TableRow<TRow>({
  row,
  columns,
  onOpen,
}: Pick<Props<TRow>, 'columns' | 'onOpen'> & { row: TRow }): ReactNode {
  const open = onOpen && ((): void => onOpen(row))
  return (
    // The whole row takes a click; its first cell is the keyboard's way in.
    <Pressable
      role="row"
      tabIndex={-1}
      onPress={open}
      className={clsx(
        ROW,
        'min-h-11',
        open ? 'hover:bg-sunken' : 'cursor-auto',
      )}
    >
      {columns.map(({ title, cell, share = 1, isFigure }, index) => {
        const value = cell(row)
        const content =
          typeof value === 'string' ? (
            <Text kind={index === 0 ? 'label' : 'small'}>{value}</Text>
          ) : (
            value
          )
        return (
          <View
            key={title}
            role="cell"
            style={{ flex: share }}
            className={clsx(isFigure && 'items-end')}
          >
            {index === 0 && open ? (
              <Pressable
                role="button"
                onPress={open}
                className="min-h-11 justify-center"
              >
                {content}
              </Pressable>
            ) : (
              content
            )}
          </View>
        )
      })}
    </Pressable>
  )
}

/** A table on a wide screen, and a list on a phone. */
export function Table<TRow>(props: Props<TRow>): ReactNode {
  const { label, columns, rows, keyOf, asListRow, onOpen } = props
  if (!useIsWide()) {
    return (
      <View>
        {rows.map((row) => (
          <ListRow
            key={keyOf(row)}
            {...asListRow(row)}
            onPress={onOpen && (() => onOpen(row))}
          />
        ))}
      </View>
    )
  }
  return (
    <View role="table" aria-label={label}>
      <View role="row" className={clsx(ROW, 'min-h-9')}>
        {columns.map(({ title, share = 1, isFigure }) => (
          <View
            key={title}
            role="columnheader"
            style={{ flex: share }}
            className={clsx(isFigure && 'items-end')}
          >
            <Text kind="tag" ink="muted">
              {title}
            </Text>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <TableRow key={keyOf(row)} {...{ row, columns, onOpen }} />
      ))}
    </View>
  )
}
