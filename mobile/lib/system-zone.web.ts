export function followSystemZone(): void {
  // A browser's Date follows it already.
}
