import { router, useLocalSearchParams } from 'expo-router'
import { useRef, useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatMoment } from '@film-crew/domain/calendar'
import { TEXT_LIMIT } from '@film-crew/domain/fields'
import type {
  DayRequest,
  WaitingRequest,
} from '@film-crew/domain/closing/closing-contract'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Notice } from '@/components/data/notice.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { FieldError } from '@/components/ui/field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useDirectOp } from '@/hooks/use-direct-op.ts'
import { useLeaveGuard } from '@/hooks/use-leave-guard.ts'
import { useRead } from '@/hooks/use-read.ts'
import { formatAsk } from '@/lib/closing/request-lines.ts'
import { announce } from '@/lib/prompts.ts'
import { BLOCKED_LOOK, REQUEST_LOOKS } from './closing-looks.ts'
import { DayComparison } from './day-comparison.tsx'

/** The office's editor, where it can make the change by hand. */
function dayPathOf({ userId, workdayId, date, before }: DayRequest): string {
  const day = before ? `id=${workdayId}&date=${before.date}` : `date=${date}`
  return `/admin/week/day?userId=${userId}&${day}`
}

function RequestFacts({
  request,
}: {
  request: DayRequest & Partial<WaitingRequest>
}): ReactNode {
  const { state, decision, problem } = request
  const look = REQUEST_LOOKS[state]
  return (
    <>
      {problem && (
        <Notice
          {...BLOCKED_LOOK}
          detail={problem.message}
          onPress={() => router.push(dayPathOf(request))}
        />
      )}
      {decision && (
        <Notice
          {...look}
          label={`${look.label} by ${decision.byName}, ${formatMoment(decision.at)}`}
          detail={decision.note}
        />
      )}
      <View className="gap-1">
        <Text selectable>{request.reason}</Text>
        <Text kind="small" ink="muted">
          Asked {formatMoment(request.createdAt)}
        </Text>
      </View>
      <DayComparison before={request.before} after={request.after} />
      {state === 'waiting' && (
        <Button
          kind="quiet"
          icon="time-outline"
          label="Open the day"
          onPress={() => router.push(dayPathOf(request))}
        />
      )}
    </>
  )
}

export function RequestScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const reading = useRead('requests', {})
  const waiting = reading.data?.requests.find((one) => one.id === id)
  const request = waiting ?? reading.data?.decided.find((one) => one.id === id)
  const [note, setNote] = useState('')
  const { send, sending, problem } = useDirectOp()
  const saved = useRef(false)
  useLeaveGuard(note !== '', saved)

  async function decide(accept: boolean): Promise<void> {
    if (!(await send('request.decide', { id, accept, note }))) return
    saved.current = true
    announce(accept ? 'Request accepted' : 'Request declined')
    router.dismissTo('/admin/requests')
  }

  const buttons = waiting && (
    <View className="flex-row flex-wrap gap-3">
      <Button
        kind="secondary"
        label="Decline"
        className="grow"
        disabled={sending}
        onPress={() => decide(false)}
      />
      {!waiting.problem && (
        <Button
          label="Accept"
          className="grow"
          disabled={sending}
          onPress={() => decide(true)}
        />
      )}
    </View>
  )
  return (
    <Page
      title={request?.userName ?? 'Request'}
      subtitle={request && formatAsk(request)}
      footer={
        (problem ?? buttons) && (
          <>
            {problem ? <FieldError message={problem} /> : null}
            {buttons}
          </>
        )
      }
    >
      <WhenRead reading={reading}>
        {() =>
          request ? (
            <RequestFacts request={request} />
          ) : (
            <NothingHere
              icon="chatbox-outline"
              message="This request is no longer waiting."
            />
          )
        }
      </WhenRead>
      {waiting && (
        <TextField
          label="Note to them (optional)"
          multiline
          maxLength={TEXT_LIMIT}
          value={note}
          onChangeText={setNote}
        />
      )}
    </Page>
  )
}
