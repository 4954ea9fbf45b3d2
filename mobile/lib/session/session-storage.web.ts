import AsyncStorage from '@react-native-async-storage/async-storage'

// Browsers have no keychain.
const KEY = 'session'

export function readSessionText(): Promise<string | null> {
  return AsyncStorage.getItem(KEY)
}

export function writeSessionText(text: string): Promise<void> {
  return AsyncStorage.setItem(KEY, text)
}
