import { randomUUID } from 'node:crypto'
import { parse } from 'csv-parse/sync'
import type { Page } from '@playwright/test'

import { formatDay, localDateOf, shiftDate } from '@film-crew/domain/calendar'

import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  storedEntries,
  test,
} from './harness.ts'
import {
  chip,
  crewOnServer,
  inMadrid,
  officeOnServer,
  saveButton,
  timeBox,
  typeDay,
} from './hours-steps.ts'

// The server gives only recent calls, so the phone's clock stays near its own.
const ago = (count: number) => shiftDate(localDateOf(new Date()), -count)

async function openAt(page: Page, date: string, clock: string) {
  await page.clock.setSystemTime(new Date(inMadrid(date, clock)))
  await page.goto('/')
}

const logButton = (page: Page, date: string, times: string) =>
  button(page, `Log ${formatDay(date)}, ${times}`)

test('a week of days and nights, logged from Home with and without a signal, is exported as it was given', async ({
  page,
  context,
  company,
  signIn,
}) => {
  const { user } = await crewOnServer(company)
  const office = await officeOnServer(company)
  const [mon, tue, wed, thu, fri, sat, sun] = [8, 7, 6, 5, 4, 3, 2].map(
    ago,
  ) as [string, string, string, string, string, string, string]
  await office.call(user.id, mon, '08:00', '18:00')
  await office.call(user.id, tue, '18:00', null)
  await office.call(user.id, wed, '18:00', '04:00', { place: 'Stage 4' })
  await office.call(user.id, thu, '18:00', '04:00', { mealMinutes: 60 })
  await office.call(user.id, fri, '20:00', null)
  await signIn('crew')
  const saveAndLeave = async () => {
    await saveButton(page).click()
    await expect(shown(page, /^Saved /)).toBeVisible()
  }

  // The day overran midnight, and Tuesday's call is only shown.
  await openAt(page, tue, '00:29')
  await logButton(page, mon, '08:00–18:00').click()
  await button(page, 'End now').click()
  await saveButton(page).click()
  await button(page, 'Yes, save it').click()
  await expect(button(page, /^Next call.*Today at 18:00/)).toBeVisible()

  // The morning after a call with no wrap.
  await openAt(page, wed, '09:27')
  await expect(button(page, 'Wrap now')).toBeVisible()
  await expectAccessible(page, 'home-no-wrap')
  await logButton(page, tue, '18:00').click()
  await saveButton(page).click()
  await expect(shown(page, 'Enter the end time')).toBeVisible()
  await expectAccessible(page, 'editor-no-wrap')
  await timeBox(page, 'End').fill('330')
  await saveAndLeave()

  // Last night's call, not tonight's, and the signal goes once Home has read it.
  await openAt(page, thu, '11:27')
  await expect(button(page, /^Next call.*Today at 18:00/)).toBeVisible()
  await expectAccessible(page, 'home-after-night')
  await context.setOffline(true)
  await expect(shown(page, /^No connection/)).toBeVisible()
  await expect(shown(page, /Stage 4|Next call/)).toHaveCount(0)
  await expectAccessible(page, 'home-offline-call')
  await logButton(page, wed, '18:00–04:00').click()
  await saveAndLeave()
  await context.setOffline(false)

  // Thursday's was forgotten, and Friday's wraps now.
  await openAt(page, sat, '05:40')
  await expect(shown(page, '1 day not logged')).toBeVisible()
  await expectAccessible(page, 'home-two-calls')
  await page.clock.setSystemTime(new Date(inMadrid(sat, '05:40')))
  await button(page, 'Wrap now').click()
  await saveAndLeave()
  await button(page, `Log it: ${formatDay(thu)}`).click()
  await saveAndLeave()

  // Saturday had no call, and the app starts with no signal.
  const reconnect = await cutOffApi(page)
  await openAt(page, sun, '12:00')
  await button(page, 'Log yesterday').click()
  await typeDay(page, '19', '2315')
  await chip(page, '0').click()
  await saveAndLeave()
  await expect(button(page, 'Log yesterday')).toBeHidden()
  await reconnect()
  await expect(button(page, /waiting to be sent/)).toBeHidden()

  const file = await context.request.get(
    `/office/timesheet?from=${mon}&to=${sun}&format=csv`,
    {
      headers: { Authorization: `Bearer ${office.token}` },
    },
  )
  const rows: any[] = parse(await file.body(), { bom: true, columns: true })
  expect(
    rows.map((row) => [
      row.date,
      row.start,
      row.end,
      row.meal_minutes,
      row.shoot,
    ]),
  ).toEqual(
    [
      [mon, '08:00', '00:29', '45'],
      [tue, '18:00', '03:30', '45'],
      [wed, '18:00', '04:00', '45'],
      [thu, '18:00', '04:00', '60'],
      [fri, '20:00', '05:40', '45'],
      [sat, '19:00', '23:15', '0'],
    ].map((row) => [...row, 'Spot Otoño']),
  )
})

