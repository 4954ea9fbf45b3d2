import type { ReadDefinition } from '../contract.ts'

export const closingReads = {} satisfies Record<string, ReadDefinition>

export const closingOps = {}
