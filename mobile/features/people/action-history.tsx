import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatMoment } from '@film-crew/domain/calendar'

import { Section } from '@/components/layout/section.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useRead } from '@/hooks/use-read.ts'

/** Who did what to a person, a shoot or the company, and when. */
export function ActionHistory({ id }: { id: string }): ReactNode {
  const actions = useRead('officeActions', { id }).data?.actions
  if (!actions?.length) return null
  return (
    <Section title="History">
      <View>
        {actions.map((action) => (
          <View key={action.id} className="border-b border-hairline py-2">
            <Text kind="small">{action.text}</Text>
            <Text kind="caption" ink="muted">
              {action.by ?? 'On the server'} · {formatMoment(action.at)}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  )
}
