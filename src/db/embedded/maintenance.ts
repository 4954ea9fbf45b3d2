import type pg from 'pg'

/** The work that autovacuum and the checkpointer would do, as short statements. */
export async function selectDueChores(pool: pg.Pool): Promise<string[]> {
  await pool.query('select pg_stat_force_next_flush()')
  // The caps keep each vacuum short however large its table grows.
  const { rows } = await pool.query<{ chore: string }>(`
    select format('%s %s', chore, relid::regclass) as chore
    from pg_stat_user_tables join pg_class on pg_class.oid = relid,
      lateral (values
        ('vacuum', n_dead_tup > least(50 + reltuples * 0.2, 20000)
          or n_ins_since_vacuum > least(1000 + reltuples * 0.2, 20000)
          or age(relfrozenxid) > 100000000),
        ('analyze', schemaname = 'public' and (n_mod_since_analyze > 50 + reltuples * 0.1
          or (reltuples < 0 and pg_relation_size(relid) > 65536)))
      ) as chores (chore, due)
    where due
    union all
    select format('vacuum %s', oid::regclass) from pg_class
    where relnamespace = 'pg_catalog'::regnamespace and relkind = 'r' and age(relfrozenxid) > 100000000`)
  return rows.map(({ chore }) => chore)
}

/** Until a checkpoint the log only grows, and a start after a crash has to replay all of it. */
export async function isCheckpointDue(pool: pg.Pool): Promise<boolean> {
  const { rowCount } = await pool.query(`
    select from pg_control_checkpoint()
    where pg_current_wal_lsn() - redo_lsn > case
      when checkpoint_time < now() - interval '15 minutes' then 8192 else 16 * 1024 * 1024 end`)
  return rowCount === 1
}
