import { rmSync } from 'node:fs'
import { expect, test } from '@playwright/test'

import {
  scratchFolder,
  serveFilmCrew,
} from '../src/testing/film-crew-process.ts'
import { button, expectAccessible, shown } from './harness.ts'
import {
  choosePassword,
  expectAccessibleAtBothWidths,
  field,
} from './people-steps.ts'

test('the link that serve prints leads to a working company', async ({
  page,
}) => {
  const env = { FILM_CREW_DATA: scratchFolder() }
  let server = await serveFilmCrew(env)
  try {
    await page.setViewportSize({ width: 1440, height: 900 })
    await page.goto(`${server.url}/join#an-earlier-link`)
    await expect(shown(page, 'This link no longer works')).toBeVisible()
    await page.goto(/http\S+#\S+/.exec(server.banner)![0])
    await button(page, 'Start').click()
    await expect(shown(page, 'Use at least 8 characters')).toBeVisible()
    await field(page, 'Company name').fill('Faro Films')
    await field(page, 'Tax number (optional)').fill('B12345678')
    await button(page, /^Time zone.*Madrid/).click()
    await field(page, 'Search').fill('canary')
    await button(page, 'Atlantic/Canary').click()
    await field(page, 'Your name').fill('Olga Prieto')
    await field(page, 'Your email').fill('olga@example.com')
    await expectAccessibleAtBothWidths(page, 'first-run')
    await choosePassword(page, 'Start')

    await page.getByRole('link', { name: 'Company' }).click()
    await button(page, 'Edit details').click()
    await field(page, 'Company name').fill('Faro Films SL')
    await expectAccessible(page, 'company-form')
    await field(page, 'Company name').press('Enter')
    await expect(shown(page, 'Name: Faro Films → Faro Films SL')).toBeVisible()
    await expectAccessibleAtBothWidths(page, 'company')

    // FILM_CREW_TZ still says Madrid.
    await server.stop()
    server = await serveFilmCrew(env)
    expect(server.banner).toContain('Time zone: Atlantic/Canary')
    expect(server.banner).not.toContain('/join')
  } finally {
    await server.stop('SIGKILL')
    rmSync(env.FILM_CREW_DATA, { recursive: true })
  }
})
