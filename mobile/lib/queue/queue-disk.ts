import AsyncStorage from '@react-native-async-storage/async-storage'

import type { QueueDisk } from './queue-store.ts'

export const queueDisk: QueueDisk = {
  readAll: async (prefix) =>
    Promise.all(
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        // One by one, so that a damaged entry costs no other.
        .map(async (key) => [
          key,
          await AsyncStorage.getItem(key).catch(() => null),
        ]),
    ),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: (key) => AsyncStorage.removeItem(key),
}
