import { readFileSync } from 'node:fs'
import type { Page } from '@playwright/test'

import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'

async function chooseFile(
  page: Page,
  control: string,
  name: string,
  content: string | Buffer,
) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, control).click()
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) })
}

const answer = (page: Page, name: string) =>
  page.getByRole('radio', { name }).click()
// Each step starts a process on the server.
const soon = expect.configure({ timeout: 30_000 })

test('on a phone, a Spanish sheet of people is matched by guess and stored with no password shown', async ({
  page,
  signIn,
}) => {
  await signIn('office')
  await page.goto('/admin/imports')
  await soon(button(page, 'Choose a file')).toBeVisible()
  await expectAccessible(page, 'imports-empty')
  const sheet =
    'Nombre;Apellidos;Correo;Contraseña\nBegoña;Núñez;begona@example.com;never shown\n'
  await chooseFile(
    page,
    'Choose a file',
    'equipo.csv',
    Buffer.from(sheet, 'latin1'),
  )
  await answer(page, 'Contraseña')
  await soon(button(page, 'Nombre: First name')).toBeVisible()
  await expect(shown(page, 'Begoña Núñez')).toBeVisible()
  await expect(page.getByText('never shown')).toHaveCount(0)
  await expectAccessible(page, 'imports-people')

  const reconnect = await cutOffApi(page)
  await button(page, 'Import 1 person').click()
  await expect(shown(page, /stored whole or not at all/)).toBeVisible()
  await reconnect()
  await button(page, 'Check again').click()
  await button(page, 'Import 1 person').click()
  await soon(shown(page, 'Imported 1 person')).toBeVisible()
  await expect(button(page, 'Invite the new people')).toBeVisible()
  await expectAccessible(page, 'imports-stored')

  await page.goto('/admin/labels')
  await button(page, 'Download PDF').click()
  await soon(shown(page, 'No item has a code yet')).toBeVisible()
  await expectAccessible(page, 'labels-phone')
})

test('on a wide screen, vehicles are matched, asked about, mended, stored and labelled', async ({
  page,
  company,
  signIn,
}) => {
  const fleet = await company.as('fleet')
  await fleet.op('vehicle.save', {
    id: crypto.randomUUID(),
    plate: '1 AAA',
    model: 'Vito',
    type: 'van',
  })
  await page.setViewportSize({ width: 1440, height: 900 })
  await signIn('office')
  await page.goto('/admin/imports')
  await page.getByRole('tab', { name: 'Vehicles' }).click()
  const sheet = (seats: string) =>
    `Furgo;Modelo;Tipo;Código;Seguro;Plazas\n1 AAA;Sprinter;van;VAN-1;01/02/2031;3\n2 BBB;Daily;truck;VAN-2;03/04/2031;${seats}\n`
  await chooseFile(page, 'Choose a file', 'flota.csv', sheet('two'))
  await soon(
    shown(page, 'Choose the column that holds the plate'),
  ).toBeVisible()
  await button(page, 'Furgo: Don’t import').click()
  await button(page, 'Plate').click()
  await answer(page, '1 February 2031')
  await soon(shown(page, 'The file has 1 problem')).toBeVisible()
  await expect(page.getByRole('row', { name: /^3 Plazas "two"/ })).toBeVisible()
  await expect(shown(page, /Model: Vito → Sprinter/)).toBeVisible()
  await expectAccessible(page, 'imports-wide')

  await chooseFile(page, 'Replace the file', 'flota.csv', sheet('2'))
  await button(page, 'Import 2 vehicles').click()
  await soon(shown(page, 'Imported 2 vehicles')).toBeVisible()
  expect((await fleet.get('/vehicles')).vehicles).toMatchObject([
    { model: 'Sprinter', documents: [{ expiresOn: '2031-02-01' }] },
    { plate: '2 BBB', seats: 2, documents: [{ expiresOn: '2031-04-03' }] },
  ])

  await page.goto('/admin/labels')
  await answer(page, 'Some codes')
  await page.getByLabel('Codes', { exact: true }).fill('van-1\nVAN-2')
  const download = page.waitForEvent('download')
  await button(page, 'Download PDF').click()
  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(
    /^%PDF[^]+%%EOF\n$/,
  )
  await expect(shown(page, '2 labels on 1 sheet')).toBeVisible()
  await expectAccessible(page, 'labels-wide')
})
