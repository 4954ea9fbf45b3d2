import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

/** The time, kept fresh: an app left open overnight must not think that it is still yesterday. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date())
  useEffect(() => {
    const refresh = (): void => setNow(new Date())
    const timer = setInterval(refresh, 60_000)
    const foreground = AppState.addEventListener('change', refresh)
    return () => {
      clearInterval(timer)
      foreground.remove()
    }
  }, [])
  return now
}
