import { z } from 'zod'

import { formatDate, formatRange } from '../calendar.ts'
import type { CompanyDetails } from '../accounts/account-contract.ts'

export const PERIOD_CLOSED = 'period_closed'

export const periodSchema = z.object({
  id: z.string(),
  /** Null for the first period, which holds every earlier day. */
  from: z.string().nullable(),
  through: z.string(),
  closedAt: z.string(),
  closedByName: z.string(),
  reopened: z
    .object({ at: z.string(), byName: z.string(), reason: z.string() })
    .nullable(),
})
export type Period = z.infer<typeof periodSchema>

export const personTotalSchema = z.object({
  userId: z.string(),
  userName: z.string(),
  dayCount: z.number(),
  workedMinutes: z.number(),
  overtimeMinutes: z.number(),
})
export type PersonTotal = z.infer<typeof personTotalSchema>

/** What a change to a closed day adds to the next period. Its minutes are signed. */
export const adjustmentSchema = z.object({
  id: z.number(),
  userId: z.string(),
  userName: z.string(),
  workdayId: z.string(),
  date: z.string(),
  shootName: z.string(),
  workedMinutes: z.number(),
  overtimeMinutes: z.number(),
  reason: z.string(),
  at: z.string(),
  /** Null for the command line. */
  byName: z.string().nullable(),
})
export type Adjustment = z.infer<typeof adjustmentSchema>

/** What was called what at the closing, so that a later renaming changes no export. */
export interface PeriodNames {
  company: CompanyDetails
  people: {
    id: string
    name: string
    email: string
    department: string | null
    payrollNumber: string | null
    /** Had `hours` and was not disabled. */
    logsHours: boolean
  }[]
  shoots: Record<string, string>
}

export function isClosed(
  date: string,
  closedThrough: string | null | undefined,
): boolean {
  return !!closedThrough && date <= closedThrough
}

export function formatPeriod({
  from,
  through,
}: Pick<Period, 'from' | 'through'>): string {
  return from
    ? formatRange({ from, to: through })
    : `Through ${formatDate(through)}`
}

/** Why hours can't be closed through a date, if so. */
export function findClosingProblem(
  through: string,
  { today, closedThrough }: { today: string; closedThrough: string | null },
): { code: string; message: string } | null {
  if (through >= today)
    return { code: 'date_not_past', message: 'Pick a date before today' }
  if (closedThrough && isClosed(through, closedThrough))
    return {
      code: 'already_closed',
      message: `Hours are already closed through ${formatDate(closedThrough)}`,
    }
  return null
}
