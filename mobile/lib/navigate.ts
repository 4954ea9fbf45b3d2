import { router } from 'expo-router'

import type { QueueEntry } from './queue/queue-entry.ts'

/** A screen opened by a link may have nothing beneath it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function openForRetry({
  formPath = '',
  slot,
}: Pick<QueueEntry, 'formPath' | 'slot'>): void {
  router.push(`${formPath}${formPath.includes('?') ? '&' : '?'}retry=${slot}`)
}
