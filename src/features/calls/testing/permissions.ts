export const ROUTES = {
  'GET /calls': 'hours',
  'GET /office/week': 'office',
  'GET /office/calls': 'office',
  'GET /office/calls/planning': 'office',
  'GET /office/calls/around': 'office',
  'GET /office/calls/:id': 'office',
  'GET /office/missing-days': 'office',
}

export const OP_TYPES = {
  'call.save': 'office',
  'call.cancel': 'office',
  'call.decline': 'hours',
}
