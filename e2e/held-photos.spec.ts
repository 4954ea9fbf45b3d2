import sharp from 'sharp'
import type { Page } from '@playwright/test'

import { fleetWithVan } from './fleet-steps.ts'
import { button, expect, shown, test } from './harness.ts'
import { heldFiles } from './photo-steps.ts'

async function pick(
  page: Page,
  label: string,
  mimeType: string,
  buffer: Buffer,
) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, label).click()
  await (await chooser).setFiles({ name: 'picked', mimeType, buffer })
}

/** Safari 26.5 sends no bytes for a File that IndexedDB returned. */
function uploadAsSafari() {
  const returned = new WeakSet<object>()
  const { get } = Object.getOwnPropertyDescriptor(
    IDBRequest.prototype,
    'result',
  )!
  Object.defineProperty(IDBRequest.prototype, 'result', {
    get() {
      const result = get!.call(this)
      if (result instanceof File) returned.add(result)
      return result
    },
  })
  const { append } = FormData.prototype
  FormData.prototype.append = function (name: string, value: any) {
    append.call(this, name, returned.has(value) ? new Blob() : value)
  }
}

test('a photo is held small, upright and on white, and arrives from Safari', async ({
  page,
  company,
  signIn,
}) => {
  const { vehicleId, record } = await fleetWithVan(company)
  await page.addInitScript(uploadAsSafari)
  await signIn('fleet')
  await page.goto(`/report?targetType=vehicle&targetId=${vehicleId}`)
  const blank = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 4, background: '#0000' } })
  const onItsSide = blank(3000, 1500).withMetadata({ orientation: 6 })
  await pick(
    page,
    'Choose photo',
    'image/jpeg',
    await onItsSide.jpeg().toBuffer(),
  )
  await pick(
    page,
    'Choose photo',
    'image/png',
    await blank(40, 30).png().toBuffer(),
  )
  await expect(button(page, 'Remove photo 2')).toBeVisible()
  const held = await Promise.all(
    (await heldFiles(page)).map(async (file) => {
      const { format, width, height } = await sharp(file).metadata()
      const [shade] = await sharp(file).raw().toBuffer()
      return `${format} ${width} × ${height}, shade ${shade}`
    }),
  )
  expect(held.sort()).toEqual([
    'jpeg 1024 × 2048, shade 0',
    'jpeg 40 × 30, shade 255',
  ])

  await page.getByLabel('Description').fill('Dented door')
  await button(page, 'Send report').click()
  await expect
    .poll(async () => (await record()).openFaults[0]?.photoIds)
    .toHaveLength(2)
})

test('Save waits for a PDF that is being copied, and not for a cancelled picker', async ({
  page,
  signIn,
}) => {
  await signIn('fleet')
  await page.goto('/fleet/event')
  const save = button(page, 'Save')
  for (const label of ['Add PDF', 'Choose photo']) {
    const chooser = page.waitForEvent('filechooser')
    await button(page, label).click()
    await (await chooser).element().dispatchEvent('cancel')
    await expect(save).toBeEnabled()
  }

  await page.evaluate(`{
    const { arrayBuffer } = Blob.prototype
    const copied = new Promise((resolve) => (window.finishCopy = resolve))
    Blob.prototype.arrayBuffer = function () { return copied.then(() => arrayBuffer.call(this)) }
  }`)
  await pick(page, 'Add PDF', 'application/pdf', Buffer.from('%PDF-1.7\n'))
  await expect(save).toBeDisabled()
  await page.evaluate('finishCopy()')
  await expect(shown(page, 'picked')).toBeVisible()
  await expect(save).toBeEnabled()
})
