/** On a phone every way back goes through the navigator, which asks by itself. */
export function holdBrowserAt(
  _path: string,
  _onBack: () => void,
): (() => void) | undefined {
  return undefined
}
