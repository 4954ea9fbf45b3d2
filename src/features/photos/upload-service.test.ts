import { randomUUID } from 'node:crypto'
import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import sharp from 'sharp'
import { expect, test } from 'vitest'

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
    body: { message: 'A photo can be at most 20 MB' },
  })
  expect(await upload(vast)).toMatchObject({
    status: 413,
    body: { message: 'A photo can be at most 100 megapixels' },
  })
})

test('a photo needs the permission of its owner', async () => {
  const { van, id, upload } = await uploader()
  const keeper = await server.hire(['warehouse', 'tech'])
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
