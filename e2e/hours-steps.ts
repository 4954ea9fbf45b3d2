import { randomUUID } from 'node:crypto'
import { TZDate } from '@date-fns/tz'
import { formatISO } from 'date-fns'
import type { Page } from '@playwright/test'

import { shiftDate } from '@film-crew/domain/calendar'

import type { ServedCompany } from '../src/testing/served-company.ts'
import { button } from './harness.ts'

export function inMadrid(date: string, clock: string) {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] =
    `${date}-${clock}`.split(/[-:]/).map(Number)
  return formatISO(
    new TZDate(year, month - 1, day, hour, minute, 'Europe/Madrid'),
  )
}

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
        startAt: inMadrid(date, start),
        endAt: inMadrid(date, end),
        mealMinutes: 30,
        ...more,
      }),
  }
}

export async function officeOnServer(company: ServedCompany) {
  const office = await company.as('office')
  const { shoots } = await office.get('/shoots')
  const shoot = shoots.find(
    ({ name }: { name: string }) => name === 'Spot Otoño',
  )
  return {
    ...office,
    close: (through: string) =>
      office.op('period.close', { id: randomUUID(), through }),
    requests: async () => (await office.get('/office/requests')).requests,
    /** Resolves with the call's id. */
    call: async (
      userId: string,
      date: string,
      start: string,
      end: string | null,
      more = {},
    ) => {
      const { id } = { id: randomUUID(), ...more }
      await office.op('call.save', {
        id,
        date,
        shootId: shoot.id,
        userIds: [userId],
        mealMinutes: 45,
        startAt: inMadrid(date, start),
        endAt: end && inMadrid(end < start ? shiftDate(date, 1) : date, end),
        ...more,
      })
      return id
    },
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
