import sharp from 'sharp'
import type { Page } from '@playwright/test'

import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  test,
} from './harness.ts'
import type { ServedCompany } from '../src/testing/served-company.ts'
import { GEAR, choose, heading, openSection } from './warehouse-gear.ts'

test.beforeEach(async ({ company, signIn }) => {
  await company.importCsv('items', GEAR)
  await signIn('warehouse')
})

const field = (page: Page, name: string) => page.getByRole('textbox', { name })
const chip = (page: Page, name: string) => page.getByRole('radio', { name })

async function expectStored(
  company: ServedCompany,
  code: string,
  facts: Record<string, unknown>,
) {
  const staff = await company.as('warehouse')
  await expect
    .poll(async () => (await staff.get(`/items/by-code/${code}`)).item)
    .toMatchObject(facts)
}

async function openItem(page: Page, name: string) {
  await openSection(page, 'Inventory')
  await button(page, new RegExp(`^${name}`)).click()
  await expect(chip(page, 'Available')).toBeVisible()
}

async function startRun(page: Page, shoot: string, subproject?: string) {
  await openSection(page, 'Measure')
  await choose(page, 'Shoot', shoot)
  if (subproject) await choose(page, 'Subproject', subproject)
  await button(page, 'Start measuring').click()
}

async function typeFigures(page: Page, ...figures: string[]) {
  for (const [index, name] of ['Length', 'Width', 'Height', 'Weight'].entries())
    await field(page, name).fill(figures[index]!)
}

test('search takes words without accents, and walks the category tree', async ({
  page,
}) => {
  await openSection(page, 'Inventory')
  await expect(shown(page, '9 items')).toBeVisible()
  await expectAccessible(page, 'inventory')
  await field(page, 'Search').fill('mini camara')
  await expect(shown(page, /^1 item$/)).toBeVisible()
  await expect(
    button(page, /^Cámara.*CAM-001.*K1-31207.*Out.*Test warehouse/),
  ).toBeVisible()

  await field(page, 'Search').fill('')
  await button(page, 'Camera').click()
  await expect(shown(page, '2 items')).toBeVisible()
  await button(page, 'Lenses').click()
  await expect(shown(page, /^1 item$/)).toBeVisible()
  await field(page, 'Search').fill('tripod')
  await expect(shown(page, 'No matches.')).toBeVisible()
  await expectAccessible(page, 'inventory-empty')
  await button(page, 'Search all categories').click()
  await expect(shown(page, '2 items')).toBeVisible()
})

test('a long list loads its next pages as it is scrolled', async ({
  page,
  company,
}) => {
  const bags = Array.from(
    { length: 120 },
    (_, index) => `B-${index},Sandbag ${100 + index}`,
  )
  await company.importCsv('items', ['code,name', ...bags].join('\n'))
  await openSection(page, 'Inventory')
  await page.mouse.move(200, 500)
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(button(page, /^Tripod set/)).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [50], timeout: 30_000 })
})

test('acceptance check 6: an available item is marked damaged in two taps', async ({
  page,
  company,
}) => {
  await openItem(page, 'Fluid head')
  await chip(page, 'Damaged').click()
  await button(page, 'Confirm').click()

  await expect(chip(page, 'Damaged')).toBeChecked()
  await expectStored(company, 'HED-001', { status: 'damaged' })
  await button(page, 'Back').click()
  await expect(button(page, /^Fluid head.*Damaged/)).toBeVisible()
})

