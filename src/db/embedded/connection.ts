import { setTimeout as sleep } from 'node:timers/promises'

import { createPool } from '../pool.ts'
import { openEmbedded } from './folder-owner.ts'
import { EMBEDDED_POOL, createOwnerPool } from './owner-pool.ts'
import type { Connection } from '../pool.ts'
import type { EmbeddedOptions } from './folder-owner.ts'

const OWNER_HANDOVER_TRIES = 20

export async function connectEmbedded(
  dataFolder: string,
  options: EmbeddedOptions,
  triesLeft = OWNER_HANDOVER_TRIES,
): Promise<Connection & { isBorrowed: boolean }> {
  const embedded = await openEmbedded(dataFolder, options)
  const pool = embedded.openWire
    ? createOwnerPool(embedded.openWire)
    : createPool({ ...EMBEDDED_POOL, host: embedded.socketFolder })
  const close = (): Promise<void> => pool.end().then(embedded.close)
  try {
    await pool.query('select 1')
    return { pool, isBorrowed: !embedded.openWire, close }
  } catch (error) {
    await close()
    // The owner was another command, and has just finished.
    if (triesLeft === 0) throw error
    await sleep(250)
    return connectEmbedded(dataFolder, options, triesLeft - 1)
  }
}
