import { localDateOf } from '@film-crew/domain/calendar'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { useRead } from './use-read.ts'

export interface KnownFleet {
  /** Undefined when the list has not been read since the app started. */
  vehicles: Vehicle[] | undefined
  today: string
  loading: boolean
  /** The server has just confirmed it. */
  live: boolean
}

/** The fleet as last read, for forms, which open with no signal too. */
export function useKnownFleet(): KnownFleet {
  const { state, data, remembered } = useRead(
    'vehicles',
    {},
    { forPicker: true },
  )
  return {
    vehicles: remembered?.vehicles,
    today: data?.today ?? localDateOf(new Date()),
    loading: state === 'loading',
    live: state === 'ready',
  }
}
