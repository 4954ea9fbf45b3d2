import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'

import { startSession } from '#/features/accounts/session-service.ts'
import { addVan, driverWithVan } from '#/features/fleet/testing/test-fleet.ts'
import { serverForFile } from '#/testing/test-server.ts'

const server = serverForFile()

const at = (clock: string) => `2027-01-11T${clock}:00+01:00`

async function loggedDay() {
  server.setClock('2027-01-12T09:05:00+01:00')
  const crew = await server.addUser(['hours'])
  const entry = {
    id: randomUUID(),
    shootId: (await server.addShoot()).id,
    startAt: at('08:00'),
    endAt: at('18:30'),
    mealMinutes: 30,
    note: '',
  }
  const base = (await crew.op('workday.save', entry)).body.result.day
  const { token } = await startSession(server.scope(), crew.id)
  return {
    crew,
    base,
    correctOnOtherPhone: (changes: object) =>
      server.call('/ops', {
        token,
        body: {
          opId: randomUUID(),
          type: 'workday.save',
          payload: { ...entry, ...changes, base },
        },
      }),
    correct: (changes: object) =>
      crew.op('workday.save', { ...entry, ...changes, base }),
    stored: async () => (await crew.get(`/workdays/${entry.id}`)).body.day,
  }
}

describe('a day corrected on two phones', () => {
  test('keeps the other’s end, with the note', async () => {
    const { correct, stored } = await loggedDay()
    await correct({ endAt: at('21:30') })
    // The same instant in another offset is no change.
    await correct({ note: 'Rain', endAt: '2027-01-11T17:30:00Z' })
    expect(await stored()).toMatchObject({
      endAt: at('21:30'),
      note: 'Rain',
      workedMinutes: 780,
    })
  })

  test('refuses a second change of the times whole, saying who, what and when', async () => {
    const { correct, correctOnOtherPhone, stored } = await loggedDay()
    await correctOnOtherPhone({ endAt: at('12:00') })
    const { status, body } = await correct({ startAt: at('14:00'), note: 'x' })
    expect([status, body.code, body.message]).toEqual([
      409,
      'changed_meanwhile',
      'Your other phone changed the times to “Mon 11 Jan, 08:00–12:00” on Tue 12 Jan at 09:05.',
    ])
    expect(await stored()).toMatchObject({ startAt: at('08:00'), note: '' })
  })

  test('accepts the same change twice', async () => {
    const { correct } = await loggedDay()
    await correct({ mealMinutes: 60 })
    expect((await correct({ mealMinutes: 60 })).status).toBe(200)
  })

  test('judges the merged day by the usual rules', async () => {
    const { correct } = await loggedDay()
    await correct({ endAt: at('10:00') })
    expect((await correct({ mealMinutes: 180 })).body.code).toBe(
      'meal_too_long',
    )
  })

  test('is not deleted by someone who had not seen the correction', async () => {
    const { crew, base, correct, stored } = await loggedDay()
    await correct({ endAt: at('21:30') })
    const remove = (seen: object) =>
      crew.op('workday.delete', { id: base.id, base: seen })
    expect((await remove(base)).body.code).toBe('changed_meanwhile')
    expect((await remove(await stored())).status).toBe(200)
    expect((await correct({ endAt: at('19:00') })).body.code).toBe(
      'day_deleted',
    )
  })

  test('is replaced whole by an op with no base', async () => {
    const { crew, base, correct, stored } = await loggedDay()
    await correct({ endAt: at('21:30') })
    await crew.op('workday.save', { ...base, shootName: null })
    expect((await stored()).endAt).toBe(at('18:30'))
  })
})

test('a document keeps one person’s expiry and another’s number, and a clash names the first', async () => {
  const { van } = await driverWithVan(server)
  const other = await server.addUser(['fleet'], 'Bo')
  await van.op('document.save', { kind: 'insurance', expiresOn: '2027-05-01' })
  const [base] = (await van.record()).documents
  const correct = (changes: object, by?: typeof other) =>
    van.op('document.save', { ...base, ...changes, base }, by)

  await correct({ expiresOn: '2027-06-01' }, other)
  await correct({ number: 'P-2' })
  expect((await van.record()).documents).toMatchObject([
    { expiresOn: '2027-06-01', number: 'P-2' },
  ])
  expect((await correct({ expiresOn: '2027-07-01' })).body.clashes).toEqual([
    {
      label: 'Expiry',
      stored: { expiresOn: '2027-06-01' },
      storedText: '1 Jun 2027',
      changed: { by: 'Bo', at: '2027-01-13T11:00:00.000Z' },
    },
  ])
})

test('of people changing one field at once, exactly one succeeds', async () => {
  const { van } = await driverWithVan(server)
  const answers = await Promise.all(
    [2, 3, 5, 7, 9].map((seats) =>
      van.op('vehicle.save', { id: van.id, seats, base: { seats: null } }),
    ),
  )
  expect(answers.map(({ status }) => status).sort()).toEqual([
    200, 409, 409, 409, 409,
  ])
})

test('of a retirement and a take at once, exactly one succeeds', async () => {
  server.setClock()
  const driver = await server.addUser(['fleet'])
  for (let round = 0; round < 30; round += 1) {
    const van = await addVan(driver)
    const now = new Date().toISOString()
    const answers = await Promise.all([
      van.op('vehicle.retire', {}),
      van.op('vehicle.take', { km: 1, at: now }),
    ])
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409])
  }
})

test('an op can be looked up by its author alone', async () => {
  const { driver, van } = await driverWithVan(server)
  const [done, refused] = [randomUUID(), randomUUID()]
  const take = { vehicleId: van.id, km: 1 }
  await driver.op('vehicle.take', take, done)
  await driver.op('vehicle.take', take, refused)
  const stranger = await server.addUser(['fleet'])
  expect([
    await driver.get(`/ops/${done}`),
    await driver.get(`/ops/${refused}`),
    await driver.get(`/ops/${randomUUID()}`),
    await stranger.get(`/ops/${done}`),
  ]).toMatchObject([
    { status: 200, body: { refusal: null } },
    { status: 200, body: { refusal: { code: 'in_use' } } },
    { status: 404 },
    { status: 404 },
  ])
})
