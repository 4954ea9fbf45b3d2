import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDay } from '@film-crew/domain/calendar'
import { formatShift } from '@film-crew/domain/hours/figures'
import type { DayRequest } from '@film-crew/domain/closing/closing-contract'

import { ListRow } from '@/components/data/list-row.tsx'
import { Section } from '@/components/layout/section.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import type { StatusLook } from '@/components/ui/status-tag.tsx'

const LOOKS: Record<DayRequest['state'], StatusLook> = {
  waiting: {
    icon: 'hourglass-outline',
    tone: 'accent',
    label: 'Waiting for the office',
  },
  accepted: {
    icon: 'checkmark-circle-outline',
    tone: 'good',
    label: 'Accepted',
  },
  declined: { icon: 'close-circle-outline', tone: 'warn', label: 'Declined' },
}

export function formatRequest({ date, before, after }: DayRequest): string {
  const day = after ?? before
  const what = [formatDay(date), day && formatShift(day)]
    .filter(Boolean)
    .join(', ')
  return after ? what : `Delete ${what}`
}

function lookOf({ state, decision }: DayRequest): StatusLook {
  const look = LOOKS[state]
  if (!decision) return look
  const note = decision.note && `: ${decision.note}`
  return { ...look, label: `${look.label} by ${decision.byName}${note}` }
}

export function RequestRows({
  requests,
}: {
  requests: readonly DayRequest[]
}): ReactNode {
  if (requests.length === 0) return null
  return (
    <Section title="Asked of the office" icon="chatbox-outline">
      <View className="-mt-3">
        {requests.map((request) => (
          <ListRow
            key={request.id}
            title={formatRequest(request)}
            detail={[
              (request.after ?? request.before)?.shootName,
              request.reason,
            ].join(' · ')}
            tags={<StatusTag {...lookOf(request)} />}
          />
        ))}
      </View>
    </Section>
  )
}
