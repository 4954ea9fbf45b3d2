import { View } from 'react-native'
import type { ReactNode } from 'react'

import { NAME_LIMIT, TEXT_LIMIT } from '@film-crew/domain/fields'
import { EVENT_KINDS, EVENT_NAMES } from '@film-crew/domain/fleet/events'
import { formatKm } from '@film-crew/domain/fleet/odometer'
import { foldText } from '@film-crew/domain/text'
import type { EventKind } from '@film-crew/domain/fleet/events'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { ChipGroup } from '@/components/ui/chip.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import type { EventTexts } from '@/lib/fleet/event-form.ts'
import { EVENT_ICONS } from '../fleet-looks.ts'
import { SuggestedField } from './suggested-field.tsx'

const KINDS = EVENT_KINDS.map((value) => ({
  value,
  label: EVENT_NAMES[value],
  icon: EVENT_ICONS[value],
}))
const USUAL: Record<EventKind, string[]> = {
  service: ['Oil change', 'Tyres', 'Brakes'],
  fine: ['Parking', 'Speeding'],
  other: ['Wash', 'Toll', 'Accident'],
}

/** A service's own name comes first, since only the same name replaces its due date. */
function suggestionsFor(kind: EventKind, vehicle?: Vehicle): string[] {
  const own =
    kind === 'service' ? (vehicle?.services ?? []).map(({ text }) => text) : []
  return [
    ...own,
    ...USUAL[kind].filter(
      (usual) => !own.some((text) => foldText(text) === foldText(usual)),
    ),
  ]
}

function Row({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-3 gap-y-4">{children}</View>
}

interface Props {
  typed: EventTexts
  errors: Partial<Record<keyof EventTexts, string>>
  vehicle: Vehicle | undefined
  lastKm: number | undefined
  onChange: (changes: Partial<EventTexts>) => void
}

export function EventFields({
  typed,
  errors,
  vehicle,
  lastKm,
  onChange,
}: Props): ReactNode {
  const { kind } = typed
  const hasOdometer = vehicle?.hasOdometer ?? true
  const textOf = (name: keyof EventTexts) => ({
    value: typed[name],
    error: errors[name],
    onChangeText: (text: string) => onChange({ [name]: text }),
  })
  const dateOf = (name: 'date' | 'nextDueOn') => ({
    value: typed[name],
    error: errors[name],
    className: 'grow basis-44',
    onChange: (date: string) => onChange({ [name]: date }),
  })
  const number = {
    className: 'grow basis-32',
    maxLength: 14,
    inputMode: 'numeric',
  } as const

  return (
    <>
      <ChipGroup
        label="Kind"
        choices={KINDS}
        value={kind}
        onChange={(picked) => onChange({ kind: picked })}
      />
      <SuggestedField
        {...textOf('text')}
        label="Description"
        maxLength={TEXT_LIMIT}
        suggestions={suggestionsFor(kind, vehicle)}
      />
      <Row>
        <CalendarField {...dateOf('date')} label="Date" />
        <TextField
          {...number}
          {...textOf('time')}
          label="Time"
          selectTextOnFocus
        />
      </Row>
      <Row>
        {(hasOdometer || typed.km !== '') && (
          <TextField
            {...number}
            {...textOf('km')}
            label="Odometer (km)"
            hint={lastKm ? `Last ${formatKm(lastKm)}` : undefined}
          />
        )}
        <TextField
          {...number}
          {...textOf('cost')}
          label="Cost"
          inputMode="decimal"
        />
      </Row>
      {kind !== 'fine' && (
        <TextField
          {...textOf('garage')}
          label="Garage"
          autoCapitalize="words"
          maxLength={NAME_LIMIT}
        />
      )}
      {kind === 'service' && (
        <Row>
          <CalendarField
            {...dateOf('nextDueOn')}
            optional
            label="Next due on"
          />
          {hasOdometer && (
            <TextField
              {...number}
              {...textOf('nextDueKm')}
              label="Next due at (km)"
            />
          )}
        </Row>
      )}
    </>
  )
}
