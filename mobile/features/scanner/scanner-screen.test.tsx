import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Camera, CameraView } from 'expo-camera'
import { openSettings } from 'expo-linking'
import { AppState } from 'react-native'

import {
  launchApp,
  rememberSession,
  sampleCompanyForFile,
  setSignal,
  tap,
} from '@/testing/phone.ts'

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: {
    requestCameraPermissionsAsync: jest.fn(),
    getCameraPermissionsAsync: jest.fn(),
  },
}))
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}))

const company = sampleCompanyForFile()

function setCameraAllowed(granted: boolean) {
  for (const ask of [
    Camera.requestCameraPermissionsAsync,
    Camera.getCameraPermissionsAsync,
  ])
    jest.mocked(ask).mockResolvedValue({ granted } as never)
}

async function openScanner(cameraAllowed = true) {
  setCameraAllowed(cameraAllowed)
  await rememberSession(company, 'warehouse')
  launchApp('/scan')
  await screen.findByRole('button', {
    name: cameraAllowed ? 'Turn the torch on' : 'Open settings',
  })
}

const camera = () => screen.UNSAFE_getByType(CameraView)
const seeLabel = (data: string, more = {}) =>
  fireEvent(camera(), 'barcodeScanned', { type: 'qr', data, ...more })

test('a denied camera says why, links to the settings, and starts once it is allowed there', async () => {
  await openScanner(false)
  expect(screen.getByText(/needs the camera to read the labels/)).toBeTruthy()
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull()
  await tap('Open settings')
  expect(openSettings).toHaveBeenCalledTimes(1)

  setCameraAllowed(true)
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.calls.at(-1)!
  await act(async () => onChange('active'))
  await tap('Turn the torch on')
  expect(camera().props.enableTorch).toBe(true)
})

test('one scan that fires five events makes one look-up and opens one screen', async () => {
  await openScanner()
  const requests = jest.spyOn(globalThis, 'fetch')
  for (let event = 0; event < 5; event++) seeLabel('0012345678905')
  await screen.findByText('LPL')
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull()

  await tap('Back')
  await screen.findByText('Last scanned')
  seeLabel('0012345678905')
  expect(screen.queryByText('LPL')).toBeNull()
  expect(
    requests.mock.calls.filter(([url]) => String(url).includes('/codes/')),
  ).toHaveLength(1)
  requests.mockRestore()

  seeLabel('tidied for display', { raw: 'https://old.example/ht/GRP-001' })
  await screen.findByText('7.5 kg')
})

test('a label that was not found is looked up again, and opens once it is known', async () => {
  await openScanner()
  seeLabel('NEW-1')
  await screen.findByText('Not found')
  await company.importCsv('items', 'code,name\nNEW-1,New dolly')
  await waitFor(
    () => {
      if (screen.UNSAFE_queryByType(CameraView)) seeLabel('NEW-1')
      expect(screen.getAllByText('New dolly')).not.toEqual([])
    },
    { interval: 200, timeout: 10_000 },
  )
})

test('a scan with no signal can be tried again, and one that is not allowed says so', async () => {
  await openScanner()
  setSignal(false)
  seeLabel('TEC-001')
  await screen.findByText(/No connection/)
  setSignal(true)
  await tap('Try again')
  await screen.findByText('Not allowed')
})
