import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDate, weekOf } from '@film-crew/domain/calendar'
import { counted, excerptOf } from '@film-crew/domain/text'
import type { DateRange } from '@film-crew/domain/calendar'
import type { MissingDay } from '@film-crew/domain/calls/call-contract'

import { Notice } from '@/components/data/notice.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Card } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { FieldError } from '@/components/ui/field.tsx'
import { useDirectOp } from '@/hooks/use-direct-op.ts'
import { useRead } from '@/hooks/use-read.ts'
import {
  closingQuestion,
  planClosing,
  proposeThrough,
} from '@/lib/closing/closing-form.ts'
import { newId } from '@/lib/new-id'
import { askToConfirm } from '@/lib/prompts.ts'
import type { ClosingState } from '@/lib/closing/closing-form.ts'

const namesOf = (rows: { userName: string }[]): string =>
  excerptOf([...new Set(rows.map(({ userName }) => userName))].join(', '))

function MissingNotice({
  missing,
  dates: { from, to },
}: {
  missing: MissingDay[]
  dates: DateRange
}): ReactNode {
  if (missing.length === 0)
    return (
      <Notice
        icon="checkmark-circle-outline"
        tone="good"
        label="No called day is missing"
      />
    )
  return (
    <Notice
      icon="help-circle-outline"
      tone="warn"
      label={counted(missing.length, 'missing day')}
      detail={namesOf(missing)}
      onPress={() => router.push(`/admin/week/missing?from=${from}&to=${to}`)}
    />
  )
}

interface Props {
  dates: DateRange
  sending: boolean
  onClose: () => unknown
}

/** What is still open in those dates comes first, and then the button. */
function ClosingChecks({ dates, sending, onClose }: Props): ReactNode {
  const missingDays = useRead('missingDays', dates)
  const requests = useRead('requests', {})
  const withoutDays = useRead('peopleWithoutDays', dates)
  const idle = withoutDays.data?.people
  const missing = missingDays.data?.missing
  const waiting = requests.data?.requests
  if (!missing) return <WhenRead reading={missingDays} />
  if (!waiting) return <WhenRead reading={requests} />
  if (!idle) return <WhenRead reading={withoutDays} />
  const question = closingQuestion(dates.to, {
    missing: missing.length,
    waiting: waiting.length,
  })
  return (
    <>
      <MissingNotice missing={missing} dates={dates} />
      {idle.length > 0 && (
        <Notice
          icon="people-outline"
          tone="neutral"
          label={`${counted(idle.length, 'person has', 'people have')} logged nothing`}
          detail={namesOf(idle)}
          onPress={() => router.push(`/admin/week?week=${weekOf(dates.to)}`)}
        />
      )}
      {waiting.length > 0 && (
        <Notice
          icon="chatbox-outline"
          tone="warn"
          label={counted(waiting.length, 'waiting request')}
          detail={namesOf(waiting)}
          onPress={() => router.push('/admin/requests')}
        />
      )}
      <Button
        icon="lock-closed-outline"
        label={sending ? 'Closing…' : `Close through ${formatDate(dates.to)}`}
        disabled={sending}
        onPress={async () => (await askToConfirm(question)) && onClose()}
      />
    </>
  )
}

/** Give it a new key after each closing. */
export function CloseCard({ state }: { state: ClosingState }): ReactNode {
  const [id] = useState(newId)
  const [through, setThrough] = useState(proposeThrough(state))
  const { send, sending, problem } = useDirectOp()
  const { dates, error } = planClosing(through, state)

  async function close(): Promise<void> {
    if (await send('period.close', { id, through }))
      router.push(`/admin/closing/${id}`)
  }

  return (
    <View className="w-full max-w-160">
      <Card>
        <CalendarField
          label="Close hours through"
          value={through}
          onChange={setThrough}
          hint={error}
          error={through ? error : undefined}
        />
        {dates && (
          <ClosingChecks dates={dates} sending={sending} onClose={close} />
        )}
        {problem ? <FieldError message={problem} /> : null}
      </Card>
    </View>
  )
}
