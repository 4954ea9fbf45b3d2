import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { counted } from '@film-crew/domain/text'
import { stepsOfRun } from '@film-crew/domain/warehouse/measuring-run'
import type { Piece } from '@film-crew/domain/warehouse/item-schemas'

import { ListRow } from '@/components/data/list-row.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { SelectField } from '@/components/ui/select-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { KIND_LOOKS } from '../inventory/gear-looks.ts'
import { useRunPieces } from './use-run-pieces.ts'

const WHOLE_SHOOT = 'all'
const LISTED_STEPS = 50

function StepList({
  steps,
  hasMore,
}: {
  steps: Piece[]
  hasMore: boolean
}): ReactNode {
  const missing = steps.filter(({ kind }) => kind !== 'group').length
  if (steps.length === 0 && !hasMore)
    return (
      <NothingHere
        icon="checkmark-done-outline"
        message="Nothing is left to measure here."
      />
    )
  return (
    <Section
      title={`${counted(missing, 'item')} to measure${hasMore ? ' first' : ''}`}
    >
      <View>
        {steps.slice(0, LISTED_STEPS).map(({ id, name, code, kind }) => (
          <ListRow
            key={id}
            title={name}
            detail={`${code} · ${KIND_LOOKS[kind].label}`}
            leading={<Icon name={KIND_LOOKS[kind].icon} ink="muted" />}
          />
        ))}
      </View>
      {steps.length > LISTED_STEPS && (
        <Text ink="muted">and {steps.length - LISTED_STEPS} more</Text>
      )}
    </Section>
  )
}

export function RunSetupScreen(): ReactNode {
  const [shootId, setShootId] = useState<string | null>(null)
  const [part, setPart] = useState(WHOLE_SHOOT)
  const shootsRead = useRead('shoots', {}, { forPicker: true })
  const shoots = shootsRead.remembered?.shoots.filter(({ active }) => active)
  const subprojects =
    useRead(
      'subprojects',
      { id: shootId ?? '' },
      { enabled: shootId !== null, forPicker: true },
    ).remembered?.subprojects ?? []
  const subprojectId = part === WHOLE_SHOOT ? undefined : part
  const { reading, pieces } = useRunPieces(shootId, subprojectId)
  const steps = useMemo(() => stepsOfRun(pieces ?? []), [pieces])
  const hasMore = Boolean(reading.remembered?.nextCursor)
  const entries = useQueued('measurement.save')

  function start(): void {
    const params = { shootId, ...(subprojectId && { subprojectId }) }
    router.push({ pathname: '/measure/run', params })
  }

  return (
    <Page
      title="Measure"
      footer={
        (steps.length > 0 || hasMore) && (
          <Button label="Start measuring" onPress={start} />
        )
      }
    >
      {shoots ? (
        <View className="gap-4">
          <SelectField
            label="Shoot"
            choices={shoots.map(({ id, name }) => ({ value: id, label: name }))}
            value={shootId}
            onChange={(id) => {
              setShootId(id)
              setPart(WHOLE_SHOOT)
            }}
          />
          {subprojects.length > 0 && (
            <SelectField
              label="Subproject"
              choices={[
                { value: WHOLE_SHOOT, label: 'Whole shoot' },
                ...subprojects.map(({ id, name }) => ({
                  value: id,
                  label: name,
                })),
              ]}
              value={part}
              onChange={setPart}
            />
          )}
        </View>
      ) : (
        <WhenRead reading={shootsRead} />
      )}
      {shootId && (
        <WhenRead reading={reading}>
          {() => <StepList steps={steps} hasMore={hasMore} />}
        </WhenRead>
      )}
      <QueuedRows entries={entries} />
    </Page>
  )
}
