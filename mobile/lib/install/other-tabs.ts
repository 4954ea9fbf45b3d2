/** Only browsers run the app twice at once. */
export function whenAnotherTabWrites(_onWrite: () => void): () => void {
  return () => undefined
}
