import { getTableColumns, getTableName, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import pg from 'pg'
import type { PgTable } from 'drizzle-orm/pg-core'

import type { Db } from './dialect.ts'

/** SQL whose one parameter is many rows as JSON, which is far quicker than a parameter for each value. */
export interface BulkStatement {
  text: string
  rows: string
}

/** Runs them as part of a phone's entry, so that one record and a whole file are stored by the same SQL. */
export async function runStatements(
  db: Db,
  statements: BulkStatement[],
): Promise<void> {
  for (const { text, rows } of statements) {
    const [before = '', after = ''] = text.split('$1')
    await db.execute(sql`${sql.raw(before)}${rows}${sql.raw(after)}`)
  }
}

export type Changes<TRow> = Partial<TRow> & { id: string }

type Row = Record<string, unknown>

/** One statement for each set of fields that the rows give; undefined is not given. */
function statementsFor(
  table: PgTable,
  rows: Row[],
  toSql: (
    target: string,
    source: string,
    fields: { column: string; given: string; key: string }[],
  ) => string,
): BulkStatement[] {
  const columns = getTableColumns(table)
  const alike = new Map<string, Row[]>()
  for (const row of rows) {
    const keys = Object.keys(row)
      .filter((key) => row[key] !== undefined)
      .join()
    const group = alike.get(keys)
    if (group) group.push(row)
    else alike.set(keys, [row])
  }
  return [...alike].map(([keys, group]) => {
    const fields = keys.split(',').map((key) => {
      const column = columns[key]
      if (!column) throw new Error(`${getTableName(table)} has no ${key}`)
      return {
        key,
        column: pg.escapeIdentifier(toSnakeCase(column.name)),
        given: `given.${pg.escapeIdentifier(key)}`,
        definition: `${pg.escapeIdentifier(key)} ${column.getSQLType()}`,
      }
    })
    const source = `json_to_recordset($1) as given(${fields.map(({ definition }) => definition).join()})`
    return {
      text: toSql(pg.escapeIdentifier(getTableName(table)), source, fields),
      rows: JSON.stringify(group),
    }
  })
}

export function bulkInsert<TTable extends PgTable>(
  table: TTable,
  rows: TTable['$inferInsert'][],
): BulkStatement[] {
  return statementsFor(
    table,
    rows,
    (target, source, fields) =>
      `insert into ${target} (${fields.map(({ column }) => column).join()}) select * from ${source}`,
  )
}

/** Sets only the fields that each row gives, so that what a phone changed meanwhile in others stays. */
export function bulkUpdate<TTable extends PgTable>(
  table: TTable,
  rows: Changes<TTable['$inferInsert']>[],
): BulkStatement[] {
  return statementsFor(
    table,
    rows.filter((row) => Object.keys(row).length > 1),
    (target, source, fields) => {
      const changes = fields
        .filter(({ key }) => key !== 'id')
        .map(({ column, given }) => `${column} = ${given}`)
      return `update ${target} set ${changes.join()} from ${source} where ${target}.id = given.id`
    },
  )
}

/** Deletes the rows that have all the given values. */
export function bulkDelete<TTable extends PgTable>(
  table: TTable,
  rows: Partial<TTable['$inferInsert']>[],
): BulkStatement[] {
  return statementsFor(
    table,
    rows,
    (target, source, fields) =>
      `delete from ${target} using ${source} where ${fields.map(({ column, given }) => `${target}.${column} = ${given}`).join(' and ')}`,
  )
}
