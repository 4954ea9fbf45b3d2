import { useMemo } from 'react'

import type { Call } from '@film-crew/domain/calls/call-contract'

import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { withCallEntries } from '@/lib/calls/call-entries.ts'
import type { Shown } from '@/lib/queue/apply-entries.ts'

export function useWithCallEntries(
  calls: readonly Call[] | undefined,
): Shown<Call>[] {
  const entries = useQueued('call.save', 'call.cancel')
  const shoots = useRead('shoots', {}, { forPicker: true }).remembered?.shoots
  return useMemo(
    () => withCallEntries(calls ?? [], entries, shoots ?? []),
    [calls, entries, shoots],
  )
}
