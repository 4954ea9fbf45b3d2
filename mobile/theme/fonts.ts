/** The web build has none to load: scripts/web/fonts.js puts lighter cuts of these in its page. */
export const FONTS: Record<string, number> =
  process.env.EXPO_OS === 'web' && !__DEV__
    ? {}
    : {
        IBMPlexSans_400Regular: require('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
        IBMPlexSans_600SemiBold: require('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
        ionicons: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
      }

/** Each icon's character. The web build's page has those that it needs, as styles. */
export const GLYPHS: Record<string, number> =
  process.env.EXPO_OS === 'web' && !__DEV__
    ? {}
    : require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json')
