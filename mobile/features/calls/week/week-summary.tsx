import { clsx } from 'clsx'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDuration } from '@film-crew/domain/hours/figures'

import { Figure, FigureRow } from '@/components/data/figure.tsx'
import { SelectField } from '@/components/ui/select-field.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { useRead } from '@/hooks/use-read.ts'
import { departmentsOf, shootIdsOf } from '@/lib/calls/crew-week.ts'
import type { CrewFilter, CrewWeek, WeekTotals } from '@/lib/calls/crew-week.ts'

interface Props {
  crewWeek: CrewWeek
  totals: WeekTotals
  filter: CrewFilter
  onFilter: (filter: CrewFilter) => void
}

function Filters({ crewWeek, filter, onFilter }: Props): ReactNode {
  const { shootId = '', department = '' } = filter
  const shoots =
    useRead('shoots', {}, { forPicker: true }).remembered?.shoots ?? []
  const worked = shootIdsOf(crewWeek)
  const departments = departmentsOf([
    ...crewWeek.people,
    { department: department || null },
  ])
  return (
    <>
      <SelectField
        label="Shoot"
        className="min-w-32 flex-1"
        value={shootId}
        choices={[
          { value: '', label: 'All' },
          ...shoots
            .filter(({ id }) => worked.has(id) || id === shootId)
            .map(({ id, name }) => ({ value: id, label: name })),
        ]}
        onChange={(value) => onFilter({ ...filter, shootId: value })}
      />
      {departments.length > 0 && (
        <SelectField
          label="Department"
          className="min-w-32 flex-1"
          value={department}
          choices={[
            { value: '', label: 'All' },
            ...departments.map((name) => ({ value: name, label: name })),
          ]}
          onChange={(value) => onFilter({ ...filter, department: value })}
        />
      )}
    </>
  )
}

export function WeekSummary(props: Props): ReactNode {
  const { workedMinutes, overtimeMinutes, shortCount, missingCount } =
    props.totals
  const isWide = useIsWide()
  return (
    <View className={clsx('gap-4', isWide && 'flex-row items-end')}>
      <View
        className={clsx('rounded-card bg-accent-tint p-4', isWide && 'flex-1')}
      >
        <FigureRow>
          <Figure label="Worked" value={formatDuration(workedMinutes)} />
          <Figure label="Overtime" value={formatDuration(overtimeMinutes)} />
          <Figure
            label="Short turnaround"
            value={String(shortCount)}
            ink={shortCount > 0 ? 'urgent' : 'ink'}
          />
          <Figure
            label="Missing"
            value={String(missingCount)}
            ink={missingCount > 0 ? 'warn' : 'ink'}
          />
        </FigureRow>
      </View>
      <View className={clsx('flex-row flex-wrap gap-3', isWide && 'w-2/5')}>
        <Filters {...props} />
      </View>
    </View>
  )
}
