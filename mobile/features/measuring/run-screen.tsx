import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import {
  stepsOfRun,
  walkPieces,
  withMeasurement,
} from '@film-crew/domain/warehouse/measuring-run'
import { piecesByParent, weightOf } from '@film-crew/domain/warehouse/weights'
import type {
  Measurement,
  Piece,
} from '@film-crew/domain/warehouse/item-schemas'

import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { GroupStep, PieceStep } from './run-steps.tsx'
import { RunSummary } from './run-summary.tsx'
import { useRunPieces } from './use-run-pieces.ts'

/** Works on its own copy of the gear, so it needs no signal once begun and no reload reorders it. */
function Run({
  gear,
  nextCursor,
}: {
  gear: Piece[]
  nextCursor?: string | null
}): ReactNode {
  const [cursor] = useState(nextCursor)
  const [pieces, setPieces] = useState(gear)
  const [planned] = useState(
    () => new Set(stepsOfRun(gear).map(({ id }) => id)),
  )
  const [position, setPosition] = useState(0)

  const byParent = piecesByParent(pieces)
  const steps = walkPieces(pieces)
    .filter(({ id }) => planned.has(id))
    .map((piece) => ({ ...piece, weightKg: weightOf(piece, byParent) }))
  const piece = steps[position]
  if (!piece)
    return (
      <RunSummary
        steps={steps}
        onContinue={cursor ? () => router.setParams({ cursor }) : undefined}
      />
    )

  function advance(measurement?: Measurement): void {
    if (measurement)
      setPieces(
        pieces.map((one) =>
          one.id === piece?.id ? withMeasurement(one, measurement) : one,
        ),
      )
    setPosition(position + 1)
  }

  const step = { piece, position, count: steps.length, onAdvance: advance }
  return piece.kind === 'group' ? (
    <GroupStep key={piece.id} {...step} byParent={byParent} />
  ) : (
    <PieceStep key={piece.id} {...step} />
  )
}

export function RunScreen(): ReactNode {
  const { shootId, subprojectId, cursor } = useLocalSearchParams<{
    shootId: string
    subprojectId?: string
    cursor?: string
  }>()
  const { reading, pieces } = useRunPieces(shootId, subprojectId, cursor)
  return pieces ? (
    <Run
      key={cursor}
      gear={pieces}
      nextCursor={reading.remembered?.nextCursor}
    />
  ) : (
    <Page title="Measure" blue>
      <WhenRead reading={reading} />
    </Page>
  )
}
