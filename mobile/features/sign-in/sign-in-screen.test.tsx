import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  cleanupAsync,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native'
import * as LocalAuthentication from 'expo-local-authentication'

import { sessionState } from '@/lib/session/session.ts'
import { loadStoredSession } from '@/lib/session/stored-session.ts'
import {
  killApp,
  launchApp,
  rememberSession,
  sampleCompanyForFile,
  setSignal,
  tap,
  typeInto,
} from '@/testing/phone.ts'
import type { Role } from '../../../src/testing/served-company.ts'

const company = sampleCompanyForFile()
const sensor = jest.mocked(LocalAuthentication)

beforeEach(() => {
  sensor.hasHardwareAsync.mockResolvedValue(false)
  sensor.authenticateAsync.mockReset().mockResolvedValue({ success: true })
})

async function signIn(
  role: Role,
  password = company.credentials(role).password,
) {
  await typeInto('Email', company.credentials(role).email)
  await typeInto('Password', password)
  if (screen.queryByLabelText('Server address'))
    await typeInto('Server address', company.url)
  await tap('Sign in')
}

async function signOut() {
  await tap('Sign out')
  await screen.findByText('Sign out?')
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!)
}

test('errors show inline, then Home has only the permitted section and the token is in the keychain', async () => {
  launchApp()
  await signIn('crew', 'wrong')
  await screen.findByText('Wrong email or password')
  setSignal(false)
  await signIn('crew')
  await screen.findByText('No connection')
  setSignal(true)
  await signIn('crew')

  await screen.findByRole('link', { name: 'Hours' })
  expect(screen.getAllByRole('link')).toHaveLength(1)
  expect(screen.queryByText(/face or fingerprint/)).toBeNull()
  expect((await loadStoredSession())?.token).toBeTruthy()
  const kept = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(kept).toEqual([['session', 'in the keychain']])
})

test('with no signal, a remembered server’s address stays closed but can be opened', async () => {
  await rememberSession(company, 'crew')
  launchApp('/settings')
  await signOut()
  setSignal(false)
  await signIn('crew')
  await screen.findByText('No connection')
  expect(screen.queryByLabelText('Server address')).toBeNull()

  await tap(`Change server: ${company.url}`)
  expect(screen.getByLabelText('Server address').props.value).toBe(company.url)
})

test('a pasted invitation names the server, and ends signed in', async () => {
  const [office, person] = [
    await company.as('office'),
    await company.as('warehouse'),
  ]
  const invited = await fetch(`${company.url}/office/invitations`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${office.token}` },
    body: JSON.stringify({ userId: person.user.id }),
  })
  const link = `${company.url}/join#${(await invited.json()).token}`
  launchApp()
  await tap('I have an invitation')
  await typeInto('Invitation link', `Choose your password here: ${link}`)
  await typeInto('Choose a password', 'a password of my own')
  await tap('Save and sign in')

  await screen.findByRole('button', { name: 'Settings' })
  expect(await loadStoredSession()).toMatchObject({
    serverUrl: company.url,
    userId: person.user.id,
  })
})

test('biometric sign-in is offered once, and can be turned on later in Settings', async () => {
  sensor.hasHardwareAsync.mockResolvedValue(true)
  const onServer = await company.as('tech')
  launchApp()
  await signIn('tech')
  await tap('Not now')
  await waitFor(async () =>
    expect((await onServer.get('/me')).user.biometricOffered).toBe(true),
  )
  await tap('Settings')
  await signOut()
  await signIn('tech')
  await tap('Settings')

  fireEvent(
    await screen.findByLabelText('Biometric sign-in'),
    'valueChange',
    true,
  )
  await waitFor(async () =>
    expect((await loadStoredSession())?.biometric).toBe(true),
  )
  expect(screen.queryByText(/face or fingerprint/)).toBeNull()

  await killApp()
  setSignal(false)
  launchApp()
  await screen.findByRole('link', { name: 'Devices' })
  expect(sensor.authenticateAsync).toHaveBeenCalledTimes(2)
})

test.each([false, true])(
  'mounted again with biometrics %s, the app keeps its session or is unlocked anew',
  async (biometric) => {
    await rememberSession(company, 'crew', biometric)
    const sessions = new Set()
    for (let mounts = 0; mounts < 2; mounts++) {
      launchApp()
      await screen.findByRole('button', { name: /^Last logged/ })
      const session = sessionState.get()
      sessions.add(session.phase === 'signed-in' && session.outbox)
      await cleanupAsync()
    }
    expect(sessions.size).toBe(biometric ? 2 : 1)
    expect(sensor.authenticateAsync).toHaveBeenCalledTimes(biometric ? 2 : 0)
  },
)

test('three failed tries fall back to the password; cancelling is not a try', async () => {
  await rememberSession(company, 'crew', true)
  sensor.authenticateAsync.mockResolvedValue({
    success: false,
    error: 'authentication_failed',
  })
  sensor.authenticateAsync.mockResolvedValueOnce({
    success: false,
    error: 'user_cancel',
  })
  launchApp()
  for (const calls of [1, 2, 3]) {
    await waitFor(() =>
      expect(sensor.authenticateAsync).toHaveBeenCalledTimes(calls),
    )
    expect(screen.queryByRole('link', { name: 'Hours' })).toBeNull()
    await tap('Unlock')
  }
  await screen.findByText('Biometric sign-in did not work. Use your password.')
  await signIn('crew')
  await screen.findByRole('link', { name: 'Hours' })
})
