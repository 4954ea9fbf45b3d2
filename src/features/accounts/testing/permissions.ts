export const ROUTES = {
  'GET /company': 'signed-in',
}

export const OP_TYPES = {}
