import { formatDay } from '@film-crew/domain/calendar'
import { RefusalError } from '@film-crew/domain/refusal'
import { counted } from '@film-crew/domain/text'
import type {
  CallFacts,
  MissingDay,
} from '@film-crew/domain/calls/call-contract'
import type { OpInput } from '@film-crew/domain/ops'

import type { CrewFilter } from './crew-week.ts'

import type { Question } from '../prompts.ts'

export const keyOf = ({ userId, call }: MissingDay): string =>
  `${call.id} ${userId}`

export function filterMissing(
  missing: readonly MissingDay[],
  { shootId, department }: CrewFilter,
): MissingDay[] {
  return missing.filter(
    (day) =>
      (!shootId || day.call.shootId === shootId) &&
      (!department || day.department === department),
  )
}

function groupBy(
  missing: readonly MissingDay[],
  groupOf: (day: MissingDay) => string,
): [MissingDay, ...MissingDay[]][] {
  const groups = new Map<string, [MissingDay, ...MissingDay[]]>()
  for (const day of missing) {
    const group = groups.get(groupOf(day))
    if (group) group.push(day)
    else groups.set(groupOf(day), [day])
  }
  return [...groups.values()]
}

export function groupByCall(
  missing: readonly MissingDay[],
): { call: CallFacts; days: MissingDay[] }[] {
  return groupBy(missing, ({ call }) => call.id).map((days) => ({
    call: days[0].call,
    days,
  }))
}

/** For the crew's group chat: names and dates, and nobody's hours. */
export function reminderText(missing: readonly MissingDay[]): string {
  const lines = groupBy(missing, ({ userId }) => userId).map((days) => {
    const dates = new Set(days.map(({ date }) => formatDay(date)))
    return `${days[0].userName}: ${[...dates].join(', ')}`
  })
  return [
    'Please log these days in Film Crew, or answer “I didn’t work”:',
    ...lines.sort((one, other) => one.localeCompare(other)),
  ].join('\n')
}

export interface LoggingOutcome {
  logged: number
  /** Logged or declined by their owner meanwhile, or their call was changed. */
  skipped: number
  refused: { day: MissingDay; message: string }[]
  /** The signal went before all were answered. */
  isCutShort: boolean
}

export interface LoggingParts {
  readMissing: () => Promise<MissingDay[]>
  saveDay: (day: Omit<OpInput<'workday.save'>, 'id'>) => Promise<unknown>
  onProgress: (done: number) => void
}

const asSeen = (day: MissingDay): string =>
  JSON.stringify([day.userId, day.call])

/** The answer is the meal, in minutes, for the calls that give none: guessing it would change pay. */
export function loggingQuestion(
  days: readonly MissingDay[],
  reason: string,
): Question {
  const label = `Log ${counted(days.length, 'day')}`
  const message = `Each gets the times of its call, and its owner sees your name and “${reason.trim()}”.`
  if (days.every(({ call }) => call.mealMinutes !== null))
    return { title: `${label}?`, message, answers: [{ value: '0', label }] }
  return {
    title: `${label} with which meal?`,
    message: `${message} The meal is for calls that give none.`,
    answers: ['0', '30', '45', '60'].map((value) => ({
      value,
      label: value === '0' ? 'No meal break' : `${value} min meal`,
      kind: 'secondary',
    })),
  }
}

/** Each is saved as a new day, so the server refuses it rather than replace one that has arrived meanwhile. */
export async function logFromCalls(
  chosen: readonly MissingDay[],
  { reason, meal }: { reason: string; meal: number },
  { readMissing, saveDay, onProgress }: LoggingParts,
): Promise<LoggingOutcome> {
  const outcome: LoggingOutcome = {
    logged: 0,
    skipped: 0,
    refused: [],
    isCutShort: false,
  }

  async function log(day: MissingDay): Promise<void> {
    const { shootId, date, startAt, endAt, mealMinutes } = day.call
    if (!endAt)
      return void outcome.refused.push({ day, message: 'The call has no wrap' })
    try {
      await saveDay({
        userId: day.userId,
        reason,
        shootId,
        date,
        startAt,
        endAt,
        mealMinutes: mealMinutes ?? meal,
      })
      outcome.logged += 1
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error
      if (error.code === 'already_logged') outcome.skipped += 1
      else outcome.refused.push({ day, message: error.message })
    }
  }

  try {
    const stillMissing = new Set((await readMissing()).map(asSeen))
    for (const [index, day] of chosen.entries()) {
      if (stillMissing.has(asSeen(day))) await log(day)
      else outcome.skipped += 1
      onProgress(index + 1)
    }
  } catch {
    outcome.isCutShort = true
  }
  return outcome
}
