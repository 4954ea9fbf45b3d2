import pg from 'pg'
import type { Duplex } from 'node:stream'

import { createPool } from '../pool.ts'
import type { OpenWire } from './wire-relay.ts'

export const EMBEDDED_POOL = {
  port: 5432,
  user: 'postgres',
  ssl: false,
  max: 1,
  idleTimeoutMillis: 0,
}

/** Only a bug would leave the owner's own transaction open for so long. */
const SILENT_OWNER_MS = 30_000
/** Far more than the product has; only lists of changing length could reach it. */
const STATEMENT_LIMIT = 500

/**
 * Names each statement, so that it is parsed and planned once. In WebAssembly that is most of a short query's time.
 * Only the owner does: a passing command would leave its statements behind in the one session.
 */
class PreparingClient extends pg.Client {
  private readonly names = new Map<string, string>()

  override query(...[config, values, callback]: unknown[]): never {
    if (typeof config === 'object' || Array.isArray(values)) {
      const query = (
        typeof config === 'string' ? { text: config } : config
      ) as pg.QueryConfig
      const hasValues = Array.isArray(values) && values.length > 0
      const { names } = this
      if (hasValues && !names.has(query.text) && names.size < STATEMENT_LIMIT)
        names.set(query.text, `s${names.size}`)
      config = { ...query, name: names.get(query.text) }
    }
    return Reflect.apply(super.query, this, [config, values, callback]) as never
  }
}

/** Adds what `pg` calls on a socket besides reading and writing. */
function asSocket(stream: Duplex): Duplex {
  const ignore = (): void => undefined
  return Object.assign(stream, {
    connect: () => process.nextTick(() => stream.emit('connect')),
    setNoDelay: ignore,
    ref: ignore,
    unref: ignore,
  })
}

/** The one connection of the process that runs the database, which needs no socket. */
export function createOwnerPool(openWire: OpenWire): pg.Pool {
  return createPool({
    ...EMBEDDED_POOL,
    Client: PreparingClient,
    stream: () => asSocket(openWire(SILENT_OWNER_MS)),
    // The pool replaces its connection after an error, but the session stays the same.
    onConnect: (client) => client.query('deallocate all'),
  })
}
