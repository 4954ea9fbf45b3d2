import { useRef, useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { baseOf } from '@film-crew/domain/corrections'
import { ITEM_RECORD } from '@film-crew/domain/warehouse/item-schemas'
import {
  packedWeightOf,
  formatWeight,
} from '@film-crew/domain/warehouse/weights'
import type {
  Measurement,
  Piece,
} from '@film-crew/domain/warehouse/item-schemas'
import type { PiecesByParent } from '@film-crew/domain/warehouse/weights'

import { Figure } from '@/components/data/figure.tsx'
import { FactRow } from '@/components/data/list-row.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Card, Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { FieldError } from '@/components/ui/field.tsx'
import { askToConfirm } from '@/lib/prompts.ts'
import { explainSaveError, saveEntry } from '@/lib/queue/save-entry.ts'
import { useLeaveGuard } from '@/hooks/use-leave-guard.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { nameAndCode } from '@/lib/warehouse/item-entries.ts'
import { KIND_LOOKS } from '../inventory/gear-looks.ts'
import { MeasurementFields } from './measurement-fields.tsx'
import { useMeasurementDraft } from './use-measurement-draft.ts'

interface StepProps {
  piece: Piece
  position: number
  count: number
  /** With no measurement, the piece was skipped or is a group. */
  onAdvance: (measurement?: Measurement) => void
}

interface FrameProps extends StepProps {
  problem?: string
  onSkip?: () => unknown
  onNext: () => unknown
  children: ReactNode
}

function StepFrame({
  piece,
  position,
  count,
  problem,
  onSkip,
  onNext,
  children,
}: FrameProps): ReactNode {
  const progress = `${position + 1} of ${count}`
  return (
    <Page
      blue
      title={piece.name}
      subtitle={`${progress} · ${piece.code} · ${KIND_LOOKS[piece.kind].label}`}
      pinned={
        <View aria-hidden className="-mx-4 h-1.5 bg-accent-tint">
          <View
            className="h-1.5 bg-good"
            style={{ width: `${(100 * position) / count}%` }}
          />
        </View>
      }
      footer={
        <>
          {problem ? <FieldError message={problem} /> : null}
          <View className="flex-row gap-3">
            {onSkip && (
              <Button
                label="Skip"
                kind="secondary"
                className="flex-1"
                onPress={onSkip}
              />
            )}
            <Button label="Next" className="flex-1" onPress={onNext} />
          </View>
        </>
      }
    >
      {children}
    </Page>
  )
}

export function PieceStep(step: StepProps): ReactNode {
  const { piece, onAdvance } = step
  const { outbox } = useSignedIn()
  const draft = useMeasurementDraft(piece)
  const [problem, setProblem] = useState<string>()
  const isSaving = useRef(false)
  useLeaveGuard(draft.dirty)

  async function save(): Promise<void> {
    const measurement = await draft.finish()
    if (!measurement || isSaving.current) return
    isSaving.current = true
    try {
      isSaving.current = await saveEntry(outbox, {
        type: 'measurement.save',
        payload: {
          itemId: piece.id,
          ...measurement,
          base: baseOf(ITEM_RECORD, piece),
        },
        about: nameAndCode(piece),
        formPath: `/measure/item?itemId=${piece.id}`,
      })
      if (isSaving.current) onAdvance(measurement)
    } catch (error) {
      isSaving.current = false
      setProblem(explainSaveError(error))
    }
  }

  async function skip(): Promise<void> {
    const question = {
      title: 'Skip without saving what you typed?',
      label: 'Skip it',
      cancelLabel: 'Keep editing',
    }
    if (!draft.dirty || (await askToConfirm(question))) onAdvance()
  }

  return (
    <StepFrame {...step} problem={problem} onSkip={skip} onNext={save}>
      <MeasurementFields draft={draft} onDone={save} />
    </StepFrame>
  )
}

export function GroupStep({
  byParent,
  ...step
}: StepProps & { byParent: PiecesByParent }): ReactNode {
  return (
    <StepFrame {...step} onNext={() => step.onAdvance()}>
      <Card tinted>
        <Figure label="Weight" size="figure" value={formatWeight(step.piece)} />
      </Card>
      <Section title="Pieces">
        <View>
          {byParent.get(step.piece.id)?.map((one) => (
            <FactRow
              key={one.id}
              label={one.name}
              value={formatWeight({
                ...one,
                weightKg: packedWeightOf(one, byParent),
                weighedWithContents: true,
              })}
            />
          ))}
        </View>
      </Section>
    </StepFrame>
  )
}
