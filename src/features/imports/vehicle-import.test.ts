import { randomUUID } from 'node:crypto'
import { beforeAll, expect, test } from 'vitest'

import { findLabels } from '#/features/codes/code-service.ts'
import { saveDocument } from '#/features/fleet/document-service.ts'
import { saveVehicle } from '#/features/fleet/identity-service.ts'
import { importerFor, problemsOf } from '#/testing/import-file.ts'
import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'

const server = serverForFile()
const importVehicles = importerFor(server, 'vehicles')
let driver: TestPerson
beforeAll(async () => {
  server.setClock('2027-01-15T10:00:00Z')
  driver = await server.addUser(['fleet'])
})

async function recordOf(plate: string) {
  const { vehicles } = (await driver.get('/vehicles')).body
  const { id } = vehicles.find((one: any) => one.plate === plate)
  return (await driver.get(`/vehicles/${id}`)).body
}
const expiriesOf = async (plate: string) =>
  (await recordOf(plate)).documents.map(({ expiresOn }: any) => expiresOn)

test('an imported vehicle is the same as one entered by hand', async () => {
  await importVehicles(
    'Plate;Model;Type;Code;Odometer (km);Insurance;Payload;Height cm;First registration;Notes\n1 AAA;Transit;van;V-1;154.700 km;31/03/2027;1.200 kg;255;2 Feb 2019;"Two\r\nlines"\n',
  )
  const id = randomUUID()
  await saveVehicle(server.scope(), {
    id,
    plate: '2 AAA',
    model: 'Transit',
    type: 'van',
    code: 'V-2',
    odometerKm: 154700,
    payloadKg: 1200,
    heightCm: 255,
    firstRegistration: '2019-02-02',
    notes: 'Two\nlines',
  })
  await saveDocument(server.scope(), {
    id: randomUUID(),
    vehicleId: id,
    kind: 'insurance',
    expiresOn: '2027-03-31',
  })

  const [imported, entered] = await Promise.all(
    ['1 AAA', '2 AAA'].map(recordOf),
  )
  const anonymous = (record: object) =>
    JSON.parse(
      JSON.stringify(record).replace(/"([\da-f-]{36}|\d AAA|V-\d)"/g, '""'),
    )
  expect(anonymous(imported)).toEqual(anonymous(entered))
  const vehicleId = imported.vehicle.id
  expect(await findLabels(server.scope(), 'v-1', ['vehicle'])).toMatchObject([
    { targetId: vehicleId },
  ])
  const readingOf = (km: number) =>
    driver.op('mileage.log', {
      id: randomUUID(),
      vehicleId,
      km,
      at: '2026-01-01T10:00Z',
    })
  expect((await readingOf(154_600)).status).toBe(409)
  expect((await readingOf(154_800)).status).toBe(200)
})

test('an old sheet does not undo the field’s work, and a new one renews', async () => {
  const file =
    'plate,model,type,odometer_km,inspection,insurance,vin\n3 BBB,Daily,truck,1000,2027-06-30,2027-03-31,\n'
  await importVehicles(file)
  const { vehicle, documents } = await recordOf('3 BBB')
  const vehicleId = vehicle.id
  await driver.op('mileage.log', { id: randomUUID(), vehicleId, km: 1500 })
  await driver.op('vehicle.save', {
    id: vehicleId,
    plate: '3 BBB',
    model: 'Daily',
    type: 'truck',
    vin: 'VIN123',
  })
  await driver.op('document.save', {
    id: documents[0].id,
    vehicleId,
    kind: 'inspection',
    expiresOn: '2027-06-03',
  })
  await driver.op('document.save', {
    id: randomUUID(),
    vehicleId,
    kind: 'insurance',
    expiresOn: '2028-03-31',
  })
  const before = await recordOf('3 BBB')

  const printed = await importVehicles(file.replace('3 BBB', '3-bbb'))
  expect(printed).toContain('0 added, 0 changed, 1 unchanged')
  expect(printed).toContain('kept the insurance on record (2028-03-31)')
  expect(await recordOf('3 BBB')).toEqual(before)
  expect(before.vehicle).toMatchObject({ odometerKm: 1500, vin: 'VIN123' })

  await importVehicles({
    Fleet: [
      ['plate', 'inspection'],
      ['3 BBB', new Date('2028-06-03')],
    ],
  })
  expect(await expiriesOf('3 BBB')).toEqual(['2028-06-03', '2028-03-31'])
  expect((await recordOf('3 BBB')).history[0]).toMatchObject({
    action: 'renewed',
    previousExpiry: '2027-06-03',
  })
})

