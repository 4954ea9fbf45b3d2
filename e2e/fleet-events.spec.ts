import { readFileSync } from 'node:fs'
import type { Page } from '@playwright/test'

import { formatDay, shiftDate } from '../packages/domain/src/calendar.ts'
import { answer, fleetWithVan, radio, tab } from './fleet-steps.ts'
import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'

const PDF = Buffer.from('%PDF-1.7\nAn invoice\n%%EOF')

async function addPdf(page: Page, name: string, buffer = PDF) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Add PDF').click()
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer })
}

test('a service with a PDF is filed with no signal, reaches the server once, and is opened and corrected', async ({
  page,
  company,
  signIn,
}) => {
  test.slow()
  const { vehicleId, record } = await fleetWithVan(company, {
    odometerKm: 150_000,
  })
  await signIn('fleet')
  await page.goto(`/fleet/${vehicleId}/history`)
  await expect(shown(page, 'Added at 150 000 km')).toBeVisible()
  const reconnect = await cutOffApi(page)
  await button(page, 'Add event').click()
  await radio(page, 'Oil change').click()
  await page.getByLabel('Odometer (km)').fill('160.000')
  await page.getByLabel('Cost', { exact: true }).fill('214,50')
  await page.getByLabel('Next due at (km)').fill('161000')
  await expectAccessible(page, 'fleet-event')
  await addPdf(page, 'page.pdf', Buffer.from('<html>'))
  await expect(shown(page, 'That file is not a PDF.')).toBeVisible()
  await addPdf(page, 'Factura nº 7.pdf')
  await expect(shown(page, 'Factura nº 7.pdf')).toBeVisible()
  await button(page, 'Save').click()
  await answer(page, 'Yes, it is right')
  await expect(shown(page, 'Service: Oil change')).toBeVisible()
  await page.reload()
  await expect(shown(page, 'Service: Oil change')).toBeVisible()
  expect((await record()).history).toHaveLength(1)
  await reconnect()

  await expect(shown(page, 'Oil change due soon')).toBeVisible()
  expect(await record()).toMatchObject({
    vehicle: { odometerKm: 160_000 },
    history: [
      { kind: 'service', costCents: 21_450, photoIds: [expect.any(String)] },
      { opening: true },
    ],
  })
  const download = page.waitForEvent('download')
  await button(page, 'Open Factura nº 7.pdf').click()
  expect(readFileSync(await (await download).path())).toEqual(PDF)

  await button(page, /^Service: Oil change/).click()
  await answer(page, 'Correct')
  await page.getByLabel('Odometer (km)').fill('150600')
  await button(page, 'Save').click()
  await expect(shown(page, /odometer was 160\s000 km/)).toBeVisible()
  expect((await record()).vehicle.odometerKm).toBe(150_600)
  await expectAccessible(page, 'record-history-service')
  await button(page, 'Remove Factura nº 7.pdf').click()
  await answer(page, 'Remove file')
  await expect(shown(page, 'Factura nº 7.pdf removed')).toBeVisible()
})

test('an insurer’s PDF shows as waiting on its card until it is sent, and a registration never expires', async ({
  page,
  company,
  signIn,
}) => {
  const { vehicleId, today, record } = await fleetWithVan(company)
  await signIn('fleet')
  await page.goto(`/fleet/${vehicleId}/documents`)
  await page.route('**/photos', (route) => route.abort())
  await button(page, 'Add insurance').click()
  await page.getByLabel('Valid until').fill(shiftDate(today, 200))
  await addPdf(page, 'Policy.pdf')
  await expect(shown(page, 'Policy.pdf')).toBeVisible()
  await button(page, 'Save').click()
  const card = page
    .getByRole('heading', { name: 'Insurance', exact: true })
    .locator('..')
  await expect(card).toContainText('Waiting')
  await page.unrouteAll()

  await button(page, 'Add another document').click()
  await radio(page, 'Registration').click()
  await expectAccessible(page, 'fleet-other-document')
  await button(page, 'Save').click()
  await expect(card).toContainText('Valid')
  await expect(shown(page, 'Does not expire')).toBeVisible()
  await expect(button(page, 'Open Policy.pdf')).toBeEnabled()
  await expect
    .poll(async () => (await record()).documents)
    .toMatchObject([{ kind: 'insurance' }, { title: 'Registration' }])
  await expectAccessible(page, 'record-documents-pdf')
})

