import { shiftDate, formatDate } from '../calendar.ts'
import { DOCUMENT_NAMES, SOON_DAYS, documentStatusesOn } from './documents.ts'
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
}

type RemindedVehicle = DocumentHolder &
  Pick<Vehicle, 'id' | 'plate' | 'retired'>

/** One reminder a day from `firstDate` on, soonest first. */
export function planReminders(
  vehicles: readonly RemindedVehicle[],
  firstDate: string,
): Reminder[] {
  const notes = vehicles
    .filter(({ retired }) => !retired)
    .flatMap((vehicle) =>
      documentStatusesOn(firstDate, vehicle).flatMap(({ kind, expiresOn }) =>
        (expiresOn ? DAYS_BEFORE : []).map((days) => ({
          date: shiftDate(expiresOn ?? firstDate, -days),
          days,
          vehicleId: vehicle.id,
          line: `${vehicle.plate}: ${DOCUMENT_NAMES[kind].toLowerCase()} expires ${
            days === 1 ? 'tomorrow' : `on ${formatDate(expiresOn ?? firstDate)}`
          }`,
        })),
      ),
    )
    .filter(({ date }) => date >= firstDate)
    .sort((one, other) => one.days - other.days)

  const dates = [...new Set(notes.map(({ date }) => date))].sort()
  return dates.slice(0, REMINDER_LIMIT).map((date) => {
    const ofDay = notes.filter((note) => note.date === date)
    const [vehicleId, another] = new Set(ofDay.map((note) => note.vehicleId))
    return {
      date,
      title:
        ofDay.length === 1
          ? 'A vehicle document is due'
          : `${ofDay.length} vehicle documents are due`,
      body: ofDay.map(({ line }) => line).join('\n'),
      vehicleId: another ? null : (vehicleId ?? null),
    }
  })
}
