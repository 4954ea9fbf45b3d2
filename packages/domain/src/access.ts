export const PERMISSIONS = [
  'hours',
  'warehouse',
  'fleet',
  'tech',
  'office',
] as const
export type Permission = (typeof PERMISSIONS)[number]

/** Anyone who is signed in, or anyone who holds one of the listed permissions. */
export type Access = 'signed-in' | readonly Permission[]

export function mayAccess(
  held: readonly Permission[],
  access: Access,
): boolean {
  return access === 'signed-in' || access.some((one) => held.includes(one))
}
