import { useSyncExternalStore } from 'react'

import type { Signal } from '@/lib/signal.ts'

export function useSignal<TValue>(signal: Signal<TValue>): TValue {
  return useSyncExternalStore(signal.subscribe, signal.get)
}
