import { execFileSync } from 'node:child_process'
import { act, screen, waitFor } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData'
import { installFormDataPatch } from 'expo/src/winter/FormData'
import NativeFormData from 'react-native/Libraries/Network/FormData'

import { sweepAbandonedPhotos } from '@/lib/photos/held-photos.ts'
import { listPhotoFiles, savePhotoFile } from '@/lib/photos/photo-files'
import {
  killApp,
  launchApp,
  rememberSession,
  sampleCompanyForFile,
  setSignal,
  tap,
  typeInto,
} from '@/testing/phone.ts'

// In a process of its own, since Jest's React Native preset can't load a native Node module.
const mockJpeg = new Uint8Array(
  execFileSync(process.execPath, [
    '-e',
    `require('sharp')({ create: { width: 8, height: 8, channels: 3, background: 'teal' } }).jpeg().pipe(process.stdout)`,
  ]),
)
const mockResize = jest.fn()

const mockPdf = new TextEncoder().encode('%PDF-1.7 A fine')

function mockCachedPhoto(bytes: Uint8Array = mockJpeg) {
  const file = new File(Paths.cache, `${Math.random()}.jpg`)
  file.create()
  file.write(bytes)
  return { uri: file.uri }
}

jest.unmock('expo/src/winter/FormData')
jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  CameraView: ({ ref, onCameraReady }: any) => {
    ref.current = { takePictureAsync: async () => mockCachedPhoto() }
    jest.requireActual('react').useEffect(onCameraReady, [])
    return null
  },
}))
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({
    assets: [{ ...mockCachedPhoto(mockPdf), name: 'Notice.pdf' }],
  })),
}))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => {
  const release = () => undefined
  const image = {
    width: 3024,
    height: 4032,
    release,
    saveAsync: async () => mockCachedPhoto(),
  }
  const context = {
    release,
    renderAsync: async () => image,
    resize: (size: object) => (mockResize(size), context),
  }
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => context },
  }
})

const company = sampleCompanyForFile()
const heldIds = async () => (await listPhotoFiles()).map(({ id }) => id)

/** Forms are encoded as on a phone, by Expo's own code. Returns the uploads' paths as they are sent. */
function connectAsPhone({ loseFirstReply = false } = {}) {
  globalThis.FormData = installFormDataPatch(NativeFormData)
  setSignal(true)
  const send = fetch
  const uploads: string[] = []
  globalThis.fetch = (async (url: string, init: any) => {
    if (!(init.body instanceof FormData)) return send(url, init)
    const { body, boundary } = await convertFormDataAsync(init.body)
    const headers = {
      ...init.headers,
      'Content-Type': `multipart/form-data; boundary=${boundary}`,
    }
    const reply = await send(url, { ...init, headers, body: Buffer.from(body) })
    uploads.push(url)
    if (loseFirstReply && uploads.length === 1)
      throw new TypeError('Network request failed')
    return reply
  }) as typeof fetch
  return uploads
}

async function photographFault() {
  const driver = await rememberSession(company, 'fleet')
  setSignal(false)
  launchApp('/report?targetType=vehicle')
  await typeInto('Plate', '1906-mbf')
  await typeInto('Description', 'Dented door')
  await tap('Take photo')
  await screen.findByRole('button', { name: 'Take it', disabled: false })
  await tap('Take it')
  await screen.findByRole('button', { name: 'Remove photo 1' })
  return driver
}

test('a photo is shrunk, held through a restart and a lost reply, stored once, then deleted', async () => {
  const driver = await photographFault()
  await tap('Send report')
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Description').length).toBe(0),
  )
  await killApp()
  await savePhotoFile('abandoned', mockCachedPhoto().uri)
  await sweepAbandonedPhotos()
  const photoIds = await heldIds()
  expect(photoIds).toEqual([expect.stringMatching(/^[\da-f-]{36}$/)])
  expect(mockResize).toHaveBeenCalledWith({ height: 2048 })
  expect(Paths.cache.list()).toEqual([])

  const uploads = connectAsPhone({ loseFirstReply: true })
  launchApp()
  await waitFor(async () => expect(await heldIds()).toEqual([]))
  const [van] = (await driver.get('/vehicles')).vehicles
  expect((await driver.get(`/vehicles/${van.id}`)).openFaults).toMatchObject([
    { text: 'Dented door', photoIds },
  ])
  expect(uploads).toHaveLength(2)
})

test('a fine’s PDF is held with no signal, sent under its name, then deleted', async () => {
  const driver = await rememberSession(company, 'fleet')
  setSignal(false)
  launchApp('/fleet/event')
  await typeInto('Plate', '1906-mbf')
  await tap('Fine', 'radio')
  await typeInto('Description', 'Bus lane')
  await tap('Add PDF')
  await screen.findByText('Notice.pdf')
  await tap('Save')
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Description').length).toBe(0),
  )
  await killApp()
  const [id = ''] = await heldIds()
  expect(Paths.cache.list()).toEqual([])

  connectAsPhone()
  launchApp()
  await waitFor(async () => expect(await heldIds()).toEqual([]))
  const [van] = (await driver.get('/vehicles')).vehicles
  expect(
    (await driver.get(`/vehicles/${van.id}?kind=fine`)).history,
  ).toMatchObject([
    {
      text: 'Bus lane',
      driverName: expect.any(String),
      pdfNames: { [id]: 'Notice.pdf' },
    },
  ])
})

test.each([
  ['Add PDF', getDocumentAsync, mockPdf],
  ['Choose photo', launchImageLibraryAsync, mockJpeg],
])(
  'after %s, Save waits until the file is held or the picker is cancelled',
  async (label, picker, bytes) => {
    const save = (disabled: boolean) =>
      screen.findByRole('button', { name: 'Save', disabled })
    await rememberSession(company, 'fleet')
    launchApp('/fleet/event')
    for (const assets of [null, [{ ...mockCachedPhoto(bytes), name: 'A' }]]) {
      let handOver = (_result: object) => {}
      jest
        .mocked(picker)
        .mockReturnValueOnce(new Promise<any>((done) => (handOver = done)))
      await tap(label)
      await save(true)
      await act(async () => handOver({ assets }))
      await save(false)
      expect(screen.queryAllByLabelText(/^Remove /)).toHaveLength(
        assets ? 1 : 0,
      )
    }
  },
)

test('leaving the form deletes its photo', async () => {
  await photographFault()
  expect(await heldIds()).toHaveLength(1)
  await tap('Back')
  await tap('Discard')
  await waitFor(async () => expect(await heldIds()).toEqual([]))
})

test('discarding a failed entry deletes its photo', async () => {
  await photographFault()
  await typeInto('Plate', 'NO SUCH')
  await tap('Send report')
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Description').length).toBe(0),
  )
  await killApp()
  connectAsPhone()
  launchApp('/settings')
  await tap('Discard')
  expect(await heldIds()).toHaveLength(1)
  await tap('Discard entry')
  await waitFor(async () => expect(await heldIds()).toEqual([]))
})

test('a denied camera says so and offers the phone’s settings', async () => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as never)
  await rememberSession(company, 'fleet')
  launchApp('/report?targetType=vehicle')
  await tap('Take photo')

  await screen.findByText(/^Film Crew can’t use the camera/)
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy()
})
