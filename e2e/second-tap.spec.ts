import { answer, fleetWithVan, radio } from './fleet-steps.ts'
import { button, expect, shown, tapTwice, test } from './harness.ts'
import { GEAR, choose, heading, openSection } from './warehouse-gear.ts'

test.use({ guardsTaps: true })

test('two taps on Take, Send report, Close fault or Discard are one action', async ({
  page,
  company,
  signIn,
}) => {
  const { vehicleId, record } = await fleetWithVan(company)
  const expectOn = async (path: string) => {
    await page.waitForTimeout(400)
    expect(new URL(page.url()).pathname).toBe(path)
  }
  await signIn('fleet')
  await page.goto(`/fleet/${vehicleId}/history`)
  await button(page, 'Take vehicle').click()
  await page.getByLabel(/^Odometer/).fill('100')
  await tapTwice(button(page, 'Take vehicle'))
  await expectOn(`/fleet/${vehicleId}/history`)

  await button(page, 'Report fault').click()
  await page.getByLabel('Description').fill('Wiper squeaks')
  await tapTwice(button(page, 'Send report'))
  await expectOn(`/fleet/${vehicleId}/history`)

  await expect(shown(page, 'Waiting')).toHaveCount(0)
  await button(page, /^Wiper squeaks/)
    .first()
    .click()
  await tapTwice(button(page, 'Close fault'))
  await page.waitForTimeout(400)
  await expect(page.getByRole('dialog')).toBeVisible()
  await tapTwice(button(page, 'Close it'))
  await expectOn(`/fleet/${vehicleId}/history`)
  await expect.poll(async () => (await record()).openFaults).toEqual([])

  await page.goto(`/fleet/take?vehicleId=${vehicleId}`)
  await page.getByLabel(/^Odometer/).fill('120')
  await expect(radio(page, 'No shoot')).toBeChecked()
  await button(page, 'Take vehicle').click()
  await button(page, /1 entry was not saved/).click()
  await tapTwice(button(page, 'Discard'))
  await page.waitForTimeout(400)
  await answer(page, 'Discard entry')
  await expect(heading(page, 'Failed')).toBeHidden()
})

test('two taps on Skip or Next move one step, and two on a stepper are two', async ({
  page,
  company,
  signIn,
}) => {
  await company.importCsv('items', GEAR)
  await signIn('warehouse')
  await openSection(page, 'Measure')
  await choose(page, 'Shoot', 'Spot Otoño')
  await tapTwice(button(page, 'Start measuring'))
  await expect(shown(page, /^Enter|^Must be/)).toHaveCount(0)
  await tapTwice(button(page, 'Skip'))
  await expect(heading(page, /^LED tube/)).toBeVisible()
  for (const box of await page.getByRole('textbox').all()) await box.fill('12')
  await tapTwice(button(page, 'Next'))
  await expect(heading(page, /^Fresnel/)).toBeVisible()
  await expect(shown(page, /^Enter|^Must be/)).toHaveCount(0)

  await page.goto('/hours/day')
  const start = page.getByRole('textbox', { name: 'Start', exact: true })
  await start.fill('8:00')
  await tapTwice(button(page, /^Start.*later/i))
  await expect(start).toHaveValue('08:30')
})
