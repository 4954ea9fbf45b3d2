import type { ReadDefinition } from '../contract.ts'

export const callReads = {} satisfies Record<string, ReadDefinition>

export const callOps = {}
