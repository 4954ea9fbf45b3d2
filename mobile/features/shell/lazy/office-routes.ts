export const routes = require.context(
  '../../../app/(app)',
  true,
  /^\.\/admin\//,
)
