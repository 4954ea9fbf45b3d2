import pg from 'pg'

export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool(config)
  // A dropped connection fails its query and is replaced. With no listener it would end the process.
  const ignore = (): void => undefined
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))
  return pool
}

/** How long a command that has gone silent, as after Ctrl-Z, may keep others waiting. Phones wait 15 s. */
export const SILENT_COMMAND_MS = 4000

export interface Connection {
  pool: pg.Pool
  close: () => Promise<void>
}
