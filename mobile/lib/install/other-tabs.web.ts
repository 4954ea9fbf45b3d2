/** Returns how to stop. */
export function whenAnotherTabWrites(onWrite: () => void): () => void {
  addEventListener('storage', onWrite)
  return () => removeEventListener('storage', onWrite)
}
