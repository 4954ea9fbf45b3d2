import type { Category } from './item-schemas.ts'

/** The category and all those above it, topmost first. */
export function categoryPath(
  categories: Category[],
  id: string | null,
): Category[] {
  const found = categories.find((category) => category.id === id)
  return found ? [...categoryPath(categories, found.parentId), found] : []
}

export function subcategories(
  categories: Category[],
  parentId: string | null,
): Category[] {
  return categories.filter((category) => category.parentId === parentId)
}

/** The ids of the category and of all those below it. */
export function categoryBranch(categories: Category[], id: string): string[] {
  return [
    id,
    ...subcategories(categories, id).flatMap((below) =>
      categoryBranch(categories, below.id),
    ),
  ]
}
