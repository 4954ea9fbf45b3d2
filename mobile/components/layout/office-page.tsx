import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { Page } from './page.tsx'
import type { PageProps } from './page.tsx'

/** One of the office's main pages. Beside the sidebar it needs no Back, and its + moves to the header. */
export function OfficePage({ add, actions, ...page }: PageProps): ReactNode {
  if (!useIsWide()) return <Page {...page} actions={actions} add={add} />
  return (
    <Page
      {...page}
      wide
      back={false}
      actions={
        <>
          {actions}
          {add && <Button icon="add" className="mx-2" {...add} />}
        </>
      }
    />
  )
}
