import type { ReactNode } from 'react'

/** A native build has nothing to install. */
export function InstallFrame({ children }: { children: ReactNode }): ReactNode {
  return children
}
