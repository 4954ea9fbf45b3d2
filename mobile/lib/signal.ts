/** A value that lives outside React, and that screens can watch. */
export interface Signal<TValue> {
  get: () => TValue
  set: (value: TValue) => void
  subscribe: (listener: () => void) => () => void
}

export function createSignal<TValue>(initial: TValue): Signal<TValue> {
  let current = initial
  const listeners = new Set<() => void>()
  return {
    get: () => current,
    set: (value) => {
      current = value
      for (const listener of [...listeners]) listener()
    },
    subscribe: (listener) => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
