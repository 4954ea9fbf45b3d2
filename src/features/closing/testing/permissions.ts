export const ROUTES = {
  'GET /requests': 'hours',
  'GET /office/requests': 'office',
  'GET /office/people-without-days': 'office',
  'GET /office/periods': 'office',
  'GET /office/periods/:id': 'office',
}

export const OP_TYPES = {
  'period.close': 'office',
  'period.reopen': 'office',
  'request.create': 'hours',
  'request.decide': 'office',
}
