import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'

test.use({ sample: true })

test('the sample company has something to show in every section', async ({
  page,
  signIn,
}) => {
  await signIn('all')
  await expect(button(page, /^Last logged/)).toBeVisible()
  await expect(page.getByRole('link')).toHaveCount(7)
  // An insurance and an oil change.
  await expect(page.getByRole('link', { name: 'Fleet, 2 due' })).toBeVisible()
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

test('the sample’s office sees what needs it, and exports', async ({
  page,
  signIn,
}) => {
  test.slow()
  async function checkBothSizes(name: string) {
    await page.setViewportSize({ width: 390, height: 844 })
    await expectAccessible(page, `${name}-phone`)
    await page.setViewportSize({ width: 1440, height: 900 })
    await expectAccessible(page, `${name}-wide`)
  }
  await signIn('office')
  await page.getByRole('link', { name: 'Office' }).click()
  await expect(button(page, /3 days missing/)).toBeVisible()
  await checkBothSizes('overview')
  await button(page, /No backup on record/).click()
  await expect(shown(page, /film-crew backup/)).toBeVisible()
  await button(page, 'Close').click()
  await button(page, /1 request waiting/).click()
  await expect(shown(page, /I loaded the truck/)).toBeVisible()

  await page.getByRole('link', { name: 'Exports' }).click()
  await expect(shown(page, 'As closed')).toBeVisible()
  await page.getByRole('radio', { name: 'Not yet closed' }).click()
  await expect(page.getByRole('row', { name: /Gaffer.*\+1:30/ })).toBeVisible()
  await expect(
    page.getByRole('row', { name: /Storekeeper.*None logged/ }),
  ).toBeVisible()
  await checkBothSizes('exports')

  const reconnect = await cutOffApi(page)
  await button(page, 'Download PDF').click()
  await expect(shown(page, 'Not downloaded')).toBeVisible()
  await reconnect()
  const download = page.waitForEvent('download')
  await button(page, 'Download Excel').click()
  expect((await download).suggestedFilename()).toMatch(
    /^timesheet-[\d-]{21}\.xlsx$/,
  )
})
