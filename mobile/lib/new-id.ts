import { getRandomValues } from 'expo-crypto'
import { v4 } from 'uuid'

/** Not randomUUID, which browsers withhold on plain-http addresses. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) })
}
