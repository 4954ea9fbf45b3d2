import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'
import { NOON, PDF, driverWithVan, photoForm } from './testing/test-fleet.ts'

const server = serverForFile()

async function upload(driver: TestPerson, ownerId: string, bytes?: Buffer) {
  const form = await photoForm(
    { ownerType: 'vehicle', ownerId, forEntry: 'true' },
    bytes,
  )
  return (await driver.post('/photos', form)).body.id as string
}
const download = ({ token }: TestPerson, id: string) =>
  server.app.request(`/photos/${id}`, {
    headers: { Authorization: `Bearer ${token}` },
  })

test('an insurer’s PDF is filed, and comes back unchanged as a download that can run nothing', async () => {
  const { driver, van } = await driverWithVan(server)
  const id = await upload(driver, van.id, PDF)
  const files = { photoIds: [id], pdfNames: { [id]: 'Póliza.pdf' } }
  await van.op('document.save', {
    kind: 'insurance',
    expiresOn: '2028-01-01',
    ...files,
  })
  expect((await van.record()).documents).toMatchObject([files])

  const reply = await download(driver, id)
  expect(Buffer.from(await reply.arrayBuffer())).toEqual(PDF)
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
  })
  const page = await photoForm(
    { ownerType: 'vehicle', ownerId: van.id },
    '<html>%PDF-1.7',
  )
  expect((await driver.post('/photos', page)).status).toBe(400)
})

test('other documents have a title and may never expire; the latest of a title counts', async () => {
  const { van } = await driverWithVan(server)
  const file = (title?: string, expiresOn?: string) =>
    van.op('document.save', { kind: 'other', title, expiresOn })
  await file('Registration')
  await file('Lease', '2027-01-01')
  await file('lease', '2027-02-01')

  expect((await file()).status).toBe(400)
  expect((await van.op('document.save', { kind: 'insurance' })).status).toBe(
    400,
  )
  expect(await van.record()).toMatchObject({
    documents: [
      { title: 'Registration', expiresOn: null, state: 'valid' },
      { title: 'lease', state: 'soon' },
    ],
    history: [{ action: 'renewed', title: 'lease' }, {}, {}],
  })
})

test('a removed photo or file leaves whatever showed it, and History says so', async () => {
  const { driver, van } = await driverWithVan(server)
  const [portrait, dent, policy, invoice] = [
    await upload(driver, van.id),
    await upload(driver, van.id),
    await upload(driver, van.id, PDF),
    await upload(driver, van.id, PDF),
  ]
  const event = {
    id: randomUUID(),
    kind: 'other',
    at: NOON,
    text: 'Wash',
    photoIds: [invoice],
    pdfNames: { [invoice]: 'Invoice.pdf' },
  }
  await van.op('photo.add', {
    ownerType: 'vehicle',
    ownerId: van.id,
    photoIds: [portrait],
    asPortrait: true,
  })
  await van.op('fault.create', {
    targetType: 'vehicle',
    targetId: van.id,
    severity: 'low',
    text: 'Dent',
    photoIds: [dent],
  })
  await van.op('document.save', {
    kind: 'other',
    title: 'Policy',
    photoIds: [policy],
  })
  await van.op('event.save', event)
  const ids = [portrait, dent, policy, invoice]
  for (const id of [...ids, invoice])
    expect((await driver.op('photo.remove', { id })).status).toBe(200)
  await van.op('event.save', {
    ...event,
    text: 'A correction that was queued earlier',
  })

  const { vehicle, documents, openFaults, history } = await van.record()
  expect(vehicle.photoId).toBeNull()
  expect(
    [vehicle, ...documents, ...openFaults, ...history].flatMap(
      ({ photoIds = [] }) => photoIds,
    ),
  ).toEqual([])
  expect(
    history.filter(({ kind }: any) => kind === 'photo_removed'),
  ).toMatchObject([
    { pdfName: 'Invoice.pdf', userName: 'Ana' },
    {},
    { pdfName: null },
    {},
  ])
  for (const id of ids) expect((await download(driver, id)).status).toBe(404)
})
