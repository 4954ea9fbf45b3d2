import { v4 } from 'uuid'

/** uuid finds the browser's own randomness, which keeps expo-crypto out of the first download. */
export function newId(): string {
  return v4()
}
