import { formatDay } from '../calendar.ts'
import { combineFields, singleField } from '../corrections.ts'
import { formatShift } from '../hours/figures.ts'
import {
  datesOpenTo,
  findShiftProblem,
  settleShift,
} from '../hours/shift-rules.ts'
import {
  DAY_MINUTES,
  clockOfStamp,
  dateOfStamp,
  laterBy,
} from '../hours/stamp.ts'
import { counted, excerptOf } from '../text.ts'
import type { RecordKind, Values, Versions } from '../corrections.ts'
import type { ShiftProblem } from '../hours/shift-rules.ts'

export interface CallTimes {
  startAt: string
  /** The wrap, which is often not known beforehand. */
  endAt: string | null
  mealMinutes: number | null
}

type EnteredTimes = Pick<CallTimes, 'startAt'> & Partial<CallTimes>

/** As for a day: no seconds, and a wrap before the start falls on the next day. */
export function settleCall({
  startAt,
  endAt,
  mealMinutes = null,
}: EnteredTimes): CallTimes {
  const shift = settleShift({
    startAt,
    endAt: endAt ?? startAt,
    mealMinutes: 0,
  })
  return {
    startAt: shift.startAt,
    endAt: endAt ? shift.endAt : null,
    mealMinutes,
  }
}

interface CallDetails {
  place: string
  note: string
}

/** The call that an entry asks for. A place or note that it leaves out stays as stored. */
export function callOfEntry<
  TEntry extends EnteredTimes &
    Partial<Record<keyof CallDetails, string | null>>,
>(entry: TEntry, stored?: CallDetails): TEntry & CallTimes & CallDetails {
  return {
    ...entry,
    ...settleCall(entry),
    place: entry.place ?? stored?.place ?? '',
    note: entry.note ?? stored?.note ?? '',
  }
}

export function callOverAt({ startAt, endAt }: CallTimes): string {
  return endAt ?? laterBy(startAt, DAY_MINUTES)
}

/** A call must be one that its crew can log as a day. */
export function findCallProblem(
  call: CallTimes & { date: string },
): ShiftProblem | null {
  const { date, startAt, mealMinutes } = call
  if (!datesOpenTo(startAt).includes(date)) {
    return {
      code: 'date_not_of_start',
      field: 'start',
      message:
        'The date must be the start’s date, or the day before for a start before 06:00',
    }
  }
  return findShiftProblem(
    { startAt, endAt: callOverAt(call), mealMinutes: mealMinutes ?? 0 },
    new Date(startAt),
  )
}

export function isCallOver(call: CallTimes, now: Date): boolean {
  return Date.parse(callOverAt(call)) <= now.getTime()
}

export interface ShootingDay {
  shootId: string
  date: string
}

/** A day answers the call of its shoot and date. */
export function isSameShootingDay(
  one: ShootingDay,
  other: ShootingDay,
): boolean {
  return one.date === other.date && one.shootId === other.shootId
}

type CrewCall = CallTimes & ShootingDay & { id: string; userIds: string[] }

/** A shoot can have several calls on a date, as for a second unit. A person has one day there, so one call. */
export function findDoubleCall(
  call: ShootingDay & { id: string; userIds: string[] },
  others: readonly CrewCall[],
  people: readonly { id: string; name: string }[],
): { id: string; message: string } | undefined {
  for (const other of others) {
    if (other.id === call.id || !isSameShootingDay(call, other)) continue
    const names = people
      .filter(
        ({ id }) => call.userIds.includes(id) && other.userIds.includes(id),
      )
      .map(({ name }) => name)
    if (names.length > 0)
      return {
        id: other.id,
        message: `Already called for ${formatCall(other)}: ${excerptOf(names.join(', '))}`,
      }
  }
  return undefined
}

/** "08:00–20:30", or "08:00" while there is no wrap. */
export function formatCallTimes({ startAt, endAt }: EnteredTimes): string {
  return endAt ? formatShift({ startAt, endAt }) : clockOfStamp(startAt)
}

/** A call after midnight that counts for the day before names both dates. */
export function formatCall(call: EnteredTimes & { date: string }): string {
  const startDate = dateOfStamp(call.startAt)
  const night = startDate === call.date ? '' : ` on ${formatDay(startDate)}`
  return `${formatDay(call.date)}, ${formatCallTimes(call)}${night}`
}

const TIME_FIELDS = ['date', 'startAt', 'endAt']

function combineCallTimes(
  versions: Versions<CallTimes & { date: string } & Values>,
): Values | null {
  const times = combineFields(TIME_FIELDS, versions)
  const call = { ...versions.stored, ...times, mealMinutes: null }
  return findCallProblem(call) ? null : times
}

export const CALL_RECORD: RecordKind = {
  name: 'call',
  isRemoved: ({ cancelledAt }: Values) => Boolean(cancelledAt),
  groups: [
    {
      label: 'Times',
      fields: TIME_FIELDS,
      format: formatCall,
      combine: combineCallTimes,
    },
    {
      label: 'Meal',
      fields: ['mealMinutes'],
      format: ({ mealMinutes }: CallTimes) =>
        mealMinutes === null ? '' : `${mealMinutes} min`,
    },
    {
      label: 'Shoot',
      fields: ['shootId'],
      format: ({ shootName, about }: Values) =>
        String(shootName ?? about ?? ''),
    },
    {
      label: 'Crew',
      fields: ['userIds'],
      format: ({ userIds }: { userIds: string[] }) =>
        counted(userIds.length, 'person', 'people'),
    },
    singleField('place', 'Place'),
    singleField('note', 'Note'),
  ],
}
