import { randomUUID } from 'node:crypto'

import { answer, fleetWithVan, radio, tab } from './fleet-steps.ts'
import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'

test('a stale document form keeps a colleague’s expiry, and a clash lets the user keep either', async ({
  page,
  company,
  signIn,
}) => {
  const { vehicleId, op, record } = await fleetWithVan(company)
  const policy = { id: randomUUID(), kind: 'insurance', number: 'P-1' }
  await op('document.save', { ...policy, expiresOn: '2031-05-01' })
  const stored = async () => (await record()).documents[0]
  async function openCorrection() {
    await button(page, 'Change insurance').click()
    await answer(page, 'Correct')
    await expect(page.getByLabel('Number')).toBeVisible()
  }
  await signIn('fleet')
  await page.goto(`/fleet/${vehicleId}`)
  await tab(page, 'Documents').click()

  await openCorrection()
  await op('document.save', { ...policy, expiresOn: '2031-06-01' })
  await page.getByLabel('Number').fill('P-2')
  await button(page, 'Save').click()
  await expect
    .poll(stored)
    .toMatchObject({ expiresOn: '2031-06-01', number: 'P-2' })

  await expect(shown(page, '1 Jun 2031').first()).toBeVisible()
  await openCorrection()
  await op('document.save', { ...policy, expiresOn: '2031-07-01' })
  await page.getByLabel('Valid until').fill('2031-08-01')
  await page.getByLabel('Number').fill('P-3')
  await button(page, 'Save').click()
  await button(page, /Test all changed the expiry to “1 Jul 2031”/).click()
  await expect(shown(page, 'Keep which?')).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'Change insurance').click()
  await answer(page, 'Correct')
  await button(page, 'Choose what to keep').click()
  await button(page, 'Save').click()
  await expect(shown(page, 'Choose one')).toHaveCount(2)
  await radio(page, '1 Jul 2031').click()
  await radio(page, 'P-3').click()
  await expectAccessible(page, 'clash')
  await button(page, 'Save').click()
  await expect(page.getByRole('textbox', { name: 'Number' })).toHaveValue('P-3')
  await expect.poll(stored).toMatchObject({
    expiresOn: '2031-07-01',
    number: 'P-3',
  })
})

test('with no signal, a van is taken for its booking; a return behind a refused take says that it waits', async ({
  page,
  company,
  signIn,
}) => {
  const { op, today, shoots, record } = await fleetWithVan(company)
  await op('booking.create', { date: today, shootId: shoots[0].id })
  async function enter(action: string, km: string, shoot?: string) {
    await button(page, action).click()
    await page.getByLabel('Plate').fill('1234 bcd')
    await page.getByLabel(/^Odometer/).fill(km)
    if (shoot) await radio(page, shoot).click()
    await button(page, action).click()
  }
  await signIn('fleet')
  let reconnect = await cutOffApi(page)
  await page.goto('/fleet')
  await enter('Take vehicle', '100', 'No shoot')
  await reconnect()
  await expect(shown(page, /Not saved: Booked for/).first()).toBeVisible()

  reconnect = await cutOffApi(page)
  await page.goto('/fleet')
  await enter('Return vehicle', '150')
  await expect(shown(page, 'This will wait for a failed entry')).toBeVisible()
  await answer(page, 'Save and wait')
  await button(page, /Return.*Waits for “Take 1234 bcd at 100 km”/i).click()
  await expectAccessible(page, 'settings-held')
  await button(page, 'Discard').first().click()
  await expect(page.getByRole('dialog')).toContainText(
    /Discard “Take.*1 entry needs it.*Return/s,
  )
  await expectAccessible(page, 'discard')
  await answer(page, 'Cancel')

  await button(page, 'Open that entry').click()
  await radio(page, 'The shoot it is booked for').click()
  await button(page, 'Take vehicle').click()
  await reconnect()
  await expect(shown(page, 'Nothing is waiting.')).toBeVisible()
  expect((await record()).history).toContainEqual(
    expect.objectContaining({
      shootId: shoots[0].id,
      end: expect.objectContaining({ km: 150 }),
    }),
  )
})

test('an entry whose reply was lost is never called unsent', async ({
  page,
  company,
  signIn,
}) => {
  const { vehicleId, record } = await fleetWithVan(company)
  await signIn('fleet')
  await page.goto(`/fleet/mileage?vehicleId=${vehicleId}`)
  await page.route(/\/ops(\/|$)/, (route) =>
    route.fetch().then(() => route.abort()),
  )
  await page.getByLabel(/^Odometer/).fill('100')
  await button(page, 'Save').click()
  await button(page, 'Settings').click()
  await button(page, 'Set aside').click()
  await button(page, 'Discard').click()
  await expect(page.getByRole('dialog')).toContainText('It may have arrived')
  await answer(page, 'Cancel')
  await button(page, 'Back').click()
  await expect(button(page, /may have arrived/)).toBeVisible()
  await expect(shown(page, /not saved/i)).toHaveCount(0)

  await page.unrouteAll()
  await page.reload()
  await expect(shown(page, /100 km” had arrived, and is saved/)).toBeVisible()
  expect((await record()).vehicle.odometerKm).toBe(100)
})
