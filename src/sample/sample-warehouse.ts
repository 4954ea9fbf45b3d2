import { randomUUID } from 'node:crypto'

import type { DeviceType } from '@film-crew/domain/warehouse/device-schemas'

import { listSubprojects } from '#/features/shoots/shoot-service.ts'
import { ensureCategory } from '#/features/warehouse/catalogue-service.ts'
import {
  assignDevice,
  registerDevice,
} from '#/features/warehouse/device-service.ts'
import { addItem } from '#/features/warehouse/gear-service.ts'
import type { NewItem } from '#/features/warehouse/gear-service.ts'
import type { Scope } from '#/lib/company.ts'
import type { SampleBasics } from './sample-basics.ts'

function measured(...figures: number[]): Partial<NewItem> {
  const [lengthCm, widthCm, heightCm, weightKg] = figures
  return { lengthCm, widthCm, heightCm, weightKg }
}

function itemAdder(
  scope: Scope,
  categoryPath: string,
  shared: Partial<NewItem> = {},
): (code: string, name: string, more?: Partial<NewItem>) => Promise<string> {
  return async (code, name, more) =>
    addItem(scope, {
      code,
      name,
      categoryId: await ensureCategory(scope, categoryPath.split(' > ')),
      ...shared,
      ...more,
    })
}

async function addCameraGear(
  scope: Scope,
  { people }: SampleBasics,
  unit: Partial<NewItem>,
): Promise<void> {
  const body = itemAdder(scope, 'Camera > Bodies')
  await body('CAM-001', 'Alexa Mini LF', {
    ...unit,
    ...measured(19, 14, 15, 2.6),
    legacyCode: '012345678905',
    serial: 'K1-31207',
    status: 'out',
    holderUserId: people.warehouse.id,
    specs: { Mount: 'LPL', Sensor: '4448 × 3096', Power: '11–34 V DC' },
  })
  await body('CAM-002', 'Cámara B, Sony FX6', {
    ...measured(15.3, 11.6, 11.4, 0.89),
    serial: '4012877',
    specs: { Mount: 'E', Media: 'CFexpress A' },
  })
  const parentId = await itemAdder(scope, 'Cases', unit)(
    'BOX-001',
    'Prime case',
    {
      kind: 'box',
      legacyCode: 'ABC123',
    },
  )
  const prime = itemAdder(scope, 'Camera > Lenses', { ...unit, parentId })
  for (const focal of [25, 35, 50, 85]) {
    await prime(`LEN-0${focal}`, `Prime ${focal} mm T1.8`, {
      serial: `S${focal}-0412`,
      specs: { Mount: 'PL', 'Front diameter': '95 mm' },
    })
  }
  await itemAdder(scope, 'Camera > Monitors')('MON-001', 'Director’s monitor', {
    ...measured(33, 23, 8, 3.1),
    status: 'in_repair',
  })
}

async function addGripGear(
  scope: Scope,
  unit: Partial<NewItem>,
): Promise<void> {
  const support = itemAdder(scope, 'Grip > Support', unit)
  const parentId = await support('GRP-001', 'Tripod set', { kind: 'group' })
  await support('TRI-001', 'Tripod legs', {
    ...measured(80, 20, 20, 3),
    parentId,
  })
  await support('HED-001', 'Fluid head', {
    ...measured(25, 20, 22, 4.5),
    parentId,
    serial: 'FH-9921',
  })
  await support('SLD-001', 'Slider, 90 cm')
  const stand = itemAdder(scope, 'Grip > Stands', measured(134, 25, 12, 6.2))
  await stand('STD-001', 'C-stand with arm')
  await stand('STD-002', 'C-stand with arm', { status: 'lost' })
}

async function addLightAndSound(scope: Scope, shootId: string): Promise<void> {
  const light = itemAdder(scope, 'Lighting > LED', { shootId })
  await light('LGT-001', 'LED panel, 60 × 30', {
    status: 'out',
    holderShootId: shootId,
    specs: { Power: '400 W', 'Colour temperature': '2800–10 000 K' },
  })
  await light('LGT-002', 'LED tube, 120 cm')
  const sound = itemAdder(scope, 'Sound')
  await sound('SND-001', 'Field recorder, 8 tracks', { shootId })
  await sound('SND-002', 'Boom pole', measured(84, 4, 4, 0.55))
}

async function addDevices(
  scope: Scope,
  { people, shoots }: SampleBasics,
): Promise<void> {
  const devices: [DeviceType, string, string, object?][] = [
    ['laptop', 'DIT laptop', 'C02F41', { userId: people.crew.id }],
    ['laptop', 'Office laptop', 'PF3K92'],
    ['hotspot', 'Unit base 5G', '86420511', { shootId: shoots.feature.id }],
    ['hotspot', 'Spare 4G', '86420587'],
    ['phone', 'Runner phone', 'R58T20'],
  ]
  for (const [index, [type, name, serial, holder]] of devices.entries()) {
    const id = randomUUID()
    const code = `TEC-00${index + 1}`
    await registerDevice(scope, { id, type, name, serial, code })
    if (holder)
      await assignDevice(
        { ...scope, user: people.tech },
        { deviceId: id, ...holder },
      )
  }
}

export async function addSampleWarehouse(
  scope: Scope,
  basics: SampleBasics,
): Promise<void> {
  const shootId = basics.shoots.feature.id
  const [main, second] = await listSubprojects(scope, shootId)
  await addCameraGear(scope, basics, { shootId, subprojectId: main?.id })
  await addGripGear(scope, { shootId, subprojectId: second?.id })
  await addLightAndSound(scope, basics.shoots.spot.id)
  await addDevices(scope, basics)
}
