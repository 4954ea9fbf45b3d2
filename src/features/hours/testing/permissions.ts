export const OP_TYPES = {
  'workday.save': 'hours or office',
  'workday.delete': 'hours or office',
  'shoot.recalculate': 'office',
}
