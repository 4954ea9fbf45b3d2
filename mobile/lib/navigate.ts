import { router } from 'expo-router'

import { mayHaveArrived } from './queue/queue-entry.ts'
import type { QueueEntry } from './queue/queue-entry.ts'

/** A screen opened by a link may have nothing beneath it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** Where a failed entry can be edited and retried, if anywhere. */
export function retryPathOf(entry: QueueEntry): string | undefined {
  const { formPath, slot, failure } = entry
  if (failure?.clashes) return `/settings/clash?retry=${slot}`
  if (!formPath || mayHaveArrived(entry)) return undefined
  return `${formPath}${formPath.includes('?') ? '&' : '?'}retry=${slot}`
}

export function openForRetry(entry: QueueEntry): void {
  router.push(retryPathOf(entry) ?? '/settings')
}
