import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { addItem } from '#/features/warehouse/gear-service.ts'
import { serverForFile } from '#/testing/test-server.ts'
import { chooseLabels } from './label-service.ts'
import { drawLabelSheets } from './label-sheet.ts'

const server = serverForFile()

test('labels are for every item, device and vehicle in use that has a code, or for those asked for', async () => {
  const codes = async (asked: string[], type?: 'device') =>
    (await chooseLabels(server.scope(), asked, type)).map(({ code }) => code)
  await expect(codes([])).rejects.toThrow('has a code yet')

  const staff = await server.addUser(['fleet', 'tech'])
  await addItem(server.scope(), { code: 'CAM-1', name: 'Cámara' })
  const phone = { type: 'phone', name: 'Phone', code: 'TEC-1' }
  await staff.op('device.register', { ...phone, id: randomUUID() })
  for (const code of ['VAN-1', 'SOLD', undefined]) {
    const id = randomUUID()
    const van = { id, plate: id.slice(0, 8), model: 'Sprinter', type: 'van' }
    await staff.op('vehicle.save', { ...van, code })
    if (code === 'SOLD') await staff.op('vehicle.retire', { vehicleId: id })
  }

  expect(await codes([])).toEqual(['CAM-1', 'TEC-1', 'VAN-1'])
  expect(await codes([], 'device')).toEqual(['TEC-1'])
  expect(await codes(['van-1', 'CAM-1'])).toEqual(['VAN-1', 'CAM-1'])
  await expect(codes(['CAM-2'])).rejects.toThrow('"CAM-2" not found')
})

test.each([
  [21, 1],
  [22, 2],
])(
  '%i labels with long names fill %i sheets, with progress at each',
  async (length, sheets) => {
    const label = { code: 'X'.repeat(200), name: 'Cámara '.repeat(28) }
    const progress: number[] = []
    const pdf = await drawLabelSheets(
      Array.from({ length }, () => label),
      (done) => progress.push(done),
    )
    expect(progress).toEqual([0, 21].slice(0, sheets))
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(
      sheets,
    )
  },
)
