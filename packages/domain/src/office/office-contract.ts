import type { ReadDefinition } from '../contract.ts'

export const officeReads = {} satisfies Record<string, ReadDefinition>
