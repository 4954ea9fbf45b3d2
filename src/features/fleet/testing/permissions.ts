export const ROUTES = { 'GET /events/:id': 'fleet' }

export const OP_TYPES = {
  'event.save': 'fleet',
  'event.remove': 'fleet',
  'mileage.correct': 'fleet',
  'trip.undo': 'fleet',
  'photo.remove': 'its-target',
}
