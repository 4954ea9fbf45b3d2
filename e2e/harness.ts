import { rmSync } from 'node:fs'
import { join } from 'node:path'
import { AxeBuilder } from '@axe-core/playwright'
import { test as base, expect } from '@playwright/test'
import type { Locator, Page } from '@playwright/test'

import {
  prepareCompanyFolder,
  serveCompany,
} from '../src/testing/served-company.ts'
import type { Role, ServedCompany } from '../src/testing/served-company.ts'
import { waitForHistorySteps } from './history-steps.ts'

export { expect }

interface Fixtures {
  /** `test.use({ sample: true })` serves the sample company instead of an empty one. */
  sample: boolean
  /** `test.use({ guardsTaps: true })` leaves the guard against second taps armed. */
  guardsTaps: boolean
  company: ServedCompany
  signIn: (role: Role) => Promise<void>
}

/** The session, the queue with its photos, and the app's own files. */
const MAY_BE_STORED =
  /^(key (session|photos-of\/queue\/.*)|cookies |database (session|queue|held-photos)|file \/((_expo|assets|icons)\/.*|\w+\.webmanifest))$/

function listStored(page: Page) {
  return page.evaluate(async () => {
    const keys = [...Object.keys(localStorage), ...Object.keys(sessionStorage)]
    const names = [
      ...keys.map((key) => `key ${key}`),
      ...(await indexedDB.databases()).map(({ name }) => `database ${name}`),
      `cookies ${document.cookie}`,
    ]
    for (const cache of await caches.keys())
      for (const { url } of await (await caches.open(cache)).keys())
        names.push(`file ${new URL(url).pathname}`)
    return names
  })
}

/** Each test has its own real server, and ends by checking what the phone kept and whom it called. */
export const test = base.extend<Fixtures, { preparedFolder: string }>({
  sample: [false, { option: true }],
  guardsTaps: [false, { option: true }],
  preparedFolder: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, use) => {
      const folder = await prepareCompanyFolder()
      await use(folder)
      rmSync(folder, { recursive: true })
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  company: async ({ sample, preparedFolder }, use) => {
    const company = await serveCompany(sample ? undefined : preparedFolder)
    await use(company)
    await company.stop()
  },
  baseURL: ({ company }, use) => use(company.url),
  page: async ({ page, context, company, guardsTaps }, use) => {
    // Playwright's next click can come sooner than any thumb's. The guard stands down after typing.
    if (!guardsTaps)
      await context.addInitScript(() =>
        addEventListener(
          'pointerup',
          () => dispatchEvent(new Event('input')),
          true,
        ),
      )
    await waitForHistorySteps(context)
    const problems: string[] = []
    context.on('weberror', (error) => problems.push(error.error().message))
    context.on('request', (request) => {
      if (
        /^https?:/.test(request.url()) &&
        !request.url().startsWith(company.url)
      )
        problems.push(`Called ${request.url()}`)
    })
    await use(page)
    expect(problems).toEqual([])
    const tab = context.pages().find((one) => one.url().startsWith(company.url))
    const stored = tab ? await listStored(tab) : []
    expect(stored.filter((name) => !MAY_BE_STORED.test(name))).toEqual([])
  },
  signIn: ({ page, company }, use) =>
    use(async (role) => {
      const { email, password } = company.credentials(role)
      if (!page.url().endsWith('/sign-in')) await page.goto('/')
      await page.getByLabel('Email').fill(email)
      await page.getByLabel('Password').fill(password)
      await button(page, 'Sign in').click()
      await expect(button(page, 'Settings')).toBeVisible()
      // The gear screens are downloaded now, and a test may be about to cut the network.
      await expect(page.locator('script[src*=gear-routes]')).toHaveCount(0)
    }),
})

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

/** The texts of the entries that the browser has on disk. */
export function storedEntries(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('queue')
        opening.onsuccess = () => {
          const all = opening.result
            .transaction('entries')
            .objectStore('entries')
            .getAll()
          all.onsuccess = () => resolve(all.result)
        }
      }),
  )
}

/** From Settings. */
export async function signOut(page: Page) {
  await button(page, 'Sign out').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click()
  await expect(button(page, 'Sign in')).toBeVisible()
}

/** Two taps on one spot, 150 ms apart by their own clocks however busy the machine is. */
export async function tapTwice(target: Locator) {
  const page = target.page()
  await target.hover()
  const box = (await target.boundingBox())!
  const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2 }
  const browser = await page.context().newCDPSession(page)
  const now = Date.now() / 1000
  for (const timestamp of [now, now + 0.15]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      const press = { type, button: 'left', clickCount: 1, timestamp } as const
      await browser.send('Input.dispatchMouseEvent', { ...spot, ...press })
    }
    await page.waitForTimeout(150)
  }
}

/** Text on the screen in front; the screens beneath stay in the page. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true })
}

/** No signal, while the page itself still loads as an installed app would. Returns how to reconnect. */
export async function cutOffApi(page: Page) {
  await page.route('**/*', (route) => {
    const request = route.request()
    const isApi =
      ['fetch', 'xhr'].includes(request.resourceType()) &&
      !/\/(_expo|assets)\//.test(request.url())
    return isApi ? route.abort('internetdisconnected') : route.continue()
  })
  return async () => {
    await page.unrouteAll()
    await page.context().setOffline(true)
    await page.context().setOffline(false)
  }
}

/** Checks the screen in both themes. With SCREENSHOTS set to a folder, it also saves them there, and narrow and large-text ones. */
export async function expectAccessible(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    // Colours set in JavaScript follow the theme a moment later.
    await expect(async () => {
      // The app has no frames, which is all that the slower mode is for.
      const axe = new AxeBuilder({ page }).setLegacyMode()
      // Only colours differ between the themes.
      if (colorScheme === 'dark')
        axe.withRules(['color-contrast', 'link-in-text-block'])
      else
        axe.withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      const { violations } = await axe.analyze()
      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map((node) => `${name}, ${colorScheme}: ${id} ${node.html}`),
        ),
      ).toEqual([])
    }).toPass({ timeout: 30_000, intervals: [500, 5000] })
    if (folder)
      await page.screenshot({
        path: join(folder, `${name}-${colorScheme}.png`),
      })
  }
  if (!folder) return
  const size = page.viewportSize()!
  const doubled = Object.entries({
    caption: 24,
    label: 28,
    body: 32,
    title: 40,
    figure: 56,
  }).map(([kind, px]) => `--text-${kind}:${px}px`)
  await page.screenshot({
    path: join(folder, `${name}-large.png`),
    style: `:root{${doubled.join(';')}}`,
  })
  await page.setViewportSize({ width: 320, height: 568 })
  await page.screenshot({ path: join(folder, `${name}-narrow.png`) })
  await page.setViewportSize(size)
}
