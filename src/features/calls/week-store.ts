import { and, between, eq, sql } from 'drizzle-orm'

import { isShortTurnaround } from '@film-crew/domain/hours/figures'
import { stampAt } from '@film-crew/domain/hours/stamp'
import type { DateRange } from '@film-crew/domain/calendar'
import type { CrewMember } from '@film-crew/domain/calls/call-contract'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'

import { prepared } from '#/db/prepared.ts'
import { person } from '#/db/schema/accounts.ts'
import { isLiveDay, workday } from '#/db/schema/hours.ts'
import { shoot } from '#/db/schema/shoots.ts'
import type { Db } from '#/db/database.ts'
import type { Given } from '#/db/prepared.ts'

const crewColumns = {
  id: person.id,
  name: person.name,
  department: person.department,
  logsHours: sql<boolean>`not ${person.disabled} and 'hours' = any(${person.permissions})`,
}

// The embedded database sorts by bytes, which puts Álvaro after Zoe.
const { compare } = new Intl.Collator('en', { numeric: true })

export async function selectCrew(db: Db): Promise<CrewMember[]> {
  const crew = await db.select(crewColumns).from(person)
  return crew.sort((one, other) => compare(one.name, other.name))
}

// A week is a thousand days. As rows, they take several times as long to decode as one JSON list for each person.
const DAY_COLUMNS = [
  workday.id,
  workday.shootId,
  workday.date,
  sql`date_part('epoch', ${workday.startAt})`,
  workday.startOffset,
  sql`date_part('epoch', ${workday.endAt})`,
  workday.endOffset,
  workday.mealMinutes,
  workday.pauses,
  workday.note,
  workday.standardDayMinutes,
  workday.minTurnaroundMinutes,
  workday.workedMinutes,
  workday.overtimeMinutes,
  workday.turnaroundMinutes,
  workday.correctedAt,
  workday.changedBy,
]

type DayValues = [
  id: string,
  shootId: string,
  date: string,
  startSeconds: number,
  startOffset: number,
  endSeconds: number,
  endOffset: number,
  mealMinutes: number,
  pauses: WorkDay['pauses'],
  note: string,
  standardDayMinutes: number,
  minTurnaroundMinutes: number,
  workedMinutes: number,
  overtimeMinutes: number,
  turnaroundMinutes: number | null,
  correctedAt: string | null,
  changedBy: WorkDay['changedBy'],
]

/** A crew shares most of its times, so each is written out once. */
function stampWriter(): typeof stampAt {
  const stamps = new Map<number, string>()
  return (epochMs, offset) => {
    // Stored times are whole minutes, so the sum is distinct for each pair.
    const key = epochMs + offset
    const stamp = stamps.get(key) ?? stampAt(epochMs, offset)
    stamps.set(key, stamp)
    return stamp
  }
}

function toWorkDay(
  userId: string,
  shootNames: Map<string, string>,
  stamp: typeof stampAt,
  values: DayValues,
): WorkDay {
  const [
    id,
    shootId,
    date,
    startSeconds,
    startOffset,
    endSeconds,
    endOffset,
    mealMinutes,
    pauses,
    note,
    standardDayMinutes,
    minTurnaroundMinutes,
    workedMinutes,
    overtimeMinutes,
    turnaroundMinutes,
    correctedAt,
    changedBy,
  ] = values
  const terms = { standardDayMinutes, minTurnaroundMinutes }
  return {
    id,
    userId,
    shootId,
    shootName: shootNames.get(shootId) ?? '',
    date,
    startAt: stamp(startSeconds * 1000, startOffset),
    endAt: stamp(endSeconds * 1000, endOffset),
    mealMinutes,
    pauses,
    note,
    standardDayMinutes,
    minTurnaroundMinutes,
    workedMinutes,
    overtimeMinutes,
    turnaroundMinutes,
    turnaroundShort: isShortTurnaround(turnaroundMinutes, terms),
    correctedAt: correctedAt && new Date(correctedAt).toISOString(),
    deletedAt: null,
    changedBy,
  }
}

const crewWithDays = prepared((db, { from, to }: Given<DateRange>) => {
  const days = db
    .select({
      list: sql`json_agg(json_build_array(${sql.join(DAY_COLUMNS, sql`, `)}))`,
    })
    .from(workday)
    .where(
      and(
        eq(workday.userId, person.id),
        between(workday.date, from, to),
        isLiveDay,
      ),
    )
  return db
    .select({ member: crewColumns, days: sql<DayValues[] | null>`${days}` })
    .from(person)
})

const shootNames = prepared((db) =>
  db.select({ id: shoot.id, name: shoot.name }).from(shoot),
)

/** Everyone, by name, each with their days in the order that they start. */
export async function selectCrewWithDays(
  db: Db,
  range: DateRange,
): Promise<(CrewMember & { days: WorkDay[] })[]> {
  const rows = await crewWithDays(db, range)
  const names = new Map(
    (await shootNames(db, {})).map(({ id, name }) => [id, name]),
  )
  const stamp = stampWriter()
  rows.sort((one, other) => compare(one.member.name, other.member.name))
  return rows.map(({ member, days }) => ({
    ...member,
    days: (days ?? [])
      .sort((one, other) => one[3] - other[3])
      .map((values) => toWorkDay(member.id, names, stamp, values)),
  }))
}
