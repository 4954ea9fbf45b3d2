import { useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import type { ReactNode } from 'react'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { useRead } from '@/hooks/use-read.ts'
import { DayEditor } from './day-editor.tsx'

/** The editor for the day of the person `userId`. */
export function OfficeDayScreen(): ReactNode {
  const params = useLocalSearchParams<{ userId?: string; call?: string }>()
  const people = useRead('accounts', {}, { forPicker: true })
  const person = people.remembered?.people.find(
    ({ id }) => id === params.userId,
  )
  const called = useRead(
    'call',
    { id: params.call ?? '' },
    { enabled: params.call !== undefined },
  )
  const call = called.remembered?.call
  const calls = useMemo(() => (call ? [call] : []), [call])

  // Hours are never entered for someone whom the screen can't name.
  if (!person)
    return (
      <Page title="Someone’s day" blue>
        <WhenRead reading={people}>
          {() => (
            <NothingHere icon="person-outline" message="No such person." />
          )}
        </WhenRead>
      </Page>
    )
  return (
    <DayEditor
      person={person}
      calls={calls}
      call={call}
      areCallsLoading={params.call !== undefined && called.state === 'loading'}
    />
  )
}
