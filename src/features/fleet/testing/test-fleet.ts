import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { expect } from 'vitest'

import type { TestPerson, TestServer } from '#/testing/test-server.ts'

/** A Wednesday. */
export const NOON = '2027-01-13T12:00:00+01:00'

export const on = (day: number, clock: string) =>
  `2027-01-${String(day).padStart(2, '0')}T${clock}:00+01:00`

export async function addVan(driver: TestPerson, details: object = {}) {
  const id = randomUUID()
  const entry = { id, plate: id.slice(0, 13), model: 'Transit', type: 'van' }
  const saved = await driver.op('vehicle.save', { ...entry, ...details })
  expect(saved.status).toBe(200)
  return {
    id,
    entry: { ...entry, ...details },
    record: async (query = '') =>
      (await driver.get(`/vehicles/${id}${query}`)).body,
    /** Sends an op about this van, with a fresh id unless one is given. */
    op: (type: string, payload: object, by = driver) =>
      by.op(type, { id: randomUUID(), vehicleId: id, ...payload }),
  }
}

export async function driverWithVan(server: TestServer, details?: object) {
  server.setClock(NOON)
  const driver = await server.addUser(['fleet'], 'Ana')
  return { driver, van: await addVan(driver, details) }
}

export const flatImage = (width = 64, height = 32) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })

export async function photoForm(
  fields: Record<string, string>,
  bytes?: Buffer | string,
) {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) form.set(name, value)
  const content = bytes ?? (await flatImage().jpeg().toBuffer())
  form.set('file', new Blob([Buffer.from(content)]), 'photo.jpg')
  return form
}

export const PDF = Buffer.from(
  '%PDF-1.7\n\xe2\xe3\n<script>alert(1)</script>\n%%EOF',
  'latin1',
)
