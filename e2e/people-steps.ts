import type { Page } from '@playwright/test'

import { button, expectAccessible } from './harness.ts'

/** A field on the screen in front. */
export function field(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true })
}

export async function choosePassword(page: Page, submitLabel: string) {
  await field(page, 'Choose a password').fill('my own password')
  await button(page, submitLabel).click()
}

/** For a page whose layout changes with the width. */
export async function expectAccessibleAtBothWidths(page: Page, name: string) {
  const size = page.viewportSize()!
  await page.setViewportSize({ width: 390, height: 844 })
  await expectAccessible(page, name)
  await page.setViewportSize({ width: 1440, height: 900 })
  await expectAccessible(page, `${name}-wide`)
  await page.setViewportSize(size)
}
