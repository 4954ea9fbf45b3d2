import type { Page } from '@playwright/test'

import { test as base, button, expect, shown } from './harness.ts'
import {
  chip,
  saveButton,
  setPhoneClock,
  timeBox,
  typeDay,
} from './hours-steps.ts'
import { installServer } from './installed-server.ts'
import type { InstalledServer } from './installed-server.ts'

const test = base.extend<{ server: InstalledServer }>({
  server: async ({ preparedFolder }, use) => {
    const server = await installServer(preparedFolder)
    await use(server)
    await server.remove()
  },
  company: ({ server }, use) => use(server as never),
})
test.use({ serviceWorkers: 'allow' })
test.beforeEach(({ page }) => setPhoneClock(page))

const release = (page: Page, number = 2) =>
  page.locator(`html[data-release="${number}"]`)
const isInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller)

async function typeShootDay(page: Page, date: string) {
  await button(page, /^Log (today|a day)$/).click()
  await typeDay(page, '8', '19', date)
  await chip(page, 'Type its name').click()
  await page.getByLabel('Shoot name').fill('Marea Baja')
}

test('closed and reopened with no network, the app logs a day that arrives once', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await signIn('crew')
  await isInstalled(page)
  const browser = await context.newCDPSession(page)
  const { errors, data } = await browser.send('Page.getAppManifest')
  expect(errors).toEqual([])
  expect(JSON.parse(data!)).toMatchObject({ start_url: '/' })
  for (const path of ['/health', '/openapi.json']) {
    const reply = await page.goto(path)
    expect(reply!.headers()['content-type']).toContain('json')
  }
  await browser.send('Network.clearBrowserCache')

  await server.stop()
  await context.setOffline(true)
  await page.close()
  const reopened = await context.newPage()
  await reopened.goto('/fleet/calendar')
  await expect(shown(reopened, 'Not allowed')).toBeVisible()
  const fontsFor = (text: string) =>
    document.fonts
      .load('16px IBMPlexSans_400Regular', text)
      .then(({ length }) => length)
  for (const name of ['Łukasz', 'Ελένη', 'Жанна'])
    expect(await reopened.evaluate(fontsFor, name)).toBeGreaterThan(0)
  await reopened.goto('/hours?week=2026-W19')
  await typeShootDay(reopened, '2026-05-04')
  await saveButton(reopened).click()
  await expect(button(reopened, /08:00–19:00.*Waiting/)).toBeVisible()
  await reopened.goto('/')
  await expect(button(reopened, '1 waiting to be sent')).toBeVisible()

  await server.start()
  await context.setOffline(false)
  await expect(button(reopened, /waiting to be sent/)).toBeHidden()
  expect(await server.days()).toMatchObject([{ date: '2026-05-04' }])
})

test('an upgrade of the server reaches the app by itself, after the open form, and costs no entry', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await signIn('crew')
  await isInstalled(page)
  await server.stop()
  await page.reload()
  await typeShootDay(page, '2026-05-04')
  await saveButton(page).click()
  await typeShootDay(page, '2026-05-05')

  // The entries wait through the whole upgrade, as behind a weak signal.
  await context.route('**/ops', (route) => route.abort())
  await server.upgrade()
  await server.start()
  const otherTab = await context.newPage()
  await otherTab.goto('/')
  await expect(release(otherTab)).toBeAttached()
  await expect(button(otherTab, '1 waiting to be sent')).toBeVisible()
  await otherTab.close()
  await expect(release(page)).not.toBeAttached()
  await expect(timeBox(page, 'End')).toHaveValue('19:00')

  await saveButton(page).click()
  await expect(release(page)).toBeAttached()
  await expect(button(page, '2 waiting to be sent')).toBeVisible()
  const scripts = await page.evaluate(async () => {
    const files = await (await caches.open((await caches.keys())[0]!)).keys()
    return files.map(({ url }) => url).filter((url) => url.endsWith('.js'))
  })
  expect(scripts.length).toBeGreaterThan(2)
  for (const script of scripts) expect(script).toMatch(/r2\.js$/)

  await context.unrouteAll()
  await page.reload()
  await expect
    .poll(server.days)
    .toMatchObject([{ date: '2026-05-04' }, { date: '2026-05-05' }])
})

test.describe('with no service worker, as on plain http', () => {
  test.use({ serviceWorkers: 'block' })

  test('a screen whose files an upgrade has removed fetches the new release, and so does an answer that is too new', async ({
    page,
    server,
    signIn,
  }) => {
    await signIn('office')
    await server.upgrade()
    await page.getByRole('link', { name: /Office/ }).click()
    await expect(release(page)).toBeAttached()
    await expect(shown(page, 'People').first()).toBeVisible()

    await server.upgrade()
    await page.route(
      ({ pathname }) => pathname.startsWith('/office/people'),
      async (route) =>
        route.fulfill({ response: await route.fetch(), json: {} }),
      { times: 1 },
    )
    await shown(page, 'People').first().click()
    await expect(release(page, 3)).toBeAttached()
    await expect(shown(page, 'Test crew')).toBeVisible()
  })
})
