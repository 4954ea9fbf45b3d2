import { router, useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { categoryPath } from '@film-crew/domain/warehouse/category-tree'
import { formatSize, formatWeight } from '@film-crew/domain/warehouse/weights'
import type { ReadReply } from '@film-crew/domain/reads'
import type { Item } from '@film-crew/domain/warehouse/item-schemas'

import { Figure, FigureRow } from '@/components/data/figure.tsx'
import { FactRow } from '@/components/data/list-row.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Card, Section } from '@/components/layout/section.tsx'
import { Button, IconButton } from '@/components/ui/button.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { ITEM_OPS, itemIdOf } from '@/lib/warehouse/item-entries.ts'
import { useItem } from '@/hooks/use-items.ts'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'
import type { ItemWithContents } from '@/hooks/use-items.ts'
import { FaultSection, openReportForm } from '../faults/fault-section.tsx'
import { PhotoStrip } from '../photos/photo-strip.tsx'
import { KIND_LOOKS } from './gear-looks.ts'
import { GearRow } from './gear-row.tsx'
import { StatusChips } from './status-chips.tsx'

function Measurements({ item }: { item: Item }): ReactNode {
  const isGroup = item.kind === 'group'
  return (
    <Card tinted>
      <View className="flex-row items-center">
        <View className="flex-1">
          <FigureRow>
            {!isGroup && <Figure label="Dimensions" value={formatSize(item)} />}
            <Figure label="Weight" value={formatWeight(item)} />
          </FigureRow>
        </View>
        {!isGroup && (
          <IconButton
            icon="create-outline"
            ink="accent"
            label="Measure"
            onPress={() => router.push(`/measure/item?itemId=${item.id}`)}
          />
        )}
      </View>
    </Card>
  )
}

function Facts({
  title,
  facts,
}: {
  title: string
  facts: [string, string | null][]
}): ReactNode {
  if (facts.length === 0) return null
  return (
    <Section title={title}>
      <View>
        {facts.map(([label, value]) =>
          value ? <FactRow key={label} label={label} value={value} /> : null,
        )}
      </View>
    </Section>
  )
}

function RelatedGear({
  title,
  items,
}: {
  title: string
  items: Shown<Item>[]
}): ReactNode {
  return (
    <Section title={title}>
      <View>
        {items.length === 0 && (
          <Text ink="muted">Nothing is listed in it.</Text>
        )}
        {items.map((item) => (
          <GearRow key={item.id} item={item} withWeight />
        ))}
      </View>
    </Section>
  )
}

function GearRecord({
  record: { item, parent, contents },
  faults: { openFaults, closedFaults },
}: {
  record: ItemWithContents & { item: Shown<Item> }
  faults: Pick<ReadReply<'item'>, 'openFaults' | 'closedFaults'>
}): ReactNode {
  const categories = useRead('categories', {}, { forPicker: true }).remembered
  const path = categoryPath(categories?.categories ?? [], item.categoryId)
  return (
    <>
      <PhotoStrip photos={item.photoIds} title={item.name} wide />
      <Measurements item={item} />
      <Section
        title="Status"
        action={item.waiting && <StatusTag {...WAITING_LOOK} />}
      >
        <StatusChips item={item} isCurrent />
        <FactRow label="Holder" value={item.holderName ?? 'Nobody'} />
      </Section>
      <FaultSection title="Open faults" faults={openFaults} />
      {item.kind !== 'item' && (
        <RelatedGear
          title={item.kind === 'box' ? 'Contents' : 'Pieces'}
          items={contents}
        />
      )}
      <Facts title="Technical specs" facts={Object.entries(item.specs)} />
      <Facts
        title="Details"
        facts={[
          ['Kind', KIND_LOOKS[item.kind].label],
          ['Category', path.map(({ name }) => name).join(' › ')],
          ['Serial', item.serial],
          ['Old label', item.legacyCode],
        ]}
      />
      {parent && <RelatedGear title="Part of" items={[parent]} />}
      <FaultSection title="Closed faults" faults={closedFaults} />
    </>
  )
}

export function GearRecordScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const record = useItem(id)
  const { reading, item: known } = record
  // An entry that is on its first try already shows in the record, and a row would only flash by.
  const isWorthARow = ({ attempts, state }: QueueEntry): boolean =>
    attempts > 0 || state !== 'waiting' || !reading.data
  const own = useQueued(...ITEM_OPS).filter((entry) => itemIdOf(entry) === id)
  const photos = useQueued('photo.add').filter(
    ({ payload }) => payload.ownerId === id,
  )
  return (
    <Page
      title={known?.name ?? 'Item'}
      subtitle={known?.code}
      actions={
        known && (
          <IconButton
            icon="camera-outline"
            label="Add photo"
            onPress={() => openReportForm('/report/photo', 'item', known)}
          />
        )
      }
      onRefresh={reading.reload}
      footer={
        known && (
          <Button
            label="Report damage"
            icon="warning-outline"
            onPress={() => openReportForm('/report', 'item', known)}
          />
        )
      }
    >
      <QueuedRows entries={[...own, ...photos].filter(isWorthARow)} />
      <WhenRead reading={reading}>
        {(faults) =>
          known && (
            <GearRecord record={{ ...record, item: known }} faults={faults} />
          )
        }
      </WhenRead>
      {known && reading.state === 'offline' && (
        <Section title="Status">
          <StatusChips item={known} />
        </Section>
      )}
    </Page>
  )
}
