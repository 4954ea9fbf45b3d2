import { writeFileSync } from 'node:fs'

import { expect, test } from './harness.ts'
import { CREW, installServer } from './installed-server.ts'
import { hasWebKit, openWebKit } from './webkit-driver.ts'

test.skip(!hasWebKit, 'Needs Debian’s webkit2gtk-driver, xvfb and xauth')
test.use({ baseURL: undefined })

test('in WebKit, the app signs in, opens with its server gone and logs a day', async ({
  preparedFolder,
}, testInfo) => {
  const server = await installServer(preparedFolder)
  const webKit = await openWebKit()
  try {
    await webKit.open(server.url)
    await webKit.type('Email', CREW.email)
    await webKit.type('Password', CREW.password)
    await webKit.tap('Sign in')
    await webKit.see('Log today')
    await expect
      .poll(() => webKit.run('return !!navigator.serviceWorker.controller'))
      .toBe(true)

    await server.stop()
    await webKit.open('about:blank')
    await webKit.open(`${server.url}/hours/day?date=2026-05-04`)
    await webKit.type('Start', '8')
    await webKit.type('End', '19')
    await webKit.tap('Type its name')
    await webKit.type('Shoot name', 'Marea Baja')
    await webKit.tap('Save for Mon 4 May')
    await webKit.see('1 waiting to be sent')

    await server.start()
    await webKit.open(server.url)
    await expect.poll(server.days).toMatchObject([
      {
        startAt: '2026-05-04T08:00:00+02:00',
        endAt: '2026-05-04T19:00:00+02:00',
      },
    ])
  } finally {
    await webKit
      .screenshot()
      .then((png) => writeFileSync(testInfo.outputPath('webkit.png'), png))
      .finally(() => (webKit.close(), server.remove()))
  }
})
