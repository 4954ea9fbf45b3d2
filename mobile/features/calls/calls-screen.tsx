import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDay, shiftDate } from '@film-crew/domain/calendar'
import { formatCall } from '@film-crew/domain/calls/call-rules'
import { clockOfStamp } from '@film-crew/domain/hours/stamp'
import { counted, excerptOf } from '@film-crew/domain/text'
import type { Call } from '@film-crew/domain/calls/call-contract'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { Table } from '@/components/data/table.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { countsAsState } from '@/lib/queue/entry-states.ts'
import type { TableColumn } from '@/components/data/table.tsx'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import { useWithCallEntries } from './use-calls.ts'

const EARLIER_DAYS = 28

const crewOf = ({ userIds }: Call): string =>
  counted(userIds.length, 'person', 'people')

const COLUMNS: TableColumn<Shown<Call>>[] = [
  { title: 'Date', cell: ({ date }) => formatDay(date) },
  {
    title: 'Shoot',
    share: 3,
    cell: ({ shootName, waiting }) => (
      <View className="flex-row flex-wrap items-center gap-2">
        <Text kind="small" className="shrink">
          {shootName}
        </Text>
        {waiting && <StatusTag {...WAITING_LOOK} />}
      </View>
    ),
  },
  { title: 'Place', share: 3, cell: ({ place }) => excerptOf(place) || '–' },
  { title: 'Start', cell: ({ startAt }) => clockOfStamp(startAt) },
  {
    title: 'Wrap',
    cell: ({ endAt }) => (endAt ? clockOfStamp(endAt) : 'Not set'),
  },
  {
    title: 'Meal',
    cell: ({ mealMinutes }) =>
      mealMinutes === null ? '–' : `${mealMinutes} min`,
  },
  { title: 'Crew', isFigure: true, cell: crewOf },
]

function CallTable({
  title,
  calls,
}: {
  title: string
  calls: Shown<Call>[]
}): ReactNode {
  if (calls.length === 0) return null
  return (
    <Section title={title}>
      <Table
        label={title}
        columns={COLUMNS}
        rows={calls}
        keyOf={({ id }) => id}
        asListRow={(call) => ({
          title: formatCall(call),
          detail: [
            call.shootName,
            excerptOf(call.place),
            crewOf(call),
            !call.endAt && 'no wrap yet',
          ]
            .filter(Boolean)
            .join(' · '),
          tags: call.waiting && <StatusTag {...WAITING_LOOK} />,
        })}
        onOpen={({ id }) => router.push(`/admin/calls/edit?id=${id}`)}
      />
    </Section>
  )
}

export function CallsScreen(): ReactNode {
  const [from, setFrom] = useState<string>()
  const reading = useRead('calls', { from }, { keepPrevious: true })
  // Read now, so that the form opens filled in, also if the signal drops.
  useRead('callPlanning', {}, { forPicker: true })
  const calls = useWithCallEntries(reading.data?.calls)
  const entries = useQueued('call.save', 'call.cancel')

  return (
    <OfficePage
      title="Calls"
      onRefresh={reading.reload}
      add={{
        label: 'New call',
        onPress: () => router.push('/admin/calls/edit'),
      }}
    >
      <QueuedRows
        entries={entries.filter(
          (entry) => !reading.data || !countsAsState(entry),
        )}
      />
      <WhenRead reading={reading}>
        {({ today, hasEarlier, ...shown }) => (
          <>
            {calls.every(({ date }) => date < today) && (
              <NothingHere
                icon="megaphone-outline"
                message="No calls for today or later. Add tomorrow’s."
              />
            )}
            <CallTable
              title="Today"
              calls={calls.filter(({ date }) => date === today)}
            />
            <CallTable
              title="Coming"
              calls={calls.filter(({ date }) => date > today)}
            />
            <CallTable
              title="Earlier"
              calls={calls.filter(({ date }) => date < today).reverse()}
            />
            {hasEarlier && (
              <Button
                kind="quiet"
                label={`Show calls before ${formatDay(shown.from)}`}
                onPress={() => setFrom(shiftDate(shown.from, -EARLIER_DAYS))}
              />
            )}
          </>
        )}
      </WhenRead>
    </OfficePage>
  )
}
