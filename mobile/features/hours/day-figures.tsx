import type { ReactNode } from 'react'

import { formatDuration, sumOf } from '@film-crew/domain/hours/figures'

import { Figure, FigureRow } from '@/components/data/figure.tsx'
import type { DayFigures } from '@/lib/hours/logged-days.ts'

function DurationFigure({
  label,
  minutes,
  urgent,
}: {
  label: string
  minutes: number | null | undefined
  urgent?: boolean
}): ReactNode {
  if (minutes === undefined)
    return <Figure label={label} value="When sent" size="small" ink="muted" />
  const value = minutes === null ? '–' : formatDuration(minutes)
  return (
    <Figure
      label={label}
      value={value}
      ink={urgent ? 'urgent' : 'ink'}
      icon={urgent ? 'alert-circle' : undefined}
    />
  )
}

const UNFINISHED = {
  workedMinutes: null,
  overtimeMinutes: null,
  turnaroundMinutes: null,
  turnaroundShort: false,
}

export function LiveFigures({
  figures,
  hasShoot,
}: {
  figures: DayFigures | undefined
  hasShoot: boolean
}): ReactNode {
  const { workedMinutes, overtimeMinutes, turnaroundMinutes, turnaroundShort } =
    figures ?? UNFINISHED
  return (
    <FigureRow>
      <DurationFigure label="Worked" minutes={workedMinutes} />
      <DurationFigure
        label="Overtime"
        minutes={hasShoot ? overtimeMinutes : null}
      />
      <DurationFigure
        label={turnaroundShort ? 'Short turnaround' : 'Turnaround'}
        minutes={turnaroundMinutes}
        urgent={turnaroundShort}
      />
    </FigureRow>
  )
}

export function PeriodFigures({
  rows,
  dayCount,
}: {
  /** Days, or totals per shoot. */
  rows: readonly Pick<DayFigures, 'workedMinutes' | 'overtimeMinutes'>[]
  dayCount: number
}): ReactNode {
  return (
    <FigureRow>
      <Figure
        size="figure"
        label="Worked"
        value={formatDuration(sumOf(rows, 'workedMinutes'))}
      />
      <Figure
        size="figure"
        label="Overtime"
        value={formatDuration(sumOf(rows, 'overtimeMinutes'))}
      />
      <Figure size="figure" label="Days" value={String(dayCount)} />
    </FigureRow>
  )
}
