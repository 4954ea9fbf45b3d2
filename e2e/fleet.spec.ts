import {
  datesOfWeek,
  shiftDate,
  formatDay,
  weekOf,
} from '../packages/domain/src/calendar.ts'
import { answer, fleetWithVan, radio, tab } from './fleet-steps.ts'
import { button, expect, expectAccessible, shown, test } from './harness.ts'

test('acceptance check 9: insurance expiring in 10 days shows an amber "soon" badge in the Fleet list', async ({
  page,
  company,
  signIn,
}) => {
  const { op, today } = await fleetWithVan(company)
  await op('document.save', {
    kind: 'insurance',
    expiresOn: shiftDate(today, 10),
  })
  await signIn('fleet')
  await page.getByRole('link', { name: 'Fleet' }).click()

  await expect(shown(page, 'Insurance expires soon')).toHaveCSS(
    'color',
    'rgb(138, 67, 6)',
  )
  await expect(page.getByText(/documents? expired/)).toHaveCount(0)
})

test('acceptance check 10: a van booked for one shoot on Tuesday is refused to another with "Already booked"', async ({
  page,
  company,
  signIn,
}) => {
  const { office, op, today, shoots } = await fleetWithVan(company)
  const [, tuesday = '', wednesday = ''] = datesOfWeek(weekOf(today))
  await signIn('fleet')
  await page.goto('/fleet/calendar')
  await button(page, `1234 BCD, ${formatDay(tuesday)}: free`).click()
  await radio(page, 'Spot Otoño').click()
  await expectAccessible(page, 'fleet-book')
  await op('booking.create', { date: tuesday, shootId: shoots[0].id })
  await button(page, 'Book').click()

  await expect(shown(page, 'Not saved: Already booked').first()).toBeVisible()
  await button(page, `1234 BCD, ${formatDay(tuesday)}: Marea Baja`).click()
  await expect(
    page.getByRole('dialog').getByText('Already booked'),
  ).toBeVisible()
  await answer(page, 'Keep it')

  await button(page, /Not saved: Already booked/).click()
  await button(page, 'Edit and retry').click()
  await page.getByLabel('Day', { exact: true }).fill(wednesday)
  await button(page, 'Book').click()
  await expect
    .poll(async () => (await office.get('/bookings')).bookings)
    .toMatchObject([
      { date: tuesday, shootName: 'Marea Baja' },
      { date: wednesday, shootName: 'Spot Otoño' },
    ])
})

test('acceptance check 12: the fleet deep link sends a user without the permission to Home with "Not allowed"', async ({
  page,
  company,
  signIn,
}) => {
  const { vehicleId } = await fleetWithVan(company)
  await signIn('crew')
  for (const path of [
    '/fleet',
    `/fleet/${vehicleId}/history`,
    '/report?targetType=vehicle',
  ]) {
    await page.goto(path)
    await expect(shown(page, 'Not allowed')).toBeVisible()
    await expect(page).toHaveURL('/')
    await expect(page.getByText('1234 BCD')).toHaveCount(0)
  }
})

