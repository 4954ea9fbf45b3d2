import type { Page } from '@playwright/test'

import { button, expect, signOut, test } from './harness.ts'
import {
  crewOnServer,
  pickShoot,
  saveButton,
  setPhoneClock,
  typeDay,
} from './hours-steps.ts'

async function typeShootDay(tab: Page, date: string) {
  await button(tab, 'Log today').click()
  await typeDay(tab, '8', '19', date)
  await pickShoot(tab, 'Marea Baja')
}

test('two tabs share one queue and one session', async ({
  page,
  context,
  company,
  signIn,
}) => {
  await setPhoneClock(page)
  await signIn('crew')
  const other = await context.newPage()
  await other.goto('/')
  const tabs = [page, other]
  await typeShootDay(page, '2026-05-04')
  await typeShootDay(other, '2026-05-05')
  await context.setOffline(true)
  await Promise.all(tabs.map((tab) => saveButton(tab).click()))
  for (const tab of tabs)
    await expect(button(tab, '2 waiting to be sent')).toBeVisible()

  await context.setOffline(false)
  for (const tab of tabs) {
    await expect(button(tab, /waiting to be sent/)).toBeHidden()
    await expect(button(tab, /^Last logged.*Tue 5 May/)).toBeVisible()
  }
  expect(await (await crewOnServer(company)).days()).toHaveLength(2)

  await button(page, 'Settings').click()
  await signOut(page)
  await expect(button(other, 'Sign in')).toBeVisible()
  await signIn('fleet')
  await expect(other.getByRole('link', { name: /Fleet/ })).toBeVisible()
})
