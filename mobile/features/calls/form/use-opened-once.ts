import { useIsFetching } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

const FILLED_FROM = ['call', 'callPlanning', 'shoots']
const PATIENCE_MS = 1500

/** A form is filled in once, so it waits briefly for answers fresher than those in memory. */
export function useOpenedOnce(isAtHand: boolean): boolean {
  const [hasOpened, setHasOpened] = useState(false)
  const isFetching =
    useIsFetching({
      predicate: ({ queryKey }) => FILLED_FROM.includes(String(queryKey[0])),
    }) > 0
  useEffect(() => {
    if (!isAtHand) return
    const timer = setTimeout(
      () => setHasOpened(true),
      isFetching ? PATIENCE_MS : 0,
    )
    return () => clearTimeout(timer)
  }, [isAtHand, isFetching])
  return hasOpened
}
