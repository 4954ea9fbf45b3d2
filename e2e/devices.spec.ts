import type { Page } from '@playwright/test'

import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'
import { choose, openSection } from './warehouse-gear.ts'

const LAPTOP = {
  type: 'laptop',
  name: 'DIT laptop',
  serial: 'C02F',
  code: 'TEC-1',
}

async function handTo(page: Page, person: string) {
  await button(page, 'Hand over').click()
  await choose(page, 'Person', person)
  await button(page, 'Hand it over').click()
}

test('acceptance check 11: an assigned laptop is refused to another person until it is recovered', async ({
  page,
  company,
  signIn,
}) => {
  const [tech, crew] = [await company.as('tech'), await company.as('crew')]
  const deviceId = crypto.randomUUID()
  await tech.op('device.register', { id: deviceId, ...LAPTOP })
  await tech.op('device.assign', { deviceId, userId: crew.user.id })
  await signIn('tech')
  await openSection(page, 'Devices')
  await expect(shown(page, 'Test crew')).toBeVisible()
  await expectAccessible(page, 'devices')
  await button(page, /^DIT laptop/).click()
  await expectAccessible(page, 'device')

  await button(page, 'Hand over').click()
  await expect(
    shown(page, 'DIT laptop is with Test crew. Recover it first.'),
  ).toBeVisible()
  await button(page, 'Cancel').click()
  await button(page, 'Recover').click()
  await button(page, 'Recover it').click()
  await expect(shown(page, /^In stock$/).last()).toBeVisible()
  await handTo(page, 'Test fleet')

  await expect(shown(page, 'With Test fleet')).toBeVisible()
  await expect
    .poll(async () => (await tech.get('/devices')).devices)
    .toMatchObject([{ status: 'assigned', holderName: 'Test fleet' }])
})

test('a handover that someone else beat goes to the failed list, and a late recovery too', async ({
  page,
  company,
  signIn,
}) => {
  const tech = await company.as('tech')
  const deviceId = crypto.randomUUID()
  await tech.op('device.register', { id: deviceId, ...LAPTOP })
  await signIn('tech')
  await openSection(page, 'Devices')
  await button(page, /^DIT laptop/).click()
  const reconnect = await cutOffApi(page)
  await handTo(page, 'Test crew')
  await tech.op('device.assign', { deviceId, userId: tech.user.id })
  await reconnect()

  await expect(button(page, /Not saved: Already assigned/)).toBeVisible()
  await expect(shown(page, /^With Test tech/)).toBeVisible()

  const reconnectAgain = await cutOffApi(page)
  await button(page, 'Recover').click()
  await button(page, 'Recover it').click()
  const fleet = await company.as('fleet')
  await tech.op('device.recover', { deviceId })
  await tech.op('device.assign', { deviceId, userId: fleet.user.id })
  await reconnectAgain()
  await expect(button(page, /^Recover a device.*Test fleet/)).toBeVisible()
  await expect(shown(page, /^With Test fleet/)).toBeVisible()
})

test('a device is registered, mended when its code is taken, handed to a shoot, corrected and lost', async ({
  page,
  company,
  signIn,
}) => {
  await company.importCsv('items', 'code,name\nCAM-1,Camera')
  await signIn('tech')
  await openSection(page, 'Devices')
  await expect(shown(page, 'No devices yet.')).toBeVisible()
  await button(page, 'Register a device').click()
  await button(page, 'Register').click()
  await expect(shown(page, 'Required')).toHaveCount(2)
  await expectAccessible(page, 'device-register')
  await page.getByRole('radio', { name: 'Hotspot' }).click()
  await page.getByLabel('Name').fill('Unit base 5G')
  await page.getByLabel('Code').fill('cam-1')
  await button(page, 'Register').click()

  await button(
    page,
    /Not saved: The code “CAM-1” is already on an item/,
  ).click()
  await button(page, 'Edit and retry').click()
  await expect(page.getByLabel('Name')).toHaveValue('Unit base 5G')
  await page.getByLabel('Code').fill('TEC-2')
  await button(page, 'Register').click()
  await expect(shown(page, 'Nothing is waiting.')).toBeVisible()
  await button(page, 'Back').click()
  await button(page, /^Unit base 5G/).click()
  await button(page, 'Hand over').click()
  await page.getByRole('radio', { name: 'A shoot' }).click()
  await choose(page, 'Shoot', 'Marea Baja')
  await expectAccessible(page, 'device-hand-over')
  await button(page, 'Hand it over').click()
  await expect(shown(page, 'With Marea Baja')).toBeVisible()

  await button(page, 'Correct details').click()
  await page.getByLabel('Serial').fill('8642')
  await expectAccessible(page, 'device-correct')
  await button(page, 'Save').click()
  await button(page, 'Mark as lost').click()
  await button(page, 'Confirm').click()
  const tech = await company.as('tech')
  await expect
    .poll(async () => (await tech.get('/devices')).devices)
    .toMatchObject([{ status: 'lost', serial: '8642', code: 'TEC-2' }])
})
