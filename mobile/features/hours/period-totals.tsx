import type { ReactNode } from 'react'

import { formatDay } from '@film-crew/domain/calendar'
import { isClosed } from '@film-crew/domain/periods/period'
import { counted } from '@film-crew/domain/text'
import type { DateRange } from '@film-crew/domain/calendar'
import type { ShootTotal } from '@film-crew/domain/hours/figures'

import { Notice } from '@/components/data/notice.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Card } from '@/components/layout/section.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { unsentWithin } from '@/lib/hours/unsent-days.ts'
import { countsAsState } from '@/lib/queue/entry-states.ts'
import { useRead } from '@/hooks/use-read.ts'
import { CLOSED_LOOK } from './closed-look.ts'
import { PeriodFigures } from './day-figures.tsx'
import { MonthGrid } from './month-grid.tsx'
import { NoDays } from './no-days.tsx'
import { ShootTotals } from './shoot-totals.tsx'
import { useDayEntries } from './use-logged-days.ts'

interface Props {
  /** Left out for each whole shoot. */
  month?: DateRange
  today: string
  onOpenWeek: (date: string) => void
  onShare: (total: ShootTotal) => void
}

export function PeriodTotals({ month, onShare, ...grid }: Props): ReactNode {
  const reading = useRead('workdayTotals', month ?? {})
  const unsent = unsentWithin(useDayEntries(), month ?? {})
  const closedThrough = useRead('recentWorkdays', {}, { forPicker: true }).data
    ?.closedThrough
  const waiting = unsent.filter(countsAsState).length
  return (
    <>
      <QueuedRows entries={unsent.filter((entry) => !countsAsState(entry))} />
      {waiting > 0 && (
        <Notice
          {...WAITING_LOOK}
          label={`${counted(waiting, 'waiting entry is', 'waiting entries are')} not counted yet`}
        />
      )}
      <WhenRead reading={reading}>
        {({ totals, dayCount, dates }) => (
          <>
            {dayCount === 0 ? (
              <NoDays period={month ? 'month' : 'shoot'} />
            ) : (
              <Card tinted>
                <PeriodFigures rows={totals} dayCount={dayCount} />
              </Card>
            )}
            {month && closedThrough && isClosed(month.from, closedThrough) ? (
              <StatusTag
                {...CLOSED_LOOK}
                label={`Closed through ${formatDay(closedThrough)}`}
              />
            ) : null}
            {month && (
              <MonthGrid
                range={month}
                dates={dates}
                unsent={unsent}
                closedThrough={closedThrough}
                {...grid}
              />
            )}
            <ShootTotals totals={totals} onShare={onShare} />
          </>
        )}
      </WhenRead>
    </>
  )
}
