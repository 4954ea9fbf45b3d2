import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { localDateOf, monthRange } from '@film-crew/domain/calendar'
import { dateField } from '@film-crew/domain/fields'
import { recalculatedSchema } from '@film-crew/domain/hours/hours-contract'
import { formatHours } from '@film-crew/domain/shoots/shoot-contract'
import { counted } from '@film-crew/domain/text'

import { FactRow } from '@/components/data/list-row.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { useDirectOp } from '@/hooks/use-direct-op.ts'
import { leaveScreen } from '@/lib/navigate.ts'
import { announce } from '@/lib/prompts.ts'
import { MissingRecord } from '../people/missing-record.tsx'
import { useShoots } from './use-shoots.ts'

// The server would apply the figures that it has, and not those on the screen.
const STILL_WAITING = 'A change to this shoot has not reached the server yet.'

export function RecalculateScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { reading, shoots } = useShoots()
  const [from, setFrom] = useState(
    () => monthRange(localDateOf(new Date())).from,
  )
  const { send, sending, problem } = useDirectOp()
  const shoot = shoots.find((one) => one.id === id)
  const isDate = dateField.safeParse(from).success

  async function recalculate(): Promise<void> {
    const receipt = isDate && (await send('shoot.recalculate', { id, from }))
    if (!receipt) return
    const { changed } = recalculatedSchema.parse(receipt.result)
    announce(
      changed
        ? `Recalculated ${counted(changed, 'day')}`
        : 'No day needed a change',
    )
    leaveScreen()
  }

  if (!shoot) return <MissingRecord what="Shoot" reading={reading} />
  return (
    <FormPage
      title="Recalculate logged days"
      subtitle={shoot.name}
      submitLabel={sending ? 'Recalculating…' : 'Recalculate'}
      saving={sending || shoot.waiting}
      problem={shoot.waiting ? STILL_WAITING : problem}
      onSubmit={recalculate}
    >
      <View>
        <FactRow
          label="Standard day"
          value={formatHours(shoot.standardDayHours)}
        />
        <FactRow
          label="Minimum turnaround"
          value={formatHours(shoot.minTurnaroundHours)}
        />
      </View>
      <CalendarField
        label="From"
        hint="A change in a closed period becomes an adjustment in the next."
        error={isDate ? undefined : 'Choose a date'}
        value={from}
        onChange={setFrom}
      />
    </FormPage>
  )
}
