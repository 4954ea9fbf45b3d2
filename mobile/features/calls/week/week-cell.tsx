import { clsx } from 'clsx'
import { router } from 'expo-router'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDuration } from '@film-crew/domain/hours/figures'
import { clockOfStamp } from '@film-crew/domain/hours/stamp'

import { Text } from '@/components/ui/text.tsx'
import type { Ink } from '@/components/ui/text.tsx'
import type { DateItem } from '@/lib/calls/crew-week.ts'

/** Seven columns on a phone leave no room for larger text; each cell's label has it all. */
export const MOST_TEXT_GROWTH = 1.2

type Line = [text: string, kind: 'label' | 'tag' | 'caption', ink: Ink]

function lookOf(
  item: DateItem,
  isWide: boolean,
): { ground: string; lines: Line[] } {
  if (item.kind === 'blank')
    return { ground: '', lines: [['–', 'caption', 'muted']] }
  if (item.kind === 'missing')
    return {
      ground: clsx(
        'bg-warn-tint',
        isWide && 'border border-dashed border-warn',
      ),
      lines: [['Missing', 'tag', 'warn']],
    }
  if (item.kind === 'declined')
    return {
      ground: '',
      lines: [[isWide ? 'Didn’t work' : 'Off', 'caption', 'muted']],
    }
  if (item.kind !== 'day')
    return {
      ground: 'border border-hairline',
      lines: [
        ['Call', 'caption', 'muted'],
        [clockOfStamp(item.call.startAt), 'caption', 'muted'],
      ],
    }
  const { workedMinutes, overtimeMinutes, turnaroundShort, turnaroundMinutes } =
    item.day
  const lines: Line[] = [[formatDuration(workedMinutes), 'label', 'ink']]
  if (overtimeMinutes > 0)
    lines.push([`+${formatDuration(overtimeMinutes)}`, 'tag', 'warn'])
  if (turnaroundShort)
    lines.push([
      isWide ? `Turnaround ${formatDuration(turnaroundMinutes ?? 0)}` : 'Short',
      'tag',
      'urgent',
    ])
  if (item.day.waiting) lines.push(['Waiting', 'caption', 'accent'])
  return { ground: turnaroundShort ? 'bg-urgent-tint' : 'bg-sunken', lines }
}

/** A browser enlarges text without limit, and a time must then wrap inside its cell. */
const breakableAtColon = (text: string): string => text.replace(':', ':\u200b')

interface Props {
  item: DateItem
  label: string
  path: string | undefined
  isWide: boolean
}

export function WeekCell({ item, label, path, isWide }: Props): ReactNode {
  if (!path) return <View className="min-h-11" />
  const { ground, lines } = lookOf(item, isWide)
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => router.push(path)}
      className={clsx(
        'min-h-11 grow items-center justify-center rounded-bar py-0.5 hover:opacity-80 active:opacity-60',
        isWide && 'flex-row flex-wrap content-center gap-x-1.5',
        ground,
      )}
    >
      {lines.map(([text, kind, ink]) => (
        <Text
          key={text}
          kind={kind}
          ink={ink}
          maxFontSizeMultiplier={MOST_TEXT_GROWTH}
          className={clsx(
            'text-center',
            isWide ? 'max-w-full' : '-mx-px self-stretch',
          )}
        >
          {breakableAtColon(text)}
        </Text>
      ))}
    </Pressable>
  )
}
