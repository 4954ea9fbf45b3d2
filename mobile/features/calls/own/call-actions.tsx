import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { formatDay } from '@film-crew/domain/calendar'

import { Button } from '@/components/ui/button.tsx'
import { useSaveEntry } from '@/hooks/use-queue.ts'
import { askToConfirm } from '@/lib/prompts.ts'
import type { DayCall } from '@/lib/hours/day-calls.ts'

const editorPathOf = ({ id, date }: DayCall): string =>
  `/hours/day?call=${id}&date=${date}`

export function logCall(call: DayCall): void {
  router.push(editorPathOf(call))
}

/** The link holds this minute, so that a reload takes no later one. It is in UTC, since a plus sign would not survive a link. */
export function wrapNow(call: DayCall): void {
  const wrappedAt = new Date().toISOString()
  router.push(`${editorPathOf(call)}&wrappedAt=${wrappedAt}`)
}

export function showCall({ id }: DayCall): void {
  router.push(`/hours/call?id=${id}`)
}

export function DeclineButton({
  call: { id, date, shootName },
}: {
  call: DayCall
}): ReactNode {
  const saveEntry = useSaveEntry()
  const day = formatDay(date)

  async function decline(): Promise<void> {
    const isSure = await askToConfirm({
      title: `You didn’t work on ${day}?`,
      message: `The office will see no hours of yours for ${shootName} that day. To take it back, log the day in Hours.`,
      label: 'I didn’t work',
    })
    if (isSure)
      await saveEntry({
        type: 'call.decline',
        payload: { id, date },
        about: shootName,
      })
  }

  return (
    <Button
      kind="quiet"
      label="I didn’t work"
      spokenLabel={`I didn’t work on ${day}`}
      onPress={decline}
    />
  )
}
