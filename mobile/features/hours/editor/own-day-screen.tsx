import { useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import type { ReactNode } from 'react'

import { useEntriesOnOpening } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { DayEditor } from './day-editor.tsx'

export function OwnDayScreen(): ReactNode {
  const { call: callId } = useLocalSearchParams<{ call?: string }>()
  const queued = useEntriesOnOpening()
  const reading = useRead('myCalls', {})
  const requests = useRead('myRequests', {}).remembered?.requests
  const calls = useMemo(
    () =>
      reading.data?.calls.filter(
        ({ id }) =>
          !queued.some(
            ({ type, payload }) => type === 'call.decline' && payload.id === id,
          ),
      ),
    [reading.data, queued],
  )
  return (
    <DayEditor
      calls={calls}
      // One that was just tapped still opens if the signal has dropped since.
      call={reading.remembered?.calls.find(({ id }) => id === callId)}
      areCallsLoading={reading.state === 'loading'}
      requests={requests?.filter(({ state }) => state === 'waiting')}
    />
  )
}
