export const warehouseOps = {}
export const warehouseReads = {}
