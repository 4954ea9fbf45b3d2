import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { shiftDate } from '@film-crew/domain/calendar'

import { workday } from '#/db/schema/hours.ts'
import { serverForFile } from '#/testing/test-server.ts'
import { selectDaysFiltered } from './day-list-store.ts'

const server = serverForFile()

test('a long list comes whole, in order, and without deleted days', async () => {
  const { db } = server.company
  const [crew, shoot] = [
    await server.addUser(['hours']),
    await server.addShoot(),
  ]
  const dates = Array.from({ length: 650 }, (_, day) =>
    shiftDate('2020-01-01', day),
  )
  const rows = dates.map((date, day) => ({
    id: randomUUID(),
    userId: crew.id,
    shootId: shoot.id,
    date,
    startAt: new Date(`${date}T08:00Z`),
    startOffset: 0,
    endAt: new Date(`${date}T18:00Z`),
    endOffset: 0,
    mealMinutes: 0,
    note: '',
    standardDayMinutes: 600,
    minTurnaroundMinutes: 720,
    workedMinutes: 600,
    overtimeMinutes: 0,
    changedAt: new Date(),
    deletedAt: day === 400 ? new Date() : null,
  }))
  await db.insert(workday).values(rows.toReversed())

  const days = await selectDaysFiltered(db, crew.id, {})
  expect(days.map(({ date }) => date)).toEqual(dates.toSpliced(400, 1))
})
