import { setTimeout as sleep } from 'node:timers/promises'

import { createPool } from '../pool.ts'
import { openEmbedded } from './folder-owner.ts'
import { OWNER_NAME } from './folder-socket.ts'
import { PREPARING_POOL } from './preparing-client.ts'
import type { Connection } from '../pool.ts'
import type { EmbeddedOptions } from './folder-owner.ts'

const OWNER_HANDOVER_TRIES = 20

export const EMBEDDED_POOL = {
  port: 5432,
  user: 'postgres',
  ssl: false,
  max: 1,
  idleTimeoutMillis: 0,
}

export async function connectEmbedded(
  dataFolder: string,
  options: EmbeddedOptions,
  triesLeft = OWNER_HANDOVER_TRIES,
): Promise<Connection & { isBorrowed: boolean }> {
  const embedded = await openEmbedded(dataFolder, options)
  const pool = createPool({
    ...EMBEDDED_POOL,
    host: embedded.socketFolder,
    application_name: embedded.isOwner ? OWNER_NAME : 'command',
    ...(embedded.isOwner && PREPARING_POOL),
  })
  const close = (): Promise<void> => pool.end().then(embedded.close)
  try {
    await pool.query('select 1')
    return { pool, isBorrowed: !embedded.isOwner, close }
  } catch (error) {
    await close()
    // The owner was another command, and has just finished.
    if (triesLeft === 0) throw error
    await sleep(250)
    return connectEmbedded(dataFolder, options, triesLeft - 1)
  }
}
