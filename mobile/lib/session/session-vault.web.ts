import AsyncStorage from '@react-native-async-storage/async-storage'

// Browsers have no keychain.
const KEY = 'session'

export function readVault(): Promise<string | null> {
  return AsyncStorage.getItem(KEY)
}

export function writeVault(text: string): Promise<void> {
  return AsyncStorage.setItem(KEY, text)
}
