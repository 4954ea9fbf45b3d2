import { randomUUID } from 'node:crypto'

import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'
import { expectAccessibleAtBothWidths, field } from './people-steps.ts'

test('a shoot is added with no signal, then changed, recalculated and closed', async ({
  page,
  company,
  signIn,
}) => {
  await signIn('office')
  await page.goto('/admin/shoots')
  await expect(shown(page, 'Marea Baja')).toBeVisible()
  const reconnect = await cutOffApi(page)
  await button(page, 'Add a shoot').click()
  await field(page, 'Name').fill('spot otono')
  await button(page, 'Save').click()
  await expect(
    shown(page, 'There is already one called Spot Otoño'),
  ).toBeVisible()
  await field(page, 'Name').fill('Faro Norte')
  await button(page, 'Save').click()
  await expect(shown(page, 'Waiting')).toBeVisible()
  await reconnect()
  await expect(shown(page, 'Waiting')).toBeHidden()
  await expectAccessibleAtBothWidths(page, 'shoots')

  const crew = await company.as('crew')
  const id = randomUUID()
  await crew.op('workday.save', {
    id,
    shootName: 'Faro Norte',
    startAt: '2026-05-04T08:00:00+02:00',
    endAt: '2026-05-04T18:00:00+02:00',
    mealMinutes: 0,
  })
  const overtime = async () =>
    (await crew.get(`/workdays/${id}`)).day.overtimeMinutes
  await button(page, /^Faro Norte/).click()
  await button(page, 'Edit details').click()
  await field(page, 'Standard day, in hours').fill('8,5')
  await expectAccessible(page, 'shoot-form')
  await button(page, 'Save').click()
  await expect(shown(page, 'Standard day: 10 h → 8.5 h')).toBeVisible()
  expect(await overtime()).toBe(0)

  await button(page, 'Recalculate logged days').click()
  await field(page, 'From').fill('2026-05-01')
  await expectAccessible(page, 'recalculate')
  await button(page, 'Recalculate').click()
  await expect(shown(page, 'Recalculated 1 day').first()).toBeVisible()
  expect(await overtime()).toBe(90)

  await button(page, 'Add a subproject').click()
  await field(page, 'Name').fill('Secnod unit')
  await page.keyboard.press('Enter')
  await button(page, /^Secnod unit/).click()
  await field(page, 'Name').fill('Second unit')
  await button(page, 'Save').click()
  await button(page, 'Close shoot').click()
  await button(page, 'Close it').click()
  await expect(shown(page, 'Status: Open → Closed')).toBeVisible()
  await expect(
    shown(page, 'Subproject: Secnod unit → Second unit'),
  ).toBeVisible()
  await expectAccessible(page, 'shoot')
})
