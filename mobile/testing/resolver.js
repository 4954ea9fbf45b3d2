const resolve = require('@react-native/jest-preset/jest/resolver')

const OUR_SCREENS = /mobile[\\/](components|features)/

// As Metro does, gives our code the components that understand className.
module.exports = (name, options) =>
  resolve(
    name === 'react-native' && OUR_SCREENS.test(options.basedir)
      ? 'react-native-css/components'
      : name,
    options,
  )
