import { button, expect, shown, test } from './harness.ts'
import { field } from './people-steps.ts'

test('on plain http, "Link copied" is said only when the browser copied it', async ({
  page,
  context,
  signIn,
}) => {
  await context.grantPermissions(['clipboard-read'])
  await page.addInitScript(`
    window.realClipboard = navigator.clipboard
    delete Navigator.prototype.clipboard
    document.execCommand = () => false`)
  await signIn('office')
  await page.goto('/admin/people/add')
  await field(page, 'Name').fill('Dani Núñez')
  await field(page, 'Email').fill('dani@example.com')
  await button(page, 'Add and invite').click()
  await button(page, 'Copy link').click()
  await expect(shown(page, /^It could not be copied/)).toBeVisible()

  await page.evaluate('delete document.execCommand')
  await button(page, 'Copy link').click()
  await expect(shown(page, 'Link copied')).toBeVisible()
  expect(await page.evaluate('realClipboard.readText()')).toMatch(/\/join#\w+$/)
})
