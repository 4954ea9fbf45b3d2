import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import type { Page } from '@playwright/test'

import {
  datesOfWeek,
  shiftDate,
  shiftMonths,
  spellDate,
  spellDay,
  weekOf,
} from '../packages/domain/src/calendar.ts'
import type { ServedCompany } from '../src/testing/served-company.ts'
import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'

const tab = (page: Page, name: string) => page.getByRole('tab', { name })
const radio = (page: Page, name: string) => page.getByRole('radio', { name })
const answer = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click()

async function fleetWithVan(company: ServedCompany, details: object = {}) {
  const office = await company.as('all')
  const vehicleId = randomUUID()
  await office.op('vehicle.save', {
    id: vehicleId,
    plate: '1234 BCD',
    model: 'Ford Transit',
    type: 'Van',
    ...details,
  })
  const today: string = (await office.get('/vehicles')).today
  const op = (type: string, payload: object) =>
    office.op(type, { id: randomUUID(), vehicleId, ...payload })
  const { shoots } = await office.get('/shoots')
  return {
    office,
    vehicleId,
    today,
    op,
    shoots,
    record: () => office.get(`/vehicles/${vehicleId}`),
  }
}

/** A camera's photo: large, and stored sideways. */
async function choosePhoto(page: Page) {
  const buffer = await sharp({
    create: { width: 2400, height: 1200, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Choose photo').click()
  await (
    await chooser
  ).setFiles({ name: 'dent.jpg', mimeType: 'image/jpeg', buffer })
  await expect(button(page, 'Remove photo 1')).toBeVisible()
}

function heldPhotoCount(page: Page) {
  return page.evaluate(
    () =>
      new Promise((counted) => {
        indexedDB.open('held-photos').onsuccess = ({ target }) => {
          const count = (target as IDBOpenDBRequest).result
            .transaction('files')
            .objectStore('files')
            .count()
          count.onsuccess = () => counted(count.result)
        }
      }),
  )
}

test('check 9: insurance expiring in 10 days shows an amber "soon" badge in the Fleet list', async ({
  page,
  company,
  signIn,
}) => {
  const { op, today } = await fleetWithVan(company)
  await op('document.save', {
    kind: 'insurance',
    expiresOn: shiftDate(today, 10),
  })
  await signIn('fleet')
  await page.getByRole('link', { name: 'Fleet' }).click()

  await expect(shown(page, 'Insurance expires soon')).toHaveCSS(
    'color',
    'rgb(138, 67, 6)',
  )
  await expect(page.getByText(/documents? expired/)).toHaveCount(0)
})

test('check 10: a van booked for one shoot on Tuesday is refused to another with "Already booked"', async ({
  page,
  company,
  signIn,
}) => {
  const { office, op, today, shoots } = await fleetWithVan(company)
  const [, tuesday = '', wednesday = ''] = datesOfWeek(weekOf(today))
  await signIn('fleet')
  await page.goto('/fleet/calendar')
  await button(page, `1234 BCD, ${spellDay(tuesday)}: free`).click()
  await radio(page, 'Spot Otoño').click()
  await expectAccessible(page, 'fleet-book')
  await op('booking.create', { date: tuesday, shootId: shoots[0].id })
  await button(page, 'Book').click()

  await expect(shown(page, 'Not saved: Already booked').first()).toBeVisible()
  await button(page, `1234 BCD, ${spellDay(tuesday)}: Marea Baja`).click()
  await expect(
    page.getByRole('dialog').getByText('Already booked'),
  ).toBeVisible()
  await answer(page, 'Keep it')

  await button(page, /Not saved: Already booked/).click()
  await button(page, 'Edit and retry').click()
  await page.getByLabel('Day', { exact: true }).fill(wednesday)
  await button(page, 'Book').click()
  await expect
    .poll(async () => (await office.get('/bookings')).bookings)
    .toMatchObject([
      { date: tuesday, shootName: 'Marea Baja' },
      { date: wednesday, shootName: 'Spot Otoño' },
    ])
})

test('check 12: the fleet deep link sends a user without the permission to Home with "Not allowed"', async ({
  page,
  company,
  signIn,
}) => {
  const { vehicleId } = await fleetWithVan(company)
  await signIn('crew')
  for (const path of [
    '/fleet',
    `/fleet/${vehicleId}/history`,
    '/report?targetType=vehicle',
  ]) {
    await page.goto(path)
    await expect(shown(page, 'Not allowed')).toBeVisible()
    await expect(page).toHaveURL('/')
    await expect(page.getByText('1234 BCD')).toHaveCount(0)
  }
})

test('a van is added, insured, taken, reported on with no signal and returned, and History tells it all', async ({
  page,
  company,
  signIn,
}) => {
  test.slow()
  const office = await company.as('all')
  const { today } = await office.get('/vehicles')
  await signIn('fleet')
  await page.getByRole('link', { name: 'Fleet' }).click()
  await expect(shown(page, 'No vehicles yet.')).toBeVisible()
  await expectAccessible(page, 'fleet-empty')

  await button(page, 'Add vehicle').click()
  await page.getByLabel('Plate').fill('1234 BCD')
  await page.getByLabel('Model').fill('Ford Transit')
  await page.getByLabel('Odometer (km)').fill('154.700')
  await page.getByLabel('Height (cm)', { exact: true }).fill('2,53')
  await button(page, 'Save').click()
  await expect(shown(page, 'Check: Type, Height')).toBeVisible()
  await expectAccessible(page, 'fleet-edit')
  await radio(page, 'Van').click()
  await page.getByLabel('Height (cm)', { exact: true }).fill('253')
  await button(page, 'Save').click()
  await button(page, /^1234 BCD/).click()
  await expect(shown(page, '2.53 m')).toBeVisible()
  await expectAccessible(page, 'record-identity-empty')

  await tab(page, 'Documents').click()
  await expect(page).toHaveURL(/\/fleet\/[\w-]+\/documents$/)
  await expectAccessible(page, 'record-documents-empty')
  await button(page, 'Add insurance').click()
  await page.getByLabel('Valid until').fill(shiftDate(today, 5))
  await page.getByLabel('Number', { exact: true }).fill('POL-7')
  await button(page, 'Save').click()
  await expect(shown(page, '5 days left')).toBeVisible()
  await button(page, 'Renew insurance').click()
  const renewedUntil = shiftMonths(shiftDate(today, 5), 12)
  await expect(page.getByLabel('Valid until')).toHaveValue(renewedUntil)
  await choosePhoto(page)
  await expectAccessible(page, 'fleet-renew')
  await button(page, 'Save').click()
  await button(page, 'Earlier (1): insurance').click()
  await expect(
    shown(page, `Valid until ${spellDate(shiftDate(today, 5))}`).first(),
  ).toBeVisible()
  await expectAccessible(page, 'record-documents-renewed')
  await button(page, 'Open photo 1: Insurance').click()
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalHeight',
    2048,
  )
  await expectAccessible(page, 'photo-viewer')
  await answer(page, 'Close')

  await button(page, 'Take vehicle').click()
  await button(page, 'Still 154,700 km').click()
  await radio(page, 'Marea Baja').click()
  await button(page, 'Take vehicle').click()
  await expect(shown(page, 'Test fleet · Marea Baja').last()).toBeVisible()

  const reconnect = await cutOffApi(page)
  await button(page, 'Report fault').click()
  await radio(page, 'Urgent').click()
  await page.getByLabel('Description').fill('Cracked mirror')
  await choosePhoto(page)
  await expectAccessible(page, 'report')
  await button(page, 'Send report').click()
  await expect(shown(page, 'Fault: Cracked mirror').first()).toBeVisible()
  await page.reload()
  await expect(
    shown(page, 'No connection — showing nothing until back online'),
  ).toBeVisible()
  await expect(shown(page, 'Fault: Cracked mirror')).toBeVisible()
  expect(await heldPhotoCount(page)).toBe(1)
  await expect(button(page, 'Return vehicle')).toBeVisible()
  await expectAccessible(page, 'record-offline')
  await reconnect()
  await expect(shown(page, 'In use')).toBeVisible()

  await button(page, 'Return vehicle').click()
  await page.getByLabel('Odometer (km)').fill('1547540')
  await button(page, 'Return vehicle').click()
  await expect(shown(page, 'Is 1,547,540 km right?')).toBeVisible()
  await answer(page, 'Correct it')
  await page.getByLabel('Odometer (km)').fill('154 754')
  await expectAccessible(page, 'fleet-return')
  await button(page, 'Return vehicle').click()
  await tab(page, 'History').click()
  for (const text of [
    '154,700 to 154,754 km',
    'Trip for Marea Baja',
    'Insurance renewed',
    'Insurance filed',
    'Added at 154,700 km',
  ])
    await expect(shown(page, text)).toHaveCount(1)
  await expect(
    button(page, 'Open photo 1: Cracked mirror').locator('img'),
  ).toHaveJSProperty('naturalHeight', 480)
  await expectAccessible(page, 'record-history-journey')
  expect(await heldPhotoCount(page)).toBe(0)

  const [van] = (await office.get('/vehicles')).vehicles
  expect(van).toMatchObject({
    status: 'available',
    odometerKm: 154_754,
    openFaultCount: 1,
    documents: [{ expiresOn: renewedUntil, number: 'POL-7' }],
  })
})

test('after a cold start with no signal, mileage and a fault are entered by plate, and a mistyped one is mended', async ({
  page,
  company,
  signIn,
}) => {
  const { record } = await fleetWithVan(company)
  await signIn('fleet')
  const reconnect = await cutOffApi(page)
  await page.goto('/fleet')
  await button(page, 'Log mileage').click()
  await page.getByLabel('Plate').fill('1234-bcd')
  await page.getByLabel('Odometer (km)').fill('154,754')
  await button(page, 'Save').click()
  await button(page, 'Report fault').click()
  await page.getByLabel('Plate').fill('1234 BXD')
  await page.getByLabel('Description').fill('Flat tyre')
  await choosePhoto(page)
  await button(page, 'Send report').click()
  await expect(shown(page, 'Fault on 1234 BXD: Flat tyre')).toBeVisible()
  await expectAccessible(page, 'fleet-offline')
  await reconnect()

  await button(page, /No vehicle has the plate/).click()
  await button(page, 'Edit and retry').click()
  await button(page, 'Vehicle: Choose').click()
  await button(page, '1234 BCD · Ford Transit').click()
  await button(page, 'Send report').click()
  await expect.poll(record).toMatchObject({
    vehicle: { odometerKm: 154_754 },
    openFaults: [{ text: 'Flat tyre', photoIds: [expect.any(String)] }],
  })
  await expect.poll(() => heldPhotoCount(page)).toBe(0)
})

test('a forgotten trip is closed, a wrong reading voided, a fault closed and the van retired', async ({
  page,
  company,
  signIn,
}) => {
  const { vehicleId, op, record } = await fleetWithVan(company)
  await op('vehicle.take', { km: 154_700 })
  await op('mileage.log', { km: 1_547_540 })
  await op('fault.create', {
    targetType: 'vehicle',
    targetId: vehicleId,
    severity: 'low',
    text: 'Wiper squeaks',
  })
  await signIn('fleet')
  await page.goto(`/fleet/${vehicleId}/history`)

  await button(page, /Odometer 1,547,540 km/).click()
  await answer(page, 'Void 1,547,540 km')
  await radio(page, 'Typing mistake').click()
  await button(page, 'Void reading').click()
  await expect(
    shown(page, /Voided by Test fleet.*Typing mistake/),
  ).toBeVisible()

  await button(page, 'Close trip').click()
  await expect(shown(page, 'Close Test all’s trip?')).toBeVisible()
  await answer(page, 'Close their trip')
  await page.getByLabel('Odometer (km)').fill('154000')
  await button(page, 'Close trip').click()
  await expect(
    shown(page, 'Lower than the last reading, 154,700 km'),
  ).toBeVisible()
  await page.getByLabel('Odometer (km)').fill('154754')
  await button(page, 'Close trip').click()
  await expect(shown(page, 'Closed by Test fleet')).toBeVisible()

  await button(page, /^Wiper squeaks/)
    .first()
    .click()
  await page.getByLabel('Note').fill('New blades')
  await expectAccessible(page, 'fault')
  await button(page, 'Close fault').click()
  await expect(shown(page, 'Closed: Wiper squeaks')).toBeVisible()

  await tab(page, 'Identity').click()
  await button(page, 'Retire vehicle').click()
  await answer(page, 'Retire')
  await expect(button(page, 'Restore to the fleet')).toBeVisible()
  expect((await record()).vehicle).toMatchObject({
    retired: true,
    odometerKm: 154_754,
    openFaultCount: 0,
  })
})

test('a long press marks a workshop day, which can be cancelled', async ({
  page,
  company,
  signIn,
}) => {
  const { today, record } = await fleetWithVan(company)
  const status = async () => (await record()).vehicle.status
  await signIn('fleet')
  await page.goto('/fleet/calendar')
  await button(page, `1234 BCD, ${spellDay(today)}: free`).click({ delay: 900 })
  await answer(page, 'Mark as in the workshop')
  await expect.poll(status).toBe('workshop')
  await button(page, `1234 BCD, ${spellDay(today)}: Workshop`).click()
  await answer(page, 'Cancel workshop day')
  await expect.poll(status).toBe('available')
})

test.describe('in the sample company', () => {
  test.use({ sample: true })

  test('Home’s banner leads to the expired document, and each screen passes axe', async ({
    page,
    company,
    signIn,
  }) => {
    test.slow()
    const { today } = await (await company.as('all')).get('/vehicles')
    await signIn('all')
    await button(page, /1 vehicle document expired/).click()
    await expect(shown(page, 'Expired 6 days ago')).toBeVisible()
    await expectAccessible(page, 'record-documents')
    await tab(page, 'Identity').click()
    await expect(shown(page, 'Tail lift sinks under load')).toBeVisible()
    await expectAccessible(page, 'record-identity-cautions')

    await page.goto('/fleet')
    await expect(shown(page, 'Inspection expired')).toBeVisible()
    await expectAccessible(page, 'fleet')
    await button(page, 'Booking calendar').click()
    await expect(
      button(page, `7350 KHT, ${spellDay(today)}: Workshop`),
    ).toBeVisible()
    await expectAccessible(page, 'fleet-calendar')
    await button(page, 'Back').click()
    await button(page, /^4821 LKM/).click()
    await expect(shown(page, '2.62 m')).toBeVisible()
    await expectAccessible(page, 'record-identity')
    await button(page, /Insurance expires soon Valid until/).click()
    await expect(shown(page, '10 days left')).toBeVisible()
    await tab(page, 'History').click()
    await expect(shown(page, 'Last 12 months')).toBeVisible()
    await expectAccessible(page, 'record-history')

    await button(page, 'Date').click()
    await page.getByLabel('Go to date').fill(shiftDate(today, -15))
    await expect(shown(page, /Sample Producer had it on/)).toBeVisible()
    await expectAccessible(page, 'record-history-date')
    await button(page, 'Take vehicle').click()
    await expectAccessible(page, 'fleet-take')
    await button(page, 'Back').click()
    await button(page, 'Back').click()
    await expect(page).toHaveURL('/fleet')
  })
})
