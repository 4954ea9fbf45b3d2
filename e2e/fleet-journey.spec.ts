import sharp from 'sharp'
import type { Page } from '@playwright/test'

import {
  shiftDate,
  shiftMonths,
  formatDate,
} from '../packages/domain/src/calendar.ts'
import { answer, fleetWithVan, radio, tab } from './fleet-steps.ts'
import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'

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
    shown(page, `Valid until ${formatDate(shiftDate(today, 5))}`).first(),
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
  await button(page, 'Still 154 700 km').click()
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
  await expect(shown(page, 'Is 1 547 540 km right?')).toBeVisible()
  await answer(page, 'Correct it')
  await page.getByLabel('Odometer (km)').fill('154 754')
  await expectAccessible(page, 'fleet-return')
  await button(page, 'Return vehicle').click()
  await tab(page, 'History').click()
  for (const text of [
    '154 700 to 154 754 km',
    'Trip for Marea Baja',
    'Insurance renewed',
    'Insurance filed',
    'Added at 154 700 km',
  ])
    await expect(shown(page, text)).toHaveCount(1)
  await expect(
    button(page, 'Open photo 1: Cracked mirror').locator('img'),
  ).toHaveJSProperty('naturalHeight', 480)
  await expectAccessible(page, 'record-history-journey')
  expect(await heldPhotoCount(page)).toBe(0)
  await button(page, 'Open photo 1: Cracked mirror').click()
  await answer(page, 'Remove this photo')
  await answer(page, 'Remove photo')
  await expect(shown(page, 'Photo removed')).toBeVisible()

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
