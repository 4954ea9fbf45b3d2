export const ROUTES = {
  'POST /auth/link': 'anyone',
  'POST /auth/accept': 'anyone',
  'POST /auth/first-run': 'anyone',
  'GET /company': 'signed-in',
  'GET /office/people': 'office',
  'GET /office/actions/:id': 'office',
  'GET /office/time-zones': 'office',
  'POST /office/invitations': 'office',
}

export const OP_TYPES = {
  'person.save': 'office',
  'company.save': 'office',
}
