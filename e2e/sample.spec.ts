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
  await expect(shown(page, /^Rested/)).toBeVisible()
  await expect(page.getByRole('link')).toHaveCount(7)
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

for (const [size, viewport] of Object.entries({
  wide: { width: 1440, height: 900 },
  phone: { width: 390, height: 844 },
})) {
  test(`the sample’s office sees what needs it, and exports (${size})`, async ({
    page,
    signIn,
  }) => {
    await page.setViewportSize(viewport)
    await signIn('office')
    await page.getByRole('link', { name: 'Office' }).click()
    await expect(button(page, /3 days missing/)).toBeVisible()
    await expect(button(page, /1 request waiting/)).toBeVisible()
    await expectAccessible(page, `overview-${size}`)

    await page
      .getByRole(size === 'wide' ? 'link' : 'button', { name: 'Exports' })
      .click()
    await expect(shown(page, 'As closed')).toBeVisible()
    await expect(shown(page, 'None logged')).toHaveCount(1)
    await expectAccessible(page, `exports-${size}`)

    const reconnect = await cutOffApi(page)
    await button(page, 'Download PDF').click()
    await expect(shown(page, 'Not downloaded')).toBeVisible()
    await reconnect()
    await page.getByRole('radio', { name: 'This month' }).click()
    const download = page.waitForEvent('download')
    await button(page, 'Download Excel').click()
    expect((await download).suggestedFilename()).toMatch(
      /^timesheet-[\d-]{21}\.xlsx$/,
    )
  })
}
