import pg from 'pg'

/** Far more than the product has; only lists of changing length could reach it. */
const STATEMENT_LIMIT = 500

/** Names each statement, so that it is parsed and planned once. In WebAssembly that is most of a short query's time. */
class PreparingClient extends pg.Client {
  private readonly names = new Map<string, string>()

  override query(...[config, values, ...rest]: unknown[]): never {
    const query = (
      typeof config === 'string' ? { text: config } : config
    ) as pg.QueryConfig
    const hasValues = Array.isArray(values) && values.length > 0
    if (
      hasValues &&
      !this.names.has(query.text) &&
      this.names.size < STATEMENT_LIMIT
    )
      this.names.set(query.text, `s${this.names.size}`)
    const named = { ...query, name: this.names.get(query.text) }
    return Reflect.apply(super.query, this, [named, values, ...rest]) as never
  }
}

/** For the owner's one connection. A passing command would leave its statements behind in the server's session. */
export const PREPARING_POOL: pg.PoolConfig = {
  Client: PreparingClient,
  // The pool replaces its connection after an error, but the session stays the same.
  onConnect: (client) => client.query('deallocate all'),
}
