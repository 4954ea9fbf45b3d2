// Metro leaves out those that the first download already has.
export const routes = require.context(
  '../../../app/(app)',
  true,
  /^\.\/(?!admin\/).*\.tsx$/,
)
