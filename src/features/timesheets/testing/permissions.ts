export const ROUTES = {
  'GET /office/timesheet': 'office',
  'GET /office/timesheet/totals': 'office',
}

export const OP_TYPES = {}
