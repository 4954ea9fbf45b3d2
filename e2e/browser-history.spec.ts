import type { Page } from '@playwright/test'

import { button, expect, shown, test } from './harness.ts'
import {
  crewOnServer,
  openHours,
  saveButton,
  setPhoneClock,
  timeBox,
} from './hours-steps.ts'

test.beforeEach(({ page }) => setPhoneClock(page))

for (const [name, goBack] of [
  ['the app’s', (page: Page) => button(page, 'Back').click()],
  ['the browser’s', (page: Page) => page.goBack()],
] as const)
  test(`after a reload on Settings, ${name} Back leads to a Home that stays up to date`, async ({
    page,
    company,
    signIn,
  }) => {
    const { log, days } = await crewOnServer(company)
    await signIn('crew')
    await button(page, 'Settings').click()
    await expect(page).toHaveURL('/settings')
    await page.reload()
    await expect(page.getByText('Nothing is logged yet.')).toBeAttached()
    await log('2026-05-06', '08:00', '18:00')
    await setPhoneClock(page, '21:05')
    await goBack(page)
    await expect(button(page, /^Last logged.*Wed 6 May/)).toBeVisible()

    await button(page, 'Log today').click()
    await saveButton(page).click()
    await expect.poll(days).toHaveLength(2)
    await expect(shown(page, /waiting/i)).toHaveCount(0)
    await expect(button(page, /^Last logged.*Thu 7 May/)).toBeVisible()
  })

test('a browser that leaves a form’s address late disturbs neither the next form nor its question', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  await log('2026-05-05', '08:00', '18:00')
  await log('2026-05-06', '09:00', '19:00')
  await signIn('crew')
  await openHours(page)
  await button(page, /08:00–18:00/).click()
  await timeBox(page, 'End').fill('20')

  // Firefox can take 900 ms. With the clock stopped, it takes just that on any machine.
  await page.clock.pauseAt(new Date('2026-05-07T22:00:00+02:00'))
  await page.evaluate(() => {
    const { go } = history
    history.go = (steps) => {
      history.go = go
      Object.assign(window, { endStep: () => history.go(steps) })
    }
  })
  await saveButton(page).click()
  await expect.poll(() => page.evaluate('typeof endStep')).toBe('function')
  await page.clock.runFor(900)
  await button(page, /09:00–19:00/).click()
  await timeBox(page, 'End').fill('21')
  await button(page, 'Delete day').click()
  await expect(page.getByRole('dialog')).toBeVisible()
  await page.evaluate('endStep()')
  await expect(page).toHaveURL(new RegExp((await days())[1].id))
  await page.clock.resume()

  await button(page, 'Cancel').click()
  await saveButton(page).click()
  await expect(button(page, /08:00–20:00/)).toBeVisible()
  await expect(button(page, /09:00–21:00/)).toBeVisible()
  await expect(page).toHaveURL('/hours')
})
