import { randomUUID } from 'node:crypto'

import { createApiClient } from '@film-crew/api-client'
import { shiftDate } from '@film-crew/domain/calendar'
import type { ApiTarget } from '@film-crew/api-client'

import { openOutbox } from '@/lib/queue/outbox.ts'
import type { NewEntry } from '@/lib/queue/queue-entry.ts'

export function memoryDisk(files = new Map<string, string>()) {
  return {
    files,
    // Out of order, as a real store may be.
    readAll: async (prefix: string): Promise<[string, string | null][]> =>
      [...files].filter(([key]) => key.startsWith(prefix)).sort(),
    setItem: async (key: string, value: string) => void files.set(key, value),
    removeItem: async (key: string) => void files.delete(key),
  }
}

/** The app's real queue and client, on a disk in memory. */
export function openPhone(
  disk: ReturnType<typeof memoryDisk>,
  user: { id: string; token: string },
  fetch: ApiTarget['fetch'],
  more: Partial<Parameters<typeof openOutbox>[0]> = {},
) {
  const api = createApiClient({ baseUrl: '', token: user.token, fetch })
  return openOutbox({
    disk,
    owner: { installationId: 'company', userId: user.id },
    newId: randomUUID,
    restoredAt: () => null,
    sendOp: api.sendOp,
    findAnswer: api.findAnswer,
    uploadPhoto: async () => undefined,
    deletePhoto: async () => undefined,
    onSent: async () => undefined,
    onRefused: () => undefined,
    ...more,
  })
}

export function dayEntry(
  daysIn: number,
  shoot:
    { shootId: string } | { shootName: string } | { sameShootAsLast: true },
  more = {},
) {
  const date = shiftDate('2026-05-04', daysIn)
  const payload = {
    id: randomUUID() as string,
    startAt: `${date}T08:00:00+02:00`,
    endAt: `${date}T18:00:00+02:00`,
    mealMinutes: 0,
    ...shoot,
    ...more,
  }
  return { type: 'workday.save', payload } as const
}

export const noSignal = () =>
  Promise.reject(new TypeError('Network request failed'))

/** A phone whose signal can be cut. */
export async function phoneWithSignal(
  user: { id: string; token: string },
  fetch: NonNullable<ApiTarget['fetch']>,
  more: Parameters<typeof openPhone>[3] = {},
) {
  const network = { signal: 'on' as 'on' | 'off' | 'loses replies' }
  const outbox = await openPhone(
    memoryDisk(),
    user,
    (url, init) =>
      network.signal === 'off'
        ? noSignal()
        : network.signal === 'on'
          ? fetch(url, init)
          : fetch(url, init).then(noSignal),
    more,
  )
  const unsent = () =>
    outbox.contents.get().entries.filter(({ state }) => state !== 'sent')
  return {
    ...outbox,
    network,
    unsent,
    /** Adds entries with no signal, then connects. Returns the states of those left. */
    enter: async (...entries: object[]) => {
      network.signal = 'off'
      for (const entry of entries) await outbox.add(entry as NewEntry)
      network.signal = 'on'
      await outbox.sendNow()
      return unsent().map(({ state }) => state)
    },
  }
}
