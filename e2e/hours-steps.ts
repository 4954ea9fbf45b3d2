import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'

import type { ServedCompany } from '../src/testing/served-company.ts'
import { button } from './harness.ts'

/** The phone's clock: Thursday 7 May 2026 in Madrid, in week 2026-W19. It keeps running. */
export function setPhoneClock(page: Page, clock = '21:00') {
  return page.clock.setSystemTime(new Date(`2026-05-07T${clock}:00+02:00`))
}

export async function crewOnServer(company: ServedCompany) {
  const crew = await company.as('crew')
  return {
    ...crew,
    days: async () => (await crew.get('/workdays?week=2026-W19')).days,
    log: (date: string, start: string, end: string, more = {}) =>
      crew.op('workday.save', {
        id: randomUUID(),
        shootName: 'Marea Baja',
        startAt: `${date}T${start}:00+02:00`,
        endAt: `${date}T${end}:00+02:00`,
        mealMinutes: 30,
        ...more,
      }),
  }
}

export const timeBox = (page: Page, name: 'Start' | 'End') =>
  page.getByRole('textbox', { name, exact: true })
export const chip = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true })
export const figure = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true })
/** It names the date, when that is not today. */
export const saveButton = (page: Page) => button(page, /^Save( for .+)?$/)
export const openHours = (page: Page) =>
  page.getByRole('link', { name: 'Hours' }).click()

export async function typeDay(
  page: Page,
  start: string,
  end: string,
  date?: string,
) {
  if (date) await page.getByLabel('Date', { exact: true }).fill(date)
  await timeBox(page, 'Start').fill(start)
  await timeBox(page, 'End').fill(end)
}

export async function pickShoot(page: Page, name: string) {
  await button(page, /^(Shoot: |Other shoot)/).click()
  await page.getByRole('dialog').getByRole('button', { name }).click()
}
