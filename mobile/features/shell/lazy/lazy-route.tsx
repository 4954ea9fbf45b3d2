import { useRouteNode } from 'expo-router/build/Route'
import { useEffect } from 'react'
import type { ReactNode } from 'react'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { OFFLINE_MESSAGE, Spinner } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { useSignal } from '@/hooks/use-signal.ts'
import { demandUpdate } from '@/lib/install/updates'
import { gearRoutes, officeRoutes } from './route-groups.ts'

/** On the web, metro.config.js gives the router this in place of each route that is downloaded later. */
export default function LazyRoute(): ReactNode {
  const file = useRouteNode()?.contextKey.replace('/(app)', '') ?? ''
  const group = file.startsWith('./admin/') ? officeRoutes : gearRoutes
  const routes = useSignal(group.routes)
  useEffect(() => void group.load(), [group])
  useEffect(() => {
    // An upgraded server no longer has this release's files.
    if (routes === 'failed') demandUpdate()
  }, [routes])

  if (!routes) return <Spinner />
  if (routes === 'failed')
    return (
      <Page title="Film Crew">
        <NothingHere icon="cloud-offline-outline" message={OFFLINE_MESSAGE}>
          <Button label="Try again" kind="quiet" onPress={group.load} />
        </NothingHere>
      </Page>
    )
  const Screen = routes(file).default
  return <Screen />
}
