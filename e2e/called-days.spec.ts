import { randomUUID } from 'node:crypto'

import { formatDay, localDateOf, shiftDate } from '@film-crew/domain/calendar'

import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'
import {
  chip,
  crewOnServer,
  inMadrid,
  officeOnServer,
  saveButton,
  timeBox,
} from './hours-steps.ts'

test('a called day takes two taps, follows its call, and opens from its link', async ({
  page,
  company,
  signIn,
}) => {
  const { log, get, user } = await crewOnServer(company)
  const days = async () => (await get('/workdays/recent')).days.reverse()
  // The server gives only recent calls, so the phone's clock stays near its own.
  const ago = (count: number) => shiftDate(localDateOf(new Date()), -count)
  const setClock = (clock: string) =>
    page.clock.setSystemTime(new Date(inMadrid(ago(1), clock)))
  const { call } = await officeOnServer(company)
  await log(ago(4), '09:00', '19:00')
  const missed = await call(user.id, ago(3), '10:00', '16:00')
  const today = { id: randomUUID() }
  await call(user.id, ago(1), '07:15', null, today)
  await setClock('20:40')
  await signIn('crew')

  await button(page, 'Log today').click()
  await expect(timeBox(page, 'Start')).toHaveValue('07:15')
  await expect(timeBox(page, 'End')).toHaveValue(/20:4\d/)
  await expectAccessible(page, 'editor-call')
  await button(page, 'Back').click()

  // Home still holds the call as it was before the wrap was set.
  await call(user.id, ago(1), '07:15', '20:30', today)
  await setClock('21:00')
  await page.evaluate(
    'window.taps = 0; addEventListener("click", () => taps++, true)',
  )
  await button(page, 'Log today').click()
  await expect(timeBox(page, 'End')).toHaveValue('20:30')
  await button(page, 'Save').click()
  await expect.poll(days).toHaveLength(2)
  expect(await page.evaluate('taps')).toBe(2)

  await page.goto(`/hours/day?call=${missed}`)
  await button(page, `Save for ${formatDay(ago(3))}`).click()
  const asCalled = { shootName: 'Spot Otoño', mealMinutes: 45 }
  await expect
    .poll(days)
    .toMatchObject([
      { shootName: 'Marea Baja' },
      { ...asCalled, startAt: inMadrid(ago(3), '10:00'), workedMinutes: 315 },
      { ...asCalled, startAt: inMadrid(ago(1), '07:15'), workedMinutes: 750 },
    ])
  await page.goto(`/hours/day?call=${missed}`)
  await expect(shown(page, 'Correct day')).toBeVisible()

  await cutOffApi(page)
  await page.reload()
  await expect(chip(page, 'Same shoot as my last day')).toBeChecked()
  await saveButton(page).click()
  await expect(shown(page, 'Choose the date')).toBeVisible()
})
