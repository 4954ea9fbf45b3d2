import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { beforeAll, expect, test } from 'vitest'

import { PERMISSIONS } from '@film-crew/domain/access'
import { OPS } from '@film-crew/domain/ops'
import type { Permission } from '@film-crew/domain/access'

import { addItem } from '#/features/warehouse/gear-service.ts'
import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'

/** `its-target`: the permission of the item, vehicle or device that it is about. */
type Who =
  'anyone' | 'signed-in' | 'its-target' | 'hours or office' | Permission

// Written out, not derived from the contract, so that a slip there shows here.
const ROUTES: Record<string, Who> = {
  'GET /health': 'anyone',
  'GET /openapi.json': 'anyone',
  'POST /auth/sign-in': 'anyone',
  'POST /auth/sign-out': 'signed-in',
  'POST /auth/password': 'signed-in',
  'POST /ops': 'signed-in',
  'GET /ops/:opId': 'signed-in',
  'GET /me': 'signed-in',
  'GET /shoots': 'signed-in',
  'GET /shoots/:id/subprojects': 'signed-in',
  'GET /workdays': 'hours',
  'GET /workdays/recent': 'hours',
  'GET /workdays/totals': 'hours',
  'GET /workdays/:id': 'hours',
  'GET /workdays/:id/revisions': 'hours',
  'GET /timesheet': 'hours',
  'GET /vehicles': 'fleet',
  'GET /vehicles/:id': 'fleet',
  'GET /vehicles/:id/history': 'fleet',
  'GET /vehicles/:id/documents': 'fleet',
  'GET /vehicles/:id/trips': 'fleet',
  'GET /vehicles/:id/distance': 'fleet',
  'GET /bookings': 'fleet',
  'GET /categories': 'warehouse',
  'GET /items': 'warehouse',
  'GET /items/by-code/:code': 'warehouse',
  'GET /items/:id': 'warehouse',
  'GET /measuring-run': 'warehouse',
  'GET /devices': 'tech',
  'GET /devices/:id/faults': 'tech',
  'GET /people': 'tech',
  'GET /codes/:code': 'its-target',
  'GET /faults/:id': 'its-target',
  'GET /photos/:id': 'its-target',
  'POST /photos': 'its-target',
  'POST /auth/link': 'anyone',
  'POST /auth/accept': 'anyone',
  'POST /auth/first-run': 'anyone',
  'GET /company': 'signed-in',
  'GET /office/people': 'office',
  'GET /office/actions/:id': 'office',
  'GET /office/time-zones': 'office',
  'POST /office/invitations': 'office',
  'GET /calls': 'hours',
  'GET /office/week': 'office',
  'GET /office/calls': 'office',
  'GET /office/calls/planning': 'office',
  'GET /office/calls/around': 'office',
  'GET /office/calls/:id': 'office',
  'GET /office/missing-days': 'office',
  'GET /requests': 'hours',
  'GET /office/requests': 'office',
  'GET /office/people-without-days': 'office',
  'GET /office/periods': 'office',
  'GET /office/periods/:id': 'office',
  'GET /events/:id': 'fleet',
  'POST /office/imports/check': 'office',
  'POST /office/imports': 'office',
  'POST /office/labels': 'office',
  'GET /office/overview': 'office',
  'GET /office/timesheet': 'office',
  'GET /office/timesheet/totals': 'office',
}

const OP_TYPES: Record<string, Who> = {
  'biometric.offered': 'signed-in',
  'vehicle.save': 'fleet',
  'vehicle.retire': 'fleet',
  'vehicle.take': 'fleet',
  'vehicle.return': 'fleet',
  'document.save': 'fleet',
  'document.remove': 'fleet',
  'document.require': 'fleet',
  'mileage.log': 'fleet',
  'mileage.void': 'fleet',
  'booking.create': 'fleet',
  'booking.workshop': 'fleet',
  'booking.cancel': 'fleet',
  'item.status': 'warehouse',
  'measurement.save': 'warehouse',
  'device.register': 'tech',
  'device.assign': 'tech',
  'device.recover': 'tech',
  'device.lose': 'tech',
  'fault.create': 'its-target',
  'fault.update': 'its-target',
  'photo.add': 'its-target',
  'person.save': 'office',
  'company.save': 'office',
  'call.save': 'office',
  'call.cancel': 'office',
  'call.decline': 'hours',
  'period.close': 'office',
  'period.reopen': 'office',
  'request.create': 'hours',
  'request.decide': 'office',
  'event.save': 'fleet',
  'event.remove': 'fleet',
  'mileage.correct': 'fleet',
  'trip.undo': 'fleet',
  'photo.remove': 'its-target',
  'workday.save': 'hours or office',
  'workday.delete': 'hours or office',
  'shoot.recalculate': 'office',
  'shoot.save': 'office',
  'subproject.save': 'office',
}

