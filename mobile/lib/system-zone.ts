import { getCalendars } from 'expo-localization'

import { offsetInZone, setDeviceOffsets } from '@film-crew/domain/time-zone'

/** One screen asks hundreds of times. */
const FRESH_FOR_MS = 1000

let zone = { name: null as string | null, readAt: -Infinity }

/** Hermes keeps the zone that it started in, so after a journey its "now" would be hours off. */
export function followSystemZone(): void {
  setDeviceOffsets((moment) => {
    if (Math.abs(Date.now() - zone.readAt) > FRESH_FOR_MS)
      zone = { name: getCalendars()[0].timeZone, readAt: Date.now() }
    return zone.name
      ? offsetInZone(zone.name, moment.getTime())
      : 0 - moment.getTimezoneOffset()
  })
}
