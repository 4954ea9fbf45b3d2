import { randomUUID } from 'node:crypto'

import { button, expect, expectAccessible, shown, test } from './harness.ts'
import {
  chip,
  crewOnServer,
  openHours,
  saveButton,
  setPhoneClock,
  timeBox,
  typeDay,
} from './hours-steps.ts'

test.beforeEach(({ page }) => setPhoneClock(page))

test('the editor follows a correction made elsewhere, and won’t move a day onto another', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  const { id } = (await log('2026-05-05', '08:00', '18:00')).result.day
  await log('2026-05-06', '10:00', '23:00')
  await signIn('crew')
  await openHours(page)
  await expect(button(page, /08:00–18:00/)).toBeVisible()
  await log('2026-05-05', '08:00', '22:00', { id })
  await setPhoneClock(page, '21:05')
  await button(page, /08:00–18:00/).click()
  await expect(timeBox(page, 'End')).toHaveValue('22:00')

  await page.getByLabel('Date', { exact: true }).fill('2026-05-06')
  await saveButton(page).click()
  await expect(shown(page, 'Already logged')).toHaveCount(1)
  await expect(button(page, /Correct that day/)).toHaveCount(0)
  expect(await days()).toMatchObject([
    { workedMinutes: 810 },
    { workedMinutes: 750 },
  ])
})

test('typed text outlasts the browser’s Back and the end of the session', async ({
  page,
  context,
  company,
  signIn,
}) => {
  await (await crewOnServer(company)).log('2026-05-06', '08:00', '18:00')
  await signIn('crew')
  await openHours(page)
  await button(page, 'Log Thu 7 May').click()
  await typeDay(page, '9', '20')

  await page.evaluate(() => history.back())
  await button(page, 'Keep editing').click()

  await company.run('person', 'disable', 'crew@example.com')
  await company.run('person', 'enable', 'crew@example.com')
  await context.setOffline(true)
  await Promise.all([
    page.waitForResponse((reply) => reply.status() === 401),
    context.setOffline(false),
  ])
  await saveButton(page).click()
  await expect(shown(page, /kept on this phone/)).toBeVisible()
  await signIn('crew')
  await expect.poll((await crewOnServer(company)).days).toHaveLength(2)
})

test('a waiting edit of a van or its document undoes no other', async ({
  page,
  company,
  signIn,
}) => {
  const office = await company.as('all')
  const [id, documentId] = [randomUUID(), randomUUID()]
  await office.op('vehicle.save', {
    id,
    plate: '1234 BCD',
    model: 'Transit',
    type: 'van',
  })
  await office.op('document.save', {
    id: documentId,
    vehicleId: id,
    kind: 'insurance',
    expiresOn: '2030-01-01',
    number: 'OLD',
  })
  await signIn('fleet')
  await page.route('**/ops', (route) => route.abort())
  const correction = `/fleet/document?vehicleId=${id}&kind=insurance&documentId=${documentId}`
  for (const [path, label, text] of [
    [correction, 'Number', 'NEW'],
    [correction, 'Issuer', 'Mutua'],
    [`/fleet/edit?vehicleId=${id}`, 'Notes', 'Dented'],
  ] as const) {
    await page.goto(path)
    await page.getByLabel(label).fill(text)
    await button(page, 'Save').click()
    await expect(button(page, /waiting to be sent/)).toBeVisible()
  }
  await office.op('vehicle.save', { id, model: 'Transit Custom' })
  await page.unrouteAll()
  await page.reload()

  await expect
    .poll(() => office.get(`/vehicles/${id}`))
    .toMatchObject({
      vehicle: { model: 'Transit Custom', notes: 'Dented' },
      documents: [{ number: 'NEW', issuer: 'Mutua' }],
    })
})

test('a night call counts for the day before, and stays on it when its start is changed', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  await log('2026-05-03', '08:00', '12:00')
  await signIn('crew')
  await openHours(page)
  await button(page, 'Log Tue 5 May').click()
  await typeDay(page, '0015', '8')
  await chip(page, 'Mon 4 May').press('Space')
  await expectAccessible(page, 'editor-night')
  await saveButton(page).click()
  await expect
    .poll(days)
    .toMatchObject([
      { date: '2026-05-04', startAt: '2026-05-05T00:15:00+02:00' },
    ])

  await button(page, /00:15–08:00.*counts for the day before/).click()
  await button(page, 'Start 15 minutes earlier').dblclick()
  await saveButton(page).click()
  await expect.poll(days).toMatchObject([
    {
      date: '2026-05-04',
      startAt: '2026-05-04T23:45:00+02:00',
      endAt: '2026-05-05T08:00:00+02:00',
    },
  ])
})

test('"Log today" asks before replacing a day, also one that changed as it opened', async ({
  page,
  company,
  signIn,
}) => {
  const { log } = await crewOnServer(company)
  const { id } = (await log('2026-05-07', '08:00', '14:00')).result.day
  await signIn('crew')
  await expect(button(page, /^Last logged.*08:00–14:00/)).toBeVisible()
  await log('2026-05-07', '08:00', '14:30', { id })
  await setPhoneClock(page, '22:00')
  await button(page, 'Log today').click()
  await expect(timeBox(page, 'End')).toHaveValue('14:30')
  await typeDay(page, '14', '22')
  await saveButton(page).click()
  await expect(shown(page, 'Replace 08:00–14:30?')).toBeVisible()
  await expectAccessible(page, 'editor-replace')
})
