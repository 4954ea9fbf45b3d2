import { setStringAsync } from 'expo-clipboard'

/** True only if the clipboard took it. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text)
}
