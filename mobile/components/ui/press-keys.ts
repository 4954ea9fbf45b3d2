import { Platform } from 'react-native'

function pressOnKey(key: string, onPress: () => void): object {
  if (Platform.OS !== 'web') return {}
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== key) return
      event.preventDefault()
      if (!event.repeat) onPress()
    },
  }
}

/** In browsers only buttons answer to the space bar. */
export function pressOnSpace(onPress: () => void): object {
  return pressOnKey(' ', onPress)
}

/** In browsers a link without an href doesn't answer to Enter. */
export function pressOnEnter(onPress: () => void): object {
  return pressOnKey('Enter', onPress)
}
