import * as SecureStore from 'expo-secure-store'

const KEY = 'session'
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

export function readSessionText(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS)
}

export function writeSessionText(text: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, text, OPTIONS)
}
