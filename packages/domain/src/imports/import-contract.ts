import type { ReadDefinition } from '../contract.ts'

export const importReads = {} satisfies Record<string, ReadDefinition>
