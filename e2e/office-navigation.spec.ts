import { button, expect, shown, test } from './harness.ts'
import { chip, saveButton, timeBox } from './hours-steps.ts'

test.use({ sample: true })

test('the office’s pages lead to each other, by keyboard and after a reload', async ({
  page,
  signIn,
}) => {
  const link = (name: string) => page.getByRole('link', { name })
  const heading = (name: string) =>
    page.getByRole('heading', { name, exact: true })
  await page.setViewportSize({ width: 1440, height: 900 })
  await signIn('office')
  await link('Office').press('Enter')
  await link('Requests').press('Enter')
  await button(page, 'Sample Key Grip').press('Enter')
  await button(page, 'Open the day').click()
  await expect(timeBox(page, 'End')).toBeVisible()
  await expect(link('Week')).toHaveAttribute('aria-current', 'page')
  await button(page, 'Back').click()
  await expect(button(page, 'Accept')).toBeVisible()

  await link('Overview').click()
  await button(page, /3 days missing/).click()
  await button(page, /^Log one with other times/).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Script/ })
    .click()
  await expect(heading('Sample Script Supervisor')).toBeVisible()
  await page.reload()
  await chip(page, 'As asked').click()
  await saveButton(page).click()
  await expect(heading('Week')).toBeVisible()

  await button(page, 'Previous week').click()
  await expect(page).toHaveURL(/week=/)
  await page.reload()
  await expect(shown(page, /^Week \d+$/)).toBeVisible()

  await page.setViewportSize({ width: 390, height: 844 })
  await page.addStyleTag({
    content: ':root{--text-caption:24px;--text-label:28px}',
  })
  const cells = button(page, /:\d\d worked/)
  await expect(cells.first()).toBeVisible()
  const overflows = await cells.evaluateAll((all) =>
    all.map((cell) => cell.scrollWidth - cell.clientWidth),
  )
  expect(Math.max(...overflows)).toBeLessThanOrEqual(1)

  await button(page, 'Back').click()
  await expect(button(page, /2 days missing/)).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(page, 'Settings')).toBeVisible()
})
