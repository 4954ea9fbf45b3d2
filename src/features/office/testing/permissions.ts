export const ROUTES = { 'GET /office/overview': 'office' }

export const OP_TYPES = {}
