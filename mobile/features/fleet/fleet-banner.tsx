import type { ReactNode } from 'react'

export function FleetBanner(): ReactNode {
  return null
}
