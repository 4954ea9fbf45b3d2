import { createContext, useContext } from 'react'

import type { ReadReply } from '@film-crew/domain/reads'

import type { QueueEntry } from '@/lib/queue/queue-entry.ts'
import type { Reading } from '@/hooks/use-read.ts'

export type VehicleRecord = ReadReply<'vehicle'>

export interface OpenRecord {
  id: string
  reading: Reading<VehicleRecord>
  /** The user's own entries about this vehicle. */
  entries: QueueEntry[]
}

export const RecordContext = createContext<OpenRecord | null>(null)

export function useOpenRecord(): OpenRecord {
  const record = useContext(RecordContext)
  if (!record) throw new Error('This tab belongs in a vehicle’s record')
  return record
}