test('day and month are told apart by the file’s other dates or by the option, never by a guess', async () => {
  const file = (plate: string, other: string) =>
    `plate,model,type,inspection,insurance\n${plate},M,van,01/02/2027,${other}\n`
  await importVehicles(file('4 C', '31/03/2027'))
  await importVehicles(file('5 C', '03/31/2027'))
  await expect(importVehicles(file('6 C', '2027-03-31'))).rejects.toThrow(
    /Row 2, column inspection.*--date-order dmy/,
  )
  await expect(
    importVehicles(file('6 C', '31/03/2027\n7 C,M,van,,03/31/2027')),
  ).rejects.toThrow('cannot be told apart')
  await importVehicles(file('6 C', '2027-03-31'), { dateOrder: 'mdy' })
  const inspections = await Promise.all(
    ['4 C', '5 C', '6 C'].map(async (plate) => (await expiriesOf(plate))[0]),
  )
  expect(inspections).toEqual(['2027-02-01', '2027-01-02', '2027-01-02'])
})

test('plates and codes are each one vehicle’s', async () => {
  await importVehicles('plate,model,type,code\n8 D,M,van,V-8\n')
  const file =
    'plate,model,type,code,height_cm\n9 D,M,van,V-8,\n10 D,M,van,V-10,"2,55"\n10-d,M,van,,\n11 D,,van,V-10,\n'
  expect(await problemsOf(importVehicles(file))).toEqual([
    'Row 2, column code: "V-8" is already on another record (vehicle)',
    'Row 3, column height_cm: "2,55": Must be a whole number',
    'Row 4, column plate: "10-d" is also in row 3',
    'Row 5, column code: "V-10" is also in row 3',
    'Row 5, column model: Required for a new vehicle',
  ])
})

test('a code in another case is the same code, stored or in the file', async () => {
  await importVehicles('plate,model,type,code\n7 GGG,Daily,truck,Case-1\n')
  expect(
    await problemsOf(
      importVehicles(
        'plate,model,type,code\n8 GGG,Daily,truck,CASE-1\n9 GGG,Daily,truck,case-2\n10 GGG,Daily,truck,CASE-2\n',
      ),
    ),
  ).toEqual([
    expect.stringContaining('"CASE-1" is already on another record'),
    expect.stringContaining('"CASE-2" is also in row 3'),
  ])
  expect(await importVehicles('plate,code\n7 GGG,CASE-1\n')).toContain(
    '1 changed',
  )
})

test('an imported document makes its kind required again, and history says so', async () => {
  await importVehicles('plate,model,type\n11 HHH,Daily,truck\n')
  const vehicleId = (await recordOf('11 HHH')).vehicle.id
  for (const kind of ['inspection', 'insurance', 'transport_card'])
    await driver.op('document.require', { vehicleId, kind, required: false })
  await importVehicles(
    'plate,inspection,insurance\n11 HHH,2028-01-31,2028-01-31\n',
  )
  const { vehicle, history } = await recordOf('11 HHH')
  expect(vehicle.notRequired).toEqual(['transport_card'])
  expect(history.slice(0, 2).map(({ action }: any) => action)).toEqual([
    'filed',
    'required',
  ])
})
