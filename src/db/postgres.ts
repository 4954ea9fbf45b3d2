import { SILENT_COMMAND_MS, createPool } from './pool.ts'
import type { Connection } from './pool.ts'

const COMMAND_NAME = 'film-crew command'
const WATCH_EVERY_MS = 1000

// PostgreSQL's own idle time-out would miss a command stopped in the middle of a message,
// and would end a slow backup that is in nobody's way.
const END_SILENT_BLOCKERS = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and application_name = '${COMMAND_NAME}'
    and wait_event_type = 'Client' and state_change < now() - interval '${SILENT_COMMAND_MS} ms'
    and pid in (select unnest(pg_blocking_pids(pid)) from pg_stat_activity where wait_event_type = 'Lock')`

export function connectPostgres(url: string, isServer: boolean): Connection {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 15_000,
    application_name: isServer ? 'film-crew server' : COMMAND_NAME,
  }
  const pool = createPool(config)
  if (!isServer) return { pool, close: () => pool.end() }

  // A connection of its own, since the waiting requests may hold all the others.
  const watcher = createPool({ ...config, max: 1 })
  const timer = setInterval(() => {
    // When the database is down, the requests report it.
    if (watcher.idleCount === watcher.totalCount)
      watcher.query(END_SILENT_BLOCKERS).catch(() => undefined)
  }, WATCH_EVERY_MS)
  return {
    pool,
    close: async () => {
      await pool.end()
      clearInterval(timer)
      await watcher.end()
    },
  }
}
