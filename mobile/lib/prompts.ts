import { createSignal } from './signal.ts'

export interface Answer<TValue extends string = string> {
  value: TValue
  label: string
  kind?: 'primary' | 'secondary' | 'danger'
}

export interface Question<TValue extends string = string> {
  title: string
  message?: string
  answers: Answer<TValue>[]
  cancelLabel?: string
}

export const openQuestion = createSignal<
  (Question & { settle: (value: string | null) => void }) | null
>(null)
export const announcement = createSignal<{
  text: string
  isProblem: boolean
} | null>(null)

/** Resolves with the chosen answer, or null when the user backs out. */
export function ask<TValue extends string>(
  question: Question<TValue>,
): Promise<TValue | null> {
  openQuestion.get()?.settle(null)
  return new Promise((resolve) => {
    openQuestion.set({
      ...question,
      settle: (value) => {
        openQuestion.set(null)
        resolve(value as TValue | null)
      },
    })
  })
}

export async function askToConfirm({
  label,
  kind,
  ...question
}: Omit<Question, 'answers'> & Omit<Answer, 'value'>): Promise<boolean> {
  return (
    (await ask({ ...question, answers: [{ value: 'yes', label, kind }] })) ===
    'yes'
  )
}

export function announce(text: string): void {
  announcement.set({ text, isProblem: false })
}

export function announceProblem(problem: unknown): void {
  announcement.set({
    text: problem instanceof Error ? problem.message : String(problem),
    isProblem: true,
  })
}