test('three weeks are booked in six taps from Home; the form keeps the shoot and names a clash; a van that is out is not free', async ({
  page,
  company,
  signIn,
}) => {
  const { office, op, today } = await fleetWithVan(company)
  const cell = (date: string, what: string) =>
    button(page, `1234 BCD, ${formatDay(date)}: ${what}`)
  const booked = async () =>
    (await office.get(`/bookings?from=${today}&to=${shiftDate(today, 60)}`))
      .bookings
  await op('vehicle.take', { km: 1 })
  await signIn('fleet')
  for (const target of [
    page.getByRole('link', { name: 'Fleet' }),
    button(page, 'Booking calendar'),
    cell(today, 'In use'),
    radio(page, 'Marea Baja'),
    radio(page, '3 weeks'),
    button(page, 'Book'),
  ])
    await target.click()
  await expect.poll(booked).toHaveLength(21)

  await cell(today, 'Marea Baja').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Cancel (this day|booking)/ })
    .click()
  await expect.poll(booked).toHaveLength(20)
  await cell(today, 'In use').click()
  await expect(radio(page, 'Marea Baja')).toBeChecked()
  await radio(page, '1 week').click()
  await expect(
    shown(
      page,
      `Already booked on ${formatDay(shiftDate(today, 1))} for Marea Baja`,
    ),
  ).toBeVisible()
  await expectAccessible(page, 'fleet-book-clash')
})

test.describe('on a Canary Islands phone', () => {
  test.use({ timezoneId: 'Atlantic/Canary' })

  test('a trip at 23:40 has one date throughout, its return is corrected, a wrong take undone and the odometer replaced', async ({
    page,
    company,
    signIn,
  }) => {
    test.slow()
    const { vehicleId, op, record } = await fleetWithVan(company)
    await op('vehicle.take', { km: 155_000, at: '2026-12-10T23:40:00Z' })
    await op('vehicle.return', { km: 156_050, at: '2026-12-10T23:55:00Z' })
    await op('vehicle.take', { km: 190_000 })
    await signIn('fleet')
    await page.goto(`/fleet/${vehicleId}/history`)
    await button(page, /still out/).click()
    await answer(page, 'Undo this take')
    await radio(page, 'Wrong vehicle').click()
    await button(page, 'Undo take').click()
    await expect(
      shown(page, /Undone by Test fleet.*Wrong vehicle/),
    ).toBeVisible()
    await expect(shown(page, 'Available')).toBeVisible()

    await radio(page, 'Mileage').click()
    await button(page, /^Trip 1050 km/).click()
    await answer(page, 'Correct 156 050 km at the end')
    await page.getByLabel('Odometer (km)').fill('155050')
    await button(page, 'Save').click()
    await expect(
      button(page, /^Trip 50 km.*reading was 156 050 km/),
    ).toBeVisible()

    await button(page, 'Log mileage').click()
    await page.getByLabel('Odometer (km)').fill('12')
    await button(page, 'Save').click()
    await expectAccessible(page, 'fleet-mileage-low')
    await radio(page, 'Newly replaced').click()
    await button(page, 'Save').click()
    await expect(shown(page, 'New odometer at 12 km')).toBeVisible()
    expect((await record()).vehicle.odometerKm).toBe(12)
    await expectAccessible(page, 'record-history-mended')

    await button(page, 'Date').click()
    await page.getByLabel('Go to date').fill('2026-12-10')
    await expect(shown(page, 'Test all had it on Thu 10 Dec')).toBeVisible()
    await expect(shown(page, 'Thu 10 Dec 2026')).toBeVisible()
    await page.getByLabel('Go to date').fill('2026-12-11')
    await expect(shown(page, 'Nobody had it on Fri 11 Dec')).toBeVisible()
  })
})

test('the form catches impossible values, a trailer is taken with no reading, and a retired van takes no mileage', async ({
  page,
  company,
  signIn,
}) => {
  const { vehicleId, op } = await fleetWithVan(company, {
    vin: 'WF0123',
    code: 'VAN-01',
  })
  await op('vehicle.retire', {})
  await signIn('fleet')
  await page.goto(`/fleet/mileage?vehicleId=${vehicleId}`)
  await expect(shown(page, /1234 BCD is retired/)).toBeVisible()

  await page.goto('/fleet')
  await button(page, 'Add vehicle').click()
  await page.getByLabel('Plate').fill('R 1 BBB')
  await page.getByLabel('Model').fill('Generator')
  await radio(page, 'Trailer').click()
  await radio(page, 'No odometer').click()
  await expectAccessible(page, 'fleet-edit-trailer')
  const wrong = {
    'First registration': '2091-01-01',
    'Payload (kg)': '900',
    VIN: 'wf0123',
    'Label code': 'van-01',
  }
  await page.getByLabel('Maximum mass (kg)').fill('750')
  for (const [label, value] of Object.entries(wrong))
    await page.getByLabel(label, { exact: true }).fill(value)
  await button(page, 'Save').click()
  await expect(
    shown(page, 'Check: Payload, VIN, First registration, Label code'),
  ).toBeVisible()
  for (const label of Object.keys(wrong))
    await page.getByLabel(label, { exact: true }).fill('')
  await button(page, 'Save').click()

  await button(page, /^R 1 BBB/).click()
  await button(page, 'Take vehicle').click()
  await expect(radio(page, 'No shoot')).toBeVisible()
  await button(page, 'Take vehicle').click()
  await tab(page, 'History').click()
  await expect(shown(page, /still out/)).toBeVisible()
})
