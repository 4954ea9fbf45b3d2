import { getRandomValues } from 'expo-crypto'
import { v4 } from 'uuid'

/** Hermes has no randomness of its own for uuid to find. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) })
}
