import { nameField } from '../fields.ts'

/** Plates compare without case, spaces or hyphens. Accents stay, since German districts differ by them. */
export function foldPlate(plate: string): string {
  return plate
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u00ad\u200b-\u2015\u2212-]/g, '')
}

export const plateField = nameField
  .max(20, 'At most 20 characters')
  .refine((plate) => plate === '' || foldPlate(plate) !== '', 'Not a plate')
