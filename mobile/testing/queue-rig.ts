import { randomUUID } from 'node:crypto'

import { createApiClient } from '@film-crew/api-client'
import { shiftDate } from '@film-crew/domain/calendar'
import type { ApiTarget } from '@film-crew/api-client'

import { openOutbox } from '@/lib/queue/outbox.ts'

export function memoryDisk(files = new Map<string, string>()) {
  return {
    files,
    // Out of order, as a real store may be.
    getAllKeys: async () => [...files.keys()].sort(),
    getItem: async (key: string) => files.get(key) ?? null,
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
