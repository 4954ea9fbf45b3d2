import sharp from 'sharp'
import type { Page } from '@playwright/test'

import { button, expect, expectAccessible, shown, test } from './harness.ts'
import { heldFiles } from './photo-steps.ts'

// Like a phone's, this camera has several sizes, and starts at 640 × 480.
test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: process.env.CHROMIUM_PATH,
    args: ['--use-fake-device-for-media-stream'],
  },
})

const previewWidth = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.videoWidth)

test('the scanner sees 1,920 pixels across, also after the torch is switched', async ({
  page,
  signIn,
}) => {
  await signIn('warehouse')
  await page.goto('/scan')
  await expect.poll(() => previewWidth(page)).toBe(1920)
  await button(page, 'Turn the torch on').click()
  await page.waitForTimeout(500)
  expect(await previewWidth(page)).toBe(1920)
})

test('a photo is taken inside the page with no signal, and a refused camera leaves Choose', async ({
  page,
  context,
  signIn,
}) => {
  await signIn('fleet')
  await page.goto('/report?targetType=vehicle')
  await page.getByLabel('Description').fill('Dented door')
  await context.setOffline(true)
  await button(page, 'Take photo').click()
  await expect(button(page, 'Take it')).toBeEnabled()
  await expectAccessible(page, 'photo-camera')
  await button(page, 'Take it').click()
  await expect(button(page, 'Remove photo 1')).toBeVisible()
  const [shot] = await heldFiles(page)
  expect(await sharp(shot).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1920,
  })

  await context.clearPermissions()
  await button(page, 'Take photo').click()
  await expect(shown(page, /allow it in the browser’s settings/)).toBeVisible()
  await expectAccessible(page, 'photo-camera-refused')
  await button(page, 'Close').click()
  await expect(button(page, 'Choose photo')).toBeEnabled()
  await expect(page.getByLabel('Description')).toHaveValue('Dented door')
})