const TARGET_NEEDS = { item: 'warehouse', vehicle: 'fleet', device: 'tech' }
type TargetType = keyof typeof TARGET_NEEDS
const ROWS = Object.entries({ ...ROUTES, ...OP_TYPES })

const server = serverForFile()
const callers = new Map<string, TestPerson>()
const targetIds = { item: '', vehicle: randomUUID(), device: randomUUID() }
let owner: TestPerson
let jpeg: Buffer

async function addCallers() {
  callers.set('no permission', await server.addUser([]))
  for (const one of PERMISSIONS) callers.set(one, await server.addUser([one]))
}

beforeAll(async () => {
  await addCallers()
  owner = await server.addUser([...PERMISSIONS])
  const create = { width: 8, height: 8, channels: 3, background: 'grey' }
  jpeg = await sharp({ create } as never)
    .jpeg()
    .toBuffer()
  const name = 'Target'
  const van = { plate: '1234 BCD', model: name, type: 'van', code: 'vehicle' }
  const phone = { type: 'phone', name, code: 'device' }
  targetIds.item = await addItem(server.scope(), { name, code: 'item' })
  await owner.op('vehicle.save', { ...van, id: targetIds.vehicle })
  await owner.op('device.register', { ...phone, id: targetIds.device })
})

function photoForm(type: TargetType, forEntry = false) {
  const form = new FormData()
  const fields = { ownerType: type, ownerId: targetIds[type], forEntry }
  for (const [name, value] of Object.entries({ ...fields, id: randomUUID() }))
    form.set(name, String(value))
  form.set('file', new File([new Uint8Array(jpeg)], 'photo.jpg'))
  return form
}

const opCall = (type: string, payload: object) => ({
  path: '/ops',
  body: { opId: randomUUID(), type, payload },
})

/** A call that succeeds for whoever may make it. */
async function callAbout(row: string, type: TargetType) {
  const fault = {
    id: randomUUID(),
    targetType: type,
    targetId: targetIds[type],
    severity: 'low',
    text: 'Scratched',
  }
  if (row === 'GET /codes/:code') return { path: `/codes/${type}` }
  if (row === 'POST /photos') return { path: '/photos', body: photoForm(type) }
  if (row === 'fault.create') return opCall(row, fault)
  if (row.includes('fault')) await owner.op('fault.create', fault)
  if (row === 'GET /faults/:id') return { path: `/faults/${fault.id}` }
  if (row === 'fault.update')
    return opCall(row, { id: fault.id, state: 'fixing' })
  const form = photoForm(type, row === 'photo.add')
  const { id } = (await owner.post('/photos', form)).body
  if (row === 'GET /photos/:id') return { path: `/photos/${id}` }
  if (row === 'photo.remove') return opCall(row, { id })
  if (row !== 'photo.add') throw new Error(`Add a call for ${row}`)
  const ownerId = targetIds[type]
  return opCall(row, { ownerType: type, ownerId, photoIds: [id] })
}

/** Permission is checked first, so an empty call shows who gets through. */
function emptyCall(row: string) {
  const [method, route] = row.split(' ')
  if (!route) return opCall(row, {})
  const path = route.replace(/:\w+/g, randomUUID())
  return { path, body: method === 'POST' ? {} : undefined }
}

async function statusesOf(
  makeCall: () => Promise<{ path: string; body?: unknown }>,
) {
  const statuses: Record<string, number> = {}
  for (const name of ['no token', ...callers.keys()]) {
    const { path, body } = await makeCall()
    const token = callers.get(name)?.token
    statuses[name] = (await server.call(path, { token, body })).status
  }
  return statuses
}

function expected(who: string, passed: unknown) {
  const isOpen = who === 'anyone' || who === 'signed-in'
  return {
    'no token': who === 'anyone' ? passed : 401,
    ...Object.fromEntries(
      [...callers.keys()].map((name) => [
        name,
        isOpen || who.split(' or ').includes(name) ? passed : 403,
      ]),
    ),
  }
}

test('every route and op has a row', () => {
  const routes = server.app.routes
    .filter(({ path }) => !path.endsWith('*'))
    .map(({ method, path }) => `${method} ${path}`)
  expect([...new Set(routes)].sort()).toEqual(Object.keys(ROUTES).sort())
  expect(Object.keys(OPS).sort()).toEqual(Object.keys(OP_TYPES).sort())
})

test.each(ROWS)('%s is for %s', async (row, who) => {
  if (who === 'its-target') {
    for (const [type, needed] of Object.entries(TARGET_NEEDS)) {
      const statuses = await statusesOf(() =>
        callAbout(row, type as TargetType),
      )
      expect(statuses, type).toEqual(expected(needed, 200))
    }
    return
  }
  const statuses = await statusesOf(async () => emptyCall(row))
  if (row === 'POST /auth/sign-out') await addCallers()
  expect(statuses).toEqual(expected(who, expect.toBeOneOf([200, 400, 404])))
})
