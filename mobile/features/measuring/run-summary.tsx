import { View } from 'react-native'
import type { ReactNode } from 'react'

import { lacksMeasurements } from '@film-crew/domain/warehouse/measuring-run'
import { formatSize, formatWeight } from '@film-crew/domain/warehouse/weights'
import type { Piece } from '@film-crew/domain/warehouse/item-schemas'

import { ListRow } from '@/components/data/list-row.tsx'
import { EntryTag } from '@/components/data/queued-rows.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Card } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { leaveScreen } from '@/lib/navigate.ts'
import { useQueued } from '@/hooks/use-queue.ts'
import type { StatusLook } from '@/components/ui/status-tag.tsx'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'

function outcomeOf(
  piece: Piece,
): Omit<StatusLook, 'tone'> & { ink: 'good' | 'muted' } {
  if (piece.kind === 'group')
    return { icon: 'layers-outline', ink: 'muted', label: formatWeight(piece) }
  if (lacksMeasurements(piece))
    return { icon: 'play-skip-forward-outline', ink: 'muted', label: 'Skipped' }
  const label = `${formatSize(piece)} · ${formatWeight(piece)}`
  return { icon: 'checkmark-circle-outline', ink: 'good', label }
}

export function RunSummary({
  steps,
  onContinue,
}: {
  steps: Piece[]
  /** Given while the shoot has more to measure. */
  onContinue?: () => void
}): ReactNode {
  const unsent = useQueued('measurement.save').filter(
    ({ state }) => state !== 'sent',
  )
  const entryOf = ({ id }: Piece): QueueEntry | undefined =>
    unsent.filter(({ payload }) => payload.itemId === id).at(-1)
  const asked = steps.filter(({ kind }) => kind !== 'group')
  const measured = asked.filter((piece) => !lacksMeasurements(piece))
  const skipped = asked.length - measured.length
  const failed = measured.filter((piece) => entryOf(piece)?.failure).length
  return (
    <Page
      title="Summary"
      footer={
        <>
          {onContinue && (
            <Button
              label="Measure more"
              kind="secondary"
              onPress={onContinue}
            />
          )}
          <Button label="Done" onPress={leaveScreen} />
        </>
      }
    >
      <Card tinted>
        <View>
          <Text kind="figure">{measured.length - failed} done</Text>
          {failed > 0 && <Text ink="warn">{failed} not saved</Text>}
          {skipped > 0 && <Text ink="muted">{skipped} skipped</Text>}
        </View>
      </Card>
      <View>
        {steps.map((piece) => {
          const { icon, ink, label } = outcomeOf(piece)
          const entry = entryOf(piece)
          return (
            <ListRow
              key={piece.id}
              title={piece.name}
              detail={`${piece.code} · ${label}`}
              leading={
                entry?.failure ? (
                  <Icon name="warning-outline" ink="warn" />
                ) : (
                  <Icon name={icon} ink={ink} />
                )
              }
              tags={entry && <EntryTag entry={entry} />}
            />
          )
        })}
      </View>
    </Page>
  )
}
