import { useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import type { ReactNode } from 'react'

import { useEntriesOnOpening } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { withDeclines } from '@/lib/hours/day-calls.ts'
import { DayEditor } from './day-editor.tsx'

export function OwnDayScreen(): ReactNode {
  const { call: callId } = useLocalSearchParams<{ call?: string }>()
  const queued = useEntriesOnOpening()
  const { remembered, state } = useRead('myCalls', {}, { forPicker: true })
  const requests = useRead('myRequests', {}).remembered?.requests
  const calls = useMemo(
    () => remembered && withDeclines(remembered.calls, queued),
    [remembered, queued],
  )
  return (
    <DayEditor
      calls={calls}
      call={calls?.find(({ id }) => id === callId)}
      areCallsLoading={state === 'loading'}
      requests={requests?.filter((request) => request.state === 'waiting')}
    />
  )
}
