import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDay, formatMoment } from '@film-crew/domain/calendar'
import { formatDuration, formatShift } from '@film-crew/domain/hours/figures'
import type { Revision } from '@film-crew/domain/hours/hours-contract'

import { FactRow } from '@/components/data/list-row.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Text } from '@/components/ui/text.tsx'
import { changesBetween } from '@/lib/hours/revision-changes.ts'
import { useRead } from '@/hooks/use-read.ts'

const KINDS = {
  logged: { title: 'Logged', icon: 'add-circle-outline' },
  corrected: { title: 'Corrected', icon: 'create-outline' },
  recalculated: { title: 'Recalculated', icon: 'calculator-outline' },
  deleted: { title: 'Deleted', icon: 'trash-outline' },
} as const

function factsOf({ before, after }: Revision): [string, string][] {
  if (before && after)
    return changesBetween(before, after).map(({ label, from, to }) => [
      label,
      `${from} → ${to}`,
    ])
  const day = after ?? before
  if (!day) return []
  return [
    [day.shootName, `${formatDay(day.date)}, ${formatShift(day)}`],
    ['Meal', `${day.mealMinutes} min`],
    ['Worked', formatDuration(day.workedMinutes)],
  ]
}

/** Every change to a day, latest first. `userId` is whose it is, for the office. */
export function DayHistory({
  id,
  userId,
}: {
  id: string
  userId?: string
}): ReactNode {
  return (
    <WhenRead reading={useRead('workdayRevisions', { id, userId })}>
      {({ revisions }) =>
        [...revisions].reverse().map((revision, index) => (
          <Section key={index} {...KINDS[revision.kind]}>
            <View>
              <Text kind="small" ink="muted">
                {formatMoment(revision.at)} ·{' '}
                {revision.userName ?? 'The office'}
              </Text>
              {revision.reason ? (
                <FactRow label="Reason" value={revision.reason} />
              ) : null}
              {factsOf(revision).map(([label, value]) => (
                <FactRow key={label} label={label} value={value} />
              ))}
            </View>
          </Section>
        ))
      }
    </WhenRead>
  )
}
