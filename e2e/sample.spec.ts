import { button, expect, expectAccessible, shown, test } from './harness.ts'

test.use({ sample: true })

test('the sample company has something to show in every section', async ({
  page,
  signIn,
}) => {
  await signIn('all')
  await expect(shown(page, /^Rested/)).toBeVisible()
  await expect(page.getByRole('link')).toHaveCount(6)
  await expectAccessible(page, 'sample-home')

  await page.getByRole('link', { name: 'Hours' }).click()
  await button(page, 'Previous week').click()
  await expect(shown(page, 'Totals per shoot')).toBeVisible()
  await expectAccessible(page, 'sample-week')
  await button(page, /Faro Norte.*Overtime/)
    .first()
    .click()
  await expect(page.getByRole('heading', { name: 'Correct day' })).toBeVisible()
  await expectAccessible(page, 'sample-editor')

  await page.goto('/')
  await button(page, /vehicle documents? expired/).click()
  await expect(page).toHaveURL(/\/fleet/)
  await expect(shown(page, /Expired/i).first()).toBeVisible()
  await expectAccessible(page, 'sample-documents')
})
