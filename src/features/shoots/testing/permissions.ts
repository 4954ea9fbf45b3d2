export const ROUTES = {}

export const OP_TYPES = {
  'shoot.save': 'office',
  'subproject.save': 'office',
}
