import { useEffect } from 'react'

import { useSignedIn } from '@/hooks/use-session.ts'
import { gearRoutes } from './route-groups.ts'

/** Loads the van and gear screens for those who may open them, so that no tap waits for them. */
export function useGearRoutes(): void {
  const isNeeded = useSignedIn().stored.permissions.some(
    (permission) => permission !== 'hours' && permission !== 'office',
  )
  useEffect(() => {
    if (isNeeded) void gearRoutes.load()
  }, [isNeeded])
}
