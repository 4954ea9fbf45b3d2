import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

const KEY = 'session'
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

/** An iPhone's keychain outlives the app, and its other storage doesn't: with none of that, this is a new install. */
export async function readSessionText(): Promise<string | null> {
  const isNewInstall =
    process.env.EXPO_OS === 'ios' &&
    (await AsyncStorage.getAllKeys()).length === 0
  if (isNewInstall) await SecureStore.deleteItemAsync(KEY, OPTIONS)
  const text = await SecureStore.getItemAsync(KEY, OPTIONS)
  if (text) await markInstall()
  return text
}

export async function writeSessionText(text: string): Promise<void> {
  await SecureStore.setItemAsync(KEY, text, OPTIONS)
  await markInstall()
}

/** A full disk must not keep anyone out; it only costs a sign-in later. */
function markInstall(): Promise<void> {
  return AsyncStorage.setItem(KEY, 'in the keychain').catch(() => undefined)
}
