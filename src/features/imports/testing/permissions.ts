export const ROUTES = {
  'POST /office/imports/check': 'office',
  'POST /office/imports': 'office',
  'POST /office/labels': 'office',
}

export const OP_TYPES = {}
