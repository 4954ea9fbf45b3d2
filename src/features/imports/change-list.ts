import { columnLabel } from '@film-crew/domain/imports/column-labels'
import type { RowChange } from '@film-crew/domain/imports/import-schemas'

import { shortened } from './problems.ts'

const LISTED_LIMIT = 100

interface Row {
  number: number
  key: string
  values: Record<string, unknown>
}

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no'
  return shortened(
    Array.isArray(value) ? value.join(', ') : String(value ?? ''),
  )
}

export function fieldChange(
  label: string,
  from: unknown,
  to: unknown,
): RowChange['fields'][number] {
  return { label, from: formatValue(from), to: formatValue(to) }
}

/** A field is named after its column: `weightKg` after `weight_kg`, `shootId` after `shoot`. */
export function fieldChanges(
  row: Row,
  stored: object,
  changed: object,
): RowChange['fields'] {
  return Object.entries(changed).flatMap(([field, to]) => {
    if (field === 'id') return []
    const column = field
      .replace(/Id$/, '')
      .replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)
    const label = columnLabel(column)
    // An id says nothing to a reader, so only the row's own word for the new one is shown.
    return field.endsWith('Id')
      ? { label, from: null, to: formatValue(row.values[column]) }
      : fieldChange(label, Reflect.get(stored, field), to)
  })
}

/** Counts the rows that add or change a record, and keeps the first of each to show. */
export class ChangeList {
  added = 0
  changed = 0
  readonly rows: RowChange[] = []

  noteAdded({ number, key }: Row, name = ''): void {
    if (++this.added <= LISTED_LIMIT)
      this.rows.push({ row: number, key, name, isNew: true, fields: [] })
  }

  noteChanged(
    { number, key }: Row,
    name: string,
    fields: () => RowChange['fields'],
  ): void {
    if (++this.changed <= LISTED_LIMIT)
      this.rows.push({ row: number, key, name, isNew: false, fields: fields() })
  }
}
