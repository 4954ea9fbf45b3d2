import { clsx } from 'clsx'
import { router } from 'expo-router'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/icon.tsx'
import { pressOnEnter } from '@/components/ui/press-keys.ts'
import { Text } from '@/components/ui/text.tsx'
import type { SECTIONS } from '@/lib/sections.ts'
import { useFleetDueCount } from '../fleet/use-fleet-due-count.ts'

type Section = (typeof SECTIONS)[number]

interface TileProps {
  section: Section
  /** The only one, which lies across the page. */
  isAlone: boolean
  /** How many things in the section are due. */
  dueCount?: number
}

function SectionTile({ section, isAlone, dueCount = 0 }: TileProps): ReactNode {
  const { path, label, icon } = section
  const open = (): void => router.push(`/${path}`)
  return (
    <Pressable
      role="link"
      aria-label={dueCount > 0 ? `${label}, ${dueCount} due` : undefined}
      {...pressOnEnter(open)}
      onPress={open}
      className={clsx(
        'items-center rounded-card border border-hairline bg-raised active:opacity-60',
        isAlone ? 'flex-row gap-3 p-3' : 'gap-2 px-2 py-4',
      )}
    >
      <View className="size-12 items-center justify-center rounded-control bg-accent-tint">
        <Icon name={icon} ink="accent" size={26} />
      </View>
      <Text
        kind={isAlone ? 'strong' : 'label'}
        className={clsx(isAlone && 'flex-1')}
      >
        {label}
      </Text>
      {dueCount > 0 && (
        <View
          className={clsx(
            'min-w-6 items-center rounded-pill border border-warn bg-warn-tint px-1.5 py-0.5',
            !isAlone && 'absolute top-1.5 right-1.5',
          )}
        >
          <Text kind="tag" ink="warn" maxFontSizeMultiplier={1.5}>
            {dueCount}
          </Text>
        </View>
      )}
      {isAlone && <Icon name="chevron-forward" ink="muted" size={18} />}
    </Pressable>
  )
}

function FleetTile(props: TileProps): ReactNode {
  return <SectionTile {...props} dueCount={useFleetDueCount()} />
}

export function SectionTiles({ sections }: { sections: Section[] }): ReactNode {
  const isAlone = sections.length === 1
  return (
    <View className="-m-1 flex-row flex-wrap">
      {sections.map((section) => {
        const Tile = section.path === 'fleet' ? FleetTile : SectionTile
        return (
          <View
            key={section.path}
            className={clsx('min-w-1/3 p-1', sections.length < 3 && 'grow')}
          >
            <Tile {...{ section, isAlone }} />
          </View>
        )
      })}
    </View>
  )
}
