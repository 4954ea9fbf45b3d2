import { View } from 'react-native'
import type { ReactNode } from 'react'

import {
  differenceOf,
  formatDifference,
} from '@film-crew/domain/hours/differences'
import type { DayRequest } from '@film-crew/domain/closing/closing-contract'

import { Figure, FigureRow } from '@/components/data/figure.tsx'
import { Card } from '@/components/layout/section.tsx'
import { Text } from '@/components/ui/text.tsx'
import { compareDays } from '@/lib/closing/request-lines.ts'

const ROW = 'flex-row gap-3 border-b border-hairline py-2'
const LABEL = { flex: 2 }
const SIDE = { flex: 3 }

/** Before and after side by side, on a phone too, under the difference. */
export function DayComparison(
  sides: Pick<DayRequest, 'before' | 'after'>,
): ReactNode {
  const difference = differenceOf(sides.before, sides.after)
  return (
    <View className="gap-3">
      <Card tinted>
        <FigureRow>
          <Figure
            label="Worked"
            size="figure"
            value={formatDifference(difference.workedMinutes)}
          />
          <Figure
            label="Overtime"
            size="figure"
            value={formatDifference(difference.overtimeMinutes)}
          />
        </FigureRow>
      </Card>
      <View role="table" aria-label="Before and after">
        <View role="row" className={ROW}>
          <View role="cell" style={LABEL} />
          {['Before', 'After'].map((title) => (
            <Text
              key={title}
              role="columnheader"
              kind="tag"
              ink="muted"
              style={SIDE}
            >
              {title}
            </Text>
          ))}
        </View>
        {compareDays(sides).map(({ label, before, after }) => (
          <View key={label} role="row" className={ROW}>
            <Text role="rowheader" kind="small" ink="muted" style={LABEL}>
              {label}
            </Text>
            <Text role="cell" kind="small" style={SIDE}>
              {before || '–'}
            </Text>
            <Text
              role="cell"
              kind={after === before ? 'small' : 'label'}
              ink={after === before ? 'ink' : 'accent'}
              style={SIDE}
            >
              {after || '–'}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}
