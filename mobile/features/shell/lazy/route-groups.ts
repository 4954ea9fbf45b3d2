import type { ComponentType } from 'react'

import { createSignal } from '@/lib/signal.ts'
import type { Signal } from '@/lib/signal.ts'

type Routes = (file: string) => { default: ComponentType }

/** Routes that the web build downloads together, after its first screen. */
export interface RouteGroup {
  routes: Signal<Routes | 'failed' | null>
  load: () => Promise<void>
}

function routeGroup(download: () => Promise<{ routes: Routes }>): RouteGroup {
  const routes = createSignal<Routes | 'failed' | null>(null)
  return {
    routes,
    load: async () => {
      if (routes.get() === 'failed') routes.set(null)
      routes.set((await download().catch(() => null))?.routes ?? 'failed')
    },
  }
}

export const officeRoutes = routeGroup(() => import('./office-routes.ts'))
export const gearRoutes = routeGroup(() => import('./gear-routes.ts'))
