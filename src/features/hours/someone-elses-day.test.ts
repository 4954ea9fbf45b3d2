import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { opDefinition } from '@film-crew/domain/ops'

import { setPersonDisabled } from '#/features/accounts/person-service.ts'
import {
  outcomeOf,
  startOffice,
} from '#/features/closing/testing/test-office.ts'
import { serverForFile } from '#/testing/test-server.ts'

const server = serverForFile()

test('the office logs, corrects and deletes a day, a leaver’s too, and the person sees who and why', async () => {
  const { office, crew, entry, forCrew } = await startOffice(server)
  const day = entry('2026-02-02')
  const changedBy = { userId: office.id, name: 'Olga', reason: forCrew.reason }
  await office.op('workday.save', { ...day, ...forCrew })
  const read = async () => (await crew.get(`/workdays/${day.id}`)).body.day
  expect(await read()).toMatchObject({ userId: crew.id, changedBy })

  await crew.op('workday.save', { ...day, note: 'Mine', reason: 'Ignored' })
  expect((await read()).changedBy).toBeNull()
  await setPersonDisabled(server.scope(), crew.id, true)
  await office.op('workday.delete', { ...forCrew, id: day.id, reason: 'Left' })
  const history = await office.get(
    `/workdays/${day.id}/revisions?userId=${crew.id}`,
  )
  expect(history.body.revisions).toMatchObject([
    { kind: 'logged', userName: 'Olga', reason: forCrew.reason },
    { kind: 'corrected', userName: 'Ana', reason: null },
    { kind: 'deleted', userName: 'Olga', reason: 'Left' },
  ])
})

test('it takes the office, a reason and the right person', async () => {
  const { office, crew, entry, forCrew, log } = await startOffice(server)
  const other = await server.addUser(['hours', 'warehouse', 'fleet', 'tech'])
  const { id } = await log('2026-02-02')
  const day = entry('2026-02-02', '09:00', '18:00', { id })
  for (const type of ['workday.save', 'workday.delete']) {
    const answers = [
      await other.op(type, { ...day, ...forCrew }),
      await office.op(type, day),
      await office.op(type, { ...day, ...forCrew, reason: ' ' }),
      await office.op(type, { ...day, ...forCrew, userId: other.id }),
      await office.op(type, {
        ...entry('2026-02-03'),
        ...forCrew,
        userId: randomUUID(),
      }),
    ]
    expect(answers.map(outcomeOf)).toEqual([
      '403 not_allowed',
      '403 not_allowed',
      '400 reason_required',
      '404 not_found',
      '404 not_found',
    ])
  }
  for (const path of ['', '/recent', '/totals', `/${id}`, `/${id}/revisions`]) {
    const url = `/workdays${path}?week=2026-W06&userId=${crew.id}`
    expect((await office.get(url)).body).toEqual((await crew.get(url)).body)
    expect((await office.get(url)).status).toBe(200)
    expect((await other.get(url)).status).toBe(403)
  }
})

test('“same shoot” means the last day of whoever’s day it is', async () => {
  const { office, shoot, entry, forCrew, log } = await startOffice(server)
  await log('2026-02-02')
  const next = entry('2026-02-03', '08:00', '18:00', {
    shootId: null,
    sameShootAsLast: true,
  })
  const { body } = await office.op('workday.save', { ...next, ...forCrew })
  expect(body.result.day.shootId).toBe(shoot.id)
  const { makes, needs } = opDefinition('workday.save')
  const theirs = makes?.({ ...entry('2026-02-02'), ...forCrew })
  expect(needs?.({ ...next, ...forCrew })).toEqual([theirs])
  expect(needs?.(next)).not.toEqual([theirs])
})
