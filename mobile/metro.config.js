const { getDefaultConfig } = require('expo/metro-config')
const { withNativewind } = require('nativewind/metro')

// Inlined colour variables could not follow the dark theme.
module.exports = withNativewind(getDefaultConfig(__dirname), {
  inlineVariables: false,
})
