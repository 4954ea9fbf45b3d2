import { randomUUID } from 'node:crypto'
import { beforeAll, expect, test } from 'vitest'

import { labelCode } from '#/db/schema/codes.ts'
import { device } from '#/db/schema/warehouse.ts'
import { addItem } from '#/features/warehouse/gear-service.ts'
import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'

const server = serverForFile()
let staff: TestPerson

const stock = (code: string, legacyCode?: string) =>
  addItem(server.scope(), { code, legacyCode, name: `Gear ${code}` })
const register = (code: string, id: string = randomUUID()) =>
  staff.op('device.register', { id, type: 'phone', name: 'Phone', code })
const scan = (code: string, who = staff) =>
  who.get(`/codes/${encodeURIComponent(code)}`)
const byCode = (code: string) =>
  staff.get(`/items/by-code/${encodeURIComponent(code)}`)
const codesFound = async (code: string) =>
  (await scan(code)).body.matches.map((match: any) => match.code).sort()

async function storeTwinDevice(code: string) {
  const { db } = server.scope()
  const id = randomUUID()
  await db
    .insert(device)
    .values({ id, type: 'phone', name: 'Twin', serial: '', code })
  await db.insert(labelCode).values({
    targetId: id,
    targetType: 'device',
    legacy: false,
    code,
    key: code.toLowerCase(),
    twin: true,
  })
  return id
}

beforeAll(async () => {
  staff = await server.addUser(['warehouse', 'tech', 'fleet'])
  await stock('CAM-001', '012345678905')
  await stock('EAN-001', '0098765432109')
  for (const code of [
    '50%/Ñ #1?',
    '00003001',
    '00000100',
    '77',
    'BOX17',
    '40156789',
  ])
    await stock(code)
  await addItem(server.scope(), {
    code: 'LEN-1',
    name: 'Lens',
    serial: 'Sn-4012',
  })
  await addItem(server.scope(), { code: 'LEN-2', name: 'Lens', serial: '3001' })
})

test.each([
  ['CAM-001', 'CAM-001'],
  ['cam-001', 'CAM-001'],
  [' CAM-001\n', 'CAM-001'],
  ['CAM-001\0', 'CAM-001'],
  ['012345678905', 'CAM-001'],
  ['0012345678905', 'CAM-001'],
  ['098765432109', 'EAN-001'],
  ['https://old.example/ht/CAM-001', 'CAM-001'],
  ['https://old.example/ht/cam-001/?utm=1', 'CAM-001'],
  ['https://old.example/hardware/bytag?assetTag=CAM-001', 'CAM-001'],
  ['3001', '00003001'],
  ['00077', '77'],
  ['BOX17X', 'BOX17'],
  ['SN-4012', 'LEN-1'],
  ['50%/ñ #1?', '50%/Ñ #1?'],
])('scanning %j finds %s', async (scanned, code) => {
  expect(await codesFound(scanned)).toEqual([code])
  expect((await byCode(scanned)).body.item.code).toBe(code)
})

test('an unknown code is not found, and an endless one is refused', async () => {
  for (const code of [
    'CAM-00',
    'CAM-%',
    'https://old.example/%00',
    ' ',
    'BOX17A',
    '00000130',
    'https://old.example/list?page=77',
  ]) {
    expect((await scan(code)).status).toBe(404)
    expect((await byCode(code)).status).toBe(404)
  }
  expect((await scan('x'.repeat(4001))).status).toBe(400)
})

test('control characters are dropped only for the symbology that has them', async () => {
  const status = async (code: string, symbology: string) =>
    (await staff.get(`/codes/${code}?symbology=${symbology}`)).status
  expect(await status('A40156789B', 'codabar')).toBe(200)
  expect(await status('A40156789B', 'code128')).toBe(404)
  expect(await status('BOX17X', 'code39')).toBe(200)
  expect(await status('BOX17X', 'qr')).toBe(404)
})

test('a code that differs only in case is refused on any kind of record', async () => {
  const van = { id: randomUUID(), plate: '1 AAA', model: 'Vito', type: 'van' }
  expect((await register('cam-001')).body.code).toBe('code_taken')
  expect(
    (await staff.op('vehicle.save', { ...van, code: 'Cam-001' })).body.code,
  ).toBe('code_taken')
  await expect(stock('cam-001')).rejects.toThrow('already on an item')
  const id = randomUUID()
  await register('own-1', id)
  expect((await register('OWN-1', id)).status).toBe(200)
})

test('of twins from an earlier release, the exact one wins, both are offered, and each keeps its code', async () => {
  await stock('mic-1')
  const id = await storeTwinDevice('MIC-1')

  expect((await register('MIC-1', id)).status).toBe(200)
  expect((await register('Mic-1', id)).status).toBe(409)
  expect(await codesFound('mic-1')).toEqual(['mic-1'])
  expect(await codesFound('Mic-1')).toEqual(['MIC-1', 'mic-1'])
})

test('records that share an old label are all offered, each once', async () => {
  await stock('BAT-1', 'BAT-1')
  await stock('BAT-2', 'BAT-1')

  expect(await codesFound('BAT-1')).toEqual(['BAT-1', 'BAT-2'])
  expect((await byCode('BAT-1')).body.item.code).toBe('BAT-1')
  await stock('BAT-3', 'OLD-BAT')
  await stock('BAT-4', 'OLD-BAT')
  expect((await byCode('OLD-BAT')).body.code).toBe('ambiguous_code')
})

test('a code is unique across kinds of record, and free again once changed', async () => {
  const id = randomUUID()
  expect(await register('CAM-001')).toMatchObject({
    status: 409,
    body: { message: 'The code “CAM-001” is already on an item' },
  })
  await register('TEC-1', id)
  await expect(stock('TEC-1')).rejects.toThrow('already on a device')
  await register('TEC-2', id)
  await stock('TEC-1')

  expect((await scan('TEC-2')).body.matches).toMatchObject([
    { targetType: 'device', targetId: id },
  ])
})

test('of several who claim one code at once, one gets it', async () => {
  const answers = await Promise.all(
    ['RACE', 'RACE', 'race', 'Race'].map((code) => register(code)),
  )
  expect(answers.map(({ status }) => status).sort()).toEqual([
    200, 409, 409, 409,
  ])
})

test('a code needs the permission of what it is on', async () => {
  const storekeeper = await server.addUser(['warehouse'])
  await stock('hot-1')
  await storeTwinDevice('HOT-1')

  expect((await scan('HOT-1', storekeeper)).status).toBe(403)
  expect((await scan('Hot-1', storekeeper)).body.matches).toMatchObject([
    { targetType: 'item', code: 'hot-1' },
  ])
})

test('a vehicle’s code finds it, and is taken for devices', async () => {
  const van = { plate: '1234 BCD', model: 'Sprinter', type: 'van' }
  await staff.op('vehicle.save', { ...van, id: randomUUID(), code: 'VAN-1' })

  expect((await scan('van-1')).body.matches).toMatchObject([
    { targetType: 'vehicle', name: '1234 BCD · Sprinter' },
  ])
  expect((await register('VAN-1')).status).toBe(409)
})
