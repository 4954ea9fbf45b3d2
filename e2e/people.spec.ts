import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import type { Page } from '@playwright/test'

import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'
import {
  choosePassword,
  expectAccessibleAtBothWidths,
  field,
} from './people-steps.ts'

/** Reads the QR code off the screen, as the invited person's camera would. */
async function scanQrCode(page: Page) {
  const wasm = createRequire(import.meta.url).resolve(
    'zxing-wasm/reader/zxing_reader.wasm',
  )
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer },
  })
  const picture = await page.getByRole('img', { name: /^QR code/ }).screenshot()
  return (await readBarcodes(picture))[0]!.text
}

test('a day player is added and shown their QR code in 5 taps, and joins on the same phone', async ({
  page,
  company,
  context,
  signIn,
}) => {
  await context.grantPermissions(['clipboard-read'])
  await signIn('office')
  await page.evaluate(() =>
    addEventListener('pointerdown', () => performance.mark('tap'), true),
  )
  await page.getByRole('link', { name: 'Office' }).click()
  await button(page, /^People/).click()
  await button(page, 'Add a person').click()
  await expect(field(page, 'Name')).toBeFocused()
  await page.keyboard.type('Dani Núñez\n')
  await expect(field(page, 'Email')).toBeFocused()
  await page.keyboard.type('Dani@Example.com')
  await button(page, 'Add and invite').click()
  const link = await scanQrCode(page)
  expect(
    await page.evaluate(() => performance.getEntriesByName('tap').length),
  ).toBeLessThanOrEqual(5)

  await expectAccessible(page, 'invitation')
  await button(page, 'Copy link').click()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link)
  await button(page, 'Done').click()
  await expect(button(page, /^Dani Núñez.*Invited/)).toBeVisible()
  await expectAccessibleAtBothWidths(page, 'people')

  const requested: string[] = []
  page.on('request', (request) => requested.push(request.url().split('#')[0]!))
  const stored = await page.evaluate(() => localStorage.getItem('session')!)
  await page.goto(link)
  await expect(shown(page, 'Welcome, Dani Núñez')).toBeVisible()
  await expect(shown(page, 'Someone else is signed in here')).toBeVisible()
  await expectAccessibleAtBothWidths(page, 'join')
  await choosePassword(page, 'Save and sign in')
  await expect(page.getByRole('link')).toHaveText([/Hours/])
  const headers = { Authorization: `Bearer ${JSON.parse(stored).token}` }
  await expect
    .poll(async () => (await fetch(`${company.url}/me`, { headers })).status)
    .toBe(401)
  expect(requested.join()).not.toContain(link.split('#')[1])

  await page.goto(link)
  await expect(shown(page, 'This link no longer works')).toBeVisible()
  await expectAccessible(page, 'join-ended')
})

test('the office finds, changes, disables and resets a person', async ({
  page,
  company,
  signIn,
}) => {
  await page.setViewportSize({ width: 1440, height: 900 })
  const crew = await company.as('crew')
  await signIn('office')
  await page.goto('/admin/people')
  await button(page, 'Test office').click()
  await button(page, 'Disable account').click()
  await button(page, 'Disable').click()
  await expect(shown(page, /last office account/)).toBeVisible()
  await button(page, 'Back').click()

  await field(page, 'Search people').fill('CREW@')
  await expect(page.getByRole('row')).toHaveCount(2)
  await page.keyboard.press('Enter')
  await button(page, 'Edit details').click()
  await field(page, 'Email').fill('tech@example.com')
  await field(page, 'Department (optional)').fill('Camera')
  await page.getByRole('checkbox', { name: /^Fleet/ }).press('Space')
  await button(page, 'Save').click()
  await expect(shown(page, 'This email belongs to Test tech')).toBeVisible()
  await expectAccessible(page, 'person-form')
  await field(page, 'Email').fill('crew@example.com')
  await page.keyboard.press('Enter')
  await expect(shown(page, 'Permissions: Hours → Hours, Fleet')).toBeVisible()
  expect((await crew.get('/me')).user.permissions).toEqual(['hours', 'fleet'])

  await button(page, 'Disable account').click()
  await button(page, 'Disable').click()
  await button(page, 'Enable account').click()
  await expect(shown(page, 'Account: Disabled → Enabled')).toBeVisible()
  await expect(crew.get('/me')).rejects.toThrow('401')
  await expectAccessible(page, 'person')

  await button(page, 'Reset password').click()
  const link = await scanQrCode(page)
  await button(page, 'Done').click()
  await expect(shown(page, 'Link works until')).toBeVisible()
  const reconnect = await cutOffApi(page)
  await button(page, 'Reset password').click()
  await button(page, 'Make a new link').click()
  await expect(shown(page, /^No connection/)).toBeVisible()
  await reconnect()

  // The link is used, but its answer is lost.
  await page.goto(link)
  await page.route(
    '**/auth/accept',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  )
  await choosePassword(page, 'Save and sign in')
  await expect(shown(page, 'No connection')).toBeVisible()
  await button(page, 'Save and sign in').click()
  await expect(page.getByRole('link', { name: 'Fleet' })).toBeVisible()
})
