import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatPeriod } from '@film-crew/domain/periods/period'
import type { ReadReply } from '@film-crew/domain/reads'

import { ExportButtons } from '@/components/data/export-buttons.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { Chip } from '@/components/ui/chip.tsx'
import { SelectField } from '@/components/ui/select-field.tsx'
import { useRead } from '@/hooks/use-read.ts'
import {
  canPreview,
  dateErrors,
  datesOfPeriod,
  firstDates,
  quickDates,
} from '@/lib/exports/export-form.ts'
import { TotalsPreview } from './totals-preview.tsx'

const ALL = 'all'
const DATE_FIELD = 'grow basis-56'

interface Named {
  id: string
  name: string
}

function FilterField({
  label,
  allLabel,
  records = [],
  value,
  onChange,
}: {
  label: string
  allLabel: string
  records?: Named[]
  value?: Named
  onChange: (record?: Named) => void
}): ReactNode {
  return (
    <View className="grow basis-40">
      <SelectField
        label={label}
        choices={[{ id: ALL, name: allLabel }, ...records].map(
          ({ id, name }) => ({ value: id, label: name }),
        )}
        value={value?.id ?? ALL}
        onChange={(chosen) => onChange(records.find(({ id }) => id === chosen))}
      />
    </View>
  )
}

function ExportForm({
  periods,
  today,
  closedThrough,
}: ReadReply<'periods'>): ReactNode {
  const closed = periods.filter(({ reopened }) => !reopened)
  const [latest] = closed
  const [dates, setDates] = useState(() => firstDates(latest, today))
  const [shoot, setShoot] = useState<Named>()
  const [person, setPerson] = useState<Named>()
  const shoots = useRead('shoots', {}).remembered?.shoots
  const people = useRead('accounts', {}).remembered?.people

  const { periodId, from, to } = dates
  const errors = dateErrors(dates)
  const isComplete = !errors.from && !errors.to
  const only = { shootId: shoot?.id, userId: person?.id }
  return (
    <>
      <View className="gap-4">
        <View
          role="radiogroup"
          aria-label="Dates"
          className="flex-row flex-wrap gap-2"
        >
          {latest && (
            <Chip
              label="Closed period"
              selected={Boolean(periodId)}
              onPress={() => setDates(datesOfPeriod(latest))}
            />
          )}
          {quickDates(today, closedThrough).map(({ label, ...range }) => (
            <Chip
              key={label}
              label={label}
              selected={!periodId && from === range.from && to === range.to}
              onPress={() => setDates(range)}
            />
          ))}
        </View>
        <View className="flex-row flex-wrap gap-4">
          {periodId ? (
            <View className={DATE_FIELD}>
              <SelectField
                label="Period"
                choices={closed.map((one) => ({
                  value: one.id,
                  label: formatPeriod(one),
                }))}
                value={periodId}
                onChange={(id) =>
                  setDates(
                    closed
                      .map(datesOfPeriod)
                      .find((one) => one.periodId === id) ?? dates,
                  )
                }
              />
            </View>
          ) : (
            (['from', 'to'] as const).map((edge) => (
              <View key={edge} className={DATE_FIELD}>
                <CalendarField
                  label={edge === 'from' ? 'From' : 'To'}
                  value={dates[edge]}
                  error={errors[edge]}
                  onChange={(date) => setDates({ ...dates, [edge]: date })}
                />
              </View>
            ))
          )}
          <FilterField
            label="Shoot"
            allLabel="All shoots"
            records={shoots}
            value={shoot}
            onChange={setShoot}
          />
          <FilterField
            label="Person"
            allLabel="Everyone"
            records={people}
            value={person}
            onChange={setPerson}
          />
        </View>
      </View>
      {isComplete && (
        <ExportButtons
          {...dates}
          {...only}
          title={[shoot?.name, person?.name].join(' ')}
        />
      )}
      {isComplete && canPreview(dates) && (
        <TotalsPreview
          filter={{ ...(periodId ? { periodId } : { from, to }), ...only }}
        />
      )}
    </>
  )
}

export function ExportsScreen(): ReactNode {
  const reading = useRead('periods', {})
  return (
    <OfficePage title="Exports">
      {/* The choices outlast a lost signal, or the next tap would download other dates. */}
      {reading.remembered ? (
        <ExportForm {...reading.remembered} />
      ) : (
        <WhenRead reading={reading} />
      )}
    </OfficePage>
  )
}
