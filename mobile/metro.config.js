const { getDefaultConfig } = require('expo/metro-config')
const { withNativewind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)
// The web build's barcode decoder.
config.resolver.assetExts.push('wasm')

// Inlined colour variables could not follow the dark theme.
module.exports = withNativewind(config, {
  inlineVariables: false,
})