test('a call shows its place and note, and a new date brings it into the editor', async ({
  page,
  context,
  company,
  signIn,
}) => {
  const { log, user } = await crewOnServer(company)
  const { call } = await officeOnServer(company)
  await log(ago(3), '08:00', '20:30', { note: 'Second unit at the docks' })
  await call(user.id, ago(2), '18:00', '04:00')
  const told = {
    place: 'Nave 3, Getafe',
    note: 'Park at gate B.\n<b>Bring</b> rain gear.',
  }
  await call(user.id, ago(1), '14:00', '22:00', told)
  await page.addInitScript('window.open = (url) => void (window.opened = url)')
  await signIn('crew')
  await openAt(page, ago(1), '07:00')
  await button(page, /^Next call.*Nave 3, Getafe/).click()
  await expect(shown(page, told.note).last()).toBeVisible()
  await expect(
    shown(page, 'Short turnaround: 10:00 of 11:00').last(),
  ).toBeVisible()
  await expect(button(page, /^Log /)).toHaveCount(0)
  await expectAccessible(page, 'call-details')
  await button(page, 'Open in maps').click()
  expect(await page.evaluate('opened')).toBe('geo:0,0?q=Nave%203%2C%20Getafe')

  await button(page, 'Back').click()
  await context.setOffline(true)
  await button(page, 'Log today').click()
  await timeBox(page, 'End').fill('5')
  await page.getByLabel('Date', { exact: true }).fill(ago(2))
  await expect(timeBox(page, 'Start')).toHaveValue('18:00')
  await expect(timeBox(page, 'End')).toHaveValue('05:00')
  await expect(chip(page, 'Spot Otoño')).toBeChecked()
})

test('a failed "I didn’t work" leaves its call on Home and in the editor', async ({
  page,
  company,
  signIn,
}) => {
  const { user } = await crewOnServer(company)
  await (await officeOnServer(company)).call(user.id, ago(1), '09:15', '17:00')
  await signIn('crew')
  await openAt(page, ago(1), '18:00')
  await page.route('**/ops', (route) =>
    route.continue({
      postData: { ...route.request().postDataJSON(), payload: {} },
    }),
  )
  await button(page, /^I didn’t work on/).click()
  await button(page, 'I didn’t work').click()
  await expect(button(page, /1 entry was not saved/)).toBeVisible()
  await expect(logButton(page, ago(1), '09:15–17:00')).toBeVisible()
  await page.goto('/hours/day')
  await expect(timeBox(page, 'Start')).toHaveValue('09:15')
})

test('a called day takes two taps, follows its call, and opens from its link', async ({
  page,
  company,
  signIn,
}) => {
  const { log, get, user } = await crewOnServer(company)
  const days = async () => (await get('/workdays/recent')).days.reverse()
  const { call } = await officeOnServer(company)
  await log(ago(4), '09:00', '19:00')
  const missed = await call(user.id, ago(3), '10:00', '16:00')
  const today = { id: randomUUID() }
  await call(user.id, ago(1), '07:15', null, today)
  await signIn('crew')
  await openAt(page, ago(1), '20:40')
  const mainButton = logButton(page, ago(1), '07:15')
  await expect(mainButton).toBeVisible()
  await expect(button(page, 'Log today')).toBeHidden()

  // Home still holds the call as it was before the wrap was set.
  await call(user.id, ago(1), '07:15', '20:30', today)
  await page.clock.setSystemTime(new Date(inMadrid(ago(1), '21:00')))
  await page.evaluate(
    'window.taps = 0; addEventListener("click", () => taps++, true)',
  )
  await mainButton.click()
  await expect(timeBox(page, 'End')).toHaveValue('20:30')
  await expectAccessible(page, 'editor-call')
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
  await expect.poll(() => storedEntries(page)).toEqual([])

  await cutOffApi(page)
  await page.reload()
  await expect(chip(page, 'Same shoot as my last day')).toBeChecked()
  await saveButton(page).click()
  await expect(shown(page, 'Choose the date')).toBeVisible()
})
