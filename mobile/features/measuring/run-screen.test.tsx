import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'

import {
  launchApp,
  rememberSession,
  sampleCompanyForFile,
  tap,
  typeInto,
} from '@/testing/phone.ts'

const company = sampleCompanyForFile()

test('a step that can’t be written to the phone stays open, and Next tapped twice saves it once', async () => {
  const staff = await rememberSession(company, 'warehouse')
  const { item } = await staff.get('/items/by-code/LGT-001')
  launchApp(`/measure/run?shootId=${item.shootId}`)
  for (const side of ['Length', 'Width', 'Height'])
    await typeInto(`${side} (cm)`, '30')
  await typeInto('Weight (kg)', '4,5')

  const write = jest.mocked(AsyncStorage.setItem)
  write.mockClear().mockRejectedValueOnce(new Error('Disk full'))
  await tap('Next')
  await screen.findByText(/could not be saved on the phone/)
  await Promise.all([tap('Next'), tap('Next')])

  await screen.findByText(/^2 of 3/)
  await waitFor(async () =>
    expect((await staff.get('/items/by-code/LGT-001')).item.weightKg).toBe(4.5),
  )
  expect(write).toHaveBeenCalledTimes(2)
})
