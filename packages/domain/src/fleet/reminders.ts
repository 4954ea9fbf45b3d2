import { shiftDate, formatDate } from '../calendar.ts'
import { excerptOf } from '../text.ts'
import { SOON_DAYS, documentName, documentStatusesOn } from './documents.ts'
import type { DocumentHolder } from './documents.ts'
import type { Vehicle } from './vehicle.ts'

/** iOS keeps 64 scheduled notifications and silently drops the rest. */
export const REMINDER_LIMIT = 60
const DAYS_BEFORE = [1, SOON_DAYS]

export interface Reminder {
  date: string
  title: string
  body: string
  /** Null when the day's reminder is about several vehicles. */
  vehicleId: string | null
  /** The tab of its record that shows what is due. */
  tab: 'documents' | 'history'
}

type RemindedVehicle = DocumentHolder &
  Pick<Vehicle, 'id' | 'plate' | 'retired' | 'services'>

function deadlinesOf(
  vehicle: RemindedVehicle,
  firstDate: string,
): { on: string; what: string; tab: Reminder['tab'] }[] {
  return [
    ...documentStatusesOn(firstDate, vehicle).flatMap((status) =>
      status.expiresOn
        ? {
            on: status.expiresOn,
            what: `${documentName(status).toLowerCase()} expires`,
            tab: 'documents' as const,
          }
        : [],
    ),
    ...vehicle.services.flatMap(({ text, nextDueOn }) =>
      nextDueOn
        ? {
            on: nextDueOn,
            what: `${excerptOf(text)} is due`,
            tab: 'history' as const,
          }
        : [],
    ),
  ]
}

/** One reminder a day from `firstDate` on, soonest first. */
export function planReminders(
  vehicles: readonly RemindedVehicle[],
  firstDate: string,
): Reminder[] {
  const notes = vehicles
    .filter(({ retired }) => !retired)
    .flatMap((vehicle) =>
      deadlinesOf(vehicle, firstDate).flatMap(({ on, what, tab }) =>
        DAYS_BEFORE.map((days) => ({
          date: shiftDate(on, -days),
          days,
          tab,
          vehicleId: vehicle.id,
          line: `${vehicle.plate}: ${what} ${days === 1 ? 'tomorrow' : `on ${formatDate(on)}`}`,
        })),
      ),
    )
    .filter(({ date }) => date >= firstDate)
    .sort((one, other) => one.days - other.days)

  const dates = [...new Set(notes.map(({ date }) => date))].sort()
  return dates.slice(0, REMINDER_LIMIT).map((date) => {
    const ofDay = notes.filter((note) => note.date === date)
    const [vehicleId, another] = new Set(ofDay.map((note) => note.vehicleId))
    const [tab = 'documents', otherTab] = new Set(ofDay.map((note) => note.tab))
    const noun = tab === 'documents' ? 'document' : 'service'
    return {
      date,
      tab,
      title:
        ofDay.length === 1
          ? `A vehicle ${noun} is due`
          : `${ofDay.length} vehicle ${otherTab ? 'documents and services' : `${noun}s`} are due`,
      body: ofDay.map(({ line }) => line).join('\n'),
      vehicleId: another ? null : (vehicleId ?? null),
    }
  })
}
