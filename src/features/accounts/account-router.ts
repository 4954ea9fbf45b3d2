import { z } from 'zod'
import type { HttpBindings } from '@hono/node-server'
import type { Context } from 'hono'

import {
  credentialsSchema,
  passwordChangeSchema,
  signedInSchema,
} from '@film-crew/domain/accounts/account-contract'

import { scopeOf } from '#/lib/company.ts'
import {
  jsonContent,
  limitJsonBody,
  readJsonBody,
  serveGuarded,
  servePublic,
  serveRead,
} from '#/lib/http.ts'
import type { Company, UserScope } from '#/lib/company.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import { listActions } from './action-service.ts'
import {
  listTimeZones,
  lockCompany,
  readCompany,
  saveCompany,
} from './installation-service.ts'
import { addLinkRoutes } from './link-router.ts'
import {
  listAccounts,
  listPeople,
  lockForChange,
  noteBiometricOffer,
  savePerson,
} from './person-service.ts'
import { endSession, requireSession } from './session-service.ts'
import { changeOwnPassword, signIn } from './sign-in-service.ts'

function tokenOf(request: Context): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.req.header('Authorization') ?? '')?.[1] ??
    ''
  )
}

/** Anyone can send X-Forwarded-For, so only the entries that our own proxies added count. */
function addressOf(request: Context, proxyCount: number): string {
  const forwarded = request.req.header('X-Forwarded-For')?.split(',') ?? []
  const peer =
    (request.env as HttpBindings | undefined)?.incoming.socket.remoteAddress ??
    'local'
  return ([...forwarded, peer].at(-1 - proxyCount) ?? peer).trim().slice(0, 64)
}

export async function authenticateRequest(
  company: Company,
  request: Context,
): Promise<UserScope> {
  const scope = scopeOf(company)
  const session = await requireSession(scope, tokenOf(request))
  // For the work that this request starts with a scope of its own.
  company.timeZone = session.timeZone
  return { ...scope, ...session }
}

export const accountOpHandlers = {
  'biometric.offered': noteBiometricOffer,
  'person.save': {
    lock: lockForChange,
    apply: async (scope, entry) => ({
      id: (await savePerson(scope, entry)).id,
    }),
  },
  'company.save': { lock: lockCompany, apply: saveCompany },
} satisfies Partial<OpHandlers>

export function addAccountRoutes(
  api: Api,
  company: Company,
  proxyCount: number,
): void {
  servePublic(
    api,
    {
      method: 'post',
      path: '/auth/sign-in',
      summary: 'Trade an email and password for a session token',
      request: { body: jsonContent(credentialsSchema) },
      reply: signedInSchema,
      limit: limitJsonBody,
    },
    async (request) => {
      const credentials = await readJsonBody(request, credentialsSchema)
      return request.json(
        await signIn(
          scopeOf(company),
          credentials,
          addressOf(request, proxyCount),
        ),
      )
    },
  )

  serveGuarded(
    api,
    {
      method: 'post',
      path: '/auth/sign-out',
      summary: 'End this session',
      access: 'signed-in',
      reply: z.object({}),
    },
    async (scope, request) => {
      await endSession(scope, tokenOf(request))
      return request.json({})
    },
  )

  serveGuarded(
    api,
    {
      method: 'post',
      path: '/auth/password',
      summary: 'Change your password, which ends your other sessions',
      access: 'signed-in',
      request: { body: jsonContent(passwordChangeSchema) },
      reply: z.object({}),
      limit: limitJsonBody,
    },
    async (scope, request) => {
      const change = await readJsonBody(request, passwordChangeSchema)
      await changeOwnPassword(
        scope,
        tokenOf(request),
        change,
        addressOf(request, proxyCount),
      )
      return request.json({})
    },
  )

  addLinkRoutes(api, company)

  serveRead(api, 'accounts', async (scope) => ({
    people: await listAccounts(scope),
  }))
  serveRead(api, 'officeActions', async (scope, { id }) => ({
    actions: await listActions(scope, id),
  }))
  serveRead(api, 'timeZones', async () => ({ timeZones: listTimeZones() }))
  serveRead(api, 'me', async ({ user, restoredAt }) => ({ user, restoredAt }))
  serveRead(api, 'company', async (scope) => ({
    ...(await readCompany(scope)),
    ...(!scope.user.permissions.includes('office') && { taxNumber: null }),
  }))
  serveRead(api, 'people', async (scope) => ({
    people: (await listPeople(scope))
      .filter(({ disabled }) => !disabled)
      .map(({ id, name }) => ({ id, name })),
  }))
}
