import { once } from 'node:events'
import { networkInterfaces } from 'node:os'
import { createAdaptorServer } from '@hono/node-server'
import { InvalidArgumentError } from 'commander'
import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Command } from 'commander'

import { invitationLink } from '@film-crew/domain/accounts/invitation'

import { inviteFirstOffice } from '#/features/accounts/link-service.ts'
import { startUpkeep } from '#/features/upkeep/upkeep-service.ts'
import { openCompany, scopeOf } from '#/lib/company.ts'
import type { Company } from '#/lib/company.ts'
import { print } from './output.ts'
import { isDemo, settingsFor } from './with-company.ts'

const SHUTDOWN_GRACE_MS = 5000

function portNumber(typed: string): number {
  if (!/^\d+$/.test(typed) || Number(typed) > 65535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.')
  return Number(typed)
}

async function drain(server: Server): Promise<void> {
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  )
  await once(server.close(), 'close')
  clearTimeout(deadline)
}

/** "Every address" is not one that a browser can open, so this names them, the network's first. */
function openableAddresses(address: string): string[] {
  const { hostname, port } = new URL(address)
  if (!['0.0.0.0', '[::]'].includes(hostname)) return [address]
  return Object.values(networkInterfaces())
    .flatMap((found = []) => found.filter(({ family }) => family === 'IPv4'))
    .sort((one, other) => Number(one.internal) - Number(other.internal))
    .map((found) => `http://${found.address}:${port || 80}`)
}

async function firstRunLines(
  company: Company,
  address: string,
): Promise<string[]> {
  const invitation = await inviteFirstOffice(scopeOf(company))
  if (!invitation) return []
  return [
    '',
    'To set up the company and its first office account, open:',
    ...openableAddresses(address).map(
      (one) => `  ${invitationLink(one, invitation.token)}`,
    ),
  ]
}

async function runServer(
  { port, host }: { port: number; host: string },
  command: Command,
): Promise<void> {
  const settings = settingsFor(command)
  const [{ createApp }, { pino }] = await Promise.all([
    import('#/app.ts'),
    import('pino'),
  ])
  // The sample's sign-ins should not scroll away under request lines.
  const log = pino({
    level:
      isDemo(command) && settings.logLevel === 'info'
        ? 'warn'
        : settings.logLevel,
  })
  const company = await openCompany({ ...settings, isServer: true })
  const upkeep = startUpkeep(company, (err) =>
    log.error({ err }, 'upkeep failed'),
  )
  try {
    const signIns = isDemo(command)
      ? await (
          await import('#/sample/sample-company.ts')
        ).ensureSampleCompany(company)
      : []
    const app = createApp(company, { log, proxyCount: settings.proxyCount })
    const server = createAdaptorServer({ fetch: app.fetch }) as Server
    server.on('request', upkeep.noteRequest)
    // Longer than a proxy's idle time, or it would reuse connections that we have just closed.
    server.keepAliveTimeout = 125_000
    await once(server.listen({ port, host, backlog: 2048 }), 'listening')
    const stopAsked = Promise.race([
      once(process, 'SIGINT'),
      once(process, 'SIGTERM'),
    ])

    const address = `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`
    const lines = [
      `Film Crew is serving at ${address}`,
      `Data folder: ${company.dataFolder}`,
      `Database: ${settings.databaseUrl ? 'PostgreSQL' : 'embedded, in that folder'}`,
      `Time zone: ${company.timeZone}`,
      ...(await firstRunLines(company, address)),
      ...(signIns.length > 0 ? ['', 'Sample sign-ins:'] : []),
      ...signIns.map(
        ({ email, password, permissions }) =>
          `  ${email.padEnd(24)}${password}  ${permissions.join(', ')}`,
      ),
    ]
    print(lines.join('\n'))

    await stopAsked
    await drain(server)
  } finally {
    await upkeep.stop()
    await company.close()
  }
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('migrate the database, then serve the API and the web app')
    .option('--port <number>', 'port to listen on', portNumber, 3000)
    .option(
      '--host <address>',
      'address to listen on; 0.0.0.0 lets phones on the network in',
      '127.0.0.1',
    )
    .action(runServer)
}
