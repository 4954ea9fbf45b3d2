import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { expect } from '@playwright/test'
import type { AddressInfo } from 'node:net'

// Playwright drives only its own WebKit, so Debian's is driven over plain WebDriver.
export const hasWebKit = ['WebKitWebDriver', 'xvfb-run'].every(
  (command) => spawnSync('which', [command]).status === 0,
)

async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1')
  await once(listener, 'listening')
  const { port } = listener.address() as AddressInfo
  await once(listener.close(), 'close')
  return port
}

export async function openWebKit() {
  const port = await freePort()
  const driver = spawn(
    'xvfb-run',
    ['-a', 'WebKitWebDriver', `--port=${port}`],
    {
      detached: true,
      stdio: 'ignore',
      env: { ...process.env, TZ: 'Europe/Madrid' },
    },
  )
  async function call(path: string, body?: object) {
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, {
      method: body ? 'POST' : 'GET',
      body: body && JSON.stringify(body),
    })
    const { value } = await reply.json()
    if (!reply.ok) throw new Error(`${value.error}: ${JSON.stringify(body)}`)
    return value
  }
  const patiently = (step: () => Promise<unknown>) =>
    expect(step).toPass({ timeout: 30_000, intervals: [250] })
  // The browser and its screen are in the driver's process group.
  const close = () => process.kill(-driver.pid!)

  let session = ''
  try {
    await patiently(() => call('/status'))
    const { sessionId } = await call('/session', { capabilities: {} })
    session = `/session/${sessionId}`
  } catch (error) {
    close()
    throw error
  }

  /** Acts on the last match, since the screens beneath stay in the page. */
  const on = (xpath: string, ...actions: [string, object][]) =>
    patiently(async () => {
      const query = { using: 'xpath', value: `(${xpath})[last()]` }
      const [id] = Object.values(await call(`${session}/element`, query))
      for (const [action, body] of actions)
        await call(`${session}/element/${id}/${action}`, body)
    })
  const named = (name: string) =>
    `//*[@aria-label="${name}" or text()="${name}"]`

  return {
    close,
    open: (url: string) => call(`${session}/url`, { url }),
    run: (script: string) =>
      call(`${session}/execute/sync`, { script, args: [] }),
    screenshot: async () =>
      Buffer.from(await call(`${session}/screenshot`), 'base64'),
    see: (name: string) => on(named(name)),
    tap: (name: string) => on(named(name), ['click', {}]),
    type: (label: string, text: string) =>
      on(`//input[@aria-label="${label}"]`, ['clear', {}], ['value', { text }]),
  }
}
