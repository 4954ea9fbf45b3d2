import { runInThisContext } from 'node:vm'
import { configure } from '@testing-library/react-native'

import './native-styles.ts'

// Stand-ins for the native modules that every screen rests on. The server is the real one.

configure({ asyncUtilTimeout: 20_000 })

// A real server answers when it likes, which no act() can enclose.
const reportError = console.error
console.error = (...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) reportError(...parts)
}

// Expo's fetch is native; Node's own lives outside Jest's sandbox.
for (const name of ['fetch', 'AbortController']) {
  Object.defineProperty(globalThis, name, {
    value: runInThisContext(name),
    writable: true,
    configurable: true,
  })
}

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) =>
    require('node:crypto').randomFillSync(bytes),
}))
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>()
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) =>
      void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  }
})
jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: jest.fn(async () => false),
  isEnrolledAsync: jest.fn(async () => true),
  authenticateAsync: jest.fn(),
}))
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}))

// The dropdown opens only once it has been measured.
jest
  .requireActual('@react-native/jest-preset/jest/MockNativeMethods')
  .default.measureInWindow.mockImplementation(
    (report: (...box: number[]) => void) => report(16, 300, 358, 48),
  )
