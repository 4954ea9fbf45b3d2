import { localDateOf, shiftDate } from '@film-crew/domain/calendar'
import { planReminders } from '@film-crew/domain/fleet/reminders'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { sessionState } from '../session/session.ts'
import { createSignal } from '../signal.ts'
import {
  askToNotify,
  dismissShownNotifications,
  readNotifyPermission,
  replaceNotifications,
} from './notifier'
import { momentOn } from './phone-clock.ts'
import type { NotifyPermission } from './notifier.ts'

const REMINDER_CLOCK = '09:00'
/** iOS throws for a time that has passed by when it is scheduled. */
const SCHEDULING_MARGIN_MS = 10_000

export const notifyPermission = createSignal<NotifyPermission>('unsupported')

let lastTurn = Promise.resolve()
let scheduledPlan: string | undefined

/** One at a time, or a rebuild under way would put back what a sign-out has just cleared. */
function inTurn(change: () => Promise<void>): void {
  lastTurn = lastTurn.then(change).catch(() => {
    // The next read of the fleet tries again.
    scheduledPlan = undefined
  })
}

async function schedule(vehicles: readonly Vehicle[]): Promise<void> {
  const soonest = new Date(Date.now() + SCHEDULING_MARGIN_MS)
  const today = localDateOf(soonest)
  const isTooLateToday = momentOn(today, REMINDER_CLOCK) < soonest
  const plan = planReminders(
    vehicles,
    isTooLateToday ? shiftDate(today, 1) : today,
  ).map(({ date, ...said }) => ({
    ...said,
    at: momentOn(date, REMINDER_CLOCK),
  }))
  if (JSON.stringify(plan) === scheduledPlan) return
  await replaceNotifications(plan)
  scheduledPlan = JSON.stringify(plan)
}

function mayBeReminded(): boolean {
  const { phase, stored } = sessionState.get()
  return (
    phase !== 'signed-out' && (stored?.permissions.includes('fleet') ?? true)
  )
}

sessionState.subscribe(() => {
  if (mayBeReminded()) return
  inTurn(async () => {
    await schedule([])
    await dismissShownNotifications()
  })
})

export function refreshPermission(): Promise<void> {
  return readNotifyPermission().then(notifyPermission.set, () => undefined)
}

export async function turnOnReminders(): Promise<void> {
  await askToNotify()
  await refreshPermission()
}

export function rebuildReminders(vehicles: readonly Vehicle[]): void {
  if (mayBeReminded()) inTurn(() => schedule(vehicles))
}
