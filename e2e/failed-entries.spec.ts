import { randomUUID } from 'node:crypto'

import { localDateOf } from '@film-crew/domain/calendar'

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
  openHours,
  saveButton,
  setPhoneClock,
  timeBox,
  typeDay,
} from './hours-steps.ts'
import { radio } from './fleet-steps.ts'

test('a clash comes before its day’s editor, outlasts another edit, and names the other phone', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  const { id } = (await log('2026-05-05', '08:00', '18:00')).result.day
  await setPhoneClock(page)
  await signIn('crew')
  await openHours(page)
  await button(page, /08:00–18:00/).click()
  const reconnect = await cutOffApi(page)
  await timeBox(page, 'End').fill('22')
  await page.getByLabel('Note').fill('Rain')
  await saveButton(page).click()
  await log('2026-05-05', '07:00', '18:00', { id })
  await reconnect()

  await button(page, /Marea Baja.*07:00–18:00.*meal/).click()
  await expect(shown(page, 'Your last change was not saved')).toBeVisible()
  await expectAccessible(page, 'failed-first')
  await button(page, 'Leave it for later').click()
  await chip(page, '60').click()
  await saveButton(page).click()
  await expect.poll(days).toMatchObject([{ mealMinutes: 60, note: '' }])

  await button(page, /08:00–22:00.*Your other phone changed the times/).click()
  await radio(page, '07:00–22:00').click()
  await expectAccessible(page, 'clash-both')
  await button(page, 'Save').click()
  await expect(shown(page, 'Saved your choice')).toBeVisible()
  await expect
    .poll(days)
    .toMatchObject([
      { endAt: '2026-05-05T22:00:00+02:00', note: 'Rain', mealMinutes: 60 },
    ])
  await expect(button(page, /07:00–22:00.*Rain/)).toBeVisible()
  await expectAccessible(page, 'hours-note')
})

test('a call’s clash comes before its form, which then opens with the choice', async ({
  page,
  company,
  signIn,
}) => {
  const { user } = await crewOnServer(company)
  const { call, get } = await officeOnServer(company)
  const [id, date] = [randomUUID(), localDateOf(new Date())]
  await call(user.id, date, '08:00', '18:00', { id })
  await signIn('office')
  await page.goto(`/admin/calls/edit?id=${id}`)
  await page.getByRole('checkbox', { name: 'Test fleet', exact: true }).click()
  const other = (await company.as('warehouse')).user.id
  await call(user.id, date, '08:00', '18:00', { id, userIds: [other] })
  await saveButton(page).click()

  await button(page, /wrap|Spot Otoño · 1 person/).click()
  await button(page, 'Choose what to keep').click()
  await radio(page, '2 people').click()
  await button(page, 'Save').click()
  await expect(
    page.getByRole('checkbox', { name: 'Test fleet', exact: true }),
  ).toBeChecked()
  await expect
    .poll(async () => (await get(`/office/calls/${id}`)).call.userIds)
    .toHaveLength(2)
})

test('a permission that is taken away costs no typed text, and says whom to ask', async ({
  page,
  context,
  company,
  signIn,
}) => {
  const { log, days, user } = await crewOnServer(company)
  const office = await company.as('office')
  const allow = (permissions: string[]) =>
    office.op('person.save', { ...user, permissions })
  await log('2026-05-06', '08:00', '18:00')
  await setPhoneClock(page)
  await signIn('crew')
  await button(page, 'Log today').click()
  await typeDay(page, '9', '20')
  await allow(['tech'])
  await context.setOffline(true)
  await context.setOffline(false)
  await expect(
    shown(page, /Ask the office for access. If you save/),
  ).toBeVisible()
  await expect(timeBox(page, 'End')).toHaveValue('20')
  await saveButton(page).click()

  await button(page, /1 entry was not saved.*Ask the office for access/).click()
  await expect(button(page, 'Edit and retry')).toHaveCount(0)
  await expectAccessible(page, 'failed-not-allowed')
  await allow(['hours'])
  await button(page, 'Retry').click()
  await expect
    .poll(days)
    .toMatchObject([{}, { endAt: inMadrid('2026-05-07', '20:00') }])
})

test('a link that is opened after the session has ended opens after sign-in', async ({
  page,
  company,
  signIn,
}) => {
  await signIn('crew')
  await company.run('person', 'disable', 'crew@example.com')
  await company.run('person', 'enable', 'crew@example.com')
  await page.goto('/hours/day?date=2026-05-04')
  await expect(shown(page, /Your session ended/)).toBeVisible()
  const { email, password } = company.credentials('crew')
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password').fill(password)
  await button(page, 'Sign in').click()
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(
    '2026-05-04',
  )
})
