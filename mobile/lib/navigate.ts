import { router } from 'expo-router'

import { PERIOD_CLOSED } from '@film-crew/domain/periods/period'
import { NOT_ALLOWED } from '@film-crew/domain/refusal'

import { mayHaveArrived } from './queue/queue-entry.ts'
import { createSignal } from './signal.ts'
import type { QueueEntry } from './queue/queue-entry.ts'

export const REQUEST_PATH = '/hours/request'

/** Where Back leads instead, from a screen that a link or a reload opened without its parent. */
export const pathAbove = createSignal<string | undefined>(undefined)

/** A screen opened by a link may have nothing beneath it. */
export function leaveScreen(): void {
  const above = pathAbove.get()
  if (above) router.replace(above)
  else if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** Where a failed entry can be edited and retried, if anywhere. */
export function retryPathOf(entry: QueueEntry): string | undefined {
  const { formPath, slot, failure } = entry
  if (failure?.clashes) return `/settings/clash?retry=${slot}`
  // Its form would not open, and no edit would help.
  if (failure?.code === NOT_ALLOWED) return undefined
  if (!formPath || mayHaveArrived(entry)) return undefined
  return `${formPath}${formPath.includes('?') ? '&' : '?'}retry=${slot}`
}

/** Where an entry that a closed period refused becomes a request to the office. */
export function requestPathOf({
  type,
  slot,
  failure,
}: QueueEntry): string | undefined {
  return failure?.code === PERIOD_CLOSED && type.startsWith('workday.')
    ? `${REQUEST_PATH}?retry=${slot}`
    : undefined
}

export function openForRetry(entry: QueueEntry): void {
  router.push(requestPathOf(entry) ?? retryPathOf(entry) ?? '/settings')
}
