import type { ReactNode } from 'react'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import type { Reading } from '@/hooks/use-read.ts'

/** Stands in for a record's page while it loads, or says why there is none. */
export function MissingRecord({
  what,
  reading,
}: {
  what: string
  reading: Reading<unknown>
}): ReactNode {
  return (
    <Page title={what}>
      <WhenRead reading={reading}>
        {() => (
          <NothingHere
            icon="help-circle-outline"
            message={`${what} not found`}
          />
        )}
      </WhenRead>
    </Page>
  )
}
