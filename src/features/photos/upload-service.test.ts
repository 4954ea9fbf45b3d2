import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { readdir, rm } from 'node:fs/promises'
import { connect } from 'node:net'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { serve } from '@hono/node-server'
import sharp from 'sharp'
import { expect, onTestFinished, test, vi } from 'vitest'
import type { AddressInfo } from 'node:net'

import {
  driverWithVan,
  flatImage,
  photoForm,
} from '#/features/fleet/testing/test-fleet.ts'
import { serverForFile } from '#/testing/test-server.ts'

const server = serverForFile()

async function uploader() {
  const { driver, van } = await driverWithVan(server)
  const id = randomUUID()
  const fields = { id, ownerType: 'vehicle', ownerId: van.id }
  const upload = async (bytes?: Buffer | string, more = {}) =>
    driver.post('/photos', await photoForm({ ...fields, ...more }, bytes))
  return { driver, van, id, upload }
}

test('a sideways photo is stored upright, with no location or other metadata', async () => {
  const { driver, id, upload } = await uploader()
  const sideways = await flatImage(1200, 800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' },
    })
    .jpeg()
    .toBuffer()
  expect((await upload(sideways)).body).toEqual({ id })

  const full = await driver.get(`/photos/${id}`)
  const thumb = await driver.get(`/photos/${id}?size=thumb`)
  const { width, height, exif, orientation } = await sharp(full.body).metadata()
  expect([width, height, exif, orientation]).toEqual([
    800,
    1200,
    undefined,
    undefined,
  ])
  expect(await sharp(thumb.body).metadata()).toMatchObject({ height: 480 })
  expect(full.headers.get('Cache-Control')).toBe('no-store')
})

test('one id sent several times, even at once, is one photo that shows on its van', async () => {
  const { van, id, upload } = await uploader()
  const answers = await Promise.all([upload(), upload(), upload()])
  await upload()

  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200])
  expect(await van.record()).toMatchObject({
    vehicle: { photoIds: [id] },
    history: [{ kind: 'photo', photoIds: [id], userName: 'Ana' }],
  })
  const files = await readdir(join(server.company.dataFolder, 'photos'))
  expect(files.filter((name) => name.startsWith(id))).toHaveLength(2)
})

test('a photo for an entry shows only once its op arrives', async () => {
  const { driver, van, id, upload } = await uploader()
  await upload(undefined, { forEntry: 'true' })
  expect((await van.record()).history).toEqual([])

  await driver.op('photo.add', {
    ownerType: 'vehicle',
    ownerId: van.id,
    photoIds: [id],
    asPortrait: true,
  })
  expect(await van.record()).toMatchObject({
    vehicle: { photoId: id, photoIds: [id] },
    history: [{ kind: 'photo' }],
  })
})

test('what is not a whole raster image is refused, and nothing is stored', async () => {
  const { driver, id, upload } = await uploader()
  const jpeg = await flatImage(900, 900).jpeg().toBuffer()
  const drawing =
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'

  for (const bytes of ['', 'notes', drawing, jpeg.subarray(0, 2000)]) {
    expect(await upload(bytes)).toMatchObject({
      status: 400,
      body: { code: 'not_an_image' },
    })
  }
  expect((await driver.post('/photos', { id })).status).toBe(400)
  expect((await driver.get(`/photos/${id}`)).status).toBe(404)
})

test('past a limit, the refusal names it', async () => {
  const { upload } = await uploader()
  const vast = await flatImage(10_001, 10_000).jpeg().toBuffer()

  expect(await upload(Buffer.alloc(20 * 1024 * 1024 + 1))).toMatchObject({
    status: 413,
    body: { message: 'A photo or PDF can be at most 20 MB' },
  })
  expect(await upload(vast)).toMatchObject({
    status: 413,
    body: { message: 'A photo can be at most 100 megapixels' },
  })
})

test('a photo needs the permission of its owner', async () => {
  const { van, id, upload } = await uploader()
  const keeper = await server.addUser(['warehouse', 'tech'])
  const form = await photoForm({ ownerType: 'vehicle', ownerId: van.id })
  await upload()

  expect((await keeper.post('/photos', form)).status).toBe(403)
  expect((await keeper.get(`/photos/${id}`)).status).toBe(403)
  expect((await server.call(`/photos/${id}`)).status).toBe(401)
})

test('a photo whose file is gone is not found', async () => {
  const { driver, id, upload } = await uploader()
  await upload()
  await rm(join(server.company.dataFolder, 'photos', `${id}.jpg`))

  expect((await driver.get(`/photos/${id}`)).status).toBe(404)
})

test('an image that would take too much memory is refused from its header', async () => {
  const { upload } = await uploader()
  const progressive = await flatImage().jpeg({ progressive: true }).toBuffer()
  const sizeAt = progressive.indexOf(Buffer.from([0xff, 0xc2])) + 5
  const claimingToBeVast = Buffer.from(progressive)
  claimingToBeVast.writeUInt16BE(10_000, sizeAt)
  claimingToBeVast.writeUInt16BE(10_000, sizeAt + 2)

  expect(await upload(claimingToBeVast)).toMatchObject({
    status: 413,
    body: { code: 'too_large_to_decode' },
  })
  expect((await upload(progressive)).status).toBe(200)
})

test('an op that names a photo which the server lacks is refused as unknown_photo', async () => {
  const { driver, van, id } = await uploader()
  const entry = { ownerType: 'vehicle', ownerId: van.id, photoIds: [id] }

  expect(await driver.op('photo.add', entry)).toMatchObject({
    status: 409,
    body: { code: 'unknown_photo' },
  })
})

/** Sends the start of an upload over a real socket; the test sends the rest. */
async function startSlowUpload(token: string, restByteCount: number) {
  const listener = serve({
    fetch: server.app.fetch,
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
  })
  await once(listener, 'listening')
  const socket = connect((listener.address() as AddressInfo).port, '127.0.0.1')
  onTestFinished(() => {
    socket.destroy()
    listener.close()
  })
  const start =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc'
  socket.write(
    [
      'POST /photos HTTP/1.1',
      'Host: localhost',
      `Authorization: Bearer ${token}`,
      'Content-Type: multipart/form-data; boundary=x',
      `Content-Length: ${start.length + restByteCount}`,
      '',
      start,
    ].join('\r\n'),
  )
  return socket
}

test('a slow upload is refused at once, and can still be sent to its end', async () => {
  const socket = await startSlowUpload('ended', 1000)
  let replies = ''
  socket.on('data', (chunk) => (replies += chunk))
  await vi.waitFor(() => expect(replies).toContain('session_ended'))

  // Longer than the HTTP adapter waits before it closes a connection.
  await sleep(700)
  socket.write(`${'x'.repeat(1000)}GET /me HTTP/1.1\r\nHost: localhost\r\n\r\n`)
  await vi.waitFor(() =>
    expect(replies.match(/HTTP\/1.1 401/g)).toHaveLength(2),
  )
})

test('an upload that is cut off leaves no file', async () => {
  const { driver } = await uploader()
  const drafts = async () =>
    (await readdir(join(server.company.dataFolder, 'photos'))).filter((name) =>
      name.endsWith('.tmp'),
    )
  const socket = await startSlowUpload(driver.token, 1000)
  await vi.waitFor(async () => expect(await drafts()).toHaveLength(1))

  socket.destroy()
  await vi.waitFor(async () => expect(await drafts()).toEqual([]))
})
