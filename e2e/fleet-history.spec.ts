import { randomUUID } from 'node:crypto'

import { shiftDate } from '../packages/domain/src/calendar.ts'
import { formatKm } from '../packages/domain/src/fleet/odometer.ts'
import { button, expect, expectAccessible, shown, test } from './harness.ts'

// HISTORY_ENTRIES=5000 shows the same screens on a long record.
const ENTRIES = Number(process.env.HISTORY_ENTRIES ?? 160)
const STEP_MS = 7 * 3_600_000
const LONG_SHOOT =
  'The Extraordinarily Long Journey of the Lighthouse Driver, second unit'

test('a long history pages, filters and jumps to a date, and long names break nothing', async ({
  page,
  company,
  signIn,
}) => {
  test.setTimeout(180_000 + ENTRIES * 50)
  await company.run('shoot', 'add', LONG_SHOOT)
  const office = await company.as('all')
  const shootId = (await office.get('/shoots')).shoots.find(
    ({ name }: { name: string }) => name === LONG_SHOOT,
  ).id
  const vehicleId = randomUUID()
  const op = (type: string, payload: object) =>
    office.op(type, { id: randomUUID(), vehicleId, ...payload })
  const model =
    'Mercedes-Benz Sprinter 519 CDI extra long wheelbase with tail lift'
  await op('vehicle.save', {
    id: vehicleId,
    plate: 'WWW-MM 88888 H',
    model,
    type: 'Van',
    payloadKg: 12_500,
    heightCm: 399,
    vin: 'W'.repeat(60),
  })
  const { today } = await office.get('/vehicles')
  await op('document.save', {
    kind: 'insurance',
    expiresOn: today,
    number: '8'.repeat(70),
    issuer: LONG_SHOOT,
  })
  const start = Date.now() - ENTRIES * STEP_MS
  for (let index = 0; index < ENTRIES; index += 1) {
    const [km, at] = [1000 + index * 40, start + index * STEP_MS]
    if (index % 4 === 0) await op('mileage.log', { km, at: new Date(at) })
    else await op('vehicle.take', { km, shootId, at: new Date(at) })
    if (index % 4 !== 0 && index < ENTRIES - 1)
      await op('vehicle.return', {
        km: km + 40,
        at: new Date(at + STEP_MS / 2),
      })
  }
  await op('booking.create', { date: today, shootId })
  await op('fault.create', {
    targetType: 'vehicle',
    targetId: vehicleId,
    severity: 'urgent',
    text: 'The brakes pull to the left when loaded. '.repeat(40),
  })

  await signIn('fleet')
  await page.goto('/fleet')
  await expect(shown(page, 'Urgent fault')).toBeVisible()
  await expectAccessible(page, 'long-fleet')
  await button(page, /^WWW-MM/).click()
  await expect(shown(page, '3.99 m')).toBeVisible()
  await expectAccessible(page, 'long-identity')
  await page.getByRole('tab', { name: 'Documents' }).click()
  await expect(shown(page, 'Last day today')).toBeVisible()
  await expectAccessible(page, 'long-documents')
  await page.getByRole('tab', { name: 'History' }).click()
  await expect(shown(page, 'Last 12 months')).toBeVisible()
  await expectAccessible(page, 'long-history')

  const onThirdPage = shown(
    page,
    `Odometer ${formatKm(1000 + (ENTRIES - 120) * 40)}`,
  )
  await page.mouse.move(200, 600)
  await expect(async () => {
    // A busy machine can scroll past the row before drawing it, and the list drops rows far from view.
    const isAtEnd = (await shown(page, 'Odometer 1000 km').count()) > 0
    await page.mouse.wheel(0, isAtEnd ? -1200 : 1200)
    await expect(onThirdPage).toHaveCount(1, { timeout: 300 })
  }).toPass({ intervals: [50] })
  await expectAccessible(page, 'long-history-scrolled')

  await page.getByRole('radio', { name: 'Mileage' }).click()
  await button(page, 'Date').click()
  await page
    .getByLabel('Go to date')
    .fill(shiftDate(new Date(start).toISOString().slice(0, 10), 2))
  await expect(shown(page, 'Odometer 1000 km')).toBeVisible()
  await expect(shown(page, /^Trip for/).first()).toBeVisible()
  await expect(shown(page, /Test all had it on/).first()).toBeVisible()
})
