import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'

test('sign-in shows its errors inline', async ({ page }) => {
  await page.goto('/settings')
  await button(page, 'Sign in').click()
  await expect(shown(page, 'Enter your password')).toBeVisible()
  await page.getByLabel('Email').fill(' Crew@Example.com ')
  await page.getByLabel('Password').fill('not the password')
  await button(page, 'Sign in').click()
  await expect(shown(page, 'Wrong email or password')).toBeVisible()

  await cutOffApi(page)
  await button(page, 'Sign in').click()
  await expect(shown(page, 'No connection')).toBeVisible()
  await expect(page.getByLabel('Server address')).toHaveValue(/^http:/)
  await expectAccessible(page, 'sign-in')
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
