import { ActivityIndicator } from 'react-native'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button.tsx'
import { usePalette } from '@/hooks/use-palette.ts'
import type { Reading } from '@/hooks/use-read.ts'
import { NothingHere } from './nothing-here.tsx'

export const OFFLINE_MESSAGE =
  'No connection — showing nothing until back online'

export function Spinner(): ReactNode {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={usePalette().accent}
      style={{ padding: 32 }}
    />
  )
}

/** Shows the children once the server has answered, and otherwise why not. */
export function WhenRead<TData>({
  reading,
  children,
}: {
  reading: Reading<TData>
  children?: (data: TData) => ReactNode
}): ReactNode {
  if (reading.data !== undefined) return children?.(reading.data)
  if (reading.state === 'loading') return <Spinner />
  return (
    <NothingHere
      icon={reading.refusal ? 'alert-circle-outline' : 'cloud-offline-outline'}
      // A read is malformed only when its link is.
      message={
        reading.refusal?.status === 400
          ? 'Not found'
          : (reading.refusal?.message ?? OFFLINE_MESSAGE)
      }
    >
      <Button label="Try again" kind="quiet" onPress={reading.reload} />
    </NothingHere>
  )
}
