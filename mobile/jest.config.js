const UNTRANSFORMED_EXCEPT = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'uuid',
]

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: './testing/resolver.js',
  setupFiles: ['./testing/show-crashes.js'],
  // All that has no screen (*.test.ts) runs under Vitest instead.
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['./testing/phone-mocks.ts', './testing/fleet-mocks.ts'],
  // renderRouter fakes timers for its first render, and Node hangs once it has cleared a faked immediate.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  moduleNameMapper: {
    '\\.css$': '<rootDir>/testing/no-styles.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSFORMED_EXCEPT.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
})

module.exports = {
  projects: [onPlatform('ios'), onPlatform('android')],
  testTimeout: 120_000,
  maxWorkers: '75%',
  // The query cache's clean-up timers would keep Jest waiting for half an hour.
  forceExit: true,
}
