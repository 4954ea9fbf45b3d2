import { useLocalSearchParams } from 'expo-router'
import { useEffect, useMemo, useState } from 'react'
import { FlatList, ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ReactNode } from 'react'

import { NAME_LIMIT } from '@film-crew/domain/fields'
import { formatWhole } from '@film-crew/domain/text'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { TextBox } from '@/components/ui/text-field.tsx'
import { useQueued } from '@/hooks/use-queue.ts'
import { usePagedRead, useRead } from '@/hooks/use-read.ts'
import { ITEM_OPS } from '@/lib/warehouse/item-entries.ts'
import { useShownItems } from '@/hooks/use-items.ts'
import { CategoryPicker } from './category-picker.tsx'
import { GearRow } from './gear-row.tsx'

const TYPING_PAUSE_MS = 80

function useAfterPause(typed: string): string {
  const [settled, setSettled] = useState(typed)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [typed])
  return settled
}

export function GearSearchScreen(): ReactNode {
  const params = useLocalSearchParams<{ q?: string }>()
  const [typed, setTyped] = useState(params.q?.slice(0, NAME_LIMIT) ?? '')
  const [categoryId, setCategoryId] = useState<string | null>(null)
  const q = useAfterPause(typed.trim())
  const categories = useRead('categories', {}, { forPicker: true }).remembered
  const results = usePagedRead(
    'items',
    { q, categoryId: categoryId ?? undefined },
    { keepPrevious: true },
  )
  const entries = useQueued(...ITEM_OPS)
  const { bottom } = useSafeAreaInsets()
  const rows = useShownItems(
    useMemo(
      () => results.data?.flatMap(({ items }) => items) ?? [],
      [results.data],
    ),
  )
  const total = results.data?.[0]?.total

  const whenEmpty = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 16, padding: 16 }}
    >
      <WhenRead reading={results}>
        {() => (
          <NothingHere icon="search-outline" message="No matches.">
            {categoryId && (
              <Button
                label="Search all categories"
                kind="quiet"
                onPress={() => setCategoryId(null)}
              />
            )}
          </NothingHere>
        )}
      </WhenRead>
      {results.state === 'offline' && <QueuedRows entries={entries} />}
    </ScrollView>
  )

  return (
    <Page
      title="Inventory"
      subtitle={
        total === undefined
          ? ' '
          : `${formatWhole(total)} ${total === 1 ? 'item' : 'items'}`
      }
      scroll={false}
      pinned={
        <>
          <TextBox
            label="Search"
            placeholder="Name, code or serial"
            value={typed}
            onChangeText={setTyped}
            maxLength={NAME_LIMIT}
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            enterKeyHint="search"
          />
          <CategoryPicker
            categories={categories?.categories ?? []}
            value={categoryId}
            onChange={setCategoryId}
          />
        </>
      }
    >
      {/* Mounted only with rows: on web, a list that starts empty waits for idle time before it grows. */}
      {rows.length === 0 ? (
        whenEmpty
      ) : (
        <FlatList
          // A new search starts from the top.
          key={`${categoryId} ${q}`}
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <GearRow item={item} />}
          ListFooterComponent={
            results.hasMore ? (
              <Button
                label="Show more"
                kind="quiet"
                onPress={results.loadMore}
              />
            ) : null
          }
          onEndReached={results.loadMore}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: 16,
            paddingBottom: bottom + 24,
          }}
        />
      )}
    </Page>
  )
}
