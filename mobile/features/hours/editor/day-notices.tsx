import type { ReactNode } from 'react'

import { formatDay } from '@film-crew/domain/calendar'
import { formatCallTimes, isCallOver } from '@film-crew/domain/calls/call-rules'
import type { DayRequest } from '@film-crew/domain/closing/closing-contract'

import { Notice } from '@/components/data/notice.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import { formatEntered } from '@/lib/hours/day-texts.ts'
import type { DayCall } from '@/lib/hours/day-calls.ts'
import type { JudgedDay } from '@/lib/hours/day-entry.ts'
import type { LoggedDay } from '@/lib/hours/logged-days.ts'
import { CLOSED_LOOK } from '../closed-look.ts'
import { formatRequest } from '../request-rows.tsx'

export function ClosedNotices({
  day,
  closedThrough,
  requests = [],
}: {
  day: JudgedDay
  closedThrough: string | null
  requests: readonly DayRequest[] | undefined
}): ReactNode {
  return (
    <>
      {day.isClosed && closedThrough ? (
        <Notice
          {...CLOSED_LOOK}
          label={`Hours are closed through ${formatDay(closedThrough)}`}
          detail={
            day.kind === 'office'
              ? 'A change will be an adjustment in the next period'
              : 'A change counts once the office accepts it'
          }
        />
      ) : null}
      {requests
        .filter(({ date }) => date === day.date)
        .map((request) => (
          <Notice
            key={request.id}
            icon="hourglass-outline"
            tone="accent"
            label="You have asked already"
            detail={formatRequest(request)}
          />
        ))}
    </>
  )
}

export function ReplacedNotice({ day }: { day: LoggedDay }): ReactNode {
  return (
    <Notice
      icon="swap-horizontal-outline"
      tone="neutral"
      label="This replaces what is logged"
      detail={formatEntered(day)}
    />
  )
}

export function CallTag({
  call,
  now,
}: {
  call: DayCall
  now: Date
}): ReactNode {
  const isAhead = call.endAt !== null && !isCallOver(call, now)
  const remark = isAhead
    ? ', not over yet'
    : call.endAt
      ? ''
      : ', no wrap given'
  return (
    <StatusTag
      icon="megaphone-outline"
      tone={isAhead ? 'warn' : 'neutral'}
      label={`Call ${formatCallTimes(call)}${remark}`}
    />
  )
}
