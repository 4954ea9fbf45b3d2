/** Phones have every screen from the start. */
export function useGearRoutes(): void {}
