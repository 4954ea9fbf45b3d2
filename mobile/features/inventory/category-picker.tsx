import { ScrollView } from 'react-native'
import type { ReactNode } from 'react'

import {
  categoryPath,
  subcategories,
} from '@film-crew/domain/warehouse/category-tree'
import type { Category } from '@film-crew/domain/warehouse/item-schemas'

import { Chip } from '@/components/ui/chip.tsx'

interface Props {
  categories: Category[]
  value: string | null
  onChange: (categoryId: string | null) => void
}

/** Walks the tree a level at a time: the way back up, the chosen category, then those below it. */
export function CategoryPicker({
  categories,
  value,
  onChange,
}: Props): ReactNode {
  if (categories.length === 0) return null
  const [chosen, above] = categoryPath(categories, value).reverse()
  return (
    <ScrollView
      key={value}
      horizontal
      aria-label="Category"
      role="group"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -16 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
    >
      {chosen && (
        <Chip
          icon="chevron-back"
          label={above?.name ?? 'All'}
          onPress={() => onChange(chosen.parentId)}
        />
      )}
      <Chip
        selected
        label={chosen?.name ?? 'All'}
        onPress={() => onChange(chosen?.parentId ?? null)}
      />
      {subcategories(categories, value).map(({ id, name }) => (
        <Chip key={id} label={name} onPress={() => onChange(id)} />
      ))}
    </ScrollView>
  )
}
