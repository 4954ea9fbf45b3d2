import { devices } from '@playwright/test'

import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'
import { chip, saveButton, setPhoneClock, typeDay } from './hours-steps.ts'

test.describe('on an iPhone', () => {
  test.use({ userAgent: devices['iPhone 15'].userAgent })

  test('an invitation leads to the Home Screen and ends signed in there, and the browser says what it still holds', async ({
    page,
    context,
    company,
  }) => {
    const steps = shown(page, 'Add it to your Home Screen')
    const [office, crew] = [
      await company.as('office'),
      await company.as('crew'),
    ]
    const invited = await context.request.post('/office/invitations', {
      headers: { Authorization: `Bearer ${office.token}` },
      data: { userId: crew.user.id },
    })
    const link = `${company.url}/join#${(await invited.json()).token}`
    await setPhoneClock(page)
    await page.goto(link)
    await expect(steps).toBeVisible()
    await expectAccessible(page, 'home-screen-steps')
    // The app that is added now starts at the page's address, unless the manifest names another.
    const browser = await context.newCDPSession(page)
    const { data } = await browser.send('Page.getAppManifest')
    expect(JSON.parse(data!).start_url).toBeUndefined()
    expect(page.url()).toBe(link)

    const app = await context.newPage()
    await app.addInitScript(() =>
      Object.assign(navigator, { standalone: true }),
    )
    await app.goto(link)
    await app.getByLabel('Choose a password').fill('a password of my own')
    await button(app, 'Save and sign in').click()
    await expect(button(app, 'Log today')).toBeVisible()
    await cutOffApi(app)
    await app.goto(link)
    await button(app, 'Log today').click()
    await typeDay(app, '8', '19', '2026-05-04')
    await chip(app, 'Type its name').click()
    await app.getByLabel('Shoot name').fill('Marea Baja')
    await cutOffApi(page)
    await saveButton(app).click()
    await expect(button(app, '1 waiting to be sent')).toBeVisible()

    // Chromium's tabs share their storage, so this one stands for a Safari that was used before.
    await page.goto('/')
    await expect(steps).toBeVisible()
    await expect(shown(page, '1 entry is still in this browser')).toBeVisible()
    await expectAccessible(page, 'home-screen-steps-waiting')
    await button(page, 'Continue in the browser').click()
    await expect(button(page, '1 waiting to be sent')).toBeVisible()
  })
})

test.describe('on Android', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent })

  test('a sign-in asks for lasting storage and offers to install', async ({
    page,
    signIn,
  }) => {
    const asked: string[] = []
    await page.exposeFunction('note', (what: string) => asked.push(what))
    await page.addInitScript(
      "navigator.storage.persist = () => note('storage')",
    )
    await signIn('crew')
    await page.evaluate(
      "dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt: () => note('install') }))",
    )
    await button(page, 'Install').click()
    await expect.poll(() => asked).toEqual(['storage', 'install'])
  })
})