test('an item takes a photo and a damage report, shows the open fault, and keeps it once closed', async ({
  page,
  company,
}) => {
  const buffer = await sharp({
    create: { width: 800, height: 600, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer()
  await openItem(page, 'Cámara')
  await button(page, 'Add photo').click()
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Choose photo').click()
  await (
    await chooser
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer })
  await expect(button(page, 'Remove photo 1')).toBeVisible()
  await button(page, 'Save').click()
  await expect(button(page, /^Open photo 1: Cámara/)).toBeVisible()

  await button(page, 'Report damage').click()
  await field(page, 'Description').fill('The SDI port is loose')
  await chip(page, 'In repair').click()
  await button(page, 'Send report').click()
  await expect(button(page, /^The SDI port is loose/)).toBeVisible()
  await expect(chip(page, 'In repair')).toBeChecked()
  await expectAccessible(page, 'item-fault')

  await chip(page, 'Available').click()
  await expect(shown(page, /Open fault: The SDI port is loose/)).toBeVisible()
  await expectAccessible(page, 'item-status-question')
  await button(page, 'Cancel').click()
  await button(page, 'Back').click()
  await expect(button(page, /^Cámara.*Open fault: The SDI/)).toBeVisible()
  await expectAccessible(page, 'inventory-fault')
  await button(page, /^Cámara/).click()
  await button(page, /^The SDI port is loose/).click()
  await field(page, 'Note').fill('Resoldered')
  await button(page, 'Close fault').click()
  await expect(shown(page, 'Cámara Alexa Mini LF is in repair.')).toBeVisible()
  await expectAccessible(page, 'fault-close')
  await button(page, 'Close, and mark it available').click()
  await expectStored(company, 'CAM-001', {
    status: 'available',
    openFault: null,
  })
  await expect(heading(page, 'Closed faults')).toBeVisible()
  await button(page, /^The SDI port is loose/).click()
  await expect(shown(page, 'Closed: Resoldered')).toBeVisible()
})

test('with no signal an item shows nothing, but its status can still be queued', async ({
  page,
  company,
}) => {
  await openItem(page, 'Fluid head')
  const reconnect = await cutOffApi(page)
  await page.context().setOffline(true)
  await expect(shown(page, /^No connection/)).toBeVisible()
  await expect(shown(page, 'FH-9921')).toHaveCount(0)
  await chip(page, 'Out').click()
  await button(page, 'Confirm').click()
  await expect(button(page, /^Mark an item as out.*Waiting/)).toBeVisible()
  await expectAccessible(page, 'item-offline')

  await reconnect()
  await expectStored(company, 'HED-001', { holderName: 'Test warehouse' })
})

test('a box lists its contents, and a group its weight and its pieces, which go out with it', async ({
  page,
}) => {
  await openItem(page, 'Tripod set')
  await expect(shown(page, /^7.5 kg$/)).toBeVisible()
  await expect(button(page, /^Fluid head.*4.5 kg/)).toBeVisible()
  await chip(page, 'Out').click()
  await button(page, 'Confirm').click()
  await expect(button(page, /^Fluid head.*Out.*Test warehouse/)).toBeVisible()
  await expectAccessible(page, 'item-group')
  await button(page, /^Fluid head/).click()
  await chip(page, 'Available').click()
  await expect(heading(page, 'Its kit is not back')).toBeVisible()
  await button(page, 'Cancel').click()
  await button(page, 'Back').click()
  await button(page, 'Back').click()
  await button(page, /^Lens case/).click()
  await button(page, /^Prime 35 mm/).click()
  await expect(shown(page, 'Camera › Lenses')).toBeVisible()
  await expectAccessible(page, 'item')
})

test('acceptance check 7: a group in a run is asked nothing, and weighs 7.5 kg', async ({
  page,
}) => {
  await startRun(page, 'Marea Baja', 'Second unit')
  await expect(heading(page, 'Tripod set')).toBeVisible()
  await expect(shown(page, '7.5 kg')).toBeVisible()
  await expect(page.getByRole('textbox')).toHaveCount(0)
  await expectAccessible(page, 'run-group')
})

test('acceptance check 8: three items follow one another, and the summary shows 3 done', async ({
  page,
  company,
}) => {
  await openSection(page, 'Measure')
  await choose(page, 'Shoot', 'Spot Otoño')
  await expect(heading(page, '3 items to measure')).toBeVisible()
  await expectAccessible(page, 'run-setup')
  await button(page, 'Start measuring').click()
  for (const name of [/^LED panel/, /^LED tube/, /^Fresnel/]) {
    await expect(heading(page, name)).toBeVisible()
    await typeFigures(page, '60', '30,5', '12', '4,5')
    await button(page, 'Next').click()
  }

  await expect(shown(page, '3 done')).toBeVisible()
  await expectStored(company, 'LGT-003', { widthCm: 30.5, weightKg: 4.5 })
  await expectAccessible(page, 'run-summary')
  await button(page, 'Done').click()
  await expect(shown(page, /Nothing is left/)).toBeVisible()
})

test('a box weighed whole takes its contents out of the run, and can be measured again', async ({
  page,
  company,
}) => {
  await startRun(page, 'Marea Baja', 'Main unit')
  await expect(shown(page, /^1 of 2/)).toBeVisible()
  await typeFigures(page, '600', '40', '30', '12')
  await button(page, 'Next').click()
  await expect(shown(page, 'Must be 1 to 500 cm')).toBeVisible()
  await expect(shown(page, 'Choose how you weighed it')).toBeVisible()
  await expectAccessible(page, 'run-box')
  await field(page, 'Length').fill('60')
  await chip(page, 'Weigh whole with contents').click()
  await button(page, 'Next').dblclick()
  await expectStored(company, 'BOX-001', { weighedWithContents: true })

  await page.goto('/')
  await openItem(page, 'Lens case')
  await button(page, 'Measure').click()
  await expect(field(page, 'Length')).toHaveValue('60')
  await chip(page, 'Empty box').click()
  await field(page, 'Weight').fill('1,250')
  await button(page, 'Save').click()
  await expect(button(page, '1250 kg')).toBeVisible()
  await expectAccessible(page, 'run-weight-question')
  await button(page, /^1.25 kg/).click()
  await expect(shown(page, '1.25 kg empty')).toBeVisible()
})

test('a run that has begun carries on with no signal, and does not overwrite a colleague’s figures', async ({
  page,
  company,
}) => {
  await startRun(page, 'Spot Otoño')
  await expect(heading(page, 'LED panel')).toBeVisible()
  const reconnect = await cutOffApi(page)
  await typeFigures(page, '60', '30', '12', '4')
  await button(page, 'Next').click()
  await expect(heading(page, 'LED tube')).toBeVisible()
  await button(page, 'Skip').click()
  await expect(field(page, 'Length')).toBeFocused()
  for (const figure of ['50', '40', '45', '11']) {
    await page.keyboard.type(figure)
    await page.keyboard.press('Enter')
  }
  await expect(shown(page, '2 done')).toBeVisible()
  await expect(shown(page, '1 skipped')).toBeVisible()
  await expect(shown(page, 'Waiting')).toHaveCount(2)

  const colleague = await company.as('all')
  const { item } = await colleague.get('/items/by-code/LGT-001')
  const figures = { lengthCm: 61, widthCm: 31, heightCm: 12, weightKg: 5 }
  await colleague.op('measurement.save', { itemId: item.id, ...figures })
  await reconnect()
  await expectStored(company, 'LGT-003', { heightCm: 45, weightKg: 11 })
  await expectStored(company, 'LGT-001', figures)
  await expect(shown(page, '1 done')).toBeVisible()
  await expect(shown(page, /61 × 31 × 12 cm, 5 kg/).first()).toBeVisible()
  await expectAccessible(page, 'run-clash')
})

test('a large shoot is measured in parts', async ({ page, company }) => {
  const rows = Array.from(
    { length: 301 },
    (_, index) =>
      `B-${100 + index},Bag ${index},Spot Otoño,${index > 0 && index < 300 ? 'box,9,9,9,9' : 'item,,,,'}`,
  )
  await company.importCsv(
    'items',
    [
      'code,name,shoot,kind,length_cm,width_cm,height_cm,weight_kg',
      ...rows,
    ].join('\n'),
  )
  await startRun(page, 'Spot Otoño')
  await button(page, 'Skip').click()
  await expect(shown(page, '1 skipped')).toBeVisible()
  await button(page, 'Measure more').click()
  await expect(heading(page, 'Bag 300')).toBeVisible()
})
