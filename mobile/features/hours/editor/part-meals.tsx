import type { ReactNode } from 'react'

import { readTypedWhole } from '@film-crew/domain/typed-number'

import { partsSharingMeal } from '@/lib/hours/draft-edits.ts'
import type { DayDraft } from '@/lib/hours/day-draft.ts'
import { MealField } from './meal-field.tsx'
import type { EditDraft } from './use-day-form.ts'

/** A stored day has one meal for all its parts. */
function nameOfMeal(draft: DayDraft, index: number): string | undefined {
  if (draft.times.length === 2) return undefined
  const shared = partsSharingMeal(draft)
  return index > 0 || shared === 1
    ? `Meal break of part ${shared + index}`
    : `Meal breaks of parts 1 ${shared === 2 ? 'and' : 'to'} ${shared} together`
}

function typeMeal(draft: DayDraft, index: number, typed: string): DayDraft {
  if (index === 0) return { ...draft, meal: typed }
  const addedMeals = draft.addedMeals.map((meal, at) =>
    at === index - 1 ? typed : meal,
  )
  return { ...draft, addedMeals }
}

/** The day's meal, and one more for each part that is being added. */
export function PartMeals({
  draft,
  error,
  showAllErrors,
  onEdit,
}: {
  draft: DayDraft
  error?: string
  showAllErrors: boolean
  onEdit: EditDraft
}): ReactNode {
  const meals = [draft.meal, ...draft.addedMeals]
  const unreadable = meals.findIndex((meal) => readTypedWhole(meal) === null)
  const inError = unreadable < 0 ? meals.length - 1 : unreadable
  return meals.map((typed, index) => (
    <MealField
      key={index}
      name={nameOfMeal(draft, index)}
      typed={typed}
      error={
        index === inError && (showAllErrors || typed !== '') ? error : undefined
      }
      onChange={(meal) =>
        onEdit((current) => typeMeal(current, index, meal), 'meal')
      }
    />
  ))
}
