import { execFileSync } from 'node:child_process'
import { expect, test } from 'vitest'

import { version } from '../package.json'

test('the native projects are configured as phones need', () => {
  const config = JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      cwd: import.meta.dirname,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }),
  )
  const { entitlements, infoPlist } = config.ios
  expect(config.version).toBe(version)
  expect(entitlements).not.toHaveProperty('aps-environment')
  expect(Object.keys(infoPlist)).toEqual(
    expect.arrayContaining([
      'UIApplicationSceneManifest',
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]),
  )
  expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription')

  const [application] =
    config._internal.modResults.android.manifest.manifest.application
  expect(application.$['android:allowBackup']).toBe('false')
  expect(JSON.stringify(application['meta-data'])).toContain(
    'default_notification_icon',
  )
})
