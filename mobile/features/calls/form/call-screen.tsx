import { useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import type { ReactNode } from 'react'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useRead } from '@/hooks/use-read.ts'
import { useWithCallEntries } from '../use-calls.ts'
import { withFailedFirst } from '../../queue/failed-first.tsx'
import { CallForm } from './call-form.tsx'
import { useOpenedOnce } from './use-opened-once.ts'

function EditCall(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>()
  const retried = useRetriedEntry('call.save')?.payload
  const planningRead = useRead('callPlanning', {}, { forPicker: true })
  const shootsRead = useRead('shoots', {}, { forPicker: true })
  const callRead = useRead('call', { id: id ?? '' }, { enabled: Boolean(id) })
  const [known, shoots, saved] = [
    planningRead.remembered,
    shootsRead.remembered?.shoots,
    callRead.remembered?.call,
  ]
  const calls = useWithCallEntries(known?.calls)
  const planning = useMemo(() => known && { ...known, calls }, [known, calls])
  const withSaved = useWithCallEntries(useMemo(() => saved && [saved], [saved]))
  const call = (saved ? withSaved : calls).find((one) => one.id === id)

  const isAtHand = Boolean(planning && shoots && (!id || call || retried))
  const hasOpened = useOpenedOnce(isAtHand)
  const title = id ? 'Change call' : 'New call'
  if (hasOpened && planning && shoots && !call?.cancelledAt)
    return <CallForm {...{ title, planning, shoots, call, retried }} />

  const awaited = !planning ? planningRead : !shoots ? shootsRead : callRead
  return (
    <Page blue title={title}>
      {saved && (!call || call.cancelledAt) ? (
        <NothingHere
          icon="close-circle-outline"
          message="This call was cancelled."
        />
      ) : (
        <WhenRead<unknown> reading={awaited} />
      )}
    </Page>
  )
}

export const CallScreen = withFailedFirst(EditCall, ({ id }) => id)
