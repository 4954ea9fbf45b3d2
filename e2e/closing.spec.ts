import { randomUUID } from 'node:crypto'
import type { Locator, Page } from '@playwright/test'

import {
  formatDate,
  monthRange,
  shiftDate,
} from '../packages/domain/src/calendar.ts'
import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'
import type { ServedCompany } from '../src/testing/served-company.ts'

/** The crew member has logged the last day but one of last month. */
async function lastMonth(company: ServedCompany) {
  const [office, crew] = [await company.as('office'), await company.as('crew')]
  const { today } = await office.get('/office/periods')
  const end = shiftDate(monthRange(today).from, -1)
  const [{ id: shootId }] = (await crew.get('/shoots')).shoots
  const entry = (daysBack: number, wrap = '19:00') => {
    const date = shiftDate(end, -daysBack)
    const [startAt, endAt] = [`${date}T08:00+01:00`, `${date}T${wrap}+01:00`]
    return { id: randomUUID(), shootId, date, startAt, endAt, mealMinutes: 30 }
  }
  const logged = entry(1)
  await crew.op('workday.save', logged)
  return { office, crew, end, entry, logged }
}

async function expectAccessibleAtBothSizes(page: Page, name: string) {
  const size = page.viewportSize()!
  await expectAccessible(page, name)
  await page.setViewportSize({ width: 1440, height: 900 })
  await expectAccessible(page, `${name}-wide`)
  await page.setViewportSize(size)
}

test('a complete month is closed and downloaded in 5 taps', async ({
  page,
  company,
  signIn,
}) => {
  const { end } = await lastMonth(company)
  await signIn('office')
  const download = page.waitForEvent('download', { timeout: 0 })
  const taps: Locator[] = [
    page.getByRole('link', { name: 'Office' }),
    button(page, /^Closing/),
    button(page, `Close through ${formatDate(end)}`),
    button(page, 'Close'),
    button(page, 'Download Excel'),
  ]
  for (const target of taps) await target.click()
  expect((await download).suggestedFilename()).toMatch(/\.xlsx$/)
  await expect(shown(page, '1 day, worked 10:30, overtime 0:30')).toBeVisible()
})

test('requests are decided, and reach the next period, which can be reopened', async ({
  page,
  company,
  signIn,
}) => {
  const { office, crew, end, entry, logged } = await lastMonth(company)
  await office.op('call.save', { ...entry(0), userIds: [crew.user.id] })
  await crew.op('workday.save', entry(2))
  await crew.op('workday.save', entry(4))
  const earlier = entry(6)
  await crew.op('workday.save', earlier)
  await office.op('period.close', {
    id: randomUUID(),
    through: shiftDate(logged.date, -4),
  })
  for (const [wrap, reason] of [
    ['20:30', 'We wrapped late and I loaded the van'],
    ['22:00', 'It was later still'],
  ])
    await crew.op('request.create', {
      id: randomUUID(),
      reason,
      save: { ...entry(6, wrap), id: earlier.id, base: earlier },
    })

  await signIn('office')
  await page.goto('/admin/closing')
  await expect(button(page, /^1 missing day/)).toBeVisible()
  await expect(button(page, /^3 people have logged nothing/)).toBeVisible()
  await button(page, /^2 waiting requests/).click()
  await button(page, /loaded the van/).click()
  await expect(page.getByRole('group', { name: 'Worked +1:30' })).toBeVisible()
  await expect(page.getByRole('row', { name: /^Times/ })).toHaveText(
    'Times08:00–19:0008:00–20:30',
  )
  await expectAccessibleAtBothSizes(page, 'request')
  await button(page, 'Accept').click()
  await expect(shown(page, 'Can’t be accepted')).toBeVisible()
  await expectAccessibleAtBothSizes(page, 'requests')

  await button(page, /later still/).click()
  await expect(shown(page, /You changed the times/)).toBeVisible()
  await page.getByLabel('Note to them').fill('The report says 20:30')
  await button(page, 'Decline').click()
  await expect(shown(page, 'No request is waiting.')).toBeVisible()
  expect((await crew.get('/requests')).requests).toMatchObject([
    { state: 'declined', decision: { note: 'The report says 20:30' } },
    { state: 'accepted' },
  ])

  await button(page, 'Back').click()
  await expect(shown(page, /Worked \+1:30, overtime \+1:30/)).toBeVisible()
  await expectAccessibleAtBothSizes(page, 'closing')
  await button(page, `Close through ${formatDate(end)}`).click()
  await expect(shown(page, /^1 day is missing/)).toBeVisible()
  const reconnect = await cutOffApi(page)
  await button(page, 'Close anyway').click()
  await expect(shown(page, /^No connection/).first()).toBeVisible()
  await reconnect()
  await button(page, `Close through ${formatDate(end)}`).click()
  await button(page, 'Close anyway').click()
  await expect(
    shown(page, '3 days, worked 31:30 +1:30, overtime 1:30 +1:30'),
  ).toBeVisible()
  await expectAccessibleAtBothSizes(page, 'period')

  await button(page, 'Reopen').click()
  await button(page, 'Reopen period').click()
  await expect(shown(page, 'Give a reason')).toBeVisible()
  await page.getByRole('textbox', { name: 'Reason' }).fill('A day was missing')
  await expectAccessible(page, 'reopen')
  await page.getByRole('textbox', { name: 'Reason' }).press('Enter')
  await expect(
    shown(page, /Reopened by Test office.*A day was missing/),
  ).toBeVisible()
})
