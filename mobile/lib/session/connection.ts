import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

// NetInfo would ping a Google host. Our own requests tell us whether the server is there.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Calls back when the network changes or the app comes forward. Returns how to stop. */
export function whenConnectionMayBeBack(tryAgain: () => void): () => void {
  let network: string | undefined
  const stopWatchingNetwork = NetInfo.addEventListener(
    ({ type, isConnected }) => {
      // It also fires on subscribing, and when only the signal's strength changes.
      const previous = network
      network = `${type} ${isConnected}`
      if (previous && previous !== network) tryAgain()
    },
  )
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && tryAgain(),
  )
  return () => {
    stopWatchingNetwork()
    foreground.remove()
  }
}
