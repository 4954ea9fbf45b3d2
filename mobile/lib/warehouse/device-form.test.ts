import { expect, test } from 'vitest'

import { IN_STOCK } from '@film-crew/domain/warehouse/device-schemas'

import { readDeviceForm } from './device-form.ts'

const device = (id: string, code: string) =>
  ({
    ...IN_STOCK,
    id,
    code,
    type: 'phone',
    name: `Phone ${id}`,
    serial: '',
    holderName: null,
  }) as const

test('another device’s code is refused in any case, but a device keeps the one that it has', () => {
  const devices = [device('1', 'TEC-1'), device('2', 'tec-1')]
  expect(readDeviceForm(device('3', ' Tec-1'), devices)).toEqual({
    errors: { code: 'Already on Phone 1' },
  })
  expect(readDeviceForm(device('2', 'tec-1'), devices).details?.code).toBe(
    'tec-1',
  )
})
