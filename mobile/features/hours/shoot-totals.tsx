import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDuration } from '@film-crew/domain/hours/figures'
import { counted } from '@film-crew/domain/text'
import type { ShootTotal } from '@film-crew/domain/hours/figures'

import { ListRow } from '@/components/data/list-row.tsx'
import { Section } from '@/components/layout/section.tsx'
import { IconButton } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'

export function ShootTotals({
  totals,
  onShare,
}: {
  totals: readonly ShootTotal[]
  onShare?: (total: ShootTotal) => void
}): ReactNode {
  if (totals.length === 0) return null
  return (
    <Section title="Totals per shoot" icon="film-outline">
      <View>
        {totals.map((total) => (
          <ListRow
            key={total.shootId}
            title={total.shootName}
            detail={`${counted(total.dayCount, 'day')} · ${formatDuration(total.overtimeMinutes)} overtime`}
            trailing={
              <>
                <Text kind="title">{formatDuration(total.workedMinutes)}</Text>
                {onShare && (
                  <IconButton
                    icon="share-outline"
                    ink="accent"
                    label={`Share the timesheet of ${total.shootName}`}
                    onPress={() => onShare(total)}
                  />
                )}
              </>
            }
          />
        ))}
      </View>
    </Section>
  )
}
