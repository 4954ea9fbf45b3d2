import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'

export function LostScreen(): ReactNode {
  return (
    <Page title="Not found" back={false}>
      <NothingHere
        icon="help-circle-outline"
        message="This link leads nowhere in Film Crew."
      >
        <Button
          label="Go to Home"
          kind="quiet"
          onPress={() => router.replace('/')}
        />
      </NothingHere>
    </Page>
  )
}
