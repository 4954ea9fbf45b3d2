import { readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import bwip from 'bwip-js/node'
import sharp from 'sharp'
import type { Browser } from '@playwright/test'

import { button, expect, expectAccessible, shown, test } from './harness.ts'
import { GEAR, heading, openSection } from './warehouse-gear.ts'

const FILM = join(tmpdir(), `film-crew-camera-${process.pid}.y4m`)
const [WIDTH, HEIGHT] = [800, 600]

test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: process.env.CHROMIUM_PATH,
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${FILM}`,
    ],
  },
})
test.beforeEach(async ({ company, signIn }) => {
  await company.importCsv('items', GEAR)
  await signIn('all')
})
test.afterAll(() => rmSync(FILM, { force: true }))

/** Chromium reads the film each time that the camera starts. */
async function holdUp(picture: Buffer) {
  const grey = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer()
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`
  const noColour = Buffer.alloc(grey.length / 2, 128)
  writeFileSync(FILM, Buffer.concat([Buffer.from(header), grey, noColour]))
}

async function holdUpBarcode(bcid: string, text: string) {
  await holdUp(await bwip.toBuffer({ bcid, text, scale: 4, padding: 30 }))
}

/** Draws the top left label of a sheet with pdf.js, in a page of its own. */
async function firstLabelOf(browser: Browser, pdf: Buffer) {
  const folder = dirname(createRequire(import.meta.url).resolve('unpdf'))
  const page = await browser.newPage()
  await page.route('**/*', (route) => {
    const file = new URL(route.request().url()).pathname
    return file === '/'
      ? route.fulfill({ contentType: 'text/html', body: '<canvas></canvas>' })
      : route.fulfill({ path: join(folder, file) })
  })
  await page.goto('http://localhost/')
  await page.evaluate(`(async () => {
    const { getDocument } = await import('/pdfjs.mjs')
    const data = new Uint8Array(${JSON.stringify([...pdf])})
    const sheet = await (await getDocument({ data }).promise).getPage(1)
    const canvas = Object.assign(document.querySelector('canvas'), { width: 800, height: 600 })
    await sheet.render({ canvas, viewport: sheet.getViewport({ scale: 4 }) }).promise
  })()`)
  const picture = await page.locator('canvas').screenshot()
  await page.close()
  return picture
}

test('acceptance check 5: scanning a legacy barcode opens the item with its specs and holder', async ({
  page,
}) => {
  const requests: string[] = []
  page.on('request', (request) => requests.push(request.url()))
  await holdUpBarcode('upca', '012345678905')
  await page.reload()
  await expect(button(page, 'Settings')).toBeVisible()
  expect(requests.filter((url) => url.endsWith('.wasm'))).toEqual([])
  await openSection(page, 'Scan')

  await expect(heading(page, 'Cámara Alexa Mini LF')).toBeVisible()
  await expect(shown(page, 'LPL')).toBeVisible()
  await expect(shown(page, 'Test warehouse')).toBeVisible()
  expect(requests.filter((url) => url.includes('/codes/'))).toHaveLength(1)

  await button(page, 'Back').click()
  await expect(shown(page, 'Last scanned')).toBeVisible()
  await expectAccessible(page, 'scanner')
  await expect(heading(page, 'Scan')).toBeVisible()
})

test('each kind of old label is read', async ({ page, company }) => {
  const labels = [
    ['code128', 'Old-128'],
    ['code39', 'BOX17X', 'BOX17'],
    ['ean13', '9780764544200'],
    ['ean8', '96385074'],
    ['upce', '01234565'],
    ['interleaved2of5', '30712345'],
    ['rationalizedCodabar', 'A40156789B', '40156789'],
    ['datamatrix', 'OLD-DM'],
    ['qrcode', 'https://old.example/ht/old-qr', 'OLD-QR'],
  ] as const
  const rows = labels.map(
    ([kind, text, stored]) => `${kind},${kind},${stored ?? text}`,
  )
  await company.importCsv(
    'items',
    ['code,name,legacy_code', ...rows].join('\n'),
  )
  for (const [kind, text] of labels) {
    await holdUpBarcode(kind, text)
    await page.goto('/scan')
    await expect(heading(page, kind)).toBeVisible()
  }
})

test('a label from our own PDF opens its item, device or vehicle', async ({
  page,
  company,
  browser,
}) => {
  const staff = await company.as('all')
  const [deviceId, vehicleId] = [crypto.randomUUID(), crypto.randomUUID()]
  await staff.op('device.register', {
    id: deviceId,
    type: 'phone',
    name: 'Runner phone',
    code: 'TÉC/1',
  })
  await staff.op('vehicle.save', {
    id: vehicleId,
    plate: '1234 BCD',
    model: 'Sprinter',
    type: 'van',
    code: 'VAN-1',
  })
  const { item } = await staff.get('/items/by-code/BOX-001')
  const file = `${FILM}.pdf`

  for (const [code, path] of Object.entries({
    'BOX-001': `/inventory/${item.id}`,
    'TÉC/1': `/tech/${deviceId}`,
    'VAN-1': `/fleet/${vehicleId}`,
  })) {
    await company.run('labels', code, '--out', file)
    await holdUp(await firstLabelOf(browser, readFileSync(file)))
    rmSync(file)
    await page.goto('/scan')
    await expect(page).toHaveURL(new RegExp(path))
  }
})

test('an unknown code says "Not found" and offers a search', async ({
  page,
}) => {
  await holdUpBarcode('code128', '31207')
  await openSection(page, 'Scan')
  await expect(shown(page, 'Not found')).toBeVisible()
  await expectAccessible(page, 'scanner-not-found')
  await button(page, 'Search manually').click()
  await expect(button(page, /^Cámara Alexa/)).toBeVisible()
})

test('a code on two records asks which one', async ({ page, company }) => {
  await company.importCsv(
    'items',
    'code,name,legacy_code\nBOX-002,Spare case,ABC123',
  )
  await holdUpBarcode('code39', 'ABC123')
  await openSection(page, 'Scan')
  await expect(button(page, /^Lens case/)).toBeVisible()
  await expectAccessible(page, 'scanner-choice')
  await button(page, /^Spare case/).click()
  await expect(heading(page, 'Spare case')).toBeVisible()
})

test('a refused camera is explained', async ({ page, context }) => {
  await context.clearPermissions()
  await openSection(page, 'Scan')
  await expect(shown(page, /needs the camera/)).toBeVisible()
  await expectAccessible(page, 'scanner-denied')
})
