export const fleetOps = {}
export const fleetReads = {}
