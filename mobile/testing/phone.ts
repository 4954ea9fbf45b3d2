import AsyncStorage from '@react-native-async-storage/async-storage'
import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import * as SecureStore from 'expo-secure-store'

import { announcement, openQuestion } from '@/lib/prompts.ts'
import { sessionState } from '@/lib/session/session.ts'
import { saveStoredSession } from '@/lib/session/stored-session.ts'
import { serveCompany } from '../../src/testing/served-company.ts'
import type { Role, ServedCompany } from '../../src/testing/served-company.ts'

const connectedFetch = fetch

export function setSignal(connected: boolean) {
  globalThis.fetch = connected
    ? connectedFetch
    : () => Promise.reject(new TypeError('Network request failed'))
}

/** Ends the app as a swipe would, keeping what is on disk. */
export async function killApp() {
  await cleanupAsync()
  const session = sessionState.get()
  if (session.phase === 'signed-in') session.close()
  sessionState.set({ phase: 'starting' })
  openQuestion.set(null)
  announcement.set(null)
}

export function launchApp(initialUrl = '/') {
  const app = renderRouter('./app', { initialUrl })
  // renderRouter fakes the timers, which a real server can't follow.
  jest.useRealTimers()
  return app
}

/** Serves the sample company for a test file, and wipes the phone after each test. */
export function sampleCompanyForFile(): ServedCompany {
  const company = {} as ServedCompany
  beforeAll(async () => void Object.assign(company, await serveCompany()))
  afterAll(() => company.stop())
  afterEach(async () => {
    await killApp()
    setSignal(true)
    await AsyncStorage.clear()
    await SecureStore.deleteItemAsync('session')
  })
  return company
}

/** Leaves a session on the phone, as an earlier sign-in would have. */
export async function rememberSession(
  company: ServedCompany,
  role: Role,
  biometric = false,
) {
  const person = await company.as(role)
  const { installationId } = await person.get('/health')
  const { token, user } = person
  await saveStoredSession({
    token,
    userId: user.id,
    permissions: user.permissions,
    serverUrl: company.url,
    installationId,
    biometric,
  })
  return person
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }))
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}
