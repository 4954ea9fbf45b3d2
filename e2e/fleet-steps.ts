import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'

import type { ServedCompany } from '../src/testing/served-company.ts'

export const tab = (page: Page, name: string) => page.getByRole('tab', { name })
export const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name })
export const answer = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click()

export async function fleetWithVan(
  company: ServedCompany,
  details: object = {},
) {
  const office = await company.as('all')
  const vehicleId = randomUUID()
  await office.op('vehicle.save', {
    id: vehicleId,
    plate: '1234 BCD',
    model: 'Ford Transit',
    type: 'Van',
    ...details,
  })
  const today: string = (await office.get('/vehicles')).today
  const op = (type: string, payload: object) =>
    office.op(type, { id: randomUUID(), vehicleId, ...payload })
  const { shoots } = await office.get('/shoots')
  return {
    office,
    vehicleId,
    today,
    op,
    shoots,
    record: () => office.get(`/vehicles/${vehicleId}`),
  }
}
