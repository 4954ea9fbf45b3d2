import { getTableColumns, sql } from 'drizzle-orm'
import type { Placeholder, SQL } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'

import type { Db } from './database.ts'

/** The placeholders of a statement that will be run with such values. */
export type Given<TValues> = {
  [TName in keyof TValues]: Placeholder<string, TValues[TName]>
} & { readonly _values?: TValues }

interface Statement<TResult> {
  execute: (values: Record<string, unknown>) => Promise<TResult>
}

const placeholders = new Proxy(
  {},
  { get: (_target, name: string) => sql.placeholder(name) },
)

/**
 * A statement that is built once for each connection. Drizzle takes longer to build one than the database
 * takes to run it. `build` sees placeholders and never values, so its SQL can't depend on them.
 */
export function prepared<TValues extends object, TResult>(
  build: (
    db: Db,
    given: Given<TValues>,
  ) => { prepare: (name: string) => Statement<TResult> },
): (db: Db, values: TValues) => Promise<TResult> {
  const statements = new WeakMap<object, Statement<TResult>>()
  return (db, values) => {
    let statement = statements.get(db._.session)
    if (!statement) {
      // Unnamed, since a name would not survive a pooler in front of PostgreSQL.
      statement = build(db, placeholders as Given<TValues>).prepare('')
      statements.set(db._.session, statement)
    }
    return statement.execute(values as Record<string, unknown>)
  }
}

type Columns<TTable extends PgTable> = TTable['_']['columns']

/** A value for every column that the database doesn't number itself. */
export type WholeRow<TTable extends PgTable> = {
  [
    TName in keyof Columns<TTable> &
      keyof TTable['$inferSelect'] as Columns<TTable>[TName]['_']['identity'] extends string
      ? never
      : TName
  ]: TTable['$inferSelect'][TName]
}

/** Spreads one placeholder over a table's columns, for `values` or `set`. Drizzle's own would mangle a null. */
export function columnsOf<TTable extends PgTable>(
  table: TTable,
  row: Placeholder<string, WholeRow<TTable>>,
): Record<keyof WholeRow<TTable>, SQL> {
  const entries = Object.entries(getTableColumns<PgTable>(table))
    .filter(([, column]) => !column.generatedIdentity)
    .map(([name, column]) => {
      const mapToDriverValue = (values: unknown): unknown => {
        const value = (values as Record<string, unknown>)[name]
        return value === null ? null : column.mapToDriverValue(value)
      }
      return [name, sql`${sql.param(row, { mapToDriverValue })}`]
    })
  return Object.fromEntries(entries) as Record<keyof WholeRow<TTable>, SQL>
}
