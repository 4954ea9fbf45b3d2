import pg from 'pg'

import type { SavedTable } from './backup-format.ts'

// Nothing here names the product's tables: whatever the migrations made is saved and loaded.

const PAGE_ROWS = 2000
const quote = pg.escapeIdentifier

/** So that a value's text means the same on every server. */
export const PLAIN_TEXT_SETTINGS = `
  set local search_path = public; set local datestyle = 'ISO, YMD'; set local timezone = 'UTC';
  set local intervalstyle = 'postgres'; set local extra_float_digits = 3; set local statement_timeout = 0`

export interface TableShape {
  name: string
  columns: { name: string; type: string; sequence: string | null }[]
}

export async function selectTableShapes(
  client: pg.ClientBase,
): Promise<TableShape[]> {
  const { rows } = await client.query<TableShape>(`
    select relname as name, json_agg(json_build_object(
        'name', attname, 'type', format_type(atttypid, atttypmod),
        'sequence', pg_get_serial_sequence(attrelid::regclass::text, attname)
      ) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`)
  return rows
}

/** Pages of lines. Call it in a transaction. */
export async function* selectLines(
  client: pg.ClientBase,
  { name, columns }: TableShape,
): AsyncGenerator<string[]> {
  const texts = columns.map((column) => `${quote(column.name)}::text`)
  await client.query(
    `declare saved no scroll cursor for select array_to_json(array[${texts.join()}])::text as line from ${quote(name)}`,
  )
  for (;;) {
    const { rows } = await client.query<{ line: string }>(
      `fetch ${PAGE_ROWS} from saved`,
    )
    if (rows.length === 0) break
    yield rows.map(({ line }) => line)
  }
  await client.query('close saved')
}

export async function hasRows(
  client: pg.ClientBase,
  table: string,
): Promise<boolean> {
  await client.query(`lock table ${quote(table)}`)
  const { rowCount } = await client.query(`select from ${quote(table)} limit 1`)
  return rowCount === 1
}

async function runEach(
  client: pg.ClientBase,
  statements: string[],
): Promise<void> {
  for (const statement of statements) await client.query(statement)
}

/** Undoes the migrations of a database that holds nothing. Extensions stay, since an administrator may have had to add them. */
export async function dropEverything(client: pg.ClientBase): Promise<void> {
  const { rows } = await client.query<{ statement: string }>(`
    select format('drop %s if exists %s cascade', type, identity) as statement
    from pg_depend as own, pg_identify_object(classid, objid, 0)
    where refclassid = 'pg_namespace'::regclass and refobjid = 'public'::regnamespace
      and type in ('table', 'view', 'materialized view', 'type', 'function', 'sequence')
      and not exists (select from pg_depend where (classid, objid) = (own.classid, own.objid) and deptype in ('e', 'i'))`)
  await runEach(client, [
    ...rows.map(({ statement }) => statement),
    'drop schema if exists drizzle, journal cascade',
  ])
}

/** Tables can then be loaded in any order, and fast. Putting the keys back checks every row. */
export async function withoutKeysAndTriggers(
  client: pg.ClientBase,
  load: () => Promise<void>,
): Promise<void> {
  const { rows } = await client.query<{ off: string; on: string }>(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as off,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as on
    from pg_constraint where connamespace = 'public'::regnamespace and contype = 'f'
    union all
    select format('alter table %I disable trigger user', tablename), format('alter table %I enable trigger user', tablename)
    from pg_tables where schemaname = 'public'
    union all
    select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
    from pg_index join pg_class on pg_class.oid = indexrelid
    where relnamespace = 'public'::regnamespace and not indisunique and not indisexclusion`)
  await runEach(
    client,
    rows.map(({ off }) => off),
  )
  await load()
  await runEach(
    client,
    rows.map(({ on }) => on),
  )
}

/** Replaces whatever rows a migration put there, and returns how many went in. */
export async function loadLines(
  client: pg.ClientBase,
  shape: TableShape,
  saved: SavedTable,
  pages: AsyncIterable<string[]>,
): Promise<number> {
  const table = quote(shape.name)
  const values = shape.columns.map(
    ({ name, type }) => `(line ->> ${saved.columns.indexOf(name)})::${type}`,
  )
  const insert = `
    insert into ${table} (${shape.columns.map(({ name }) => quote(name)).join()}) overriding system value
    select ${values.join()} from jsonb_array_elements($1) as line`
  await client.query(`truncate ${table}`)
  let count = 0
  for await (const page of pages)
    count += (await client.query(insert, [`[${page.join()}]`])).rowCount ?? 0
  for (const { name, sequence } of shape.columns) {
    if (sequence)
      await client.query(
        `select setval($1, max(${quote(name)})) from ${table}`,
        [sequence],
      )
  }
  return count
}
