import { devices } from '@playwright/test'
import type { Locator, Page } from '@playwright/test'

import {
  button,
  expect,
  expectAccessible,
  shown,
  signOut,
  test,
} from './harness.ts'
import { crewOnServer, saveButton, setPhoneClock } from './hours-steps.ts'
import { choosePassword, field } from './people-steps.ts'

// Chromium stands in for the iPhone's Home Screen app.
test.use({ userAgent: devices['iPhone 15'].userAgent, hasTouch: true })
test.beforeEach(({ page }) =>
  page.addInitScript(() => Object.assign(navigator, { standalone: true })),
)

test('the first manifest that a page names is the right one', async ({
  page,
}) => {
  await page.addInitScript(`new MutationObserver(() => {
    window.firstManifest ??= document.querySelector('link[rel=manifest]')?.getAttribute('href')
  }).observe(document, { childList: true, subtree: true })`)
  for (const [path, manifest] of [
    ['/join#token', '/join.webmanifest'],
    ['/', '/manifest.webmanifest'],
  ] as const) {
    await page.goto(path)
    expect(await page.evaluate('firstManifest')).toBe(manifest)
    await expect(page.locator('link[rel=manifest]')).toHaveCount(1)
  }
})

test('an invitation is pasted at Sign-in, after someone else has used the app', async ({
  page,
  company,
  signIn,
}) => {
  const [office, crew] = [await company.as('office'), await company.as('crew')]
  const invited = await page.request.post('/office/invitations', {
    headers: { Authorization: `Bearer ${office.token}` },
    data: { userId: crew.user.id },
  })
  const { token } = await invited.json()
  const link = `${company.url}/join#${token}`
  await signIn('tech')
  await button(page, 'Settings').click()
  await signOut(page)

  await button(page, 'I have an invitation').click()
  await field(page, 'Invitation link').fill(link.slice(0, -5))
  await button(page, 'Continue').click()
  await expect(shown(page, /not a whole invitation link/)).toBeVisible()
  // The harness fails a test that calls another server.
  await field(page, 'Invitation link').fill(
    `https://other.example/join#${token}`,
  )
  await expect(shown(page, /is for https:\/\/other.example/)).toBeVisible()
  await expectAccessible(page, 'paste-invitation')
  await button(page, 'Back to sign-in').click()

  await field(page, 'Email').fill(`Choose your password here: ${link} `)
  await expect(field(page, 'Your email')).toHaveValue('crew@example.com')
  await choosePassword(page, 'Save and sign in')
  await expect(button(page, 'Settings')).toBeVisible()
})

test('a workbook goes to the share sheet, from a second tap if the first has lapsed', async ({
  page,
  company,
  signIn,
}) => {
  await (await crewOnServer(company)).log('2026-05-04', '08:00', '19:00')
  await setPhoneClock(page)
  await page.addInitScript(`{
    const refusals = ['NotAllowedError', null, 'AbortError']
    window.offered = []
    navigator.share = async ({ files: [file] }) => {
      offered.push(file.name + ' ' + (await file.text()).slice(0, 2))
      const refusal = refusals.shift()
      if (refusal) throw new DOMException('The sheet refused', refusal)
    }
  }`)
  await signIn('crew')
  await page.goto('/hours')
  const offered = () => page.evaluate('offered')
  const workbook = 'timesheet-4-10-may-2026.xlsx PK'

  await button(page, 'Share timesheet').click()
  await expectAccessible(page, 'share-timesheet')
  await button(page, 'Excel workbook').click()
  await expect(shown(page, /\.xlsx is ready$/)).toBeVisible()
  await expectAccessible(page, 'file-ready')
  await button(page, 'Save or share').click()
  await expect.poll(offered).toEqual([workbook, workbook])

  await button(page, 'Share timesheet').click()
  await button(page, 'Excel workbook').click()
  await expect.poll(offered).toHaveLength(3)
  await expect(page.getByRole('dialog')).toBeHidden()
  expect(await shown(page, 'The sheet refused').count()).toBe(0)
})

/** Says what part of the page is in view, as Safari does, and leaves the page's own size alone. */
function showOnly(
  page: Page,
  part: { offsetTop: number; height: number; scale: number },
) {
  return page.evaluate(async (figures) => {
    for (const [name, value] of Object.entries(figures))
      Object.defineProperty(visualViewport, name, { value, configurable: true })
    visualViewport!.dispatchEvent(new Event('resize'))
    await new Promise(requestAnimationFrame)
  }, part)
}

async function edgesOf(target: Locator) {
  const { y, height } = (await target.boundingBox())!
  return { top: y, bottom: y + height }
}

test('the keyboard covers neither Save nor the field being typed in, and a pinch moves nothing', async ({
  page,
  signIn,
}) => {
  await signIn('fleet')
  await page.goto('/fleet/event')
  const [root, save] = [page.locator('#root'), saveButton(page)]
  const typedIn = field(page, 'Description')
  const whole = { top: 0, bottom: 844 }
  await typedIn.tap()
  await showOnly(page, { offsetTop: 100, height: 422, scale: 2 })
  expect(await edgesOf(root)).toEqual(whole)

  await showOnly(page, { offsetTop: 120, height: 430, scale: 1 })
  expect(await edgesOf(root)).toEqual({ top: 120, bottom: 550 })
  expect((await edgesOf(save)).bottom).toBeLessThan(550)
  await expect(typedIn).toBeInViewport({ ratio: 0.99 })

  // Safari may go on giving the keyboard's figures after it has closed.
  await typedIn.blur()
  await expect.poll(() => edgesOf(root)).toEqual(whole)
})
