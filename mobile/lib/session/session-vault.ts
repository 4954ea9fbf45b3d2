import * as SecureStore from 'expo-secure-store'

const KEY = 'session'
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

export function readVault(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS)
}

export function writeVault(text: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, text, OPTIONS)
}
