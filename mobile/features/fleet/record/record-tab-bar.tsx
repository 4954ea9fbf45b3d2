import { clsx } from 'clsx'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { warningsOn } from '@film-crew/domain/fleet/documents'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { TONES } from '@/components/ui/tones.ts'
import type { StatusLook } from '@/components/ui/status-tag.tsx'
import { URGENT_FAULT_LOOK, warningLook } from '../fleet-looks.ts'
import { useOpenRecord } from './record-context.ts'
import type { VehicleRecord } from './record-context.ts'

export const RECORD_TABS = [
  { name: 'index', label: 'Identity' },
  { name: 'documents', label: 'Documents' },
  { name: 'history', label: 'History' },
]

function alertsOf(record?: VehicleRecord): Partial<Record<string, StatusLook>> {
  if (!record || record.vehicle.retired) return {}
  const [worst] = warningsOn(record.today, record.vehicle)
  return {
    documents: worst && warningLook(worst),
    history: record.vehicle.hasUrgentFault ? URGENT_FAULT_LOOK : undefined,
  }
}

interface Props {
  selected: string | undefined
  onSelect: (name: string) => void
}

export function RecordTabBar({ selected, onSelect }: Props): ReactNode {
  const alerts = alertsOf(useOpenRecord().reading.data)
  return (
    <View
      role="tablist"
      aria-label="Record"
      className="flex-row flex-wrap border-b border-hairline px-4"
    >
      {RECORD_TABS.map(({ name, label }) => {
        const isSelected = name === selected
        const alert = alerts[name]
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={alert ? `${label}, ${alert.label}` : label}
            onPress={() => onSelect(name)}
            className={clsx(
              'min-h-12 grow flex-row items-center justify-center gap-1 border-b-2 px-1 active:opacity-60',
              isSelected ? 'border-accent' : 'border-canvas',
            )}
          >
            <Text
              kind="label"
              ink={isSelected ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </Text>
            {alert && (
              <Icon name={alert.icon} ink={TONES[alert.tone].ink} size={16} />
            )}
          </Pressable>
        )
      })}
    </View>
  )
}
