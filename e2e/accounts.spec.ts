import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  signOut,
  test,
} from './harness.ts'
import { expectAccessibleAtBothWidths } from './people-steps.ts'

test('sign-in shows its errors inline', async ({ page }) => {
  await page.goto('/settings')
  await button(page, 'Sign in').click()
  await expect(shown(page, 'Enter your password')).toBeVisible()
  await page.getByLabel('Email').fill(' Crew@Example.com ')
  await page.getByLabel('Password').fill('not the password')
  await button(page, 'Sign in').click()
  await expect(shown(page, 'Wrong email or password')).toBeVisible()
  await expectAccessibleAtBothWidths(page, 'sign-in')

  await expect(page.getByLabel('Password')).toHaveJSProperty('type', 'password')
  await button(page, 'Show').click()
  await expect(page.getByLabel('Password')).toHaveJSProperty('type', 'text')
  await button(page, 'Forgot your password?').click()
  await expect(shown(page, 'Ask your production office')).toBeVisible()

  await cutOffApi(page)
  await button(page, 'Sign in').click()
  await expect(shown(page, 'No connection')).toBeVisible()
  await expect(page.getByLabel('Server address')).toBeHidden()
  await expectAccessible(page, 'sign-in-offline')
})

test('Home follows a change of permissions', async ({
  page,
  company,
  signIn,
}) => {
  await signIn('tech')
  await expect(page.getByRole('link')).toHaveText([/Devices/])
  await company.run(
    'person',
    'permissions',
    'tech@example.com',
    'hours',
    'warehouse',
  )
  await page.reload()
  await expect(page.getByRole('link')).toHaveText([
    /Hours/,
    /Scan/,
    /Inventory/,
    /Measure/,
  ])
})

test('a changed password is the one that signs in', async ({
  page,
  company,
  signIn,
}) => {
  await signIn('crew')
  await button(page, 'Settings').click()
  await expectAccessible(page, 'settings')
  await button(page, 'Change password').click()
  await page
    .getByLabel('Current password')
    .fill(company.credentials('crew').password)
  await page
    .getByLabel('New password', { exact: true })
    .fill('a better password')
  await page.getByLabel('Repeat new password').fill('a better password')
  await button(page, 'Save').click()
  await button(page, 'Sign out').click()
  await expectAccessible(page, 'question')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click()

  await page.getByLabel('Email').fill('crew@example.com')
  await page.getByLabel('Password').fill('a better password')
  await button(page, 'Sign in').click()
  await expect(page.getByRole('link', { name: 'Hours' })).toBeVisible()
})

test('a link opened while signed out opens after sign-in', async ({
  page,
  company,
}) => {
  const { email, password } = company.credentials('crew')
  await page.goto('/hours/day?date=2026-05-04')
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password').fill(password)
  await page.route('**/auth/sign-in', async (route) => {
    await expect(button(page, 'Signing in…')).toBeVisible()
    await route.continue()
  })
  await button(page, 'Sign in').click()
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(
    '2026-05-04',
  )
  await button(page, 'Back').click()
  await expect(button(page, 'Settings')).toBeVisible()
})

test('with no answer, a password may have changed, and a sign-out is told later', async ({
  page,
  company,
  signIn,
}) => {
  await signIn('crew')
  const stored = () => page.evaluate(() => localStorage.getItem('session')!)
  const { token } = JSON.parse(await stored())
  const status = async () =>
    (
      await fetch(`${company.url}/me`, {
        headers: { Authorization: `Bearer ${token}` },
      })
    ).status
  const reconnect = await cutOffApi(page)
  await button(page, 'Settings').click()
  await button(page, 'Change password').click()
  for (const field of await page.getByLabel(/password$/).all())
    await field.fill('a better password')
  await button(page, 'Save').click()
  await expect(shown(page, /the password may have changed/)).toBeVisible()

  await button(page, 'Back').click()
  await signOut(page)
  await page.reload()
  await expect(button(page, 'Sign in')).toBeVisible()
  expect(await status()).toBe(200)
  await reconnect()
  await expect.poll(status).toBe(401)
  await expect.poll(stored).not.toContain(token)
})
