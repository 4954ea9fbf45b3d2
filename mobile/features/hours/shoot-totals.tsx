import { View } from 'react-native'
import type { ReactNode } from 'react'

import { spellDuration } from '@film-crew/domain/hours/figures'
import { counted } from '@film-crew/domain/text'
import type { DateRange } from '@film-crew/domain/calendar'
import type { ShootTotal } from '@film-crew/domain/hours/figures'

import { ListRow } from '@/components/data/list-row.tsx'
import { Notice } from '@/components/data/notice.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Card, Section } from '@/components/layout/section.tsx'
import { IconButton } from '@/components/ui/button.tsx'
import { WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import { isUnsent } from '@/lib/queue/use-queue.ts'
import { useRead } from '@/lib/use-read.ts'
import { PeriodFigures } from './day-figures.tsx'
import { useShareTimesheet } from './use-share-timesheet.ts'
import { useDayEntries } from './use-logged-days.ts'

export const NO_DAYS = 'No days logged yet.'

export function ShootTotals({
  totals,
  onShare,
}: {
  totals: readonly ShootTotal[]
  onShare?: (total: ShootTotal) => void
}): ReactNode {
  if (totals.length === 0) return null
  return (
    <Section title="Totals per shoot" icon="film-outline">
      <View>
        {totals.map((total) => (
          <ListRow
            key={total.shootId}
            title={total.shootName}
            detail={`${counted(total.dayCount, 'day')} · ${spellDuration(total.overtimeMinutes)} overtime`}
            trailing={
              <>
                <Text kind="title">{spellDuration(total.workedMinutes)}</Text>
                {onShare && (
                  <IconButton
                    icon="share-outline"
                    ink="accent"
                    label={`Share the timesheet of ${total.shootName}`}
                    onPress={() => onShare(total)}
                  />
                )}
              </>
            }
          />
        ))}
      </View>
    </Section>
  )
}

/** A month, or with no range each whole shoot. */
export function PeriodTotals({
  range,
  title,
}: {
  range: Partial<DateRange>
  title: string
}): ReactNode {
  const reading = useRead('workdayTotals', range)
  const unsent = useDayEntries().filter(isUnsent).length
  const share = useShareTimesheet()
  return (
    <>
      {unsent > 0 && (
        <Notice
          {...WAITING_LOOK}
          label={`${counted(unsent, 'waiting entry is', 'waiting entries are')} not counted yet`}
        />
      )}
      <WhenRead reading={reading}>
        {({ totals }) =>
          totals.length === 0 ? (
            <NothingHere icon="time-outline" message={NO_DAYS} />
          ) : (
            <>
              <Card tinted>
                <PeriodFigures tallies={totals} />
              </Card>
              <ShootTotals
                totals={totals}
                onShare={({ shootId, shootName }) =>
                  void share({ ...range, shootId }, `${shootName}, ${title}`)
                }
              />
            </>
          )
        }
      </WhenRead>
    </>
  )
}