test('a forgotten trip is closed, a wrong reading voided, a fault closed, reopened and closed, and the van retired', async ({
  page,
  company,
  signIn,
}) => {
  const { vehicleId, op, record } = await fleetWithVan(company)
  await op('vehicle.take', { km: 154_700 })
  await op('mileage.log', { km: 1_547_540 })
  await op('fault.create', {
    targetType: 'vehicle',
    targetId: vehicleId,
    severity: 'low',
    text: 'Wiper squeaks',
  })
  await signIn('fleet')
  await page.goto(`/fleet/${vehicleId}/history`)

  await button(page, /Odometer 1 547 540 km/).click()
  await answer(page, 'Void 1 547 540 km')
  await radio(page, 'Typing mistake').click()
  await button(page, 'Void reading').click()
  await expect(
    shown(page, /Voided by Test fleet.*Typing mistake/),
  ).toBeVisible()

  await button(page, 'Close trip').click()
  await expect(shown(page, 'Close Test all’s trip?')).toBeVisible()
  await answer(page, 'Close their trip')
  await page.getByLabel('Odometer (km)').fill('154000')
  await button(page, 'Close trip').click()
  await expect(
    shown(page, 'Lower than the last reading, 154 700 km'),
  ).toBeVisible()
  await page.getByLabel('Odometer (km)').fill('154754')
  await button(page, 'Close trip').click()
  await expect(shown(page, 'Closed by Test fleet')).toBeVisible()

  await button(page, /^Wiper squeaks/)
    .first()
    .click()
  await page.getByLabel('Note').fill('New blades')
  await expectAccessible(page, 'fault')
  await button(page, 'Close fault').click()
  await button(page, 'Close it').click()
  await expect(shown(page, 'Closed: Wiper squeaks')).toBeVisible()

  await button(page, /^Closed: Wiper squeaks/).click()
  await button(page, 'Reopen').click()
  await button(page, /^Reopened: Wiper squeaks/).click()
  await button(page, 'Close fault').click()
  await button(page, 'Close it').click()

  await tab(page, 'Identity').click()
  await button(page, 'Retire vehicle').click()
  await answer(page, 'Retire')
  await expect(button(page, 'Restore to the fleet')).toBeVisible()
  expect((await record()).vehicle).toMatchObject({
    retired: true,
    odometerKm: 154_754,
    openFaultCount: 0,
  })
})

test('a long press marks a workshop day, which can be cancelled', async ({
  page,
  company,
  signIn,
}) => {
  const { today, record } = await fleetWithVan(company)
  const status = async () => (await record()).vehicle.status
  await signIn('fleet')
  await page.goto('/fleet/calendar')
  await button(page, `1234 BCD, ${formatDay(today)}: free`).click({
    delay: 900,
  })
  await answer(page, 'Mark as in the workshop')
  await expect.poll(status).toBe('workshop')
  await button(page, `1234 BCD, ${formatDay(today)}: Workshop`).click()
  await answer(page, 'Cancel workshop day')
  await expect.poll(status).toBe('available')
})

test.describe('in the sample company', () => {
  test.use({ sample: true })

  test('Home’s banner leads to the expired document, and each screen passes axe', async ({
    page,
    company,
    signIn,
  }) => {
    test.slow()
    const { today } = await (await company.as('all')).get('/vehicles')
    await signIn('all')
    await button(page, /1 vehicle document expired/).click()
    await expect(shown(page, 'Expired 6 days ago')).toBeVisible()
    await expectAccessible(page, 'record-documents')
    await tab(page, 'Identity').click()
    await expect(shown(page, 'Tail lift sinks under load')).toBeVisible()
    await expectAccessible(page, 'record-identity-cautions')

    await page.goto('/fleet')
    await expect(shown(page, 'Inspection expired')).toBeVisible()
    await expectAccessible(page, 'fleet')
    await button(page, 'Booking calendar').click()
    await expect(
      button(page, `7350 KHT, ${formatDay(today)}: Workshop`),
    ).toBeVisible()
    await expectAccessible(page, 'fleet-calendar')
    await button(page, 'Back').click()
    await button(page, /^4821 LKM/).click()
    await expect(shown(page, '2.62 m')).toBeVisible()
    await expectAccessible(page, 'record-identity')
    await button(page, /Insurance expires soon Valid until/).click()
    await expect(shown(page, '10 days left')).toBeVisible()
    await tab(page, 'History').click()
    await expect(shown(page, 'Last 12 months')).toBeVisible()
    await expect(shown(page, '10 days left')).toHaveCount(0)
    await expectAccessible(page, 'record-history')

    await button(page, 'Date').click()
    await page.getByLabel('Go to date').fill(shiftDate(today, -15))
    await expect(shown(page, /Sample Producer had it on/)).toBeVisible()
    await expectAccessible(page, 'record-history-date')
    await button(page, 'Take vehicle').click()
    await expectAccessible(page, 'fleet-take')
    await button(page, 'Back').click()
    await button(page, 'Back').click()
    await expect(page).toHaveURL('/fleet')
  })
})
