import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { isNewCompany, overviewLines } from '@film-crew/domain/office/overview'

import { recordBackup } from '#/features/backup/last-backup-service.ts'
import { serverForFile } from '#/testing/test-server.ts'

const server = serverForFile()
const NOW = '2026-06-03T10:00:00.000Z'

test('the overview follows a company from its first day to a closed month', async () => {
  server.setClock(NOW)
  const office = await server.addUser(['office'])
  const overview = async () => (await office.get('/office/overview')).body
  const toDo = async () =>
    overviewLines(await overview(), Date.parse(NOW))
      .filter(({ needsAction }) => needsAction)
      .map(({ title }) => title)
  const { dataFolder, installationId } = server.company
  expect(isNewCompany(await overview())).toBe(true)
  expect(Object.values((await overview()).has)).not.toContain(true)

  await recordBackup(dataFolder, { installationId: randomUUID(), madeAt: NOW })
  expect(await toDo()).toEqual(['No backup on record'])
  await recordBackup(dataFolder, {
    installationId,
    madeAt: '2026-05-31T02:00:00Z',
  })
  expect(await toDo()).toEqual(['Last backup 3 days ago'])
  await recordBackup(dataFolder, {
    installationId,
    madeAt: '2026-06-03T02:00:00Z',
  })

  const crew = await server.addUser(['hours'], 'Sample Grip')
  const shootId = (await server.addShoot()).id
  const shift = (date: string) => ({
    id: randomUUID(),
    shootId,
    date,
    startAt: `${date}T08:00+02:00`,
    endAt: `${date}T18:00+02:00`,
    mealMinutes: 0,
  })
  for (const date of ['2026-05-28', '2026-05-29', '2026-06-01'])
    await office.op('call.save', { ...shift(date), userIds: [crew.id] })
  await crew.op('workday.save', shift('2026-05-28'))
  expect(isNewCompany(await overview())).toBe(false)
  expect(await toDo()).toEqual([
    '2 days missing',
    'Hours since 28 May 2026 are not closed',
  ])

  await office.op('period.close', { id: randomUUID(), through: '2026-05-31' })
  await crew.op('workday.save', shift('2026-06-02'))
  await crew.op('request.create', {
    id: randomUUID(),
    reason: 'Forgot',
    save: shift('2026-05-29'),
  })
  expect(await toDo()).toEqual(['1 day missing', '1 request waiting'])
  expect((await overview()).missing).toEqual({
    dayCount: 1,
    names: ['Sample Grip'],
    firstDate: '2026-06-01',
  })
})
